import { screen } from "@testing-library/react-native";

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}

export function getHeading(name: string) {
  return screen.getByRole("heading", { name });
}

export function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}

/** Lists the visible texts that match `pattern`, in render order. */
export function listMatchingTexts(pattern: RegExp): string[] {
  return screen.queryAllByText(pattern).map((text) => text.props.children);
}
