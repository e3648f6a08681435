import { fireEvent, render, screen } from "@testing-library/react-native";
import { SwipeToDelete } from "./SwipeToDelete";
import { Text } from "./Text";

function NameRow({ name }: { name: string }) {
  return (
    <SwipeToDelete recyclingKey={name} itemName={name} onDelete={jest.fn()}>
      {() => <Text>{name}</Text>}
    </SwipeToDelete>
  );
}

describe("SwipeToDelete", () => {
  it("closes when its row is recycled for another item", () => {
    render(<NameRow name="Door" />);
    fireEvent(screen.getByText("Door"), "swipeableOpenStartDrag");
    expect(screen.getByLabelText("Delete Door")).toBeOnTheScreen();

    screen.rerender(<NameRow name="Shelf" />);

    expect(screen.queryByLabelText("Delete Shelf")).not.toBeOnTheScreen();
  });
});
