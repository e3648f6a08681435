import { useTabTrigger } from "expo-router/ui";
import { Segment, SegmentTrack } from "@/components/SegmentedControl";
import { useScreenInsets } from "@/lib/useScreenInsets";

export const PROJECT_TABS = [
  { name: "parts", label: "Parts" },
  { name: "sheets", label: "Sheets" },
  { name: "settings", label: "Settings" },
];

interface ProjectTabProps {
  name: string;
  label: string;
  onSwitch(): void;
}

function ProjectTab({ name, label, onSwitch }: ProjectTabProps) {
  const { trigger, switchTab } = useTabTrigger({ name });
  const isSelected = trigger?.isFocused ?? false;
  return (
    <Segment
      role="tab"
      aria-selected={isSelected}
      label={label}
      isSelected={isSelected}
      onPress={() => {
        onSwitch();
        switchTab(name, {});
      }}
    />
  );
}

export function ProjectTabBar({ onSwitch }: Pick<ProjectTabProps, "onSwitch">) {
  const { horizontal } = useScreenInsets();
  return (
    <SegmentTrack
      role="tablist"
      className="mt-3 mb-1"
      style={{ marginHorizontal: horizontal }}
    >
      {PROJECT_TABS.map((tab) => (
        <ProjectTab key={tab.name} {...tab} onSwitch={onSwitch} />
      ))}
    </SegmentTrack>
  );
}
