import clsx from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "@/lib/useIsLargeText";

interface AdaptiveRowProps {
  detail: ReactNode;
  className?: string;
  children: ReactNode;
}

/** Shows `detail` to the right of `children`, or below them with large text. */
export function AdaptiveRow({ detail, className, children }: AdaptiveRowProps) {
  const isStacked = useIsLargeText();
  return (
    <View
      className={clsx(!isStacked && "flex-row items-center gap-2", className)}
    >
      <View className={isStacked ? "w-full" : "flex-1"}>{children}</View>
      {detail ? (
        <View className={isStacked ? "items-start" : "max-w-[60%] items-end"}>
          {detail}
        </View>
      ) : null}
    </View>
  );
}
