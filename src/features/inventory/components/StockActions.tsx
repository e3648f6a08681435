import { ArrowCounterClockwiseIcon } from "phosphor-react-native/src/icons/ArrowCounterClockwise";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import { View } from "react-native";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { formatRequiredStock } from "@/core/inventory/stockText";
import type { Project } from "@/core/model/project";
import { sumQuantities } from "@/core/model/stock";
import { formatDate } from "@/core/units/formatDate";
import { formatNumber } from "@/core/units/formatNumber";
import type { ProjectStock } from "@/db/repositories/projectStock";
import { showToast } from "@/lib/toastStore";
import { useUndoMarkAsCut } from "../hooks/useCutMutations";
import {
  useReleaseStock,
  useReserveStock,
  useSaveRemnants,
} from "../hooks/useProjectStockMutations";
import { showRemnantCodes } from "../remnantDialogs";
import { MarkAsCutButton } from "./MarkAsCutButton";

interface StockActionsProps {
  project: Project;
  stock: ProjectStock;
}

function ReservationButtons({ project, stock }: StockActionsProps) {
  const { requirements, reservedCount } = stock;
  const reserveStock = useReserveStock(project.id);
  const releaseStock = useReleaseStock(project.id);
  const announceReservation = () =>
    showToast({ message: `Reserved ${formatRequiredStock(requirements)}` });
  return (
    <>
      {reservedCount < sumQuantities(requirements) && (
        <Button
          label="Reserve stock"
          icon={BookmarkSimpleIcon}
          variant="secondary"
          onPress={() =>
            reserveStock.mutate(undefined, { onSuccess: announceReservation })
          }
        />
      )}
      {reservedCount > 0 && (
        <Button
          label="Release stock"
          icon={BookmarkSimpleIcon}
          variant="secondary"
          trailing={
            <Badge
              label={`${formatNumber(reservedCount)} reserved`}
              tone="selection"
            />
          }
          onPress={() => releaseStock.mutate()}
        />
      )}
    </>
  );
}

function RemnantButtons({ project, stock }: StockActionsProps) {
  const { savedRemnants, unsavedRemnants } = stock;
  const saveRemnants = useSaveRemnants(project.id);
  return (
    <>
      {unsavedRemnants.length > 0 && (
        <Button
          label="Save remnants to inventory"
          icon={TrayArrowDownIcon}
          variant="secondary"
          trailing={
            <Badge
              label={formatNumber(unsavedRemnants.length)}
              tone="success"
            />
          }
          onPress={() =>
            saveRemnants.mutate(undefined, { onSuccess: showRemnantCodes })
          }
        />
      )}
      {savedRemnants.length > 0 && (
        <Button
          label="Show remnant codes"
          icon={TagIcon}
          variant="secondary"
          trailing={
            <Badge label={`${formatNumber(savedRemnants.length)} saved`} />
          }
          onPress={() => showRemnantCodes(savedRemnants)}
        />
      )}
    </>
  );
}

function CutStatus({ projectId, cutAt }: { projectId: string; cutAt: number }) {
  const undoMarkAsCut = useUndoMarkAsCut(projectId);
  return (
    <>
      <Notice
        tone="success"
        title={`Cut on ${formatDate(cutAt)}`}
        message="This project keeps its sizes and prices."
      />
      <Button
        label="Undo mark as cut"
        icon={ArrowCounterClockwiseIcon}
        variant="plain"
        onPress={() => undoMarkAsCut.mutate()}
      />
    </>
  );
}

/** The stock actions of the selected option. */
export function StockActions(props: StockActionsProps) {
  const { id, cutAt } = props.project;
  return (
    <View className="gap-2">
      {cutAt === null && <ReservationButtons {...props} />}
      <RemnantButtons {...props} />
      {cutAt === null ? (
        <MarkAsCutButton projectId={id} />
      ) : (
        <CutStatus projectId={id} cutAt={cutAt} />
      )}
    </View>
  );
}
