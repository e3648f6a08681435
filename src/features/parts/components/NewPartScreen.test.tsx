import { rejectWrites } from "@test/database";
import {
  fillField,
  focusField,
  pickOption,
  pressButton,
  pressControl,
} from "@test/interactions";
import { setKeyboardVisible } from "@test/phoneSteps";
import { getButton } from "@test/queries";
import { renderProject } from "@test/renderProject";
import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { Text as SvgText } from "react-native-svg";
import type { Settings } from "@/core/model/settings";
import { createProject } from "@/db/repositories/projects";

function renderEmptyForm(settings?: Partial<Settings>) {
  return renderProject("part-form", createProject, { settings });
}

async function fillSize(width: string, height: string) {
  await fillField("Width", width);
  await fillField("Height", height);
}

async function renderFilledForm() {
  const result = await renderEmptyForm();
  await fillSize("600", "400");
  return result;
}

describe("New part", () => {
  it("saves the typed values", async () => {
    const { readParts } = await renderFilledForm();
    await fillField("Quantity", "10");
    await fillField("Label", " Shelf ");

    await pressButton("Save");

    expect(readParts()).toMatchObject([
      { widthMm: 600, heightMm: 400, quantity: 10, name: "Shelf" },
    ]);
  });

  it("saves a circle with its band", async () => {
    const { readParts } = await renderEmptyForm();
    await pressControl("radio", "Circle");
    await fillField("Diameter", "400");
    await pickOption("Edge band, none", "ABS 1 mm");

    await pressButton("Save");

    expect(readParts()).toMatchObject([
      { shape: "circle", diameterMm: 400, edgePerimeter: "abs-1" },
    ]);
  });

  it("names the diameter in a circle's error", async () => {
    await renderEmptyForm();
    await pressControl("radio", "Circle");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(
      "Diameter must be 1–10000 mm",
    );
  });

  it("repeats the last band with one tap", async () => {
    await renderFilledForm();
    await pickOption("Left band, none", "ABS 2 mm");

    await pressButton("Right band, none");

    expect(getButton("Right band, ABS 2 mm")).toBeOnTheScreen();
  });

  it("shows the cut size of a banded part", async () => {
    await renderFilledForm();

    await pickOption("Left band, none", "ABS 2 mm");

    expect(screen.getByText("598 × 400")).toBeOnTheScreen();
  });

  it("marks the grain on the drawing of a locked part", async () => {
    await renderFilledForm();

    await pressControl("switch", "Lock grain");

    expect(screen.UNSAFE_getByType(SvgText).props.children).toBe("Grain");
  });

  it("clears a size error when the bands that caused it are removed", async () => {
    await renderEmptyForm();
    await fillSize("4", "400");
    await pickOption("Band all sides", "ABS 2 mm");
    await pressButton("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(
      "The edge bands leave nothing to cut",
    );

    await pickOption("Band all sides", "No band");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it("keeps material, lock and bands for the next part", async () => {
    const { readParts } = await renderFilledForm();
    await pickOption(/^Material/, "Plywood 18 mm");
    await pickOption("Top band, none", "ABS 2 mm");
    await pressButton("Save and add another");

    await fillSize("300", "200");
    await pressButton("Save");

    expect(readParts()[1]).toMatchObject({
      widthMm: 300,
      materialId: "plywood",
      grainLocked: true,
      edgeTop: "abs-2",
    });
  });

  it("confirms the added part above an empty form", async () => {
    await renderFilledForm();
    await fillField("Label", "Shelf");

    await pressButton("Save and add another");

    expect(screen.getByRole("status")).toHaveTextContent(/Added Shelf/);
    expect(screen.getByLabelText("Width")).toHaveDisplayValue("");
  });

  it("keeps the form and its values when the write fails", async () => {
    const { database } = await renderFilledForm();
    rejectWrites(database);

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText("Width")).toHaveDisplayValue("600");
  });

  it("asks before discarding typed values", async () => {
    await renderFilledForm();

    await pressButton("Close");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });
});

describe("Keyboard bar", () => {
  beforeEach(() => setKeyboardVisible(true));
  afterEach(() => setKeyboardVisible(false));

  it.each([
    ["Rectangle", "Width", "Height"],
    ["Rectangle", "Height", "Quantity"],
    ["Square", "Width", "Quantity"],
  ])("moves a %s's focus from %s to %s", async (shape, label, expected) => {
    await renderEmptyForm();
    await pressControl("radio", shape);
    const focusInput = jest.mocked(TextInput.prototype.focus).mockClear();
    await focusField(label);

    await pressButton("Next");

    expect(focusInput.mock.contexts[0]).toHaveProperty(
      "props.aria-label",
      expected,
    );
  });

  it.each([
    ["23", "½", "23 1/2"],
    ["23 1/2", "¾", "23 3/4"],
    ["23 5", "/16", "23 5/16"],
  ])(
    "turns %j into a fraction with the %s key",
    async (text, key, expected) => {
      await renderEmptyForm({ unit: "in" });
      await focusField("Width");
      await fillField("Width", text);

      await pressButton(key);

      expect(screen.getByLabelText("Width")).toHaveDisplayValue(expected);
    },
  );
});
