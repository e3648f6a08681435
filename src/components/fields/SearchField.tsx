import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XCircleIcon } from "phosphor-react-native/src/icons/XCircle";
import { Pressable, View } from "react-native";
import { Icon } from "@/components/Icon";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { TextInput } from "./TextInput";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

/** Sits between a screen's header and its list, with the screen's margins. */
export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const { horizontal } = useScreenInsets();
  return (
    <View
      className="mt-3 mb-1 flex-row items-center gap-2.5 rounded-full bg-gray-3 pl-4"
      style={{ marginHorizontal: horizontal }}
    >
      <Icon icon={MagnifyingGlassIcon} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 min-w-0 flex-1 font-regular text-[16px]"
        {...inputProps}
      />
      {inputProps.value !== "" && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText("")}
          className="h-12 w-12 items-center justify-center active:opacity-50"
        >
          <Icon icon={XCircleIcon} tone="muted" weight="fill" />
        </Pressable>
      )}
    </View>
  );
}
