import { insertProject } from "@test/database";
import {
  fillField,
  longPressButton,
  pickOption,
  pressButton,
  pressControl,
} from "@test/interactions";
import { getButton, listMatchingTexts, queryButton } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";
import type { Part } from "@/core/model/part";

describe("Selection mode", () => {
  async function selectSideAndDoor() {
    const app = await renderProject("parts", (database) =>
      insertProject(database, [
        { name: "Side", quantity: 2, edgeLeft: "abs-2" },
        { name: "Shelf" },
        { name: "Door" },
      ]),
    );
    await longPressButton(/^Side/);
    await pressControl("checkbox", /^Door/);
    const readValues = (field: keyof Part) =>
      app.readDetails().parts.map((part) => part[field]);
    return { ...app, readValues };
  }

  it("applies only the edited values, to the selected parts", async () => {
    const { readDetails } = await selectSideAndDoor();
    await pressButton("Edit");
    await pickOption(/^Material/, "MDF 16 mm");
    await pressControl("radio", "Lock grain");
    await pressButton(/^Top band/);

    await pressButton("Apply");

    const changes = { materialId: "mdf", grainLocked: true, edgeTop: "abs-2" };
    expect(readDetails().parts).toMatchObject([
      { ...changes, edgeLeft: "abs-2" },
      { materialId: "white-chipboard", grainLocked: false, edgeTop: null },
      { ...changes, edgeLeft: null },
    ]);
  });

  it("hides Calculate", async () => {
    await selectSideAndDoor();

    expect(queryButton("Calculate")).toBeNull();
  });

  it("ends when another tab opens", async () => {
    await selectSideAndDoor();

    await pressControl("tab", "Sheets");

    expect(getButton("Calculate")).toBeOnTheScreen();
  });

  it("multiplies quantities", async () => {
    const { readValues } = await selectSideAndDoor();
    await pressButton("Multiply");
    await fillField("Multiply by", "3");

    await pressButton("Save");

    expect(readValues("quantity")).toEqual([6, 1, 3]);
  });

  it("names the limit that a multiplied quantity exceeds", async () => {
    await selectSideAndDoor();
    await pressButton("Multiply");
    await fillField("Multiply by", "5000");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Quantity must be 1–9999",
    );
  });

  it("appends duplicates", async () => {
    const { readValues } = await selectSideAndDoor();

    await pressButton("Duplicate");

    expect(readValues("name")).toEqual([
      "Side",
      "Shelf",
      "Door",
      "Side",
      "Door",
    ]);
  });

  it("deletes the selected parts", async () => {
    const { readValues } = await selectSideAndDoor();

    await pressButton("Delete");

    expect(readValues("name")).toEqual(["Shelf"]);
  });

  it("lists every part again after deleting all of them is undone", async () => {
    await selectSideAndDoor();
    await pressButton("Select all");
    await pressButton("Delete");

    await pressButton("Undo");

    expect(listMatchingTexts(/^(Side|Shelf|Door)$/)).toEqual([
      "Side",
      "Shelf",
      "Door",
    ]);
  });

  it("ends with Android's back button", async () => {
    const { pressAndroidBack } = await renderProject("parts", insertProject);
    await pressButton("Select parts");

    await pressAndroidBack();

    expect(getButton("Add part")).toBeOnTheScreen();
  });
});
