import { Drawer, getDrawerStatusFromState } from "expo-router/drawer";
import { View } from "react-native";
import { DeferredContent } from "@/components/DeferredContent";
import { useTheme } from "@/lib/theme";
import { DrawerContent } from "./DrawerContent";
import { InventoryPreloader } from "./InventoryPreloader";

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
        <View
          aria-hidden={getDrawerStatusFromState(state) === "closed"}
          className="flex-1"
        >
          <DeferredContent>
            <DrawerContent
              activeRouteName={state.routes[state.index].name}
              onNavigate={navigation.navigate}
              onClose={navigation.closeDrawer}
            />
            <InventoryPreloader
              activeRouteName={state.routes[state.index].name}
              onPreload={navigation.preload}
            />
          </DeferredContent>
        </View>
      )}
    />
  );
}
