import { roundToTick } from "@/core/units/ticks";
import type { Catalog, Material } from "./catalog";
import {
  BAND_FIELD_BY_EDGE,
  canHaveGrooves,
  EDGES,
  type Groove,
  grooveSchema,
  hasSingleDimension,
  listBandableEdges,
  type PartInput,
  partFieldsSchema,
} from "./part";
import type { ProjectDetails } from "./projectDetails";
import {
  computeCutSize,
  type ResolvedPart,
  resolveBands,
} from "./resolvedPart";

interface Issue {
  path: (string | number)[];
  message: string;
}

function findShapeIssues(part: PartInput): Issue[] {
  const issues: Issue[] = [];
  if (hasSingleDimension(part.shape) && part.widthMm !== part.heightMm) {
    issues.push({
      path: ["heightMm"],
      message: "Width and height must be equal",
    });
  }
  if (part.diameterMm !== (part.shape === "circle" ? part.widthMm : null)) {
    issues.push({
      path: ["diameterMm"],
      message: "The diameter does not match the shape",
    });
  }
  const bandableEdges = listBandableEdges(part.shape);
  for (const edge of EDGES) {
    const field = BAND_FIELD_BY_EDGE[edge];
    if (part[field] !== null && !bandableEdges.includes(edge)) {
      issues.push({
        path: [field],
        message: "This shape cannot have a band there",
      });
    }
  }
  if (part.grooves.length > 0 && !canHaveGrooves(part.shape)) {
    issues.push({
      path: ["grooves"],
      message: "Only rectangles and squares can have grooves",
    });
  }
  return issues;
}

/** Issue paths are relative to `groove`. */
function findGrooveIssues(
  groove: Groove,
  part: Pick<PartInput, "widthMm" | "heightMm">,
  material: Material,
): Issue[] {
  const issues: Issue[] = [];
  const spanMm =
    groove.side === "left" || groove.side === "right"
      ? part.widthMm
      : part.heightMm;
  if (roundToTick(groove.offsetMm + groove.widthMm) > spanMm) {
    issues.push({
      path: ["offsetMm"],
      message: "The groove must lie inside the part",
    });
  }
  if (groove.depthMm >= material.thicknessMm) {
    issues.push({
      path: ["depthMm"],
      message: "The groove must be shallower than the material",
    });
  }
  return issues;
}

/** Without a `material`, only the field rules apply. */
export function createGrooveSchema(
  part: Pick<PartInput, "widthMm" | "heightMm">,
  material: Material | undefined,
) {
  return grooveSchema.superRefine((groove, context) => {
    const issues = material ? findGrooveIssues(groove, part, material) : [];
    for (const issue of issues) context.addIssue({ code: "custom", ...issue });
  });
}

function findCutSizeIssues(
  part: PartInput,
  catalog: Catalog,
  deductBandThickness: boolean,
): Issue[] {
  const bands = resolveBands(part, catalog.edgeBandTypes);
  const cutSize = computeCutSize({ ...part, bands, deductBandThickness });
  return (["widthMm", "heightMm"] as const)
    .filter((field) => part[field] > 0 && cutSize[field] <= 0)
    .map((field) => ({
      path: [field],
      message: "The edge bands leave nothing to cut",
    }));
}

function findMaterialIssues(part: PartInput, catalog: Catalog): Issue[] {
  const material = catalog.materials.find(({ id }) => id === part.materialId);
  if (!material)
    return [{ path: ["materialId"], message: "Choose a material" }];
  return part.grooves.flatMap((groove, index) =>
    findGrooveIssues(groove, part, material).map(({ path, message }) => ({
      path: ["grooves", index, ...path],
      message,
    })),
  );
}

export function createPartInputSchema(
  catalog: Catalog,
  deductBandThickness: boolean,
) {
  return partFieldsSchema.superRefine((part, context) => {
    const issues = [
      ...findShapeIssues(part),
      ...findCutSizeIssues(part, catalog, deductBandThickness),
      ...findMaterialIssues(part, catalog),
    ];
    for (const issue of issues) context.addIssue({ code: "custom", ...issue });
  });
}

export interface InvalidPart {
  part: ResolvedPart;
  message: string;
}

/** Returns the first stored part that the current catalog and settings make invalid. */
export function findInvalidPart({
  project,
  parts,
  catalog,
}: ProjectDetails): InvalidPart | null {
  for (const part of parts) {
    const [issue] = [
      ...findCutSizeIssues(part, catalog, project.deductBandThickness),
      ...findMaterialIssues(part, catalog),
    ];
    if (issue) return { part, message: issue.message };
  }
  return null;
}
