import { QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ConfirmationDialog } from "@/components/ConfirmationDialog";
import { KeyboardBar } from "@/components/fields/KeyboardBar";
import { OverlayHost } from "@/components/Overlay";
import { Toast } from "@/components/Toast";
import { createQueryClient } from "@/lib/queryClient";
import { AppThemeProvider } from "./AppThemeProvider";
import { RootStack } from "./RootStack";
import { StartupGate } from "./StartupGate";

export function RootLayout() {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <OverlayHost>
              <StartupGate>
                <RootStack />
              </StartupGate>
              <ConfirmationDialog />
            </OverlayHost>
            <KeyboardBar />
            <Toast />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
