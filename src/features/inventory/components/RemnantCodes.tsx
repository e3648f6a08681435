import { View } from "react-native";
import { PagedRows } from "@/components/PagedRows";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import type { InventoryItem } from "@/core/model/stock";
import { formatSize } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";

export function CodeLabel({ code }: { code: string | null }) {
  if (code === null) return null;
  return (
    <View className="rounded-badge bg-accent-3 px-2 py-1">
      <Text variant="input" weight="mono">
        {code}
      </Text>
    </View>
  );
}

/** Pairs each saved remnant's number on the map with the code to write on it. */
export function RemnantCodes({ remnants }: { remnants: InventoryItem[] }) {
  const unit = useUnit();
  return (
    <View className="gap-1 pt-2">
      <PagedRows
        items={remnants}
        renderItem={(remnant) => (
          <Row
            key={remnant.id}
            label={`R${remnant.sourceRemnantNumber} · ${formatSize(remnant, unit)}`}
            description={remnant.material.name}
            trailing={<CodeLabel code={remnant.code} />}
          />
        )}
      />
    </View>
  );
}
