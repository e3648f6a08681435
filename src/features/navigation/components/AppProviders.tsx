import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { KeyboardBar } from "@/components/fields/KeyboardBar";
import { OverlayHost } from "@/components/Overlay";
import { Toast } from "@/components/Toast";
import { createQueryClient } from "@/lib/queryClient";
import { AppThemeProvider } from "./AppThemeProvider";

/** What a screen needs apart from the database. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <AppThemeProvider>
            <OverlayHost>{children}</OverlayHost>
            <KeyboardBar />
            <Toast />
          </AppThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
