import { InfoIcon } from "phosphor-react-native/src/icons/Info";
import { useMemo, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import { sumBy } from "@/core/collections";
import { computeLayoutCosts } from "@/core/costing/layoutCosts";
import type { LayoutOption } from "@/core/model/layoutOption";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import type { ProjectResults } from "@/db/repositories/projectResults";
import { useSettingsStore } from "@/lib/settingsStore";
import { useSelectOption } from "../hooks/useSelectOption";
import { AreaCard } from "./AreaCard";
import { CostCard } from "./CostCard";
import { EdgeBandingCard } from "./EdgeBandingCard";
import { EfficiencySheet } from "./EfficiencySheet";
import { GroovesCard } from "./GroovesCard";
import { OptionCards } from "./OptionCards";
import { SheetMaps } from "./SheetMaps";
import { SheetsToBuyCard } from "./SheetsToBuyCard";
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

/** The Results screen of an `option` that has at least one sheet. */
export function OptionResults({
  details,
  summaries,
  option,
}: ProjectResults & { option: LayoutOption }) {
  const { project } = details;
  const settings = useSettingsStore();
  const selectOption = useSelectOption(project.id);
  const [isEfficiencyOpen, setIsEfficiencyOpen] = useState(false);
  const costs = useMemo(
    () => computeLayoutCosts(option, details, settings),
    [option, details, settings],
  );
  const explainEfficiency = () => setIsEfficiencyOpen(true);

  return (
    <Screen
      title="Results"
      subtitle={`${project.name} · ${formatPlacedCount(option)}`}
      trailing={
        <IconButton
          icon={InfoIcon}
          label="Explain efficiency"
          onPress={explainEfficiency}
        />
      }
    >
      <ScrollContent gap={10}>
        <OptionCards
          summaries={summaries}
          selectedIndex={option.index}
          disabled={project.cutAt !== null}
          onSelect={selectOption.mutate}
        />
        <UnplacedParts details={details} unplacedParts={option.unplacedParts} />
        <SheetMaps details={details} sheets={option.sheets} />
        <AreaCard metrics={option} onExplainEfficiency={explainEfficiency} />
        <EdgeBandingCard
          lines={costs.bandLines}
          allowancePct={costs.bandAllowancePct}
        />
        <GroovesCard lines={costs.grooveLines} />
        <SheetsToBuyCard purchases={costs.sheetPurchases} />
        <CostCard costs={costs} project={project} />
      </ScrollContent>
      {isEfficiencyOpen && (
        <EfficiencySheet
          metrics={option}
          onClose={() => setIsEfficiencyOpen(false)}
        />
      )}
    </Screen>
  );
}
