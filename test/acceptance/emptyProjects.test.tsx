import { renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

describe("Empty projects", () => {
  it("shows the empty state on a fresh install", async () => {
    await renderApp();

    expect(screen.getByText("No projects yet")).toBeOnTheScreen();
  });

  it("offers no control but the menu and the create button", async () => {
    await renderApp();

    const labels = screen
      .getAllByRole("button")
      .map((button) => button.props.accessibilityLabel);
    expect(labels).toEqual(["Open menu", "Create project"]);
    expect(screen.queryByLabelText("Search projects")).not.toBeOnTheScreen();
  });
});
