import { useNavigation } from "expo-router";
import { ListIcon } from "phosphor-react-native/src/icons/List";
import { IconButton } from "@/components/IconButton";

export function DrawerButton() {
  const navigation = useNavigation<{ openDrawer(): void }>();
  return (
    <IconButton
      icon={ListIcon}
      label="Open menu"
      onPress={() => navigation.openDrawer()}
    />
  );
}
