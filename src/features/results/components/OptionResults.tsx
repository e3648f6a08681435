import { useMemo, useState } from "react";
import { View } from "react-native";
import { DeferredContent } from "@/components/DeferredContent";
import { Footer } from "@/components/Footer";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { sumBy } from "@/core/collections";
import { computeLayoutCosts } from "@/core/costing/layoutCosts";
import type { LayoutOption } from "@/core/model/layoutOption";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import type { ResultsWithStock } from "@/db/repositories/projectResults";
import { StartGuideButton } from "@/features/cutting-guide/components/StartGuideButton";
import { EditLayoutButton } from "@/features/editor/components/EditLayoutButton";
import { ExportMenuButton } from "@/features/export/components/ExportMenuButton";
import { ExportPdfButton } from "@/features/export/components/ExportPdfButton";
import { StockActions } from "@/features/inventory/components/StockActions";
import { useSettingsStore } from "@/lib/settingsStore";
import { useSelectOption } from "../hooks/useSelectOption";
import { AreaCard } from "./AreaCard";
import { CostCard } from "./CostCard";
import { EdgeBandingCard } from "./EdgeBandingCard";
import { EfficiencySheet } from "./EfficiencySheet";
import { GroovesCard } from "./GroovesCard";
import { InventoryStockCard } from "./InventoryStockCard";
import { NonGuillotineNotice } from "./NonGuillotineNotice";
import { OptionSelector, OptionSwitchGuard } from "./OptionSelector";
import { PreviewFooter } from "./PreviewFooter";
import { SheetMaps } from "./SheetMaps";
import { SheetsToBuyCard } from "./SheetsToBuyCard";
import { StockNotice } from "./StockNotice";
import { UnplacedParts } from "./UnplacedParts";

/** Formats as "57 parts placed" or "56 of 57 parts placed". */
function formatPlacedCount({
  pieceCount,
  unplacedParts,
}: LayoutOption): string {
  const unplacedCount = sumBy(unplacedParts, (part) => part.quantity);
  const total = `${formatCount(pieceCount + unplacedCount, "part")} placed`;
  return unplacedCount === 0
    ? total
    : `${formatNumber(pieceCount)} of ${total}`;
}

interface OptionResultsProps extends ResultsWithStock {
  option: LayoutOption;
  /** Null ends the preview. */
  onPreview(optionIndex: number | null): void;
}

/** The Results screen of an `option` that has at least one sheet. */
export function OptionResults({
  details,
  summaries,
  option,
  stock,
  onPreview,
}: OptionResultsProps) {
  const { project } = details;
  const settings = useSettingsStore();
  const selectOption = useSelectOption(project.id);
  const [isEfficiencyOpen, setIsEfficiencyOpen] = useState(false);
  const costs = useMemo(
    () => computeLayoutCosts(option, details, settings),
    [option, details, settings],
  );
  const explainEfficiency = () => setIsEfficiencyOpen(true);
  const { requirements, reservedCount } = stock;
  const isPreview = option.index !== project.selectedOptionIndex;

  return (
    <Screen
      title="Results"
      subtitle={`${project.name} · ${formatPlacedCount(option)}`}
      trailing={
        !isPreview && <ExportMenuButton details={details} option={option} />
      }
    >
      <ScrollContent gap={10}>
        <OptionSelector
          details={details}
          summaries={summaries}
          stock={stock}
          visibleIndex={option.index}
          onPreview={onPreview}
          onExplain={explainEfficiency}
        />
        <UnplacedParts details={details} unplacedParts={option.unplacedParts} />
        <StockNotice project={project} requirements={requirements} />
        <NonGuillotineNotice sheets={option.sheets} />
        <SheetMaps
          details={details}
          sheets={option.sheets}
          requirements={requirements}
          renderActions={(sheetIndex) =>
            !isPreview && (
              <View className="flex-row gap-2">
                {project.cutAt === null && (
                  <EditLayoutButton
                    projectId={project.id}
                    sheetIndex={sheetIndex}
                    className="flex-1"
                  />
                )}
                <ExportPdfButton
                  details={details}
                  option={option}
                  className="flex-1"
                />
              </View>
            )
          }
        />
        <DeferredContent>
          <AreaCard metrics={option} onExplainEfficiency={explainEfficiency} />
          <EdgeBandingCard
            lines={costs.bandLines}
            allowancePct={costs.bandAllowancePct}
          />
          <GroovesCard lines={costs.grooveLines} />
          <InventoryStockCard requirements={requirements} />
          <SheetsToBuyCard purchases={costs.sheetPurchases} />
          <CostCard costs={costs} project={project} />
          {!isPreview && <StockActions project={project} stock={stock} />}
        </DeferredContent>
      </ScrollContent>
      {isPreview ? (
        <PreviewFooter
          hasReservations={reservedCount > 0}
          onSelect={() =>
            selectOption.mutate(option.index, {
              onSuccess: () => onPreview(null),
            })
          }
        />
      ) : (
        <Footer>
          <StartGuideButton option={option} />
        </Footer>
      )}
      <OptionSwitchGuard />
      {isEfficiencyOpen && (
        <EfficiencySheet
          metrics={option}
          onClose={() => setIsEfficiencyOpen(false)}
        />
      )}
    </Screen>
  );
}
