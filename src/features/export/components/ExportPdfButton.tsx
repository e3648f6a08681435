import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { useState } from "react";
import { Button } from "@/components/Button";
import { listCuttingMapRanges } from "@/core/documents/cutting-map/cuttingMaps";
import {
  type DocumentSource,
  listSheetSources,
} from "@/core/documents/documentSource";
import type { LayoutOption } from "@/core/model/layoutOption";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { useDocumentSource } from "../hooks/useDocumentSource";
import { useExport } from "../hooks/useExport";
import { type RangeChoice, RangeSheet } from "./RangeSheet";

export interface ExportButtonProps {
  details: ProjectDetails;
  option: LayoutOption;
  className?: string;
}

/** Shares the cutting maps at once, unless they exceed the page limit of one PDF. */
export function ExportPdfButton({
  details,
  option,
  className,
}: ExportButtonProps) {
  const documentSource = useDocumentSource(details, option);
  const { mutate: share, isPending, progressPct } = useExport();
  const [rangeChoice, setRangeChoice] = useState<RangeChoice | null>(null);

  function shareMaps(source: DocumentSource) {
    const ranges = listCuttingMapRanges(listSheetSources(source));
    if (ranges.length > 1) setRangeChoice({ kind: "maps", source, ranges });
    else share({ kind: "maps", source });
  }

  return (
    <>
      <Button
        label={progressPct === null ? "Export PDF" : `${progressPct}%`}
        aria-label="Export PDF"
        icon={FilePdfIcon}
        variant="secondary"
        size="small"
        isLoading={documentSource.isPending || isPending}
        className={className}
        onPress={() =>
          documentSource.mutate(undefined, { onSuccess: shareMaps })
        }
      />
      {rangeChoice && (
        <RangeSheet {...rangeChoice} onClose={() => setRangeChoice(null)} />
      )}
    </>
  );
}
