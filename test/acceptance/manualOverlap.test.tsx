import { getCanvasPoint } from "@test/editor/builders";
import { dragOnCanvas } from "@test/editor/gestures";
import { countRedOutlines, renderEditor } from "@test/editor/renderEditor";
import { screen } from "@testing-library/react-native";

describe("Manual overlap", () => {
  it("outlines both parts red and disables Save", async () => {
    await renderEditor({
      parts: [{ name: "Shelf", quantity: 3 }],
      sheets: [
        [
          ["Shelf", 0, 0],
          ["Shelf", 1000, 0],
          ["Shelf", 2000, 0],
        ],
      ],
    });
    await dragOnCanvas(getCanvasPoint(1200, 300), getCanvasPoint(1200, 1300));
    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();

    await dragOnCanvas(getCanvasPoint(1200, 1300), getCanvasPoint(400, 500));

    expect(countRedOutlines()).toBe(2);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
    expect(screen.getByText("Can’t save: 2 parts overlap")).toBeOnTheScreen();
  });
});
