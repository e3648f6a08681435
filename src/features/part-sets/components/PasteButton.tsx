import { getStringAsync } from "expo-clipboard";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { Keyboard } from "react-native";
import { Button } from "@/components/Button";
import { showToast } from "@/lib/toastStore";

export function PasteButton({ onPaste }: { onPaste(text: string): void }) {
  async function handlePress() {
    // iOS reports a refused paste as an empty clipboard.
    const text = await getStringAsync().catch(() => "");
    if (text.trim() === "") {
      showToast({
        message: "Nothing to paste. Copy your list first, and allow pasting.",
        isError: true,
      });
      return;
    }
    Keyboard.dismiss();
    onPaste(text);
  }

  return (
    <Button
      label="Paste"
      icon={ClipboardTextIcon}
      variant="secondary"
      size="small"
      onPress={handlePress}
    />
  );
}
