import { DotsNineIcon } from "phosphor-react-native/src/icons/DotsNine";
import { memo, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { PartGlyph } from "@/components/PartGlyph";
import { Text } from "@/components/Text";
import { formatLengthWithUnit, formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import type { StackGuide } from "../cuttingGuide";
import { describeStep, type WorkpieceDescription } from "../stepText";
import { FenceSetting } from "./FenceSetting";
import { GLYPH_SIZE, WorkpieceGlyph } from "./WorkpieceGlyph";

interface InstructionRowProps {
  glyph: ReactNode;
  caption: string;
  name?: string;
  value: string;
}

/** A long `name` is truncated, but `value` never is. */
function InstructionRow({ glyph, caption, name, value }: InstructionRowProps) {
  const prefix = name === undefined ? "" : `${name}, `;
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${caption}: ${prefix}${value}`}
      className="flex-row items-center gap-3 border-gray-4 border-t px-3.5 py-1.5"
    >
      <View
        className="items-center justify-center"
        style={{ width: GLYPH_SIZE, height: GLYPH_SIZE }}
      >
        {glyph}
      </View>
      <View className="flex-1">
        <Text tone="secondary">{caption}</Text>
        <View className="flex-row flex-wrap gap-x-1">
          {name !== undefined && (
            <Text variant="title" numberOfLines={1} className="max-w-full">
              {name},
            </Text>
          )}
          <Text variant="title">{value}</Text>
        </View>
      </View>
    </View>
  );
}

function OutputRow({
  caption,
  output,
}: {
  caption: string;
  output: WorkpieceDescription | null;
}) {
  const unit = useUnit();
  if (!output) {
    return (
      <InstructionRow
        glyph={<Icon icon={DotsNineIcon} tone="muted" size={26} />}
        caption={caption}
        value="Only sawdust"
      />
    );
  }
  return (
    <InstructionRow
      glyph={
        output.kind === "part" ? (
          <PartGlyph part={output.part} size={GLYPH_SIZE} />
        ) : (
          <WorkpieceGlyph size={output.size} variant={output.kind} />
        )
      }
      caption={caption}
      name={output.name}
      value={formatSize(output.size, unit)}
    />
  );
}

interface StepCardProps {
  guide: StackGuide;
  stepNumber: number;
  fenceFontSize: number;
}

export const StepCard = memo(function StepCard({
  guide,
  stepNumber,
  fenceFontSize,
}: StepCardProps) {
  const unit = useUnit();
  const step = describeStep(guide, stepNumber);
  const announcement = `Step ${stepNumber}. ${step.workpieceCaption}. ${step.fenceCaption} ${formatLengthWithUnit(step.fenceMm, unit)}.`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <Card className="grow">
      <FenceSetting
        caption={step.fenceCaption}
        fenceMm={step.fenceMm}
        maxFontSize={fenceFontSize}
      />
      <View role="list">
        <InstructionRow
          glyph={<WorkpieceGlyph size={step.workpiece} variant="current" />}
          caption={step.workpieceCaption}
          value={formatSize(step.workpiece, unit)}
        />
        <OutputRow caption={step.fenceSideCaption} output={step.fenceSide} />
        <OutputRow caption={step.outerSideCaption} output={step.outerSide} />
      </View>
    </Card>
  );
});
