import { openTestDatabase } from "@test/database";
import { fillField, pressButton } from "@test/interactions";
import { openDrawerItem } from "@test/inventory/steps";
import { insertStockItem } from "@test/inventory/stock";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { MAX_IMMEDIATE_ITEM_COUNT } from "@/features/inventory/hooks/useInventoryQueries";

/** Each stack has 10 sheets of MDF. */
async function renderWithStock(stackCount = 1) {
  const database = await openTestDatabase();
  for (let index = 0; index < stackCount; index += 1)
    insertStockItem(database, { materialId: "mdf" });
  return renderApp({ database });
}

describe("Preloading Inventory", () => {
  it("mounts its rows out of view when the drawer opens", async () => {
    await renderWithStock();

    await pressButton("Open menu");

    expect(
      screen.getByText("2800 × 2070", { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  it("keeps the current route", async () => {
    const { getPathname } = await renderWithStock();

    await pressButton("Open menu");

    expect(getPathname()).toBe("/");
  });

  it("does not hide a later change", async () => {
    await renderWithStock();
    await openDrawerItem("Materials");
    await pressButton(/^MDF/);
    await fillField("Name", "Green MDF");
    await pressButton("Save");

    await openDrawerItem("Inventory");

    expect(screen.getByText("Green MDF 16 mm")).toBeOnTheScreen();
  });

  it("leaves out a large inventory", async () => {
    await renderWithStock(MAX_IMMEDIATE_ITEM_COUNT + 1);

    await pressButton("Open menu");

    expect(
      screen.queryByLabelText("Manage locations", {
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });
});
