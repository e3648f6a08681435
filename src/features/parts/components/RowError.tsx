import { View } from "react-native";
import { FieldError } from "@/components/fields/FieldError";

/** The error of the row above it, aligned with that row's label. */
export function RowError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <View className="-mt-2.5 px-3 pb-2.5">
      <FieldError message={message} />
    </View>
  );
}
