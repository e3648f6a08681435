import { render, screen } from "@testing-library/react-native";
import Svg, { Text } from "react-native-svg";
import type { Label } from "@/core/drawing/labelFit";
import { LabelLayer } from "./LabelLayer";

function buildLabel(x: number): Label {
  return {
    center: { x, y: 20 },
    isVertical: false,
    lines: [{ role: "size", text: "600×400", fontSize: 12, baselineOffset: 4 }],
  };
}

function LabelMap({ positions }: { positions: number[] }) {
  return (
    <Svg>
      <LabelLayer labels={positions.map(buildLabel)} color="black" />
    </Svg>
  );
}

describe("LabelLayer", () => {
  it("leaves no label behind when stacked pieces move apart", () => {
    render(<LabelMap positions={[50, 50]} />);

    screen.rerender(<LabelMap positions={[150, 250]} />);

    const labels = screen.UNSAFE_getAllByType(Text);
    expect(labels.map(({ props }) => props.x)).toEqual([150, 250]);
  });
});
