import { openScreen } from "@test/phoneSteps";
import { screen } from "@testing-library/react-native";

function listStringsInViews() {
  return screen.UNSAFE_root.findAll(
    ({ type }: { type: unknown }) => type === "View",
  )
    .flatMap(({ children }: { children: unknown[] }) => children)
    .filter((child: unknown) => typeof child === "string");
}

// A browser draws such a string, whereas React Native rejects it.
it.each([
  "/",
  "/inventory",
  "/materials",
  "/settings",
  "/projects/:id/parts",
  "/projects/:id/sheets",
  "/projects/:id/part-form",
  "/projects/:id/add-set",
  "/projects/:id/results",
  "/projects/:id/editor",
  "/projects/:id/guide",
])("%s has no string outside a Text", async (path) => {
  await openScreen(path);

  expect(listStringsInViews()).toEqual([]);
});
