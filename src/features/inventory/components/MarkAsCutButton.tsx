import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import type { ComponentProps } from "react";
import { Button } from "@/components/Button";
import { useMarkAsCut } from "../hooks/useCutMutations";
import { showRemnantCodes } from "../remnantDialogs";

interface MarkAsCutButtonProps
  extends Pick<ComponentProps<typeof Button>, "className" | "variant"> {
  projectId: string;
  /** May navigate: the remnant codes show above whichever screen follows. */
  onMarked?(): void;
}

/** Checks the stock, confirms, offers to save the remnants and shows their codes. */
export function MarkAsCutButton({
  projectId,
  onMarked,
  ...buttonProps
}: MarkAsCutButtonProps) {
  const markAsCut = useMarkAsCut(projectId);
  return (
    <Button
      {...buttonProps}
      label="Mark as cut"
      icon={CheckIcon}
      onPress={() =>
        markAsCut.mutate(undefined, {
          onSuccess(savedRemnants) {
            onMarked?.();
            showRemnantCodes(savedRemnants);
          },
        })
      }
    />
  );
}
