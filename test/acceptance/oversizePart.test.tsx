import { screen } from "@testing-library/react-native";
import { addPart, calculateProject, startProject } from "./steps";

describe("Oversize part", () => {
  beforeEach(async () => {
    await startProject();
    await addPart("3000", "3000");
    await addPart("600", "400", "2");
    await calculateProject();
  });

  it('lists the part as "Does not fit"', () => {
    expect(
      screen.getByText("Does not fit: Part 1, 3000 × 3000"),
    ).toBeOnTheScreen();
  });

  it("places the other parts", () => {
    expect(screen.getByText(/2 of 3 parts placed/)).toBeOnTheScreen();
  });
});
