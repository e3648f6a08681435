import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { TextField } from "@/components/fields/TextField";
import { useTextFieldProps } from "@/components/fields/useFieldProps";
import { type LocationInput, locationInputSchema } from "@/core/model/stock";
import { useAddLocation } from "../hooks/useLocationMutations";

const NEXT_KEY_PROPS = {
  returnKeyType: "next",
  submitBehavior: "submit",
} as const;

interface NewLocationSheetProps {
  onSaved(locationId: string): void;
  onClose(): void;
}

export function NewLocationSheet({ onSaved, onClose }: NewLocationSheetProps) {
  const { control, formState, handleSubmit, setFocus } = useForm<LocationInput>(
    {
      resolver: zodResolver(locationInputSchema),
      defaultValues: { zone: "", rack: "", shelf: "" },
    },
  );
  const zoneProps = useTextFieldProps(control, "zone");
  const rackProps = useTextFieldProps(control, "rack");
  const shelfProps = useTextFieldProps(control, "shelf");
  const addLocation = useAddLocation();

  const handleSave = handleSubmit((input) =>
    addLocation.mutate(input, { onSuccess: (id) => onSaved(id) }),
  );

  return (
    <BottomSheet
      title="New location"
      subtitle="The rack and the shelf are optional."
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" onPress={() => handleSave()} />}
    >
      <TextField
        {...zoneProps}
        {...NEXT_KEY_PROPS}
        autoFocus
        label="Zone"
        placeholder="e.g. Main shop"
        onSubmitEditing={() => setFocus("rack")}
      />
      <View className="flex-row gap-2">
        <TextField
          {...rackProps}
          {...NEXT_KEY_PROPS}
          label="Rack"
          placeholder="e.g. Rack A"
          className="flex-1"
          onSubmitEditing={() => setFocus("shelf")}
        />
        <TextField
          {...shelfProps}
          label="Shelf"
          placeholder="e.g. Shelf 1"
          className="flex-1"
          returnKeyType="done"
          onSubmitEditing={() => handleSave()}
        />
      </View>
    </BottomSheet>
  );
}
