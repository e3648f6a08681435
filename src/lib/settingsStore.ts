import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from "@/core/model/settings";
import type { Unit } from "@/core/units/unit";

const STORAGE_KEY = "settings";

export const useSettingsStore = create<Settings>(() => DEFAULT_SETTINGS);

/** Storage that cannot be read or parsed gives the defaults. */
export async function loadSettings(): Promise<void> {
  const settings = await AsyncStorage.getItem(STORAGE_KEY)
    .then((json) => settingsSchema.parse(JSON.parse(json ?? "{}")))
    .catch(() => DEFAULT_SETTINGS);
  useSettingsStore.setState(settings);
}

/** Rejects and restores the previous settings if the write fails. */
export async function updateSettings(
  changes: Partial<Settings>,
): Promise<void> {
  const previousSettings = useSettingsStore.getState();
  useSettingsStore.setState(changes);
  try {
    await AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify(useSettingsStore.getState()),
    );
  } catch (error) {
    useSettingsStore.setState(previousSettings);
    throw error;
  }
}

export function useUnit(): Unit {
  return useSettingsStore((settings) => settings.unit);
}
