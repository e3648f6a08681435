import { router } from "expo-router";
import { memo } from "react";
import { Segment, SegmentTrack } from "@/components/SegmentedControl";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { PROJECT_TABS, type ProjectTab } from "../projectRoutes";

const TAB_LABELS = { parts: "Parts", sheets: "Sheets", settings: "Settings" };

export const ProjectTabBar = memo(function ProjectTabBar({
  selectedTab,
  onSwitch,
}: {
  selectedTab: ProjectTab;
  onSwitch(): void;
}) {
  const { horizontal } = useScreenInsets();
  return (
    <SegmentTrack
      role="tablist"
      className="mt-3 mb-1"
      style={{ marginHorizontal: horizontal }}
    >
      {PROJECT_TABS.map((tab) => (
        <Segment
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          label={TAB_LABELS[tab]}
          isSelected={tab === selectedTab}
          onPress={() => {
            onSwitch();
            router.setParams({ tab });
          }}
        />
      ))}
    </SegmentTrack>
  );
});
