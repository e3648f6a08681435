import { notifyManager, QueryClient } from "@tanstack/react-query";
import { ZodError } from "zod";
import { UserError } from "@/core/model/UserError";
import { showToast } from "./toastStore";

/** Ends a mutation without a message, after the user declined to go on. */
export class MutationCancelledError extends Error {}

function getWriteErrorMessage(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (error instanceof ZodError) return error.issues[0].message;
  return "Couldn’t save. Nothing was changed. Try again.";
}

export function showWriteError(error: unknown): void {
  if (error instanceof MutationCancelledError) return;
  showToast({ message: getWriteErrorMessage(error), isError: true });
}

const pendingNotifications: (() => void)[] = [];

/**
 * Delivers all waiting notifications in one task, so that a write renders a
 * screen once instead of once for each state of its mutation and queries.
 */
function scheduleNotification(notification: () => void): void {
  pendingNotifications.push(notification);
  setTimeout(() => {
    for (const notify of pendingNotifications.splice(0)) notify();
  });
}

export function createQueryClient(): QueryClient {
  notifyManager.setScheduler(scheduleNotification);
  // The default network mode pauses while the phone is offline.
  const sharedOptions = {
    networkMode: "always",
    gcTime: 0,
    retry: false,
  } as const;
  return new QueryClient({
    defaultOptions: {
      queries: { ...sharedOptions, staleTime: Number.POSITIVE_INFINITY },
      mutations: { ...sharedOptions, onError: showWriteError },
    },
  });
}
