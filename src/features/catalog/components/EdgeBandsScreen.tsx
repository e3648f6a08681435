import { DiscIcon } from "phosphor-react-native/src/icons/Disc";
import type { EdgeBandType } from "@/core/model/catalog";
import { formatCatalogName } from "@/core/model/displayNames";
import { formatLengthWithUnit } from "@/core/units/formatLength";
import { getRunningUnit, type Unit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import { openEdgeBandForm } from "../catalogRoutes";
import { formatRollLength } from "../rollLength";
import { CatalogRow } from "./CatalogRow";
import { CatalogScreen } from "./CatalogScreen";
import { EdgeBandGlyph } from "./EdgeBandGlyph";

/** Formats as "22 mm wide · 50 m roll". */
function formatDimensions(band: EdgeBandType, unit: Unit): string {
  const width = formatLengthWithUnit(band.widthMm, unit);
  const rollLength = formatRollLength(band.rollLengthM, unit);
  return `${width} wide · ${rollLength} ${getRunningUnit(unit).symbol} roll`;
}

export function EdgeBandsScreen() {
  const unit = useUnit();
  const { symbol, lengthM } = getRunningUnit(unit);
  return (
    <CatalogScreen
      kind="edgeBandTypes"
      title="Edge bands"
      emptyIcon={DiscIcon}
      emptyMessage="Add a band to put it on the sides of your parts."
      onCreate={() => openEdgeBandForm()}
      renderEntry={(band) => (
        <CatalogRow
          entry={band}
          glyph={<EdgeBandGlyph thicknessMm={band.thicknessMm} />}
          title={formatCatalogName(band, unit)}
          description={formatDimensions(band, unit)}
          price={band.pricePerM === null ? null : band.pricePerM * lengthM}
          priceUnitName={symbol}
          onPress={() => openEdgeBandForm(band.id)}
        />
      )}
    />
  );
}
