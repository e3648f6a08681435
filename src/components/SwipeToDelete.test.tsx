import { fireGesture } from "@test/gestures";
import { getButton, queryButton } from "@test/queries";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SwipeArea } from "./SwipeArea";
import { SwipeToDelete } from "./SwipeToDelete";
import { Text } from "./Text";

const ANIMATION_TIMEOUT_MS = 500;

function NameList({
  names,
  disabled,
  onDelete = jest.fn(),
}: {
  names: string[];
  disabled?: boolean;
  onDelete?(): void;
}) {
  return (
    <SwipeArea>
      <Text>Heading</Text>
      {names.map((name, index) => (
        <SwipeToDelete
          // biome-ignore lint/suspicious/noArrayIndexKey: a virtualized list reuses its rows
          key={index}
          itemId={name}
          itemName={name}
          disabled={disabled}
          onDelete={onDelete}
        >
          <Text>{name}</Text>
        </SwipeToDelete>
      ))}
    </SwipeArea>
  );
}

function finishAnimation(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

/** Runs the capture phase of a touch on `text`, from the outside in. */
function touchText(text: string): void {
  for (const element of [
    screen.getByTestId("swipe-area"),
    screen.getByText(text),
  ])
    fireEvent(element, "startShouldSetResponderCapture");
}

async function swipeText(
  text: string,
  translationX: number,
  velocityX = 0,
): Promise<void> {
  touchText(text);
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
    render(<NameList names={["Door"]} onDelete={onDelete} />);
    await swipeText("Door", -60);

    fireEvent.press(getButton("Delete Door"));

    expect(onDelete).toHaveBeenCalledTimes(1);
  });

  it("closes again after a short, slow swipe", async () => {
    render(<NameList names={["Door"]} />);

    await swipeText("Door", -20);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("opens after a short, fast swipe", async () => {
    render(<NameList names={["Door"]} />);

    await swipeText("Door", -20, -800);

    expect(queryDeleteButton()).toBeOnTheScreen();
  });

  it("closes when the open row is tapped", async () => {
    render(<NameList names={["Door"]} />);
    await swipeText("Door", -60);

    fireEvent.press(
      screen.getByTestId("swiped-row", { includeHiddenElements: true }),
    );
    await finishAnimation();

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("closes when another row is swiped", async () => {
    render(<NameList names={["Door", "Shelf"]} />);
    await swipeText("Door", -60);

    await swipeText("Shelf", -60);

    expect(queryDeleteButton()).toHaveAccessibleName("Delete Shelf");
  });

  it("moves no row when the swipe starts outside of the rows", async () => {
    render(<NameList names={["Door"]} />);
    touchText("Door");

    await swipeText("Heading", -60);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("does not open a row that was swiped while disabled", async () => {
    render(<NameList names={["Door"]} disabled />);
    await swipeText("Door", -60);

    screen.rerender(<NameList names={["Door"]} />);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("closes when its row is recycled for another item", async () => {
    render(<NameList names={["Door"]} />);
    await swipeText("Door", -60);

    screen.rerender(<NameList names={["Shelf"]} />);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });

  it("closes when it is disabled", async () => {
    render(<NameList names={["Door"]} />);
    await swipeText("Door", -60);

    screen.rerender(<NameList names={["Door"]} disabled />);

    expect(queryDeleteButton()).not.toBeOnTheScreen();
  });
});
