import { buildLayout, buildLayoutSheet, buildPart } from "@test/builders";
import { buildDraftSheet } from "@test/editor/builders";
import { createEditedLayout } from "./editedLayout";

const parts = [buildPart({ quantity: 2 })];
const savedSheet = buildLayoutSheet();
const savedLayout = buildLayout({ sheets: [savedSheet, buildLayoutSheet()] });
const emptySheet = buildDraftSheet([]);

describe("createEditedLayout", () => {
  it("keeps the saved sheet when its pieces end where they started", () => {
    const sheets = [buildDraftSheet([[0, 0, 600, 400]]), emptySheet];

    expect(createEditedLayout(savedLayout, sheets, parts).sheets[0]).toBe(
      savedSheet,
    );
  });

  it("recomputes the offcuts of a changed sheet", () => {
    const sheets = [savedSheet, buildDraftSheet([[2200, 1670, 600, 400]])];

    expect(
      createEditedLayout(savedLayout, sheets, parts).sheets[1].offcuts,
    ).toEqual([
      { xMm: 0, yMm: 0, widthMm: 2800, heightMm: 1666, reusable: true },
      { xMm: 0, yMm: 1670, widthMm: 2196, heightMm: 400, reusable: true },
    ]);
  });

  it("drops an empty sheet", () => {
    expect(
      createEditedLayout(savedLayout, [savedSheet, emptySheet], parts).sheets,
    ).toEqual([savedSheet]);
  });

  it("lists a piece in the tray as removed", () => {
    expect(
      createEditedLayout(savedLayout, [savedSheet, emptySheet], parts)
        .unplacedParts,
    ).toEqual([{ partId: "part-1", quantity: 1, reason: "removed-in-editor" }]);
  });

  it("keeps the reason of a part that was already unplaced", () => {
    const layout = buildLayout({
      unplacedParts: [
        { partId: "part-1", quantity: 1, reason: "not-enough-sheets" },
      ],
    });

    expect(
      createEditedLayout(layout, layout.sheets, parts).unplacedParts,
    ).toEqual(layout.unplacedParts);
  });
});
