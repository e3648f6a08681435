import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { RowGroup } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Row";
import { quoteProject } from "@/core/inventory/stockText";
import { formatCatalogName, formatLocation } from "@/core/model/displayNames";
import type {
  InventoryItem,
  Location,
  ProjectReference,
  StockAllocation,
} from "@/core/model/stock";
import { formatDate } from "@/core/units/formatDate";
import { formatSize } from "@/core/units/formatLength";
import { formatCount } from "@/core/units/formatNumber";
import { SheetPreview } from "@/features/sheets/components/SheetPreview";
import { useUnit } from "@/lib/settingsStore";
import { openStockForm } from "../inventoryRoutes";
import { MoveStockSheet } from "./MoveStockSheet";
import { CodeLabel } from "./RemnantCodes";

interface ProjectLinkRowProps {
  label: string;
  description?: string;
  project: ProjectReference | null;
}

function ProjectLinkRow({ project, ...rowProps }: ProjectLinkRowProps) {
  if (!project) return <Row {...rowProps} value="A deleted project" />;
  return (
    <Row
      {...rowProps}
      value={project.name}
      onPress={() => router.navigate(`/projects/${project.id}/results`)}
    />
  );
}

interface StockItemSheetProps {
  item: InventoryItem;
  locations: Location[];
  onDelete(): void;
  onClose(): void;
}

export function StockItemSheet({
  item,
  locations,
  onDelete,
  onClose,
}: StockItemSheetProps) {
  const unit = useUnit();
  const [isMoving, setIsMoving] = useState(false);
  const isOnHand = item.count > 0;

  const renderAllocations = (label: string, allocations: StockAllocation[]) =>
    allocations.map(({ id, project, quantity }) => (
      <ProjectLinkRow
        key={id}
        label={label}
        description={formatCount(quantity, item.kind)}
        project={project}
      />
    ));

  if (isMoving) {
    return (
      <MoveStockSheet
        items={[item]}
        locations={locations}
        onMoved={onClose}
        onClose={() => setIsMoving(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={`${formatSize(item, unit)} ${unit}`}
      subtitle={formatCatalogName(item.material, unit)}
      onClose={onClose}
      footer={
        isOnHand && (
          <View className="flex-row flex-wrap gap-2">
            <Button
              label="Delete"
              icon={TrashIcon}
              variant="secondary"
              className="grow"
              onPress={onDelete}
            />
            <Button
              label="Edit"
              icon={PencilSimpleIcon}
              className="grow-[3]"
              onPress={() => {
                onClose();
                openStockForm({ itemId: item.id });
              }}
            />
          </View>
        )
      }
    >
      {item.isPendingCut && (
        <Notice
          tone="warning"
          title="Not cut yet"
          message={`Ready once ${quoteProject(item.sourceProject)} is marked as cut.`}
        />
      )}
      <RowGroup>
        <SheetPreview sheet={item} material={item.material} />
        <Row
          label={
            isOnHand
              ? `${formatCount(item.count, item.kind)} in stock`
              : "None left"
          }
          description={`Added ${formatDate(item.createdAt)}`}
          trailing={<CodeLabel code={item.code} />}
        />
        <Row
          label="Location"
          value={formatLocation(item.location)}
          disabled={!isOnHand}
          onPress={() => setIsMoving(true)}
        />
        {item.sourceProject && (
          <ProjectLinkRow label="From project" project={item.sourceProject} />
        )}
        {renderAllocations("Reserved for", item.reservations)}
        {renderAllocations("Used in", item.usages)}
      </RowGroup>
    </BottomSheet>
  );
}
