import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { flushUpdates } from "./interactions";

/** Runs a gesture from its start to its end. */
export async function fireGesture(
  testId: string,
  events: object[],
): Promise<void> {
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
  await flushUpdates();
}

/**
 * Sends one single-finger event and, unlike `fireGesture`, does not end the
 * gesture. An `event` with an `oldState` is a state change.
 */
export async function emitGestureEvent(
  testId: string,
  event: object,
): Promise<void> {
  const { handlerTag } = getByGestureTestId(testId);
  const eventName =
    "oldState" in event
      ? "onGestureHandlerStateChange"
      : "onGestureHandlerEvent";
  await act(async () =>
    DeviceEventEmitter.emit(eventName, {
      ...event,
      handlerTag,
      numberOfPointers: 1,
    }),
  );
  await flushUpdates();
}
