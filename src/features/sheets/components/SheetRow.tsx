import { CaretRightIcon } from "phosphor-react-native/src/icons/CaretRight";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { Stepper } from "@/components/Stepper";
import { StockGlyph } from "@/components/StockGlyph";
import { SwipeToDelete } from "@/components/SwipeToDelete";
import { Text } from "@/components/Text";
import type { Material } from "@/core/model/catalog";
import { MAX_QUANTITY } from "@/core/model/limits";
import type { ProjectSheet } from "@/core/model/project";
import type { StockKind } from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import { formatCount } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { useIsLargeText } from "@/lib/useIsLargeText";
import { useDeleteSheet, useSaveSheet } from "../hooks/useSheetMutations";

interface SheetRowProps {
  sheet: ProjectSheet;
  material: Material;
  description: string;
  /** Takes the warning colour for `description`. */
  hasWarning?: boolean;
  kind?: StockKind;
  maxCount?: number;
  disabled: boolean;
  onPress(): void;
  /** Defaults to `onPress`. */
  onEditCount?(): void;
}

export function SheetRow({
  sheet,
  material,
  description,
  hasWarning = false,
  kind = "sheet",
  maxCount = MAX_QUANTITY,
  disabled,
  onPress,
  onEditCount = onPress,
}: SheetRowProps) {
  const saveSheet = useSaveSheet(sheet.projectId, sheet.id);
  const deleteSheet = useDeleteSheet(sheet.projectId);
  const isStacked = useIsLargeText();
  const { count } = sheet;
  const sizeText = formatSize(sheet, useUnit());
  const countText =
    count === null ? "As many as needed" : formatCount(count, kind);
  const hasStepper = count !== null && maxCount > 1 && !disabled;

  function createStepHandler(nextCount: number) {
    if (nextCount < 1 || nextCount > maxCount) return undefined;
    return () => saveSheet.mutate({ ...sheet, count: nextCount });
  }

  return (
    <SwipeToDelete
      itemId={sheet.id}
      itemName={sizeText}
      disabled={disabled}
      onDelete={() => deleteSheet.mutate(sheet.id)}
    >
      <View className={isStacked ? "flex-col" : "flex-row items-center"}>
        <Pressable
          role="button"
          aria-label={`${sizeText}, ${description}, ${countText}`}
          disabled={disabled}
          onPress={onPress}
          className="min-h-16 shrink grow flex-row items-center gap-3 py-2.5 pl-3 active:bg-gray-2"
        >
          <StockGlyph stock={sheet} material={material} />
          <View className="shrink grow">
            <Text variant="title">{sizeText}</Text>
            <Text
              variant="caption"
              tone={hasWarning ? "warning" : "secondary"}
              numberOfLines={3}
            >
              {description}
            </Text>
            {!hasStepper && isStacked && (
              <Text weight="medium">{countText}</Text>
            )}
          </View>
          {!hasStepper && !isStacked && (
            <View className="max-w-[34%] flex-row items-center gap-2 pr-3">
              <Text
                variant="caption"
                weight="medium"
                tone="secondary"
                className="shrink text-right"
              >
                {countText}
              </Text>
              {!disabled && (
                <Icon
                  icon={CaretRightIcon}
                  tone="muted"
                  size={16}
                  weight="bold"
                />
              )}
            </View>
          )}
        </Pressable>
        {hasStepper && (
          <View className={isStacked ? "items-end pr-3 pb-3" : "pr-2"}>
            <Stepper
              label={`count of ${sizeText}`}
              valueText={String(count)}
              onDecrease={createStepHandler(count - 1)}
              onIncrease={createStepHandler(count + 1)}
              onEdit={onEditCount}
            />
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
}
