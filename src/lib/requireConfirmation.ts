import { type Confirmation, requestConfirmation } from "./confirmationStore";
import { MutationCancelledError } from "./queryClient";

/** Asks inside a mutation, and cancels the mutation if the user declines. */
export async function requireConfirmation(
  confirmation: Confirmation,
): Promise<void> {
  if (!(await requestConfirmation(confirmation))) {
    throw new MutationCancelledError();
  }
}
