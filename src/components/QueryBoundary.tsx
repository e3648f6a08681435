import type { UseQueryResult } from "@tanstack/react-query";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { Button } from "./Button";
import { RowGroup } from "./Card";
import { EmptyState } from "./EmptyState";
import { Screen, type ScreenHeaderProps } from "./Screen";

const SKELETON_LINE_WIDTHS = ["62%", "44%", "55%", "38%"] as const;

/** Fades in late, so that a fast read shows no flash. */
function LoadingState() {
  const { contentPadding } = useScreenInsets();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      entering={FadeIn.delay(150)}
      style={contentPadding}
    >
      <RowGroup>
        {SKELETON_LINE_WIDTHS.map((width) => (
          <View key={width} className="flex-row items-center gap-3 px-4 py-3">
            <View className="h-11 w-11 rounded-field bg-gray-4" />
            <View className="flex-1 gap-2">
              <View
                className="h-3.5 rounded-full bg-gray-4"
                style={{ width }}
              />
              <View className="h-3 w-1/4 rounded-full bg-gray-4" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

function QueryFallback({ query }: { query: UseQueryResult<unknown> }) {
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      isError
      icon={WarningCircleIcon}
      title="Couldn’t load this screen"
      message="Your data has not been changed."
    >
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

interface QueryBoundaryProps<Data> {
  query: UseQueryResult<Data>;
  /** Pass this when `children` renders the `Screen`; it heads the other states. */
  header?: ScreenHeaderProps;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of `query`, and `children` on success. */
export function QueryBoundary<Data>({
  query,
  header,
  children,
}: QueryBoundaryProps<Data>) {
  if (query.isSuccess) return children(query.data);
  const fallback = <QueryFallback query={query} />;
  return header ? <Screen {...header}>{fallback}</Screen> : fallback;
}
