import { act, render, screen } from "@testing-library/react-native";
import { DoubleTapGuard } from "./DoubleTapGuard";

function queryBlocker() {
  return screen.queryByTestId("touch-blocker", { includeHiddenElements: true });
}

describe("DoubleTapGuard", () => {
  beforeEach(() => {
    jest.useFakeTimers();
    render(<DoubleTapGuard contentKey="form" />);
  });

  it("blocks nothing at first", () => {
    expect(queryBlocker()).not.toBeOnTheScreen();
  });

  it("blocks touches when the content changes", () => {
    screen.rerender(<DoubleTapGuard contentKey="list" />);

    expect(queryBlocker()).toBeOnTheScreen();
  });

  it("stops blocking after the double-tap timeout", () => {
    screen.rerender(<DoubleTapGuard contentKey="list" />);

    act(() => jest.advanceTimersByTime(300));

    expect(queryBlocker()).not.toBeOnTheScreen();
  });
});
