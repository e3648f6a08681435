import type { Material } from "./catalog";
import {
  BAND_FIELD_BY_EDGE,
  type BandIds,
  canHaveGrooves,
  EDGES,
  type Edge,
  type Groove,
  hasSingleDimension,
  listBandableEdges,
  PART_DEFAULTS,
  type PartInput,
  partFieldsSchema,
  SIDES,
  type Side,
} from "./part";
import type { ProjectDetails } from "./projectDetails";
import type { PartBands } from "./resolvedPart";

/**
 * A part while it is being edited. It keeps the values that its shape does not
 * use, so that changing the shape and back loses nothing.
 */
export interface PartDraft
  extends Omit<PartInput, "widthMm" | "heightMm" | "diameterMm" | "quantity"> {
  /** Also a square's side and a circle's diameter. */
  widthMm: number | null;
  heightMm: number | null;
  quantity: number | null;
}

const draftFieldsSchema = partFieldsSchema.omit({ diameterMm: true });

type PartsAndCatalog = Pick<ProjectDetails, "parts" | "catalog">;

/** Returns the last part's material, or the first one that is not archived. */
export function findDefaultMaterial({
  parts,
  catalog,
}: PartsAndCatalog): Material | undefined {
  const lastPart = parts.at(-1);
  return catalog.materials.find((material) =>
    lastPart ? material.id === lastPart.materialId : !material.isArchived,
  );
}

/** Returns the id of the last band in `parts` that is not archived. */
export function findLastBandId(parts: { bands: PartBands }[]): string | null {
  const bands = parts
    .flatMap((part) => Object.values(part.bands))
    .filter((band) => band !== null && !band.isArchived);
  return bands.at(-1)?.id ?? null;
}

export function findLastGroove(parts: PartInput[]): Groove | undefined {
  return parts.flatMap((part) => part.grooves).at(-1);
}

/** A part of a grain material is locked by default. */
export function createEmptyDraft(material: Material | undefined): PartDraft {
  const { diameterMm: _diameterMm, ...defaults } = PART_DEFAULTS;
  return {
    ...defaults,
    widthMm: null,
    heightMm: null,
    materialId: material?.id ?? "",
    grainLocked: material?.hasGrain ?? false,
  };
}

/** Keeps the material, shape, bands and lock of `part` for the next one. */
export function createNextDraft(part: PartInput): PartDraft {
  return {
    ...convertPartToDraft(part),
    name: "",
    widthMm: null,
    heightMm: null,
    quantity: 1,
    grooves: [],
  };
}

export function convertPartToDraft(part: PartInput): PartDraft {
  return draftFieldsSchema.parse(part);
}

export function createBandChanges(
  edges: readonly Edge[],
  bandId: string | null,
): Partial<BandIds> {
  return Object.fromEntries(
    edges.map((edge) => [BAND_FIELD_BY_EDGE[edge], bandId]),
  );
}

/** Drops the values that the shape does not use. An empty number becomes NaN. */
export function convertDraftToPart(draft: PartDraft): PartInput {
  const { shape } = draft;
  const widthMm = draft.widthMm ?? Number.NaN;
  const unusedEdges = EDGES.filter(
    (edge) => !listBandableEdges(shape).includes(edge),
  );
  return {
    ...draft,
    ...createBandChanges(unusedEdges, null),
    widthMm,
    heightMm: hasSingleDimension(shape)
      ? widthMm
      : (draft.heightMm ?? Number.NaN),
    diameterMm: shape === "circle" ? widthMm : null,
    quantity: draft.quantity ?? Number.NaN,
    grooves: canHaveGrooves(shape) ? draft.grooves : [],
  };
}

/** The lock follows `material`, unless it overrides the previous default. */
export function createMaterialChanges(
  grainLocked: boolean,
  previousMaterial: Material | undefined,
  material: Material,
): Partial<PartDraft> {
  const isDefaultLock = grainLocked === (previousMaterial?.hasGrain ?? false);
  return {
    materialId: material.id,
    grainLocked: isDefaultLock ? material.hasGrain : grainLocked,
  };
}

/**
 * Rotates the part by 90°, so that bands and grooves stay on their physical
 * edges. Wide and tall parts rotate in opposite directions, so a second swap
 * undoes the first.
 */
export function swapDimensions<Draft extends PartDraft>(draft: Draft): Draft {
  const quarterTurnCount = (draft.widthMm ?? 0) > (draft.heightMm ?? 0) ? 1 : 3;
  const rotateSide = (side: Side) =>
    SIDES[(SIDES.indexOf(side) + quarterTurnCount) % SIDES.length];

  const bandIds: Partial<BandIds> = {};
  for (const side of SIDES) {
    bandIds[BAND_FIELD_BY_EDGE[rotateSide(side)]] =
      draft[BAND_FIELD_BY_EDGE[side]];
  }
  return {
    ...draft,
    ...bandIds,
    widthMm: draft.heightMm,
    heightMm: draft.widthMm,
    grooves: draft.grooves.map((groove) => ({
      ...groove,
      side: rotateSide(groove.side),
    })),
  };
}
