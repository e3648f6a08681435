import { useKeepAwake } from "expo-keep-awake";
import { ListNumbersIcon } from "phosphor-react-native/src/icons/ListNumbers";
import { useMemo, useState } from "react";
import { ScrollView } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { CloseButton, Screen } from "@/components/Screen";
import { formatStackName } from "@/core/drawing/sheetStacks";
import type { StockRequirement } from "@/core/inventory/stockRequirements";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatNumber } from "@/core/units/formatNumber";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { createCuttingGuide } from "../cuttingGuide";
import { useGuideDimensions } from "../hooks/useGuideDimensions";
import { useGuideNavigation } from "../hooks/useGuideNavigation";
import { GuideFooter } from "./GuideFooter";
import { GuideMap } from "./GuideMap";
import { ProgressStrip } from "./ProgressStrip";
import { SheetOverview } from "./SheetOverview";
import { StepCard } from "./StepCard";
import { StepListSheet } from "./StepListSheet";

interface OptionGuideProps {
  details: ProjectDetails;
  /** Must have at least one sheet. */
  option: LayoutOption;
  requirements: StockRequirement[];
}

export function OptionGuide({
  details: { project, parts, catalog },
  option,
  requirements,
}: OptionGuideProps) {
  // Releasing fails if the lock was refused or Android has destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { contentPadding } = useScreenInsets();
  const [isListOpen, setIsListOpen] = useState(false);
  const cuttingGuide = useMemo(
    () => createCuttingGuide(option, parts, catalog.materials),
    [option, parts, catalog.materials],
  );
  const navigation = useGuideNavigation(cuttingGuide, option);
  const { stack, stepIndex: stepNumber } = navigation;
  const guide = cuttingGuide.getStackGuide(stack);
  const { mapViewport, fenceFontSize } = useGuideDimensions(
    stack.sheet,
    navigation.repeatPosition !== null,
  );

  const isOverview = stepNumber === 0;
  const header = isOverview
    ? {
        title: `${formatStackName(stack)} of ${option.sheets.length}`,
        subtitle: project.name,
      }
    : {
        title: `Step ${formatNumber(stepNumber)} of ${formatNumber(guide.steps.length)}`,
        subtitle: `${formatStackName(stack)} · ${guide.material.name}`,
      };

  return (
    <Screen
      {...header}
      leading={<CloseButton />}
      trailing={
        <IconButton
          icon={ListNumbersIcon}
          label="All steps"
          onPress={() => setIsListOpen(true)}
        />
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          contentPadding,
          { flexGrow: 1, gap: 8, paddingBottom: 2 },
        ]}
      >
        <ProgressStrip stepNumber={stepNumber} stepCount={guide.steps.length} />
        <Card className="mt-1">
          <GuideMap guide={guide} stepNumber={stepNumber} {...mapViewport} />
        </Card>
        {isOverview ? (
          <SheetOverview
            guide={guide}
            requirement={requirements.find(
              ({ stockItemId }) => stockItemId === stack.sheet.stockItemId,
            )}
          />
        ) : (
          <StepCard
            guide={guide}
            stepNumber={stepNumber}
            fenceFontSize={fenceFontSize}
          />
        )}
      </ScrollView>
      <GuideFooter project={project} navigation={navigation} />
      {isListOpen && (
        <StepListSheet
          cuttingGuide={cuttingGuide}
          currentStack={stack}
          currentStepNumber={stepNumber}
          onSelect={navigation.goToPosition}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Screen>
  );
}
