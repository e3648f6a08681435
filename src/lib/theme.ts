import { vars } from "nativewind";
import { createContext, use } from "react";

function createScale(hexColors: string): Record<number, string> {
  return Object.fromEntries(
    hexColors.split(" ").map((color, index) => [index + 1, color]),
  );
}

const lightColors = {
  gray: createScale(
    "#F6F4EF #F0EDE6 #E9E5DD #E0DCD2 #D6D1C6 #C7C1B4 #ADA698 #8A8375 #6B6559 #5A554A #3E3A32 #1B1915",
  ),
  accent: createScale(
    "#FFF8F0 #FFF0DE #FFE3C2 #FFD3A1 #FFC07D #FCAB58 #E5852A #C96A08 #FF8B1F #F27D0F #8F4700 #472300",
  ),
  card: "#FFFFFF",
  overlay: "#F6F4EF",
  scrim: "rgba(20, 19, 17, 0.45)",
  raised: "#FFFFFF",
  neutralTint: "#E9E5DD",
  onAccent: "#241200",
  error: "#C4162A",
  errorTint: "#FDEBEC",
  warning: "#755700",
  warningTint: "#FBF1CC",
  success: "#17693F",
  successTint: "#E1F2E7",
  selection: "#1A4FD0",
  selectionTint: "#E5ECFD",
  remnant: "#FAFDFA",
  partText: "#1B1915",
};

const darkColors: typeof lightColors = {
  gray: createScale(
    "#141311 #1A1917 #23211E #2E2C28 #393631 #47433D #5C574F #7D776C #A19A8D #B5AEA1 #D2CCC0 #F3F0E9",
  ),
  accent: createScale(
    "#19140A #221A0B #33250B #453109 #573E0A #6C4E11 #8A661B #B08322 #FFB733 #F2A81F #FFC862 #FFE9BF",
  ),
  card: "#201E1B",
  overlay: "#1A1917",
  scrim: "rgba(0, 0, 0, 0.72)",
  raised: "#393631",
  neutralTint: "#2E2C28",
  onAccent: "#241200",
  error: "#FF6666",
  errorTint: "#3A1A1D",
  warning: "#EBD06B",
  warningTint: "#332C10",
  success: "#6FD69C",
  successTint: "#172F22",
  selection: "#9CC0FF",
  selectionTint: "#1B2842",
  remnant: "#1B261F",
  partText: "#141311",
};

function createTheme(scheme: "light" | "dark", colors: typeof lightColors) {
  const variableEntries = Object.entries(colors).flatMap(([name, value]) =>
    typeof value === "string"
      ? [[`--${name}`, value]]
      : Object.entries(value).map(([step, color]) => [
          `--${name}-${step}`,
          color,
        ]),
  );
  return {
    scheme,
    colors,
    /** The style that gives NativeWind's colour classes their values. */
    variables: vars(Object.fromEntries(variableEntries)),
    /** Foreground colours of text and icons. */
    tones: {
      primary: colors.gray[12],
      secondary: colors.gray[10],
      muted: colors.gray[9],
      inverse: colors.gray[1],
      accent: colors.accent[11],
      onAccent: colors.onAccent,
      error: colors.error,
      warning: colors.warning,
      success: colors.success,
      selection: colors.selection,
    },
  };
}

export const THEMES = {
  light: createTheme("light", lightColors),
  dark: createTheme("dark", darkColors),
};

export type Theme = typeof THEMES.light;
export type Tone = keyof Theme["tones"];

export const FLOATING_SHADOW = { boxShadow: "0 6px 16px rgba(0, 0, 0, 0.18)" };
export const RAISED_SHADOW = { boxShadow: "0 1px 3px rgba(0, 0, 0, 0.1)" };

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
