import { wrapText } from "./textLayout";

describe("wrapText", () => {
  it.each([
    { text: "Door", expected: ["Door"] },
    { text: "Drawer front", expected: ["Drawer", "front"] },
    { text: "Drawer front left", expected: ["Drawer", "front l…"] },
    { text: "0000000000", expected: ["000000", "0000"] },
    { text: "🪚🪚🪚🪚", expected: ["🪚🪚🪚", "🪚"] },
  ])("breaks $text into at most two lines", ({ text, expected }) => {
    expect(wrapText(text, 40, 10, 2)).toEqual(expected);
  });
});
