import {
  fillField,
  flushUpdates,
  focusField,
  pressButton,
  pushRoute,
} from "@test/interactions";
import {
  getLargestPadding,
  getNativeScreenProps,
  openRenameSheet,
  openScreen,
  setKeyboardVisible,
} from "@test/phoneSteps";
import { getButton } from "@test/queries";
import { renderApp } from "@test/renderApp";
import { act, render, screen, within } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  Appearance,
  Keyboard,
  Platform,
  StatusBar,
  Text,
  TextInput,
} from "react-native";
import { RowGroupItem } from "@/components/Card";

const mockSafeArea = { top: 59, right: 0, bottom: 34, left: 0 };

jest.mock("react-native-safe-area-context", () => ({
  ...jest.requireActual("react-native-safe-area-context"),
  useSafeAreaInsets: () => mockSafeArea,
}));
jest.mock("react-native-reanimated", () =>
  require("react-native-reanimated/mock"),
);

// Reanimated's mock lacks this hook.
const useReducedMotion = jest.fn();
Object.assign(jest.requireMock("react-native-reanimated"), {
  useReducedMotion,
});

beforeEach(() => {
  jest.clearAllMocks();
  useReducedMotion.mockReturnValue(false);
  setKeyboardVisible(false);
});

const NUMBER_FORMS = [
  ["/projects/:id/part-form", "Quantity", "number-pad"],
  ["/projects/:id/sheet-form", "Count", "number-pad"],
  ["/stock-form", "Count", "number-pad"],
  ["/material-form", "Price", "decimal-pad"],
  ["/edge-band-form", "Price", "decimal-pad"],
];

describe("Safe areas", () => {
  it("keep the header below the status bar", async () => {
    await openScreen("/material-form");

    const padding = getLargestPadding(getButton("Close"), "paddingTop");
    expect(padding).toBeGreaterThanOrEqual(mockSafeArea.top);
  });

  it("keep a form's Save button above the home indicator", async () => {
    await openScreen("/material-form");

    const padding = getLargestPadding(getButton("Save"), "paddingBottom");
    expect(padding).toBeGreaterThanOrEqual(mockSafeArea.bottom);
  });

  it("keep a sheet's Save button above the home indicator", async () => {
    await openRenameSheet();

    const padding = getLargestPadding(getButton("Save"), "paddingBottom");
    expect(padding).toBeGreaterThanOrEqual(mockSafeArea.bottom);
  });
});

describe("The keyboard", () => {
  beforeEach(() => setKeyboardVisible(true));

  it.each(NUMBER_FORMS)(
    "on %s gives %s a %s",
    async (path, label, keyboardType) => {
      await openScreen(path);

      const field = screen.getByLabelText(label);
      expect(field).toHaveProp("keyboardType", keyboardType);
    },
  );

  it.each(NUMBER_FORMS)("closes with Done on %s", async (path, label) => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
    await openScreen(path);
    await focusField(label);

    await pressButton("Done");

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("lifts a sheet together with its Save button", async () => {
    await openRenameSheet();

    const avoidingView = screen.UNSAFE_getByProps({ behavior: "padding" });

    expect(
      within(avoidingView).getByRole("button", { name: "Save" }),
    ).toBeOnTheScreen();
  });
});

describe("A prefilled field", () => {
  it("selects its whole text on focus", async () => {
    const setSelection = jest.fn();
    TextInput.prototype.setSelection = setSelection;
    await openRenameSheet();

    await focusField("Project name");

    expect(setSelection).toHaveBeenCalledWith(0, "Kitchen".length);
  });

  it("leaves selectTextOnFocus off on Android, where a layout selects typed text", async () => {
    await openRenameSheet();

    const field = screen.getByLabelText("Project name");
    expect(field).toHaveProp("selectTextOnFocus", Platform.OS === "ios");
  });
});

describe("Android's back button", () => {
  it("closes a sheet before its screen", async () => {
    const { pressAndroidBack } = await openRenameSheet();

    await pressAndroidBack();

    expect(screen.queryByLabelText("Project name")).not.toBeOnTheScreen();
    expect(getButton("Project menu")).toBeOnTheScreen();
  });

  it("asks before it discards a sheet's text", async () => {
    const { pressAndroidBack } = await openRenameSheet();
    await fillField("Project name", "Pantry");

    await pressAndroidBack();

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  it("closes a dialog before the sheet beneath it", async () => {
    const { pressAndroidBack } = await openRenameSheet();
    await fillField("Project name", "Pantry");
    await pressButton("Close");

    await pressAndroidBack();

    expect(screen.getByLabelText("Project name")).toHaveDisplayValue("Pantry");
  });

  it("is ignored by a sheet on a covered screen", async () => {
    const { pressAndroidBack } = await openRenameSheet();
    await pushRoute("/material-form");

    await pressAndroidBack();

    await pressButton("Close");
    expect(screen.getByLabelText("Project name")).toBeOnTheScreen();
  });
});

describe("Going back", () => {
  it.each([...NUMBER_FORMS, ["/projects/:id/add-set", "Part list"]])(
    "asks before it discards the text on %s",
    async (path, label) => {
      await openScreen(path);
      await fillField(label, "7");

      act(() => router.back());
      await flushUpdates();

      expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
    },
  );
});

// Android has no swipe of its own: its back gesture is the back button.
if (Platform.OS === "ios") {
  describe("iOS's swipe back", () => {
    it("cannot dismiss a changed form", async () => {
      await openScreen("/material-form");

      await fillField("Price", "7");

      expect(getNativeScreenProps()?.preventNativeDismiss).toBe(true);
    });

    it("is disabled while a sheet is open", async () => {
      await openRenameSheet();

      expect(getNativeScreenProps()).toHaveProperty("gestureEnabled", false);
    });

    it("is enabled again when the sheet closes", async () => {
      await openRenameSheet();

      await pressButton("Close");

      expect(getNativeScreenProps()).toHaveProperty("gestureEnabled", true);
    });
  });
}

describe("The appearance setting", () => {
  it.each([
    ["light", "dark-content"],
    ["dark", "light-content"],
  ] as const)("%s gives the status bar %s", async (appearance, barStyle) => {
    await renderApp({ settings: { appearance } });

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(barStyle);
  });

  it("applies to native views", async () => {
    const setColorScheme = jest.spyOn(Appearance, "setColorScheme");

    await renderApp({ settings: { appearance: "dark" } });

    expect(setColorScheme).toHaveBeenLastCalledWith("dark");
  });
});

describe("Reduced motion", () => {
  it.each([
    [false, "slide_from_bottom"],
    [true, "fade"],
  ])("set to %s opens a form with %s", async (isReduced, animation) => {
    useReducedMotion.mockReturnValue(isReduced);

    await openScreen("/material-form");

    expect(getNativeScreenProps()).toHaveProperty("stackAnimation", animation);
  });
});

describe("Large text", () => {
  it("scales a field up to 200%", async () => {
    await openScreen("/material-form");

    const field = screen.getByLabelText("Price");
    expect(field).toHaveProp("maxFontSizeMultiplier", 2);
  });

  it("has an upper limit for every text on Results", async () => {
    await openScreen("/projects/:id/results");

    const limits = screen
      .UNSAFE_getAllByType(Text)
      .map(({ props }) => props.maxFontSizeMultiplier);

    expect(Math.max(...limits)).toBe(2);
  });
});

describe("A recycled row", () => {
  it("keeps a top border width, without which Android hides its content", () => {
    render(
      <RowGroupItem isFirst={false} isLast={false}>
        {null}
      </RowGroupItem>,
    );

    expect(screen.root.props.className).toContain("border-t-0");
  });
});
