import { getRequired } from "@/core/collections";
import type { PlacementIssue } from "@/core/layout/validateSheet";
import { formatPartName } from "@/core/model/displayNames";
import type { PartsById } from "@/core/model/resolvedPart";
import { formatCount } from "@/core/units/formatNumber";

/** A longer name would wrap the notice and move the canvas. */
const MAX_NAME_LENGTH = 14;

export const ISSUE_LABELS: Record<PlacementIssue["kind"], string> = {
  overlap: "Overlaps",
  outside: "Sticks out",
  "narrow-gap": "Too close",
  "not-guillotine": "No through cut",
};

function describeOverlap(
  { placements }: PlacementIssue,
  partsById: PartsById,
): string {
  const [first, second] = placements.slice(0, 2).map(({ partId }) => {
    const { name, number } = getRequired(partsById, partId);
    return formatPartName({
      name: name.length > MAX_NAME_LENGTH ? "" : name,
      number,
    });
  });
  return first === second
    ? `Move one ${first} off the other`
    : `Separate ${first} and ${second}`;
}

export function describeIssue(
  issue: PlacementIssue,
  partsById: PartsById,
  kerfText: string,
): { title: string; message: string } {
  const count = issue.placements.length;
  const parts = formatCount(count, "part");
  switch (issue.kind) {
    case "overlap":
      return {
        title: `Can’t save: ${parts} overlap`,
        message: describeOverlap(issue, partsById),
      };
    case "outside":
      return {
        title: `Can’t save: ${formatCount(count, "part sticks", "parts stick")} out`,
        message: "Keep parts inside the trimmed sheet",
      };
    case "narrow-gap":
      return {
        title: `Can’t save: ${parts} too close`,
        message: `The saw needs ${kerfText} between them`,
      };
    case "not-guillotine":
      return {
        title: `No through cut frees ${parts}`,
        message: "You can save, but not for a panel saw",
      };
  }
}
