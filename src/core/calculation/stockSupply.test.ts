import {
  buildMaterial,
  buildPart,
  buildProject,
  buildStockItem,
} from "@test/builders";
import type { Project, ProjectSheet } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { listPickableStock, listStockSupplies } from "./stockSupply";

function buildDetails(
  sheets: Partial<ProjectSheet>[] = [],
  project: Partial<Project> = {},
): ProjectDetails {
  return {
    project: buildProject(project),
    parts: [buildPart()],
    catalog: { materials: [buildMaterial()], edgeBandTypes: [] },
    sheets: sheets.map((overrides, index) => ({
      id: `sheet-${index}`,
      projectId: "project-1",
      stockItemId: "stock-1",
      materialId: "material-1",
      widthMm: 2800,
      heightMm: 2070,
      grainAlongWidth: true,
      count: 5,
      isAutomatic: false,
      ...overrides,
    })),
  };
}

describe("listStockSupplies", () => {
  it.each([
    { availableCount: 3, expected: 3 },
    { availableCount: 9, expected: 5 },
  ])(
    "supplies $expected of 5 picked sheets when $availableCount are available",
    ({ availableCount, expected }) => {
      const item = buildStockItem({ kind: "sheet", availableCount });

      expect(listStockSupplies(buildDetails([{}]), [item])).toMatchObject([
        { count: expected },
      ]);
    },
  );

  it("adds remnants of the project's materials without their being picked", () => {
    const stock = [
      buildStockItem({ id: "remnant" }),
      buildStockItem({ id: "other-material", materialId: "material-2" }),
      buildStockItem({ id: "sheet", kind: "sheet" }),
    ];

    expect(listStockSupplies(buildDetails(), stock)).toMatchObject([
      { stockItemId: "remnant" },
    ]);
  });

  it("adds no remnant when useRemnantsFirst is off", () => {
    const details = buildDetails([], { useRemnantsFirst: false });

    expect(listStockSupplies(details, [buildStockItem()])).toEqual([]);
  });

  it("supplies a picked remnant once", () => {
    expect(
      listStockSupplies(buildDetails([{}]), [buildStockItem()]),
    ).toHaveLength(1);
  });

  it("does not turn a deleted item into a sheet to buy", () => {
    expect(listStockSupplies(buildDetails([{}]), [])).toEqual([]);
  });

  it("drops a picked sheet that has become another material", () => {
    const item = buildStockItem({ kind: "sheet", materialId: "material-2" });

    expect(listStockSupplies(buildDetails([{}]), [item])).toEqual([]);
  });

  it("rotates a remnant so that its grain runs along x", () => {
    const item = buildStockItem({
      widthMm: 900,
      heightMm: 400,
      grainAlongWidth: false,
    });

    expect(listStockSupplies(buildDetails(), [item])).toMatchObject([
      { widthMm: 400, heightMm: 900 },
    ]);
  });

  it.each([
    { trimRemnants: true, expectedMm: 10 },
    { trimRemnants: false, expectedMm: 0 },
  ])(
    "trims a remnant by $expectedMm mm when trimRemnants is $trimRemnants",
    ({ trimRemnants, expectedMm }) => {
      const details = buildDetails([], { trimMm: 10, trimRemnants });

      expect(listStockSupplies(details, [buildStockItem()])).toMatchObject([
        { trimMm: expectedMm },
      ]);
    },
  );
});

describe("listPickableStock", () => {
  it("omits the stock that already takes part", () => {
    const stock = [
      buildStockItem({ id: "stock-1", kind: "sheet" }),
      buildStockItem({ id: "remnant" }),
      buildStockItem({ id: "unpicked", kind: "sheet" }),
    ];

    expect(listPickableStock(buildDetails([{}]), stock)).toMatchObject([
      { id: "unpicked" },
    ]);
  });
});
