import { useState } from "react";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import type { ProjectDetails } from "@/core/model/projectDetails";
import type { SheetFormParams } from "../sheetRoutes";
import { SheetForm } from "./SheetForm";

export function SheetFormScreen({
  details,
  sheetId,
  materialId,
}: SheetFormParams & { details: ProjectDetails }) {
  // Read once, so that the form still shows while it closes after a deletion.
  const [sheet] = useState(
    details.sheets.find(
      ({ id, stockItemId }) => id === sheetId && stockItemId === null,
    ),
  );

  if (sheetId !== undefined && !sheet) {
    return <NotFoundScreen title="This sheet no longer exists" />;
  }
  return (
    <SheetForm details={details} sheet={sheet} initialMaterialId={materialId} />
  );
}
