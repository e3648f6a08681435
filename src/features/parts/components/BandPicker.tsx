import { useState } from "react";
import { Picker } from "@/components/fields/Picker";
import type { NumberedPart } from "@/components/PartGlyph";
import { formatCatalogName } from "@/core/model/displayNames";
import type { BandIds, Edge } from "@/core/model/part";
import { createBandChanges, findLastBandId } from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { resolveBands } from "@/core/model/resolvedPart";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { useUnit } from "@/lib/settingsStore";
import { EDGE_NAMES } from "../partText";
import { BandDiagram } from "./BandDiagram";

interface BandPickerProps {
  part: NumberedPart;
  details: ProjectDetails;
  onChange(changes: Partial<BandIds>): void;
  onSwap?(): void;
}

/**
 * A tap on an edge without a band repeats the last band. The picker opens for
 * an edge that has one, and when there is no band to repeat.
 */
export function BandPicker({
  part,
  details,
  onChange,
  onSwap,
}: BandPickerProps) {
  const unit = useUnit();
  const { edgeBandTypes } = details.catalog;
  const bands = resolveBands(part, edgeBandTypes);
  const [lastBandId, setLastBandId] = useState(() =>
    findLastBandId([...details.parts, { bands }]),
  );
  const [pickerEdges, setPickerEdges] = useState<readonly Edge[]>(["top"]);

  const pickerBandIds = pickerEdges.map((edge) => bands[edge]?.id ?? null);
  const bandOptions = edgeBandTypes
    .filter((band) => !band.isArchived || Object.values(bands).includes(band))
    .map((band) => ({
      value: band.id,
      label: formatCatalogName(band, unit),
      description: `${formatLengthWithUnit(band.widthMm, unit)} wide`,
    }));

  function applyBand(edges: readonly Edge[], bandId: string | null) {
    onChange(createBandChanges(edges, bandId));
    if (bandId !== null) setLastBandId(bandId);
  }

  function handlePressEdges(edges: readonly Edge[], openPicker: () => void) {
    const unbandedEdges = edges.filter((edge) => bands[edge] === null);
    if (lastBandId !== null && unbandedEdges.length > 0) {
      applyBand(unbandedEdges, lastBandId);
    } else {
      setPickerEdges(edges);
      openPicker();
    }
  }

  return (
    <Picker
      title={
        pickerEdges.length === 1
          ? `${EDGE_NAMES[pickerEdges[0]]} band`
          : "Band on all sides"
      }
      options={[{ value: null, label: "No band" }, ...bandOptions]}
      value={new Set(pickerBandIds).size === 1 ? pickerBandIds[0] : undefined}
      onChange={(bandId) => applyBand(pickerEdges, bandId)}
      renderTrigger={(openPicker) => (
        <BandDiagram
          part={part}
          bands={bands}
          onPressEdges={(edges) => handlePressEdges(edges, openPicker)}
          onSwap={onSwap}
        />
      )}
    />
  );
}
