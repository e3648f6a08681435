import { Drawer } from "expo-router/drawer";
import { useTheme } from "@/lib/theme";
import { DrawerContent } from "./DrawerContent";

const DRAWER_WIDTH = 292;

export function DrawerLayout() {
  const { colors } = useTheme();
  return (
    <Drawer
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        overlayColor: colors.scrim,
        drawerStyle: {
          width: DRAWER_WIDTH,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
      }}
      drawerContent={({ state, navigation }) => (
        <DrawerContent
          activeRouteName={state.routes[state.index].name}
          isOpen={state.history.some((entry) => entry.type === "drawer")}
          onClose={navigation.closeDrawer}
        />
      )}
    />
  );
}
