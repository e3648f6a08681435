import { router } from "expo-router";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { Button } from "@/components/Button";
import { isStartPosition } from "@/core/layout/guidePosition";
import type { LayoutOptionSummary } from "@/core/model/layoutOption";
import { useGuideProgress } from "../hooks/useGuideProgress";

export function StartGuideButton({ option }: { option: LayoutOptionSummary }) {
  const isAtStart = isStartPosition(useGuideProgress(option.id));
  return (
    <Button
      label={isAtStart ? "Start cutting guide" : "Continue cutting guide"}
      icon={PlayIcon}
      onPress={() => router.navigate(`/projects/${option.projectId}/guide`)}
    />
  );
}
