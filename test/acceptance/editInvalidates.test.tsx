import { fillField, pressButton } from "@test/interactions";
import { screen } from "@testing-library/react-native";
import { layoutOptions } from "@/db/schema";
import { addPart, calculateProject, startProject } from "./steps";

async function changeQuantityAfterCalculation() {
  const app = await startProject();
  await addPart("600", "400", "2");
  await calculateProject();
  await pressButton("Back");
  await pressButton(/^Part 1/);
  await fillField("Quantity", "3");
  await pressButton("Save");
  await pressButton("Discard layouts");
  return app;
}

describe("Edit invalidates", () => {
  it("returns the project to draft", async () => {
    await changeQuantityAfterCalculation();

    expect(screen.getByText("Draft · 3 parts")).toBeOnTheScreen();
  });

  it("clears the options", async () => {
    const { database } = await changeQuantityAfterCalculation();

    expect(database.orm.select().from(layoutOptions).all()).toEqual([]);
  });
});
