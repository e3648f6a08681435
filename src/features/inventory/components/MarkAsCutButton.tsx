import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { Button } from "@/components/Button";
import { useMarkAsCut } from "../hooks/useCutMutations";
import { showRemnantCodes } from "../remnantDialogs";

/** Checks the stock, confirms, offers to save the remnants and shows their codes. */
export function MarkAsCutButton({ projectId }: { projectId: string }) {
  const markAsCut = useMarkAsCut(projectId);
  return (
    <Button
      label="Mark as cut"
      icon={CheckIcon}
      variant="secondary"
      onPress={() =>
        markAsCut.mutate(undefined, { onSuccess: showRemnantCodes })
      }
    />
  );
}
