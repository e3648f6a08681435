import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/lib/theme";
import { DeferredDrawing } from "./FirstFrame";

const ICON_SIZE = { width: 22, height: 18 };

/** A small slab in the material's colour, for headings, rows and pills. */
export function MaterialIcon({ color }: { color: string }) {
  const { gray } = useTheme().colors;
  return (
    <DeferredDrawing {...ICON_SIZE}>
      <Svg aria-hidden {...ICON_SIZE} style={{ flexShrink: 0 }}>
        <Path
          d="M1 7 11 1.5 21 7v4l-10 5.5L1 11Z"
          fill={color}
          stroke={gray[8]}
          strokeLinejoin="round"
        />
        <Path
          d="m1 7 10 5.5L21 7v4l-10 5.5L1 11Z"
          fill="black"
          fillOpacity={0.16}
          stroke={gray[8]}
          strokeWidth={0.6}
          strokeLinejoin="round"
        />
      </Svg>
    </DeferredDrawing>
  );
}
