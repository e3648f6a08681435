import { fireGesture } from "@test/gestures";
import { getButton, queryButton } from "@test/queries";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { SwipeToDelete } from "./SwipeToDelete";
import { Text } from "./Text";

const ANIMATION_TIMEOUT_MS = 500;

function NameRow({
  name,
  disabled,
  onDelete = jest.fn(),
}: {
  name: string;
  disabled?: boolean;
  onDelete?(): void;
}) {
  return (
    <SwipeToDelete
      itemId={name}
      itemName={name}
      disabled={disabled}
      onDelete={onDelete}
    >
      <Text>{name}</Text>
    </SwipeToDelete>
  );
}

function finishAnimation(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

async function swipeRow(translationX: number, velocityX = 0): Promise<void> {
  await fireGesture("swipe-to-delete", [
    { translationX: 0 },
    { translationX, velocityX },
  ]);
  await finishAnimation();
}

function queryDeleteButton() {
  return queryButton(/^Delete/);
}

describe("SwipeToDelete", () => {
  beforeEach(() => jest.useFakeTimers());

  it("deletes from the button that a swipe uncovers", async () => {
    const onDelete = jest.fn();
    render(<NameRow name="Door" onDelete={onDelete} />);
    await swipeRow(-60);

    fireEvent.press(getButton("Delete Door"));

    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  it("closes again after a short, slow swipe", async () => {
    render(<NameRow name="Door" />);

    await swipeRow(-20);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("opens after a short, fast swipe", async () => {
    render(<NameRow name="Door" />);

    await swipeRow(-20, -800);

    expect(queryDeleteButton()).toBeOnTheScreen();
  });

  it("closes when the open row is tapped", async () => {
    render(<NameRow name="Door" />);
    await swipeRow(-60);

    fireEvent.press(
      screen.getByTestId("swiped-row", { includeHiddenElements: true }),
    );
    await finishAnimation();

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("closes when another row is swiped", async () => {
    const doorRow = <NameRow key="door" name="Door" />;
    render(<View>{doorRow}</View>);
    await swipeRow(-60);
    // The gesture's test id refers to the row that mounted last.
    screen.rerender(
      <View>
        {doorRow}
        <NameRow name="Shelf" />
      </View>,
    );

    await swipeRow(-60);

    expect(queryDeleteButton()).toHaveAccessibleName("Delete Shelf");
  });

  it("closes when its row is recycled for another item", async () => {
    render(<NameRow name="Door" />);
    await swipeRow(-60);

    screen.rerender(<NameRow name="Shelf" />);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("closes when it is disabled", async () => {
    render(<NameRow name="Door" />);
    await swipeRow(-60);

    screen.rerender(<NameRow name="Door" disabled />);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });
});
