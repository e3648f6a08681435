import { ScrollView, View } from "react-native";
import {
  resolveConfirmation,
  useConfirmationStore,
} from "@/lib/confirmationStore";
import { FLOATING_SHADOW } from "@/lib/theme";
import { useScreenInsets } from "@/lib/useScreenInsets";
import { Button } from "./Button";
import { Overlay } from "./Overlay";
import { Scrim } from "./Scrim";
import { Text } from "./Text";

const declineConfirmation = () => resolveConfirmation(false);

/** Shows the request that `requestConfirmation` made. */
export function ConfirmationDialog() {
  const request = useConfirmationStore((state) => state.request);
  const { top, bottom } = useScreenInsets();
  if (!request) return null;

  return (
    <Overlay>
      <View
        className="flex-1 items-center justify-center px-5"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <Scrim onDismiss={declineConfirmation} />
        <View
          role="alertdialog"
          aria-modal
          aria-label={request.title}
          onAccessibilityEscape={declineConfirmation}
          className="w-full max-w-[400px] shrink gap-5 rounded-sheet border border-gray-6 bg-overlay p-5"
          style={FLOATING_SHADOW}
        >
          <ScrollView className="grow-0" contentContainerClassName="gap-2">
            <Text
              role="heading"
              variant="input"
              weight="bold"
              numberOfLines={4}
            >
              {request.title}
            </Text>
            <Text tone="secondary">{request.message}</Text>
            {request.content}
          </ScrollView>
          <View className="gap-2">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? "destructive" : "primary"}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={request.cancelLabel ?? "Cancel"}
              variant="secondary"
              onPress={declineConfirmation}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
