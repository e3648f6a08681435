import AsyncStorage from "@react-native-async-storage/async-storage";
import { DEFAULT_SETTINGS } from "@/core/model/settings";
import {
  loadSettings,
  updateSettings,
  useSettingsStore,
} from "./settingsStore";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  // Differs from the defaults, so that a load without effect fails its test.
  useSettingsStore.setState({ ...DEFAULT_SETTINGS, defaultKerfMm: 1 });
});

describe("loadSettings", () => {
  it("gives the defaults when nothing is stored", async () => {
    await loadSettings();

    expect(useSettingsStore.getState()).toEqual({
      unit: "mm",
      currencySymbol: "€",
      appearance: "system",
      defaultKerfMm: 4,
      defaultCutMode: "combined",
      minRemnantMm: 200,
      bandAllowancePct: 10,
    });
  });

  it.each(['{"unit":"in', "", "null", "[]", "7"])(
    "gives the defaults for the corrupt value %j",
    async (json) => {
      await AsyncStorage.setItem("settings", json);

      await loadSettings();

      expect(useSettingsStore.getState()).toEqual(DEFAULT_SETTINGS);
    },
  );

  it.each([
    {},
    { unit: "cm" },
    { currencySymbol: "" },
    { defaultKerfMm: -1 },
    { defaultCutMode: "diagonal" },
    { minRemnantMm: "300" },
    { bandAllowancePct: null },
  ])(
    "keeps a valid key and gives defaults for the rest with %j",
    async (invalidValues) => {
      await AsyncStorage.setItem(
        "settings",
        JSON.stringify({ appearance: "dark", ...invalidValues }),
      );

      await loadSettings();

      expect(useSettingsStore.getState()).toEqual({
        ...DEFAULT_SETTINGS,
        appearance: "dark",
      });
    },
  );

  it("gives the defaults when the read fails", async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("EIO"));

    await loadSettings();

    expect(useSettingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  });
});

describe("updateSettings", () => {
  it("persists the change for the next load", async () => {
    await updateSettings({ unit: "in" });
    useSettingsStore.setState(DEFAULT_SETTINGS);

    await loadSettings();

    expect(useSettingsStore.getState().unit).toBe("in");
  });

  it("restores the previous value when the write fails", async () => {
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error("ENOSPC"));

    await expect(updateSettings({ unit: "in" })).rejects.toThrow("ENOSPC");

    expect(useSettingsStore.getState().unit).toBe("mm");
  });
});
