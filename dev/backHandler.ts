import type { Services } from "@/platform/services";

type Listener = Parameters<Services["backHandler"]["addEventListener"]>[1];

/** Stands in for Android's back button; the latest listener has priority. */
export function createBackHandler() {
  let listeners: Listener[] = [];
  return {
    addEventListener(_eventName: string, listener: Listener) {
      listeners = [listener, ...listeners];
      return {
        remove() {
          listeners = listeners.filter((candidate) => candidate !== listener);
        },
      };
    },
    /** Returns whether a listener handled the press. */
    pressBack(): boolean {
      return listeners.some((listener) =>
        listener({ type: "hardwareBackPress", timeStamp: Date.now() }),
      );
    },
  };
}
