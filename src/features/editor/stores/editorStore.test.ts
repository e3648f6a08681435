import { buildPart } from "@test/builders";
import { buildDraftSheet } from "@test/editor/builders";
import fc from "fast-check";
import type { DropTarget } from "@/core/editor/dragFrame";
import {
  movePiece,
  type Piece,
  rotatePiece,
  scalePiece,
} from "@/core/editor/pieceEdits";
import { DEFAULT_GRIDS } from "@/core/editor/snapSettings";
import { addSheet } from "@/core/editor/spareStock";
import { createTrayPiece } from "@/core/editor/tray";
import type { DraftSheet } from "@/core/layout/draftSheet";
import { createEditorStore } from "./editorStore";

type Edit = (sheets: DraftSheet[], piece: Piece) => DraftSheet[];

const part = buildPart({ quantity: 99 });

function buildSheets(): DraftSheet[] {
  return [
    buildDraftSheet([
      [0, 0, 600, 400],
      [604, 0, 600, 400],
    ]),
    buildDraftSheet([]),
  ];
}

function createMove(target: DropTarget): Edit {
  return (sheets, piece) =>
    movePiece(sheets, piece, target, { sheetIndex: 0, kerfMm: 4 });
}

const appendSheet: Edit = (sheets) =>
  addSheet(sheets, { ...sheets[0], count: null });

const editArbitrary = fc.oneof(
  fc.constantFrom<Edit>(rotatePiece, appendSheet, createMove({ kind: "tray" })),
  fc.nat(1).map((sheetIndex) => createMove({ kind: "tab", sheetIndex })),
  fc.nat(2000).map((xMm) => createMove({ kind: "position", xMm, yMm: 0 })),
  fc.constantFrom(0.5, 1, 2).map(
    (scale): Edit =>
      (sheets, piece) =>
        scalePiece(sheets, piece, scale),
  ),
);
const stepsArbitrary = fc.array(fc.tuple(editArbitrary, fc.nat(3)), {
  maxLength: 30,
  size: "max",
});

/** A `pieceIndex` past the placed pieces takes one from the tray. */
function createEditedStore(steps: [edit: Edit, pieceIndex: number][]) {
  const store = createEditorStore({
    sheets: buildSheets(),
    sheetIndex: 0,
    grid: DEFAULT_GRIDS.mm,
  });
  for (const [edit, pieceIndex] of steps) {
    const { sheets, commitSheets } = store.getState();
    const placement = sheets
      .flatMap((sheet) => sheet.placements)
      .at(pieceIndex);
    commitSheets(
      edit(
        sheets,
        placement ? { part, placement } : createTrayPiece(sheets, part),
      ),
    );
  }
  return store;
}

describe("editorStore", () => {
  it("restores the start when every step is undone", () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const store = createEditedStore(steps);

        for (const _step of steps) store.getState().undoEdit();

        expect(store.getState().sheets).toEqual(buildSheets());
      }),
    );
  });

  it("restores the end when every step is undone and redone", () => {
    fc.assert(
      fc.property(stepsArbitrary, (steps) => {
        const store = createEditedStore(steps);
        const { sheets, undoEdit, redoEdit } = store.getState();

        for (const _step of steps) undoEdit();
        for (const _step of steps) redoEdit();

        expect(store.getState().sheets).toBe(sheets);
      }),
    );
  });

  it("shows the sheet that an undone piece returns to, and selects the piece", () => {
    const store = createEditedStore([
      [createMove({ kind: "tab", sheetIndex: 1 }), 1],
    ]);

    store.getState().undoEdit();

    expect(store.getState()).toMatchObject({
      sheetIndex: 0,
      selection: { xMm: 604 },
    });
  });

  it("shows the last remaining sheet after adding one is undone", () => {
    const store = createEditedStore([[appendSheet, 0]]);

    store.getState().undoEdit();

    expect(store.getState().sheetIndex).toBe(1);
  });

  it("records no step for a change of sheet", () => {
    const store = createEditedStore([]);

    store.getState().showSheet(1);

    expect(store.temporal.getState().pastStates).toEqual([]);
  });
});
