const referenceVariable = (name) => `var(--${name})`;

function createScale(scaleName) {
  const steps = Array.from({ length: 12 }, (_, index) => index + 1);
  return Object.fromEntries(
    steps.map((step) => [step, referenceVariable(`${scaleName}-${step}`)]),
  );
}

function createStatusColor(name) {
  return {
    DEFAULT: referenceVariable(name),
    tint: referenceVariable(`${name}Tint`),
  };
}

/** The variables take their values from src/lib/theme.ts. */
module.exports = {
  presets: [require("nativewind/preset")],
  content: ["./src/**/*.tsx"],
  darkMode: "class",
  // Each weight is a font family of its own, so font-semibold selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      gray: createScale("gray"),
      accent: createScale("accent"),
      card: referenceVariable("card"),
      overlay: referenceVariable("overlay"),
      raised: referenceVariable("raised"),
      "neutral-tint": referenceVariable("neutralTint"),
      remnant: referenceVariable("remnant"),
      error: createStatusColor("error"),
      warning: createStatusColor("warning"),
      success: createStatusColor("success"),
      selection: createStatusColor("selection"),
    },
    fontFamily: {
      regular: "OpenRunde-Regular",
      medium: "OpenRunde-Medium",
      semibold: "OpenRunde-Semibold",
      bold: "OpenRunde-Bold",
      mono: "JetBrainsMono-Regular",
    },
    extend: {
      borderRadius: {
        badge: "6px",
        field: "12px",
        card: "16px",
        sheet: "24px",
      },
    },
  },
};
