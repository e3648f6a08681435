import { type ComponentProps, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { PagedRows } from "@/components/PagedRows";
import { Text } from "@/components/Text";
import { formatCount, formatNumber } from "@/core/units/formatNumber";
import { toggleId } from "@/lib/useSelection";
import { StockRow } from "./StockRow";

export interface RemnantChoice {
  /** What happens to the ticked remnants: "Save". */
  verb: string;
  rows: (ComponentProps<typeof StockRow> & { id: string })[];
  initialIds: ReadonlySet<string>;
}

export function RemnantChecklist({
  verb,
  rows,
  initialIds,
  onChange,
}: RemnantChoice & { onChange(checkedIds: ReadonlySet<string>): void }) {
  const [checkedIds, setCheckedIds] = useState(initialIds);
  const isAllChecked = checkedIds.size === rows.length;

  function handleChange(ids: ReadonlySet<string>) {
    setCheckedIds(ids);
    onChange(ids);
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text weight="semibold" className="flex-1">
          {`${verb} ${formatNumber(checkedIds.size)} of ${formatCount(rows.length, "remnant")}`}
        </Text>
        <Button
          label={isAllChecked ? "None" : "All"}
          aria-label={isAllChecked ? "Select none" : "Select all"}
          variant="plain"
          size="small"
          onPress={() =>
            handleChange(new Set(isAllChecked ? [] : rows.map(({ id }) => id)))
          }
        />
      </View>
      <PagedRows
        items={rows}
        renderItem={({ id, ...rowProps }) => (
          <StockRow
            key={id}
            {...rowProps}
            isChecked={checkedIds.has(id)}
            onPress={() => handleChange(toggleId(checkedIds, id))}
          />
        )}
      />
    </View>
  );
}
