import { fillField, pressButton, pressControl } from "@test/interactions";
import { screen } from "@testing-library/react-native";
import { calculateProject, enterPartSize, startProject } from "./steps";

describe("Edge rolls", () => {
  it("needs two 50 m rolls for 60 m of edges, at 60 × 1.1 × the price", async () => {
    await startProject();
    await enterPartSize("1000", "500", "20");
    await pressButton("Band all sides");
    await pressControl("radio", "ABS 2 mm");
    await pressButton("Save");
    await calculateProject();

    await pressButton(/^Set price of ABS/);
    await fillField("Roll length", "50");
    await fillField("Price", "1.50");
    await pressButton("Save");

    expect(
      screen.getByLabelText("ABS 2 mm, Length 66.00 m, Rolls 2, Cost €99.00"),
    ).toBeOnTheScreen();
  });
});
