import { Pressable, type PressableProps, View } from "react-native";
import { CheckMark } from "@/components/CheckMark";
import type { ResolvedPart } from "@/core/model/resolvedPart";
import { useUnit } from "@/lib/settingsStore";
import { describePart, PartSummary } from "./PartSummary";

interface PartRowProps extends Pick<PressableProps, "onPress" | "onLongPress"> {
  part: ResolvedPart;
  caption?: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function PartRow({
  part,
  caption,
  isChecked,
  ...pressableProps
}: PartRowProps) {
  const description = describePart(part, useUnit());
  if (!pressableProps.onPress) {
    return (
      <View accessible role="group" aria-label={description}>
        <PartSummary part={part} />
      </View>
    );
  }
  return (
    <Pressable
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      aria-label={description}
      accessibilityHint={caption}
      className="active:bg-gray-2"
      {...pressableProps}
    >
      <PartSummary
        part={part}
        caption={caption}
        leading={isChecked !== undefined && <CheckMark isChecked={isChecked} />}
      />
    </Pressable>
  );
}
