import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { EmptyState } from "@/components/EmptyState";
import { ListSheet } from "@/components/ListSheet";
import { QueryBoundary } from "@/components/QueryBoundary";
import { Row } from "@/components/Row";
import { StockGlyph } from "@/components/StockGlyph";
import type { StockSupply } from "@/core/calculation/stockSupply";
import { getRequired } from "@/core/collections";
import {
  addSheet,
  getStockKey,
  listSpareStock,
} from "@/core/editor/spareStock";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatSize } from "@/core/units/formatLength";
import { formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { applyEdit } from "../editorActions";
import { useEditorSession, useEditorState } from "../hooks/useEditor";
import { useStockSupplies } from "../hooks/useStockSupplies";

function describeSource({ kind, stockItemId, count }: StockSupply): string {
  const inventorySource = kind === "remnant" ? "Remnant" : "In stock";
  const source = stockItemId === null ? "To buy" : inventorySource;
  return count === null ? source : `${source} · ${formatNumber(count)} left`;
}

export function AddStockSheet({ onClose }: { onClose(): void }) {
  const session = useEditorSession();
  const unit = useUnit();
  const sheets = useEditorState((state) => state.sheets);
  const query = useStockSupplies();

  function renderSupply(supply: StockSupply) {
    const material = getRequired(session.materialsById, supply.materialId);
    return (
      <Row
        label={formatCatalogName(material, unit)}
        description={`${formatSize(supply, unit)} · ${describeSource(supply)}`}
        leading={
          <StockGlyph
            stock={{ ...supply, grainAlongWidth: true }}
            material={material}
          />
        }
        onPress={() => {
          onClose();
          applyEdit(session, (currentSheets) =>
            addSheet(currentSheets, supply),
          );
        }}
      />
    );
  }

  return (
    <ListSheet
      title="Add sheet"
      subtitle="A sheet left empty is not saved"
      onClose={onClose}
      items={listSpareStock(query.data ?? [], sheets)}
      getKey={getStockKey}
      renderItem={renderSupply}
      emptyContent={
        <QueryBoundary query={query}>
          {() => (
            <EmptyState
              icon={StackIcon}
              title="No sheets left"
              message="This layout uses all of the project’s stock. Add more on the project’s Sheets tab."
            />
          )}
        </QueryBoundary>
      }
    />
  );
}
