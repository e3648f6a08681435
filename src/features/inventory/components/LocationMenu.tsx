import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useState } from "react";
import { ActionSheet } from "@/components/ActionSheet";
import { TextSheet } from "@/components/fields/TextSheet";
import {
  getLocationLevel,
  getLocationName,
} from "@/core/inventory/locationTree";
import { formatLocation } from "@/core/model/displayNames";
import { nameSchema } from "@/core/model/fields";
import type { Location } from "@/core/model/stock";
import {
  useAddLocation,
  useDeleteLocation,
  useRenameLocation,
} from "../hooks/useLocationMutations";

interface LocationSheetProps {
  location: Location;
  onClose(): void;
}

function getChildLevel(parent: Location) {
  return getLocationLevel(parent) === "zone" ? "rack" : "shelf";
}

function AddChildSheet({ location, onClose }: LocationSheetProps) {
  const addLocation = useAddLocation();
  const level = getChildLevel(location);
  return (
    <TextSheet
      title={`New ${level}`}
      subtitle={`In ${formatLocation(location)}`}
      label="Name"
      schema={nameSchema}
      initialValue=""
      onSave={(name, options) =>
        addLocation.mutate({ ...location, [level]: name }, options)
      }
      onClose={onClose}
    />
  );
}

function RenameSheet({ location, onClose }: LocationSheetProps) {
  const renameLocation = useRenameLocation(location);
  return (
    <TextSheet
      title={`Rename ${getLocationLevel(location)}`}
      label="Name"
      schema={nameSchema}
      initialValue={getLocationName(location)}
      onSave={renameLocation.mutate}
      onClose={onClose}
    />
  );
}

interface LocationMenuProps {
  /** The menu is open while this is set. */
  location: Location | null;
  onClose(): void;
}

/** Stays mounted while closed, because its actions outlast the menu. */
export function LocationMenu({ location, onClose }: LocationMenuProps) {
  const [parent, setParent] = useState<Location | null>(null);
  const [renamed, setRenamed] = useState<Location | null>(null);
  const deleteLocation = useDeleteLocation();

  if (parent) {
    return <AddChildSheet location={parent} onClose={() => setParent(null)} />;
  }
  if (renamed) {
    return <RenameSheet location={renamed} onClose={() => setRenamed(null)} />;
  }
  if (!location) return null;

  const addAction = {
    label: `Add ${getChildLevel(location)}`,
    icon: PlusIcon,
    onPress: () => setParent(location),
  };
  return (
    <ActionSheet
      title={formatLocation(location)}
      onClose={onClose}
      actions={[
        ...(getLocationLevel(location) === "shelf" ? [] : [addAction]),
        {
          label: "Rename",
          icon: PencilSimpleIcon,
          onPress: () => setRenamed(location),
        },
        {
          label: "Delete",
          icon: TrashIcon,
          onPress: () => deleteLocation.mutate(location),
        },
      ]}
    />
  );
}
