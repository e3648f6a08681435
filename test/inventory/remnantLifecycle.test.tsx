import { screen } from "@testing-library/react-native";
import { addPart, calculateProject, startProject } from "../acceptance/steps";
import { fillField, pressButton, pressControl } from "../interactions";
import { confirmCut, openDrawerItem } from "./steps";

describe("A remnant", () => {
  it("goes from its project to a shelf, into a second project, to used", async () => {
    await startProject();
    await addPart("2800", "1500");
    await calculateProject();
    await confirmCut();
    const code = screen.getByText(/^([A-Z]\d){2}$/).props.children;

    await pressButton("Open inventory");
    await pressButton(/^2800 × 566/);
    await pressButton("Location, Unassigned location");
    await pressButton("New location");
    await fillField("Zone", "Shop");
    await fillField("Rack", "Rack A");
    await fillField("Shelf", "Shelf 2");
    await pressButton("Save");
    expect(screen.getByRole("heading", { name: "Shelf 2" })).toBeOnTheScreen();

    await openDrawerItem("Projects");
    await pressButton("New project");
    await addPart("2700", "500");
    await calculateProject();
    expect(
      screen.getByText(`${code} in Shop · Rack A · Shelf 2`),
    ).toBeOnTheScreen();

    await confirmCut();
    await pressButton("Back");
    await pressButton("Back");
    await openDrawerItem("Inventory");
    expect(screen.queryByText(code)).not.toBeOnTheScreen();
    await pressControl("switch", "Used");
    expect(
      screen.getByLabelText(`${code}, Used in Untitled project (2)`, {
        exact: false,
      }),
    ).toBeOnTheScreen();
  });
});
