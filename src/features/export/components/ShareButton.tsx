import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { Button } from "@/components/Button";

interface ShareButtonProps {
  label: string;
  status: { isPending: boolean; progressPct: number | null };
  onPress(): void;
}

export function ShareButton({
  label,
  status: { isPending, progressPct },
  onPress,
}: ShareButtonProps) {
  const pendingLabel =
    progressPct === null ? "Preparing…" : `Preparing… ${progressPct}%`;
  return (
    <Button
      label={isPending ? pendingLabel : label}
      icon={ExportIcon}
      isLoading={isPending}
      onPress={() => onPress()}
    />
  );
}
