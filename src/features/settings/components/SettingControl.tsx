import { useState } from "react";
import {
  SegmentedControl,
  type SegmentedControlProps,
} from "@/components/SegmentedControl";
import { waitForPaint } from "@/lib/scheduling";

/** Marks the tapped option first, for a setting that renders every mounted screen again. */
export function SettingControl<Value extends string>({
  value,
  onChange,
  ...props
}: SegmentedControlProps<Value>) {
  const [pendingValue, setPendingValue] = useState<Value | null>(null);

  async function handleChange(nextValue: Value) {
    setPendingValue(nextValue);
    await waitForPaint();
    onChange(nextValue);
    setPendingValue(null);
  }

  return (
    <SegmentedControl
      {...props}
      value={pendingValue ?? value}
      onChange={handleChange}
    />
  );
}
