import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { colorScheme } from "nativewind";
import { type ReactNode, useEffect } from "react";
import { useColorScheme, View } from "react-native";
import { useSettingsStore } from "@/lib/settingsStore";
import { THEMES, ThemeContext } from "@/lib/theme";

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((settings) => settings.appearance);
  const isDark =
    (appearance === "system" ? systemScheme : appearance) === "dark";
  const theme = isDark ? THEMES.dark : THEMES.light;
  const navigationTheme = isDark ? DarkTheme : DefaultTheme;
  const background = theme.colors.gray[1];

  useEffect(() => {
    setBackgroundColorAsync(background);
  }, [background]);

  // Native views follow it: scroll indicators, text menus and the share sheet.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <ThemeContext value={theme}>
      <ThemeProvider
        value={{
          ...navigationTheme,
          colors: { ...navigationTheme.colors, background, card: background },
        }}
      >
        <StatusBar style={isDark ? "light" : "dark"} />
        <View className="flex-1 bg-gray-1" style={theme.variables}>
          {children}
        </View>
      </ThemeProvider>
    </ThemeContext>
  );
}
