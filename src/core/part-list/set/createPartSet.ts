import { indexById, sumBy } from "@/core/collections";
import type { Catalog, EdgeBandType, Material } from "@/core/model/catalog";
import {
  BAND_FIELD_BY_EDGE,
  type BandIds,
  EDGES,
  type PartInput,
} from "@/core/model/part";
import { findPartLimitMessage } from "@/core/model/partLimits";
import { createPartInputSchema } from "@/core/model/partValidation";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { createFailure, createSuccess } from "../lineResult";
import type {
  LineMessage,
  LineResult,
  ParsedPart,
  ParsedPartList,
} from "../types";
import {
  createSetPart,
  isQuantityDoubtful,
  rereadQuantity,
} from "./createSetPart";
import type { CatalogEntry } from "./listedNames";
import {
  getBandKey,
  getMaterialKey,
  isNewEntry,
  mapBandNames,
  mapMaterialNames,
  type NameMapping,
} from "./nameMappings";
import type { SetOptions } from "./setOptions";

export interface SetPart extends PartInput {
  lineNumber: number;
  /** Null if the part takes the material of the set. */
  listedMaterial: Material | null;
  /** The line's third number, if it equals the material's thickness. */
  doubtfulQuantity: number | null;
}

/** A parsed list, resolved against the catalog and the options of the set. */
export interface PartSet extends Omit<ParsedPartList, "parts"> {
  parts: SetPart[];
  materialMappings: NameMapping<Material>[];
  bandMappings: NameMapping<EdgeBandType>[];
  /** False if every line names its own material. */
  usesSetMaterial: boolean;
  /** The entries that `parts` use and the catalog lacks. */
  newEntries: Catalog;
  /** The third numbers that equal their material's thickness, one for each line. */
  doubtfulQuantities: number[];
  /** True until the user says what `doubtfulQuantities` mean. */
  needsAnswer: boolean;
  /** Names the limit of the project that adding `parts` would exceed. */
  limitMessage: string | null;
}

type Mappings = Pick<PartSet, "materialMappings" | "bandMappings">;

function indexEntries<Entry>(mappings: NameMapping<Entry>[]) {
  return new Map(mappings.map(({ key, entry }) => [key, entry]));
}

function listNewEntries<Entry extends CatalogEntry>(
  mappings: NameMapping<Entry>[],
): Entry[] {
  const entries = mappings.flatMap(({ entry }) =>
    entry && isNewEntry(entry) ? [entry] : [],
  );
  return [...indexById(entries).values()];
}

function createPartResolver(
  { catalog, project }: ProjectDetails,
  { materialMappings, bandMappings }: Mappings,
  options: SetOptions,
) {
  const materialsByKey = indexEntries(materialMappings);
  const bandsByKey = indexEntries(bandMappings);
  const schema = createPartInputSchema(
    {
      materials: [...catalog.materials, ...listNewEntries(materialMappings)],
      edgeBandTypes: [
        ...catalog.edgeBandTypes,
        ...listNewEntries(bandMappings),
      ],
    },
    project.deductBandThickness,
  );

  return function resolvePart(parsedPart: ParsedPart): LineResult<SetPart> {
    const materialKey = getMaterialKey(parsedPart, options.material);
    const material =
      materialKey === null ? options.material : materialsByKey.get(materialKey);
    if (!material) return createFailure("Choose a material for this line");

    const bandIds: Partial<BandIds> = {};
    for (const edge of EDGES) {
      const bandName = parsedPart.bandNames?.[edge];
      if (bandName === undefined) continue;
      const band = bandsByKey.get(getBandKey(bandName));
      if (!band) return createFailure(`Choose a band for “${bandName}”`);
      bandIds[BAND_FIELD_BY_EDGE[edge]] = band.id;
    }

    const isDoubtful = isQuantityDoubtful(parsedPart, material, options.unit);
    const isThickness =
      isDoubtful && options.thirdNumberMeaning === "thickness";
    const part = createSetPart(
      isThickness ? rereadQuantity(parsedPart) : parsedPart,
      material,
      bandIds,
      options,
    );
    const { error } = schema.safeParse(part);
    if (error) return createFailure(error.issues[0].message);
    return createSuccess({
      ...part,
      lineNumber: parsedPart.lineNumber,
      listedMaterial: materialKey === null ? null : material,
      doubtfulQuantity: isDoubtful ? parsedPart.quantity : null,
    });
  };
}

function listUsedNewEntries(parts: SetPart[], mappings: Mappings): Catalog {
  const usedIds = new Set(
    parts.flatMap((part) => [
      part.materialId,
      ...EDGES.map((edge) => part[BAND_FIELD_BY_EDGE[edge]]),
    ]),
  );
  const isUsed = ({ id }: CatalogEntry) => usedIds.has(id);
  return {
    materials: listNewEntries(mappings.materialMappings).filter(isUsed),
    edgeBandTypes: listNewEntries(mappings.bandMappings).filter(isUsed),
  };
}

export function createPartSet(
  list: ParsedPartList,
  options: SetOptions,
  details: ProjectDetails,
): PartSet {
  const { materials, edgeBandTypes } = details.catalog;
  const mappings = {
    materialMappings: mapMaterialNames(
      list.parts,
      materials,
      options.material,
      options.materialChoices,
    ),
    bandMappings: mapBandNames(list.parts, edgeBandTypes, options.bandChoices),
  };
  const resolvePart = createPartResolver(details, mappings, options);

  const parts: SetPart[] = [];
  const errors: LineMessage[] = [...list.errors];
  for (const parsedPart of list.parts) {
    const result = resolvePart(parsedPart);
    if (result.success) parts.push(result.value);
    else
      errors.push({
        lineNumber: parsedPart.lineNumber,
        message: result.message,
      });
  }

  const doubtfulQuantities = parts.flatMap(
    (part) => part.doubtfulQuantity ?? [],
  );
  const allParts = [...details.parts, ...parts];
  return {
    ...list,
    ...mappings,
    parts,
    errors: errors.sort(
      (first, second) => first.lineNumber - second.lineNumber,
    ),
    usesSetMaterial:
      list.parts.length === 0 || list.parts.some((part) => !part.materialName),
    newEntries: listUsedNewEntries(parts, mappings),
    doubtfulQuantities,
    needsAnswer: doubtfulQuantities.length > 0 && !options.thirdNumberMeaning,
    limitMessage: findPartLimitMessage({
      partCount: allParts.length,
      pieceCount: sumBy(allParts, (part) => part.quantity),
    }),
  };
}

export function canAddPartSet({
  parts,
  needsAnswer,
  limitMessage,
}: PartSet): boolean {
  return parts.length > 0 && !needsAnswer && limitMessage === null;
}
