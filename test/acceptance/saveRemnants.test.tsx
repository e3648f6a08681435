import { pressButton } from "@test/interactions";
import { screen } from "@testing-library/react-native";
import { addPart, calculateProject, startProject } from "./steps";

describe("Save remnants", () => {
  it("lists the reusable offcuts in Inventory under Unassigned location", async () => {
    await startProject();
    // Leaves one offcut of 2800 × 566, and no other on any layout.
    await addPart("2800", "1500");
    await calculateProject();

    await pressButton("Save remnants to inventory");
    await pressButton("Save");
    await pressButton("Open inventory");

    expect(
      screen.getByRole("button", { name: "Unassigned location, 1 remnant" }),
    ).toBeOnTheScreen();
    expect(screen.getByText("2800 × 566")).toBeOnTheScreen();
  });
});
