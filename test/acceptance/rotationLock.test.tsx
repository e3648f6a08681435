import { tapSheet } from "@test/editor/gestures";
import { renderEditor } from "@test/editor/renderEditor";
import { pressButton } from "@test/interactions";
import { screen } from "@testing-library/react-native";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

jest.mock("expo-haptics");

describe("Rotation lock in editor", () => {
  it("leaves a locked part unchanged, with a notice and a haptic", async () => {
    await renderEditor({
      parts: [{ name: "Door", materialId: "oak-chipboard", grainLocked: true }],
      sheets: [[["Door", 0, 0]]],
    });
    await tapSheet(200, 300);

    await pressButton("Rotate");

    expect(screen.getByRole("button", { name: "Undo" })).toBeDisabled();
    expect(
      screen.getByText("Can’t rotate Door: its grain is locked"),
    ).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledWith(
      NotificationFeedbackType.Error,
    );
  });
});
