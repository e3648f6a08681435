import jetBrainsMonoRegular from "@assets/fonts/JetBrainsMono-Regular.ttf";
import openRundeBold from "@assets/fonts/OpenRunde-Bold.otf";
import openRundeMedium from "@assets/fonts/OpenRunde-Medium.otf";
import openRundeRegular from "@assets/fonts/OpenRunde-Regular.otf";
import openRundeSemibold from "@assets/fonts/OpenRunde-Semibold.otf";

export const FONT_FAMILIES = {
  regular: "OpenRunde-Regular",
  medium: "OpenRunde-Medium",
  semibold: "OpenRunde-Semibold",
  bold: "OpenRunde-Bold",
  mono: "JetBrainsMono-Regular",
};

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: openRundeRegular,
  [FONT_FAMILIES.medium]: openRundeMedium,
  [FONT_FAMILIES.semibold]: openRundeSemibold,
  [FONT_FAMILIES.bold]: openRundeBold,
  [FONT_FAMILIES.mono]: jetBrainsMonoRegular,
};
