import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { Button } from "@/components/Button";

export function EditLayoutButton({
  projectId,
  sheetIndex,
  className,
}: {
  projectId: string;
  /** The sheet on which the editor opens. */
  sheetIndex: number;
  className?: string;
}) {
  return (
    <Button
      label="Edit manually"
      icon={PencilSimpleIcon}
      variant="secondary"
      size="small"
      className={className}
      onPress={() =>
        router.navigate(
          `/projects/${projectId}/editor?sheetIndex=${sheetIndex}`,
        )
      }
    />
  );
}
