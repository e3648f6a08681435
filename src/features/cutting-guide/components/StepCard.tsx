import { DotsNineIcon } from "phosphor-react-native/src/icons/DotsNine";
import { memo, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { PartGlyph } from "@/components/PartGlyph";
import { Text } from "@/components/Text";
import type { Size } from "@/core/model/layout";
import { formatLengthWithUnit, formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import type { StackGuide } from "../cuttingGuide";
import { describeStep, type WorkpieceDescription } from "../stepText";
import { FenceSetting } from "./FenceSetting";
import { GLYPH_SIZE, WorkpieceGlyph } from "./WorkpieceGlyph";

interface InstructionRowProps {
  glyph: ReactNode;
  caption: string;
  name: string;
  size?: Size;
}

/** A long `name` is truncated, but `size` never is. */
function InstructionRow({ glyph, caption, name, size }: InstructionRowProps) {
  const unit = useUnit();
  const sizeText = size && formatSize(size, unit);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${caption}: ${name}${size ? `, ${sizeText}` : ""}`}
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
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Text variant="title" numberOfLines={2} className="max-w-full">
            {name}
          </Text>
          {sizeText !== undefined && <Text variant="title">{sizeText}</Text>}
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
  if (!output) {
    return (
      <InstructionRow
        glyph={<Icon icon={DotsNineIcon} tone="muted" size={26} />}
        caption={caption}
        name="Only sawdust"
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
      size={output.size}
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
  const announcement = `Step ${stepNumber}. ${step.workpieceName}. ${step.fenceCaption} ${formatLengthWithUnit(step.fenceMm, unit)}.`;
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
          caption="Take"
          name={step.workpieceName}
          size={step.workpiece}
        />
        <OutputRow caption={step.fenceSideCaption} output={step.fenceSide} />
        <OutputRow caption={step.outerSideCaption} output={step.outerSide} />
      </View>
    </Card>
  );
});
