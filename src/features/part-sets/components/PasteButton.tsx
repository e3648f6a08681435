import { getStringAsync } from "expo-clipboard";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/Button";
import { waitForPaint } from "@/lib/scheduling";
import { showToast } from "@/lib/toastStore";

export function PasteButton({ onPaste }: { onPaste(text: string): void }) {
  const [isPasting, setIsPasting] = useState(false);

  async function handlePress() {
    // A long list blocks the thread, so the pending state must be painted first.
    setIsPasting(true);
    await waitForPaint();
    // iOS reports a refused paste as an empty clipboard.
    const text = await getStringAsync().catch(() => "");
    setIsPasting(false);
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
      isLoading={isPasting}
      onPress={handlePress}
    />
  );
}
