import type { ResultsWithStock } from "@/db/repositories/projectResults";
import { useSelectOption } from "../hooks/useSelectOption";
import { OptionCards } from "./OptionCards";

interface OptionSelectorProps extends Omit<ResultsWithStock, "option"> {
  visibleIndex: number;
  onPreview(optionIndex: number): void;
  onExplain(): void;
}

/** Marks the tapped card at once, while its option is saved and read. */
export function OptionSelector({
  details: { project },
  summaries,
  stock,
  visibleIndex,
  onPreview,
  onExplain,
}: OptionSelectorProps) {
  const selectOption = useSelectOption(project.id);
  const pendingIndex = selectOption.isPending ? selectOption.variables : null;
  // Switching would release stock or detach remnants, so a tap then only previews.
  const isLinkedToStock =
    stock.reservedCount > 0 || stock.savedRemnants.length > 0;

  return (
    <OptionCards
      summaries={summaries}
      selectedIndex={pendingIndex ?? project.selectedOptionIndex}
      visibleIndex={pendingIndex ?? visibleIndex}
      disabled={project.cutAt !== null}
      onExplain={onExplain}
      onSelect={isLinkedToStock ? onPreview : selectOption.mutate}
    />
  );
}
