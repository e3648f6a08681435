import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { Notice } from "@/components/Notice";
import { MutationCancelledError } from "@/lib/queryClient";
import type { FailureText } from "../failureText";

interface FailureSheetProps {
  title: string;
  mutation: Pick<UseMutationResult, "error" | "reset">;
  describeFailure(error: Error): FailureText;
  /** The buttons that lead out of the failure. */
  children: ReactNode;
}

/** Open while `mutation` has an error other than a cancellation. */
export function FailureSheet({
  title,
  mutation: { error, reset },
  describeFailure,
  children,
}: FailureSheetProps) {
  if (!error || error instanceof MutationCancelledError) return null;
  return (
    <BottomSheet
      title={title}
      subtitle="Your data has not been changed"
      footer={children}
      onClose={() => reset()}
    >
      <Notice tone="error" {...describeFailure(error)} />
    </BottomSheet>
  );
}
