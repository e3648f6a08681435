import { DiscIcon } from "phosphor-react-native/src/icons/Disc";
import { FolderSimpleIcon } from "phosphor-react-native/src/icons/FolderSimple";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { WarehouseIcon } from "phosphor-react-native/src/icons/Warehouse";
import { memo } from "react";
import { ScrollView, View } from "react-native";
import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { useRecordCounts } from "../hooks/useRecordCounts";
import { DrawerItem } from "./DrawerItem";
import { RecentProjects } from "./RecentProjects";

interface DrawerContentProps {
  activeRouteName: string;
  /** A change of route also closes the drawer. */
  onNavigate(routeName: string): void;
  onClose(): void;
}

export const DrawerContent = memo(function DrawerContent({
  activeRouteName,
  onNavigate,
  onClose,
}: DrawerContentProps) {
  const { top, bottom } = useScreenInsets();
  const counts = useRecordCounts().data;

  const getLinkProps = (routeName: string) => ({
    isActive: routeName === activeRouteName,
    onPress: () =>
      routeName === activeRouteName ? onClose() : onNavigate(routeName),
  });

  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal: 12,
        paddingTop: top,
        paddingBottom: bottom,
      }}
    >
      <View className="flex-row items-center gap-3 px-2.5 pt-1 pb-4">
        <Logo size={40} />
        <Text variant="figure">Sawmap</Text>
      </View>
      <DrawerItem
        label="Projects"
        icon={FolderSimpleIcon}
        count={counts?.projectCount}
        {...getLinkProps("index")}
      />
      <DrawerItem
        label="Inventory"
        icon={WarehouseIcon}
        count={counts?.stockItemCount}
        {...getLinkProps("inventory")}
      />
      <DrawerItem
        label="Materials"
        icon={StackIcon}
        count={counts?.materialCount}
        {...getLinkProps("materials")}
      />
      <DrawerItem
        label="Edge bands"
        icon={DiscIcon}
        count={counts?.edgeBandTypeCount}
        {...getLinkProps("edge-bands")}
      />
      <View className="grow">
        <RecentProjects onOpenProject={onClose} />
      </View>
      <View className="mx-3 my-2 h-px bg-gray-4" />
      <DrawerItem
        label="Settings"
        icon={GearSixIcon}
        {...getLinkProps("settings")}
      />
    </ScrollView>
  );
});
