import { router } from "expo-router";
import { FolderDashedIcon } from "phosphor-react-native/src/icons/FolderDashed";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";

export function NotFoundScreen({
  title = "Nothing at this link",
}: {
  title?: string;
}) {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={FolderDashedIcon}
        title={title}
        message="It may have been deleted, or the link may be wrong."
      >
        <Button label="Go to projects" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
