import { desc, getTableColumns, max, min } from "drizzle-orm";
import { getRequired, groupBy, indexById } from "@/core/collections";
import type { Material } from "@/core/model/catalog";
import type { Project } from "@/core/model/project";
import type { Database } from "@/db/database";
import { decodeRows } from "@/db/decodeRows";
import { layoutOptions, parts, projects } from "@/db/schema";
import { getCatalog } from "./catalog";

export interface ProjectSummary extends Project {
  /** The materials of the project's parts, in parts list order. */
  materials: Material[];
  bestEfficiencyPct: number | null;
}

function listProjects({ orm }: Database): Project[] {
  const columns = getTableColumns(projects);
  const tuples = orm
    .select(columns)
    .from(projects)
    .orderBy(desc(projects.updatedAt))
    .values();
  return decodeRows(columns, tuples);
}

function listMaterialUsages({ orm }: Database) {
  return orm
    .select({ projectId: parts.projectId, materialId: parts.materialId })
    .from(parts)
    .groupBy(parts.projectId, parts.materialId)
    .orderBy(min(parts.sortOrder))
    .all();
}

function getBestEfficiencies({ orm }: Database) {
  const rows = orm
    .select({
      projectId: layoutOptions.projectId,
      efficiencyPct: max(layoutOptions.efficiencyPct),
    })
    .from(layoutOptions)
    .groupBy(layoutOptions.projectId)
    .all();
  return new Map(rows.map((row) => [row.projectId, row.efficiencyPct]));
}

/** Lists all projects, most recently edited first. */
export function listProjectSummaries(database: Database): ProjectSummary[] {
  const catalogMaterialsById = indexById(getCatalog(database).materials);
  const usagesByProjectId = groupBy(
    listMaterialUsages(database),
    (usage) => usage.projectId,
  );
  const bestEfficiencies = getBestEfficiencies(database);

  return listProjects(database).map((project) => {
    const materialsById = project.catalogSnapshot
      ? indexById(project.catalogSnapshot.materials)
      : catalogMaterialsById;
    const usages = usagesByProjectId.get(project.id) ?? [];
    return {
      ...project,
      materials: usages.map((usage) =>
        getRequired(materialsById, usage.materialId),
      ),
      bestEfficiencyPct: bestEfficiencies.get(project.id) ?? null,
    };
  });
}
