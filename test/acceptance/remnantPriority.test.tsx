import { fillField, pressButton, pressControl } from "@test/interactions";
import { openDrawerItem } from "@test/inventory/steps";
import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";
import { addPart, calculateProject } from "./steps";

describe("Remnant priority", () => {
  it("places the part on the remnant and uses no new sheet", async () => {
    await renderApp();
    await openDrawerItem("Inventory");
    await pressButton("Add stock");
    await pressControl("radio", "Remnant");
    await fillField("Width", "800");
    await fillField("Height", "800");
    await pressButton("Save");
    await openDrawerItem("Projects");
    await pressButton("Create project");
    await addPart("500", "500");

    await calculateProject();

    expect(
      screen.getByRole("radio", {
        name: /Sheets 0, Remnants 1/,
        checked: true,
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^800 × 800 · White/)).toBeOnTheScreen();
  });
});
