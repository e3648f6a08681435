import { Stack } from "expo-router";
import { useReducedMotion } from "react-native-reanimated";
import { DoubleTapGuard } from "@/components/DoubleTapGuard";

/** Routes that have a close button instead of a back button. */
const MODAL_ROUTE_PATTERN = /(-form|add-set|editor|guide)$/;

function getAnimation(routeName: string, isMotionReduced: boolean) {
  if (isMotionReduced) return "fade";
  return MODAL_ROUTE_PATTERN.test(routeName) ? "slide_from_bottom" : "default";
}

export function RootStack() {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      layout={({ state, children }) => (
        <>
          {children}
          <DoubleTapGuard contentKey={state.routes[state.index].key} />
        </>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: getAnimation(route.name, isMotionReduced),
        animationDuration: 250,
        // A swipe back from anywhere would take drags from maps and rows.
        fullScreenGestureEnabled: false,
      })}
    />
  );
}
