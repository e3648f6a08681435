import { fireEvent, screen } from "@testing-library/react-native";
import { flushUpdates, pressButton } from "../interactions";

export async function openDrawerItem(name: string): Promise<void> {
  await pressButton("Open menu");
  // The drawer unhides through animated props, which the test renderer does not apply.
  fireEvent.press(screen.getByLabelText(name, { includeHiddenElements: true }));
  await flushUpdates();
}

/** Presses "Mark as cut" and confirms it. */
export async function confirmCut(): Promise<void> {
  await pressButton("Mark as cut");
  await pressButton("Mark as cut");
}
