import { router } from "expo-router";
import { WarningCircleIcon } from "phosphor-react-native/src/icons/WarningCircle";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { formatPartName } from "@/core/model/displayNames";
import type { InvalidPart } from "@/core/model/partValidation";
import { goBack } from "@/lib/navigation";

/** Replaces the search in the copy of a cut project that a catalog change made invalid. */
export function InvalidPartState({ part, message }: InvalidPart) {
  return (
    <EmptyState
      isError
      icon={WarningCircleIcon}
      title={`Check “${formatPartName(part)}” first`}
      message={`${message}. A material or an edge band has changed since this part was added.`}
    >
      <Button
        label="Edit part"
        onPress={() =>
          router.replace(
            `/projects/${part.projectId}/part-form?partId=${part.id}`,
          )
        }
      />
      <Button label="Back to project" variant="plain" onPress={goBack} />
    </EmptyState>
  );
}
