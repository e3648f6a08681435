import { Children, isValidElement, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

const MIN_FIELD_WIDTH = 88;

/** Lays fields out side by side, and wraps them when the text size is large. */
export function FieldRow({ children }: { children: ReactNode }) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} className="grow" style={{ flexBasis }}>
            {field}
          </View>
        ))}
    </View>
  );
}
