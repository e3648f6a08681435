import { screen } from "@testing-library/react-native";
import { Text } from "react-native-svg";

/** Lists the label lines of the visible map; text queries do not match SVG text. */
export function listMapLabels(): string[] {
  return screen
    .getByRole("img", { name: /^Cutting map/ })
    .findAllByType(Text)
    .map((text) => text.props.children);
}
