import { BoundingBoxIcon } from "phosphor-react-native/src/icons/BoundingBox";
import { LayoutIcon } from "phosphor-react-native/src/icons/Layout";
import { ReceiptIcon } from "phosphor-react-native/src/icons/Receipt";
import { TableIcon } from "phosphor-react-native/src/icons/Table";
import { TagIcon } from "phosphor-react-native/src/icons/Tag";
import type { IconComponent } from "@/components/Icon";
import { sumBy } from "@/core/collections";
import { listCuttingMapRanges } from "@/core/documents/cutting-map/cuttingMaps";
import {
  type DocumentSource,
  listSheetSources,
} from "@/core/documents/documentSource";
import { countLabels } from "@/core/documents/labels/labelContent";
import { LABEL_FORMATS } from "@/core/documents/labels/labelFormats";
import { listLabelRanges } from "@/core/documents/labels/labelSheets";
import type { SheetRange } from "@/core/documents/sheetRanges";
import { formatCount } from "@/core/units/formatNumber";
import type { DocumentKind } from "./shareDocument";

export interface DocumentChoice {
  kind: DocumentKind;
  title: string;
  format: string;
  description: string;
  icon: IconComponent;
  /** More than one when the document exceeds the page limit. */
  ranges?: SheetRange[];
}

export function listDocumentChoices(source: DocumentSource): DocumentChoice[] {
  const sheets = listSheetSources(source);
  const mapRanges = listCuttingMapRanges(sheets);
  const pageCount = sumBy(mapRanges, (range) => range.pageCount);
  const mapContents =
    pageCount === sheets.length
      ? "One page per sheet"
      : "Maps and parts tables";
  return [
    {
      kind: "maps",
      title: "Cutting maps",
      format: "PDF",
      description: `${mapContents}, ${formatCount(pageCount, "page")}`,
      icon: LayoutIcon,
      ranges: mapRanges,
    },
    {
      kind: "labels",
      title: "Part labels",
      format: "PDF",
      description: `${formatCount(sumBy(sheets, countLabels), "label")} on ${LABEL_FORMATS[source.settings.unit].name}`,
      icon: TagIcon,
      ranges: listLabelRanges(sheets),
    },
    {
      kind: "quote",
      title: "Quote",
      format: "PDF",
      description: "Material, banding and cutting",
      icon: ReceiptIcon,
    },
    {
      kind: "parts",
      title: "Parts list",
      format: "CSV",
      description: "Opens in a spreadsheet",
      icon: TableIcon,
    },
    {
      kind: "outlines",
      title: "Outlines",
      format: "DXF",
      description: "For CAD, CNC and laser",
      icon: BoundingBoxIcon,
    },
  ];
}
