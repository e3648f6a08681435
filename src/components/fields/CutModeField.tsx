import clsx from "clsx";
import { memo } from "react";
import { Pressable, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { DeferredDrawing } from "@/components/FirstFrame";
import { Text } from "@/components/Text";
import { CUT_MODE_NAMES } from "@/core/model/displayNames";
import { type CutMode, cutModeSchema } from "@/core/model/project";
import { useTheme } from "@/lib/theme";

const GLYPH_SIZE = { width: 56, height: 40 };

const CUT_PATHS: Record<CutMode, { firstStage: string; laterStages: string }> =
  {
    length: {
      firstStage: "M1 14H55M1 27H55",
      laterStages: "M22 1V14M36 14V27M16 27V39M40 27V39",
    },
    cross: {
      firstStage: "M20 1V39M38 1V39",
      laterStages: "M1 17H20M20 26H38M38 13H55",
    },
    combined: {
      firstStage: "M21 1V39M21 19H55",
      laterStages: "M1 23H21M37 19V39M42 1V19",
    },
  };

const CutModeGlyph = memo(function CutModeGlyph({
  cutMode,
}: {
  cutMode: CutMode;
}) {
  const { colors } = useTheme();
  return (
    <DeferredDrawing {...GLYPH_SIZE}>
      <Svg {...GLYPH_SIZE}>
        <Rect
          x={1}
          y={1}
          width={54}
          height={38}
          rx={4}
          fill={colors.card}
          stroke={colors.gray[8]}
        />
        <Path d={CUT_PATHS[cutMode].laterStages} stroke={colors.gray[8]} />
        <Path
          d={CUT_PATHS[cutMode].firstStage}
          stroke={colors.gray[12]}
          strokeWidth={2}
        />
      </Svg>
    </DeferredDrawing>
  );
});

interface CutModeFieldProps {
  label: string;
  value: CutMode;
  disabled?: boolean;
  onChange(cutMode: CutMode): void;
}

export function CutModeField({
  label,
  value,
  disabled,
  onChange,
}: CutModeFieldProps) {
  return (
    <View className="gap-2.5 px-4 pt-3.5 pb-4">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {cutModeSchema.options.map((cutMode) => (
          <Pressable
            key={cutMode}
            role="radio"
            aria-label={CUT_MODE_NAMES[cutMode]}
            aria-checked={cutMode === value}
            disabled={disabled}
            onPress={() => cutMode !== value && onChange(cutMode)}
            className={clsx(
              "flex-1 items-center gap-2 rounded-field active:opacity-70",
              cutMode === value
                ? "border-2 border-accent-8 bg-accent-2 py-[11px]"
                : "border border-gray-5 py-3",
            )}
          >
            <CutModeGlyph cutMode={cutMode} />
            <Text
              weight={cutMode === value ? "semibold" : "medium"}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {CUT_MODE_NAMES[cutMode]}
            </Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
