import { pressButton, pressControl } from "@test/interactions";
import { listMapLabels } from "@test/mapLabels";
import { calculateProject, enterPartSize, startProject } from "./steps";

describe("Edge deduction", () => {
  it("places a 600 × 400 part with 2 mm side bands as 596 × 400", async () => {
    await startProject();
    await enterPartSize("600", "400");
    await pressButton("Left band, none");
    await pressControl("radio", "ABS 2 mm");
    await pressButton("Right band, none");
    await pressButton("Save");

    await calculateProject();

    expect(listMapLabels()).toContain("596×400");
  });
});
