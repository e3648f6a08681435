import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { View } from "react-native";
import { FLOATING_SHADOW } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { Button } from "./Button";

/** The list beneath it needs `bottomWithFloatingButton` as bottom padding. */
export function FloatingButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}) {
  const { bottom, horizontal } = useScreenInsets();
  return (
    <View
      className="absolute rounded-full"
      style={[FLOATING_SHADOW, { bottom, right: horizontal }]}
    >
      <Button label={label} icon={PlusIcon} onPress={onPress} />
    </View>
  );
}
