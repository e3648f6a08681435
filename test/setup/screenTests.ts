import "expo-router/testing-library";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import { View } from "react-native";
import { resolveConfirmation } from "@/lib/confirmationStore";
import { hideToast } from "@/lib/toastStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

// expo-router's testing library mocks Reanimated, and that mock keeps no shared
// value between renders. Gesture tests need the real implementation.
jest.dontMock("react-native-reanimated");

// The drawer library reads the deprecated InteractionManager on import.
jest.mock("react-native/Libraries/Utilities/warnOnce", () => ({
  __esModule: true,
  default: (key: string, message: string) => {
    if (key !== "interaction-manager-deprecated") console.warn(message);
  },
}));

// The test renderer has no layout engine, so measurements are fixed.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 400, height: 1600 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 60, height: 60 }),
  };
});
View.prototype.measureInWindow = (callback) => callback(0, 100, 400, 50);

// The timeout is in fake milliseconds; it must outlast a calculation.
configure({ asyncUtilTimeout: 12_000, defaultIncludeHiddenElements: false });

beforeEach(async () => {
  hideToast();
  resolveConfirmation(false);
  await AsyncStorage.clear();
});
