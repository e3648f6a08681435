import { TouchBlocker } from "@/components/DoubleTapGuard";
import type { ResultsWithStock } from "@/db/repositories/projectResults";
import {
  useIsSelectingOption,
  useSelectOption,
} from "../hooks/useSelectOption";
import { OptionCards } from "./OptionCards";

interface OptionSelectorProps extends Omit<ResultsWithStock, "option"> {
  visibleIndex: number;
  /** Null ends the preview. */
  onPreview(optionIndex: number | null): void;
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

  function handleSelect(optionIndex: number) {
    if (optionIndex === project.selectedOptionIndex) onPreview(null);
    else if (isLinkedToStock) onPreview(optionIndex);
    else selectOption.mutate(optionIndex, { onSuccess: () => onPreview(null) });
  }

  return (
    <OptionCards
      summaries={summaries}
      selectedIndex={pendingIndex ?? project.selectedOptionIndex}
      visibleIndex={pendingIndex ?? visibleIndex}
      isSwitching={selectOption.isPending}
      disabled={project.cutAt !== null}
      onExplain={onExplain}
      onSelect={handleSelect}
    />
  );
}

/** Until the tapped option is shown, every action would use the previous one. */
export function OptionSwitchGuard() {
  return useIsSelectingOption() ? <TouchBlocker /> : null;
}
