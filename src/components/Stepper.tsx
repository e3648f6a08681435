import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "./Icon";
import { MAX_CONTROL_FONT_SCALE, Text } from "./Text";

function StepperButton({
  label,
  onPress,
  children,
}: {
  label: string;
  onPress?(): void;
  children: ReactNode;
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={!onPress}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center rounded-full active:opacity-50"
    >
      {children}
    </Pressable>
  );
}

interface StepperProps {
  /** Names the value for screen readers, in lower case: "kerf". */
  label: string;
  valueText: string;
  /** A control without a handler is disabled. */
  onDecrease?(): void;
  onIncrease?(): void;
  onEdit?(): void;
}

export function Stepper({
  label,
  valueText,
  onDecrease,
  onIncrease,
  onEdit,
}: StepperProps) {
  return (
    <View className="flex-row items-center rounded-full bg-neutral-tint">
      <StepperButton label={`Decrease ${label}`} onPress={onDecrease}>
        <Icon
          icon={MinusIcon}
          size={16}
          weight="bold"
          tone={onDecrease ? "primary" : "muted"}
        />
      </StepperButton>
      <StepperButton label={`Edit ${label}, ${valueText}`} onPress={onEdit}>
        <Text variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {valueText}
        </Text>
      </StepperButton>
      <StepperButton label={`Increase ${label}`} onPress={onIncrease}>
        <Icon
          icon={PlusIcon}
          size={16}
          weight="bold"
          tone={onIncrease ? "primary" : "muted"}
        />
      </StepperButton>
    </View>
  );
}
