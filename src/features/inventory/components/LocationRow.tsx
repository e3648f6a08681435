import { useState } from "react";
import { Keyboard } from "react-native";
import { Row } from "@/components/Row";
import { formatLocation } from "@/core/model/displayNames";
import type { Location } from "@/core/model/stock";
import { LocationPickerSheet } from "./LocationPickerSheet";

interface LocationRowProps {
  locations: Location[];
  locationId: string | null;
  onChange(locationId: string | null): void;
}

/** Picks the location in a form. */
export function LocationRow({
  locations,
  locationId,
  onChange,
}: LocationRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const location = locations.find(({ id }) => id === locationId) ?? null;
  return (
    <>
      <Row
        label="Location"
        value={formatLocation(location)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <LocationPickerSheet
          title="Choose a location"
          locations={locations}
          selectedId={locationId}
          onSelect={(id) => {
            setIsOpen(false);
            onChange(id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
