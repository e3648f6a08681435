import { router } from "expo-router";
import { LayoutIcon } from "phosphor-react-native/src/icons/Layout";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { Footer } from "@/components/Footer";
import type { Project } from "@/core/model/project";
import { requestConfirmation } from "@/lib/confirmationStore";

async function openCalculation(project: Project): Promise<void> {
  const isConfirmed =
    project.status !== "edited" ||
    (await requestConfirmation({
      title: "Replace your manual edits?",
      message:
        "A new calculation replaces all layouts, including the one you edited.",
      confirmLabel: "Replace and calculate",
      isDestructive: true,
    }));
  if (isConfirmed) router.navigate(`/projects/${project.id}/calculation`);
}

export function ProjectFooter({
  project,
  hasParts,
}: {
  project: Project;
  hasParts: boolean;
}) {
  if (project.status === "draft") {
    return (
      <Footer>
        <Button
          label="Calculate"
          icon={LightningIcon}
          disabled={!hasParts}
          onPress={() => openCalculation(project)}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <View className="flex-row flex-wrap gap-2">
        {project.cutAt === null && (
          <Button
            label="Recalculate"
            variant="secondary"
            className="grow"
            onPress={() => openCalculation(project)}
          />
        )}
        <Button
          label="View results"
          icon={LayoutIcon}
          className="grow-[3]"
          onPress={() => router.navigate(`/projects/${project.id}/results`)}
        />
      </View>
    </Footer>
  );
}
