import { router } from "expo-router";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { Button } from "@/components/Button";

export function EditLayoutButton({
  projectId,
  className,
}: {
  projectId: string;
  className?: string;
}) {
  return (
    <Button
      label="Edit manually"
      icon={PencilSimpleIcon}
      variant="secondary"
      size="small"
      className={className}
      onPress={() => router.navigate(`/projects/${projectId}/editor`)}
    />
  );
}
