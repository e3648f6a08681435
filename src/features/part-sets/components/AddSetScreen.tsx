import { router } from "expo-router";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { CloseButton, Screen } from "@/components/Screen";
import { findDefaultMaterial } from "@/core/model/partDraft";
import type { ProjectDetails } from "@/core/model/projectDetails";
import { AddSetForm } from "./AddSetForm";

/** The return key of a multiline input cannot close the keyboard. */
function DismissKeyboardButton() {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return null;
  return (
    <Button label="Done" size="small" onPress={() => Keyboard.dismiss()} />
  );
}

export function AddSetScreen({ details }: { details: ProjectDetails }) {
  const material = findDefaultMaterial(details);
  return (
    <Screen
      title="Add set"
      subtitle={details.project.name}
      leading={<CloseButton />}
      trailing={<DismissKeyboardButton />}
    >
      {material ? (
        <AddSetForm details={details} initialMaterial={material} />
      ) : (
        <EmptyState
          icon={StackIcon}
          title="No materials yet"
          message="Add the material that these parts are cut from."
        >
          <Button
            label="Add material"
            onPress={() => router.navigate("/material-form")}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
