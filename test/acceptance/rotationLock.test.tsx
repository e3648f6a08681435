import { tapSheet } from "@test/editor/gestures";
import { renderEditor } from "@test/editor/renderEditor";
import { pressButton } from "@test/interactions";
import { getButton } from "@test/queries";
import { screen } from "@testing-library/react-native";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

jest.mock("expo-haptics");

describe("Rotation lock in editor", () => {
  beforeEach(async () => {
    jest.mocked(notificationAsync).mockClear();
    await renderEditor({
      parts: [{ name: "Door", materialId: "oak-chipboard", grainLocked: true }],
      sheets: [[["Door", 0, 0]]],
    });
    await tapSheet(200, 300);
    await pressButton("Rotate");
  });

  it("leaves the locked part unchanged", () => {
    expect(getButton("Undo")).toBeDisabled();
  });

  it("shows a notice", () => {
    expect(
      screen.getByText("Can’t rotate Door: its grain is locked"),
    ).toBeOnTheScreen();
  });

  it("plays the error haptic", () => {
    expect(notificationAsync).toHaveBeenCalledWith(
      NotificationFeedbackType.Error,
    );
  });
});
