import { render, screen } from "@testing-library/react-native";
import { Text } from "./Text";
import { VirtualList } from "./VirtualList";

function NameList({ names }: { names: string[] }) {
  return (
    <VirtualList
      data={names}
      keyExtractor={(name) => name}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

function getLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (element.parent && !element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

describe("VirtualList", () => {
  it("ignores a layout event that arrives after its row was removed", () => {
    render(<NameList names={["Door", "Shelf", "Rail"]} />);
    const handleLayout = getLayoutHandler("Rail");

    screen.rerender(<NameList names={["Door"]} />);

    const layout = { x: 0, y: 120, width: 400, height: 60 };
    expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
  });
});
