import { useState } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Card, RowGroupItem } from "@/components/Card";
import { Row } from "@/components/Row";
import { SheetPager } from "@/components/sheet-map/SheetPager";
import { VirtualList } from "@/components/VirtualList";
import { formatStackName, type SheetStack } from "@/core/drawing/sheetStacks";
import type { GuidePosition } from "@/core/layout/guidePosition";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import type { CuttingGuide } from "../cuttingGuide";
import { StepRow, type StepStatus } from "./StepRow";

/** The number of rows that the list shows above the current step when it opens. */
const LEADING_ROW_COUNT = 2;

interface StepListSheetProps {
  cuttingGuide: CuttingGuide;
  currentStack: SheetStack;
  currentStepNumber: number;
  onSelect(position: GuidePosition): void;
  onClose(): void;
}

export function StepListSheet({
  cuttingGuide: { stacks, getStackGuide },
  currentStack,
  currentStepNumber,
  onSelect,
  onClose,
}: StepListSheetProps) {
  const unit = useUnit();
  const [stackIndex, setStackIndex] = useState(stacks.indexOf(currentStack));
  const guide = getStackGuide(stacks[stackIndex]);
  const { sheetIndex, steps } = guide;
  const sheetOffset = sheetIndex - currentStack.sheetIndex;
  const firstRowIndex = currentStepNumber - 1 - LEADING_ROW_COUNT;

  function getStatus(stepNumber: number): StepStatus {
    const offset = sheetOffset || stepNumber - currentStepNumber;
    if (offset === 0) return "current";
    return offset < 0 ? "done" : "pending";
  }

  function selectStep(stepIndex: number) {
    onSelect({ sheetIndex, stepIndex });
    onClose();
  }

  return (
    <BottomSheet
      title="All steps"
      subtitle={`Fence settings in ${unit === "mm" ? "millimetres" : "inches"}`}
      isFullHeight
      onClose={onClose}
    >
      <View className="gap-2.5 pb-2.5">
        {stacks.length > 1 && (
          <SheetPager
            stacks={stacks}
            partsById={guide.partsById}
            stackIndex={stackIndex}
            onSelect={setStackIndex}
            paddingHorizontal={16}
          />
        )}
        <Card className="mx-4">
          <Row
            label={formatStackName(guide)}
            description={formatCatalogName(guide.material, unit)}
            value={
              steps.length > 0 ? formatCount(steps.length, "step") : "No steps"
            }
            onPress={() => selectStep(0)}
          />
        </Card>
      </View>
      <VirtualList
        key={sheetIndex}
        data={steps}
        initialScrollIndex={
          sheetOffset === 0 && firstRowIndex > 0 ? firstRowIndex : undefined
        }
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={index === steps.length - 1}
          >
            <StepRow
              guide={guide}
              stepNumber={index + 1}
              status={getStatus(index + 1)}
              onPress={() => selectStep(index + 1)}
            />
          </RowGroupItem>
        )}
      />
    </BottomSheet>
  );
}
