import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { useState } from "react";
import { Button } from "@/components/Button";
import { CheckMark } from "@/components/CheckMark";
import { ListSheet } from "@/components/ListSheet";
import { Row } from "@/components/Row";
import { getLocationName } from "@/core/inventory/locationTree";
import { formatLocation } from "@/core/model/displayNames";
import type { Location } from "@/core/model/stock";
import { LocationIcon } from "./LocationIcon";
import { NewLocationSheet } from "./NewLocationSheet";

interface LocationPickerSheetProps {
  title: string;
  subtitle?: string;
  locations: Location[];
  /** Null is "Unassigned location"; undefined marks no row. */
  selectedId: string | null | undefined;
  onSelect(locationId: string | null): void;
  onClose(): void;
}

export function LocationPickerSheet({
  locations,
  selectedId,
  onSelect,
  ...sheetProps
}: LocationPickerSheetProps) {
  const [isAdding, setIsAdding] = useState(false);
  function renderLocation(location: Location | null) {
    const id = location?.id ?? null;
    return (
      <Row
        role="radio"
        aria-label={formatLocation(location)}
        aria-checked={id === selectedId}
        label={location ? getLocationName(location) : formatLocation(null)}
        leading={<LocationIcon location={location} />}
        trailing={<CheckMark isChecked={id === selectedId} />}
        onPress={() => onSelect(id)}
      />
    );
  }

  if (isAdding) {
    return (
      <NewLocationSheet onSaved={onSelect} onClose={() => setIsAdding(false)} />
    );
  }
  return (
    <ListSheet
      {...sheetProps}
      items={[null, ...locations]}
      getKey={(location) => location?.id ?? "unassigned"}
      renderItem={renderLocation}
      footer={
        <Button
          label="New location"
          icon={PlusIcon}
          variant="secondary"
          onPress={() => setIsAdding(true)}
        />
      }
    />
  );
}
