import { createContext, use } from "react";
import type { Selection } from "@/lib/useSelection";

/** The project editor owns the selection, since its header and footer follow it. */
export const PartSelectionContext = createContext<Selection | null>(null);

export function usePartSelection(): Selection {
  const selection = use(PartSelectionContext);
  if (!selection)
    throw new Error(
      "usePartSelection requires a PartSelectionContext ancestor",
    );
  return selection;
}
