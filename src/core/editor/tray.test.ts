import { buildLayoutSheet, buildPart, buildPlacement } from "@test/builders";
import { createTrayPiece } from "./tray";

describe("createTrayPiece", () => {
  it("lays the part's height along the grain", () => {
    expect(createTrayPiece([], buildPart()).placement).toMatchObject({
      rotated: false,
      widthMm: 400,
      heightMm: 600,
    });
  });

  it("reuses the instance number of a removed piece", () => {
    const sheet = buildLayoutSheet({
      placements: [0, 2].map((instance) => buildPlacement({ instance })),
    });

    const piece = createTrayPiece([sheet], buildPart({ quantity: 3 }));

    expect(piece.placement.instance).toBe(1);
  });
});
