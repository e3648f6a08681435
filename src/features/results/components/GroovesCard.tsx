import type { GrooveLine } from "@/core/costing/grooves";
import { formatDistance, formatNumber } from "@/core/units/formatNumber";
import { useUnit } from "@/lib/settingsStore";
import { formatGrooveSection } from "../pieceFacts";
import { TableCard } from "./TableCard";

const COLUMNS = [
  { title: "Count", minWidth: 48 },
  { title: "Length", minWidth: 76 },
];

export function GroovesCard({ lines }: { lines: GrooveLine[] }) {
  const unit = useUnit();
  if (lines.length === 0) return null;
  return (
    <TableCard
      title="Grooves"
      columns={COLUMNS}
      rows={lines.map((line) => ({
        id: `${line.widthMm} ${line.depthMm}`,
        label: formatGrooveSection(line, unit),
        cells: [
          formatNumber(line.grooveCount),
          formatDistance(line.lengthM, unit),
        ],
      }))}
      footnote="Not included in the cut length"
    />
  );
}
