import Svg, { Circle, Path } from "react-native-svg";
import type { BandLine } from "@/core/costing/edgeBanding";
import { formatCost } from "@/core/costing/money";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatDistance, formatNumber } from "@/core/units/formatNumber";
import { useSettingsStore } from "@/lib/settingsStore";
import { useTheme } from "@/lib/theme";
import { TableCard } from "./TableCard";

const COLUMNS = [
  { title: "Length", minWidth: 72 },
  { title: "Rolls", minWidth: 40 },
  { title: "Cost", minWidth: 68 },
];

function RollIcon() {
  const { accent, card } = useTheme().colors;
  return (
    <Svg aria-hidden width={22} height={18} style={{ flexShrink: 0 }}>
      <Path
        d="M9 17a8 8 0 1 1 7-4h5v4Z"
        fill={accent[4]}
        stroke={accent[8]}
        strokeLinejoin="round"
      />
      <Circle cx={9} cy={9} r={3.2} fill={card} stroke={accent[8]} />
    </Svg>
  );
}

export function EdgeBandingCard({
  lines,
  allowancePct,
}: {
  lines: BandLine[];
  allowancePct: number;
}) {
  const { unit, currencySymbol } = useSettingsStore();
  if (lines.length === 0) return null;
  return (
    <TableCard
      title="Edge banding"
      columns={COLUMNS}
      rows={lines.map(({ band, lengthM, rollCount, cost }) => ({
        id: band.id,
        icon: <RollIcon />,
        label: formatCatalogName(band, unit),
        cells: [
          formatDistance(lengthM, unit),
          formatNumber(rollCount),
          formatCost(cost, currencySymbol),
        ],
      }))}
      footnote={
        allowancePct > 0
          ? `Lengths include an allowance of ${allowancePct}%`
          : undefined
      }
    />
  );
}
