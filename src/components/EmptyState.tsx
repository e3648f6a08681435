import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { RAISED_SHADOW } from "@/lib/theme";
import { DotGrid } from "./DotGrid";
import { Icon, type IconComponent } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon?: IconComponent;
  /** Takes the place of `icon`. */
  illustration?: ReactNode;
  isError?: boolean;
  title: string;
  message?: string;
  /** The buttons that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  isError = false,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center px-4 pb-6"
    >
      <View className="grow" />
      <View className="w-full max-w-[360px] items-center py-12">
        <DotGrid isFaded />
        <View>{illustration}</View>
        {icon && (
          <View
            className="h-20 w-20 items-center justify-center rounded-sheet border border-gray-5 bg-card"
            style={RAISED_SHADOW}
          >
            <Icon
              icon={icon}
              size={38}
              weight="duotone"
              tone={isError ? "error" : "accent"}
            />
          </View>
        )}
      </View>
      <View className="-mt-6 max-w-[320px] items-center gap-2">
        <Text
          role="heading"
          variant="figure"
          weight="semibold"
          className="text-center"
        >
          {title}
        </Text>
        {message !== undefined && (
          <Text tone="secondary" className="text-center">
            {message}
          </Text>
        )}
        {children && <View className="gap-2 pt-4">{children}</View>}
      </View>
      <View className="grow-[2]" />
    </ScrollView>
  );
}
