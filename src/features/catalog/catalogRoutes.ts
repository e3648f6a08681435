import { router } from "expo-router";

/** Opens the form for a new material when `materialId` is undefined. */
export function openMaterialForm(materialId?: string): void {
  router.navigate({ pathname: "/material-form", params: { materialId } });
}

/** Opens the form for a new edge band type when `edgeBandTypeId` is undefined. */
export function openEdgeBandForm(edgeBandTypeId?: string): void {
  router.navigate({ pathname: "/edge-band-form", params: { edgeBandTypeId } });
}
