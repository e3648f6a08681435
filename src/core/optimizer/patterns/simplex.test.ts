import { computeReducedCost, createBasis, enterColumn } from "./simplex";

describe("the simplex", () => {
  // Demands of 7 and 8 are covered by 2 × (2, 1) and 3 × (1, 2).
  const basis = createBasis([7, 8]);
  enterColumn(basis, { cost: 1, rowIndexes: [0, 1], coefficients: [2, 1] });
  enterColumn(basis, { cost: 1, rowIndexes: [0, 1], coefficients: [1, 2] });

  it("finds the amounts that cover the demands", () => {
    expect(basis.amounts).toEqual([expect.closeTo(2), expect.closeTo(3)]);
  });

  it("prices a fuller pattern below zero", () => {
    const column = { cost: 1, rowIndexes: [0], coefficients: [4] };

    expect(computeReducedCost(basis, column)).toBeCloseTo(-1 / 3);
  });
});
