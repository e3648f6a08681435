import { useLocalSearchParams } from "expo-router";
import { EditableProjectBoundary } from "@/features/parts/components/EditableProjectBoundary";
import { EditPartScreen } from "@/features/parts/components/EditPartScreen";
import { NewPartScreen } from "@/features/parts/components/NewPartScreen";

export default function PartFormRoute() {
  const { partId } = useLocalSearchParams<{ partId?: string }>();
  return (
    <EditableProjectBoundary title={partId ? "Edit part" : "New part"}>
      {(details) =>
        partId ? (
          <EditPartScreen key={partId} details={details} partId={partId} />
        ) : (
          <NewPartScreen details={details} />
        )
      }
    </EditableProjectBoundary>
  );
}
