import clsx from "clsx";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { memo } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { Icon } from "./Icon";
import { Row } from "./Row";

const SwitchIndicator = memo(function SwitchIndicator({
  isOn,
  disabled,
}: {
  isOn: boolean;
  disabled?: boolean;
}) {
  return (
    <View
      className={clsx(
        "h-8 w-[52px] rounded-full p-[3px]",
        isOn ? "bg-accent-9" : "bg-gray-8",
        disabled && "opacity-50",
      )}
    >
      <Animated.View
        style={{
          width: 26,
          height: 26,
          borderRadius: 13,
          alignItems: "center",
          justifyContent: "center",
          backgroundColor: "white",
          transform: [{ translateX: isOn ? 20 : 0 }],
          transitionProperty: "transform",
          transitionDuration: 150,
        }}
      >
        {isOn && (
          <Icon icon={CheckIcon} tone="onAccent" size={14} weight="bold" />
        )}
      </Animated.View>
    </View>
  );
});

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Row
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} disabled={props.disabled} />}
    />
  );
}
