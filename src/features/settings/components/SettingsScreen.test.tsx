import AsyncStorage from "@react-native-async-storage/async-storage";
import { fillField, pressButton, pressControl } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { listProjectSummaries } from "@/db/repositories/projectSummaries";
import { useSettingsStore } from "@/lib/settingsStore";

const renderSettings = () => renderApp({ url: "/settings" });

describe("App settings", () => {
  it("shows lengths in inches after switching units", async () => {
    await renderSettings();

    await pressControl("radio", "inches");

    expect(screen.getByText("≈5/32 in")).toBeOnTheScreen();
  });

  it.each([
    ["Currency symbol", "£", { currencySymbol: "£" }],
    ["Appearance", "Dark", { appearance: "dark" }],
  ])("saves the %s choice %s", async (rowLabel, choice, expected) => {
    await renderSettings();
    await pressButton(rowLabel);

    await pressControl("radio", choice);

    expect(useSettingsStore.getState()).toMatchObject(expected);
  });

  it.each([
    ["Currency symbol", "Symbol", " R$ ", { currencySymbol: "R$" }],
    ["Smallest remnant", "Smallest remnant", "30 cm", { minRemnantMm: 300 }],
    ["Edge band allowance", "Allowance", "7,5%", { bandAllowancePct: 7.5 }],
  ])("saves a typed %s", async (rowLabel, fieldLabel, text, expected) => {
    await renderSettings();
    await pressButton(rowLabel);

    await fillField(fieldLabel, text);
    await pressButton("Save");

    expect(useSettingsStore.getState()).toMatchObject(expected);
  });

  it("applies the default kerf and cut mode to a new project", async () => {
    const { database } = await renderSettings();
    await pressButton("Decrease default kerf");
    await pressControl("radio", "Crosswise");

    act(() => router.navigate("/"));
    await pressButton("Create project");

    expect(listProjectSummaries(database)).toMatchObject([
      { kerfMm: 3.8, cutMode: "cross" },
    ]);
  });

  it("shows a message and keeps the setting when the write fails", async () => {
    await renderSettings();
    jest
      .mocked(AsyncStorage.setItem)
      .mockRejectedValueOnce(new Error("ENOSPC"));

    await pressControl("radio", "inches");

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByRole("radio", { name: "mm" })).toBeChecked();
  });
});
