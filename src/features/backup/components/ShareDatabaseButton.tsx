import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { Button } from "@/components/Button";
import { useShareDatabaseFile } from "../hooks/useShareDatabaseFile";

export function ShareDatabaseButton() {
  const shareDatabaseFile = useShareDatabaseFile();
  return (
    <Button
      label="Share database file"
      icon={ExportIcon}
      variant="secondary"
      isLoading={shareDatabaseFile.isPending}
      onPress={() => shareDatabaseFile.mutate()}
    />
  );
}
