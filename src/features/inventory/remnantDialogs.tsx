import type { UnsavedRemnant } from "@/core/inventory/layoutRemnants";
import { formatLocation } from "@/core/model/displayNames";
import type { InventoryItem } from "@/core/model/stock";
import { formatCount } from "@/core/units/formatNumber";
import {
  type Confirmation,
  requestConfirmation,
} from "@/lib/confirmationStore";
import { requireConfirmation } from "@/lib/requireConfirmation";
import {
  RemnantChecklist,
  type RemnantChoice,
} from "./components/RemnantChecklist";
import { RemnantCodes } from "./components/RemnantCodes";
import { openInventory } from "./inventoryRoutes";

/** Adds a checklist to `confirmation`, if it has rows, and returns the ticked ids. */
async function confirmWithChecklist(
  confirmation: Confirmation,
  choice: RemnantChoice,
): Promise<ReadonlySet<string>> {
  let checkedIds = choice.initialIds;
  const checklist = choice.rows.length > 0 && (
    <RemnantChecklist
      {...choice}
      onChange={(ids) => {
        checkedIds = ids;
      }}
    />
  );
  await requireConfirmation({
    ...confirmation,
    content: (
      <>
        {confirmation.content}
        {checklist}
      </>
    ),
  });
  return checkedIds;
}

/** Asks `confirmation` and returns the numbers of the `remnants` to save. */
export async function confirmRemnantsToSave(
  confirmation: Confirmation,
  remnants: UnsavedRemnant[],
): Promise<Set<number>> {
  const rows = remnants.map((remnant) => ({
    id: String(remnant.number),
    stock: remnant,
    material: remnant.material,
    tag: `R${remnant.number}`,
    description: remnant.material.name,
  }));
  const checkedIds = await confirmWithChecklist(confirmation, {
    verb: "Save",
    rows,
    initialIds: new Set(rows.map(({ id }) => id)),
  });
  return new Set([...checkedIds].map(Number));
}

/**
 * Asks `confirmation` and returns the ids of the `remnants` to remove. One that
 * has a location probably exists, so it starts unticked.
 */
export async function confirmRemnantsToRemove(
  confirmation: Confirmation,
  remnants: InventoryItem[],
): Promise<string[]> {
  const message =
    remnants.length === 0
      ? confirmation.message
      : `${confirmation.message}\n\nTicked remnants leave your inventory. The others stay as ordinary stock.`;
  const unassigned = remnants.filter(({ location }) => location === null);
  const checkedIds = await confirmWithChecklist(
    { ...confirmation, message },
    {
      verb: "Remove",
      rows: remnants.map((remnant) => ({
        id: remnant.id,
        stock: remnant,
        material: remnant.material,
        tag: remnant.code,
        description: formatLocation(remnant.location),
      })),
      initialIds: new Set(unassigned.map(({ id }) => id)),
    },
  );
  return [...checkedIds];
}

export async function showRemnantCodes(
  remnants: InventoryItem[],
): Promise<void> {
  if (remnants.length === 0) return;
  const shouldOpenInventory = await requestConfirmation({
    title: `${formatCount(remnants.length, "remnant")} saved`,
    message: "Write each code on its piece, so that you can find it again.",
    content: <RemnantCodes remnants={remnants} />,
    confirmLabel: "Open inventory",
    cancelLabel: "Done",
  });
  if (shouldOpenInventory) openInventory();
}
