import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { getButton } from "./queries";

/** A write, its refetch and a dependent query each need a render of their own. */
const FLUSH_PASS_COUNT = 3;

/** Lets pending writes, refetches and navigation finish under fake timers. */
export async function flushUpdates(): Promise<void> {
  for (let pass = 0; pass < FLUSH_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(20));
  }
}

export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl("button", name);
}

export async function longPressButton(name: string | RegExp): Promise<void> {
  fireEvent(getButton(name), "longPress");
  await flushUpdates();
}

/** Opens the picker of the button `buttonName` and chooses `optionName`. */
export async function pickOption(
  buttonName: string | RegExp,
  optionName: string,
): Promise<void> {
  await pressButton(buttonName);
  await pressControl("radio", optionName);
}

/** Replaces the text of the field named `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function focusField(label: string): Promise<void> {
  fireEvent(screen.getByLabelText(label), "focus");
  await flushUpdates();
}

export async function pushRoute(path: string): Promise<void> {
  act(() => router.push(path));
  await flushUpdates();
}
