import { AddSetScreen } from "@/features/part-sets/components/AddSetScreen";
import { EditableProjectBoundary } from "@/features/parts/components/EditableProjectBoundary";

export default function AddSetRoute() {
  return (
    <EditableProjectBoundary title="Add set">
      {(details) => <AddSetScreen details={details} />}
    </EditableProjectBoundary>
  );
}
