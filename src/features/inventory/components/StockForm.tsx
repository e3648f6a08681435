import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import { CloseButton, Screen } from "@/components/Screen";
import { ScrollContent } from "@/components/ScrollContent";
import {
  createStockDraftSchema,
  resolveStockDraft,
  type StockDraft,
} from "@/core/inventory/stockDraft";
import type { Material } from "@/core/model/catalog";
import {
  type InventoryItem,
  type Location,
  type StockItem,
  stockItemInputSchema,
} from "@/core/model/stock";
import { formatCount } from "@/core/units/formatNumber";
import { findInitialMaterial } from "@/features/sheets/sheetFormValues";
import { showToast } from "@/lib/toastStore";
import { useUnsavedChangesGuard } from "@/lib/useUnsavedChangesGuard";
import { useSaveStockItem } from "../hooks/useStockItemMutations";
import { StockFields } from "./StockFields";

const EMPTY_SIZE = {
  widthMm: Number.NaN,
  heightMm: Number.NaN,
  count: 1,
  grainAlongWidth: null,
};

function createNewDraft(
  materials: Material[],
  materialId: string | undefined,
): Partial<StockDraft> {
  return {
    ...EMPTY_SIZE,
    kind: "sheet",
    materialId: findInitialMaterial(materials, materialId)?.id,
    locationId: null,
  };
}

function createEditDraft(item: InventoryItem): StockDraft {
  const draft = stockItemInputSchema.parse(item);
  // A remnant keeps the direction of the sheet that it was cut from.
  const followsLongerSide = item.kind === "sheet" && !item.material.hasGrain;
  return followsLongerSide ? { ...draft, grainAlongWidth: null } : draft;
}

function announceAddedItem({ kind, count, code }: StockItem): void {
  const advice = code === null ? "" : `. Its code is ${code}`;
  showToast({ message: `Added ${formatCount(count, kind)}${advice}` });
}

interface StockFormProps {
  /** Null for a new item. */
  item: InventoryItem | null;
  materials: Material[];
  locations: Location[];
  initialMaterialId: string | undefined;
}

export function StockForm({
  item,
  initialMaterialId,
  ...options
}: StockFormProps) {
  const form = useForm<StockDraft>({
    resolver: zodResolver(createStockDraftSchema(options.materials)),
    defaultValues: item
      ? createEditDraft(item)
      : createNewDraft(options.materials, initialMaterialId),
  });
  const { guard, closeScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const saveItem = useSaveStockItem(item?.id);
  // A ref, because the second tap of a double tap can precede the next render.
  const isSaving = useRef(false);

  function startNextItem(draft: StockDraft) {
    isSaving.current = false;
    form.reset({ ...draft, ...EMPTY_SIZE }, { keepFieldsRef: true });
    form.setFocus("widthMm");
  }

  const submit = (onSaved: (draft: StockDraft) => void) =>
    form.handleSubmit((draft) => {
      if (isSaving.current) return;
      isSaving.current = true;
      saveItem.mutate(resolveStockDraft(draft), {
        onSuccess(savedItem) {
          if (savedItem && !item) announceAddedItem(savedItem);
          onSaved(draft);
        },
        onError() {
          isSaving.current = false;
        },
      });
    })();

  return (
    <Screen
      title={item ? `Edit ${item.kind}` : "Add stock"}
      subtitle={item?.code ?? undefined}
      leading={<CloseButton />}
    >
      <ScrollContent>
        <StockFields
          control={form.control}
          setFocus={form.setFocus}
          {...options}
        />
      </ScrollContent>
      <Footer>
        <View className="flex-row flex-wrap gap-2">
          {!item && (
            <Button
              label="Save and add another"
              variant="secondary"
              className="grow"
              onPress={() => submit(startNextItem)}
            />
          )}
          <Button
            label="Save"
            className="grow"
            onPress={() => submit(closeScreen)}
          />
        </View>
      </Footer>
      {guard}
    </Screen>
  );
}
