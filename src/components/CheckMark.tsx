import clsx from "clsx";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { View } from "react-native";
import { Icon } from "./Icon";

/** The indicator of a row whose role is "checkbox" or "radio". */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <View
      className={clsx(
        "h-6 w-6 items-center justify-center rounded-full",
        isChecked ? "bg-accent-9" : "border-[1.5px] border-gray-8",
      )}
    >
      {isChecked && (
        <Icon icon={CheckIcon} tone="onAccent" size={14} weight="bold" />
      )}
    </View>
  );
}
