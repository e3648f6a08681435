import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { useMemo } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { GroupedList } from "@/components/GroupedList";
import { MaterialIcon } from "@/components/MaterialIcon";
import { SectionHeader } from "@/components/SectionHeader";
import { formatCatalogName } from "@/core/model/displayNames";
import type { Project } from "@/core/model/project";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { formatArea } from "@/core/units/formatNumber";
import type { Unit } from "@/core/units/unit";
import { useUnit } from "@/lib/settingsStore";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { openSheetForm } from "../sheetRoutes";
import { listSheetSections } from "../sheetSections";
import { RemnantsFirstSwitch } from "./RemnantsFirstSwitch";
import { SheetListRow } from "./SheetListRow";

function formatRequiredArea(areaM2: number, unit: Unit): string {
  if (areaM2 === 0) return "No parts yet";
  return `Parts need ${formatArea(areaM2, unit, areaM2 < 1 ? 2 : 1)}`;
}

function EmptySheetsTab({ project }: { project: Project }) {
  const { contentPadding } = useScreenInsets();
  return (
    <>
      <View style={{ ...contentPadding, paddingBottom: 0 }}>
        <RemnantsFirstSwitch project={project} />
      </View>
      <EmptyState
        icon={StackIcon}
        title="No sheets yet"
        message="Add your own size, or add a part to get its material’s standard sheet."
      >
        <Button
          label="Add sheet"
          icon={PlusIcon}
          onPress={() => openSheetForm(project.id)}
        />
      </EmptyState>
    </>
  );
}

export function SheetsTab({ details }: { details: ProjectDetails }) {
  const { project } = details;
  const unit = useUnit();
  const sections = useMemo(() => listSheetSections(details), [details]);

  if (sections.length === 0) return <EmptySheetsTab project={project} />;
  return (
    <GroupedList
      sections={sections}
      header={<RemnantsFirstSwitch project={project} />}
      renderSectionHeader={({ material, requiredAreaM2 }) => (
        <SectionHeader
          title={formatCatalogName(material, unit)}
          leading={<MaterialIcon color={material.color} />}
          detail={formatRequiredArea(requiredAreaM2, unit)}
        />
      )}
      renderItem={(item) => <SheetListRow project={project} item={item} />}
    />
  );
}
