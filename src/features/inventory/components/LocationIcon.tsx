import { ArrowElbowDownRightIcon } from "phosphor-react-native/src/icons/ArrowElbowDownRight";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { RowsIcon } from "phosphor-react-native/src/icons/Rows";
import { TrayIcon } from "phosphor-react-native/src/icons/Tray";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { getLocationLevel } from "@/core/inventory/locationTree";
import type { Location } from "@/core/model/stock";

const APPEARANCES = {
  unassigned: { icon: TrayIcon, tone: "secondary", indent: 0 },
  zone: { icon: MapPinIcon, tone: "accent", indent: 0 },
  rack: { icon: RowsIcon, tone: "secondary", indent: 16 },
  shelf: { icon: ArrowElbowDownRightIcon, tone: "muted", indent: 44 },
} as const;

/** Leads a row of the location tree, indented by its level. */
export function LocationIcon({ location }: { location: Location | null }) {
  const { indent, ...iconProps } =
    APPEARANCES[location ? getLocationLevel(location) : "unassigned"];
  return (
    <View style={{ paddingLeft: indent }}>
      <Icon {...iconProps} weight={indent === 0 ? "bold" : "regular"} />
    </View>
  );
}
