import { getRequired, indexById } from "@/core/collections";
import { listSheetStacks, type SheetStack } from "@/core/drawing/sheetStacks";
import { createSheetGuide, type SheetGuide } from "@/core/layout/sheetGuide";
import type { Material } from "@/core/model/catalog";
import type { Layout } from "@/core/model/layout";
import type { PartsById, ResolvedPart } from "@/core/model/resolvedPart";

/** All that is needed to show the steps of one stack of identical sheets. */
export interface StackGuide extends SheetStack, SheetGuide {
  material: Material;
  partsById: PartsById;
}

export interface CuttingGuide {
  stacks: SheetStack[];
  /** Orders the stack's cuts on first use, and returns the same object afterwards. */
  getStackGuide(stack: SheetStack): StackGuide;
}

export function createCuttingGuide(
  { sheets, kerfMm }: Layout,
  parts: ResolvedPart[],
  materials: Material[],
): CuttingGuide {
  const partsById = indexById(parts);
  const materialsById = indexById(materials);
  const cache = new Map<SheetStack, StackGuide>();
  return {
    stacks: listSheetStacks(sheets),
    getStackGuide(stack) {
      const stackGuide = cache.get(stack) ?? {
        ...stack,
        ...createSheetGuide(stack.sheet, kerfMm),
        material: getRequired(materialsById, stack.sheet.materialId),
        partsById,
      };
      cache.set(stack, stackGuide);
      return stackGuide;
    },
  };
}
