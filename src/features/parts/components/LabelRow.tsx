import { memo } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { TextInput } from "@/components/fields/TextInput";
import { Text } from "@/components/Text";
import type { PartForm } from "../hooks/usePartForm";
import { RowError } from "./RowError";

export const LabelRow = memo(function LabelRow({ form }: { form: PartForm }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: "name",
  });
  const error = fieldState.error?.message;
  return (
    <View>
      <View className="flex-row items-center pl-4">
        <Text aria-hidden variant="label">
          Label
        </Text>
        <TextInput
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          aria-label="Label"
          accessibilityHint={error}
          placeholder="Optional"
          returnKeyType="done"
          className="min-h-14 min-w-0 flex-1 px-4 font-regular text-[16px]"
          style={{ textAlign: "right" }}
        />
      </View>
      <RowError message={error} />
    </View>
  );
});
