import { fillField, pressButton, pressControl } from "@test/interactions";
import { screen } from "@testing-library/react-native";
import { addPart, calculateProject, startProject } from "./steps";

describe("Basic layout", () => {
  beforeEach(async () => {
    await startProject();
    await pressControl("tab", "Sheets");
    await pressButton("Add sheet");
    await fillField("Width", "2800");
    await fillField("Height", "2070");
    await fillField("Count", "1");
    await pressButton("Save");
    await pressControl("tab", "Parts");
    await addPart("600", "400", "10");
    await calculateProject();
  });

  it("shows three options with an efficiency of 41%", () => {
    expect(
      screen.getAllByRole("radio", { name: /41% efficiency/ }),
    ).toHaveLength(3);
  });

  it("places all parts on one sheet", () => {
    expect(
      screen.getByText("Untitled project · 10 parts placed"),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole("heading", { name: "Sheet 1 of 1" }),
    ).toBeOnTheScreen();
  });
});
