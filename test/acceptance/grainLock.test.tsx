import { pressButton, pressControl } from "@test/interactions";
import { screen } from "@testing-library/react-native";
import { placements } from "@/db/schema";
import { calculateProject, enterPartSize, startProject } from "./steps";

describe("Grain lock", () => {
  it("rotates no piece of a locked part in any option", async () => {
    const { database } = await startProject();
    // Unlocked, eight pieces would share one sheet by rotating two of them.
    await enterPartSize("300", "2000", "8");
    await pressButton(/^Material/);
    await pressControl("radio", "Oak laminated chipboard 18 mm");
    expect(screen.getByRole("switch", { name: "Lock grain" })).toBeChecked();
    await pressButton("Save");
    await enterPartSize("2000", "300");
    await pressButton("Save");

    await calculateProject();

    const rotations = database.orm
      .selectDistinct({ rotated: placements.rotated })
      .from(placements)
      .all();
    expect(rotations).toEqual([{ rotated: false }]);
  });
});
