import { screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { enterText, getButton, getField, pressButtons, renderApp } from "../testing/renderApp";

describe("DescribeInputScreen", () => {
  it.each([9, 3001])("disables Check for %i characters", async (length) => {
    await renderApp();

    await enterText("Describe", "a".repeat(length));

    expect(getButton("Check")).toBeDisabled();
  });

  it.each([10, 3000])("enables Check for %i characters", async (length) => {
    await renderApp();

    await enterText("Describe", "a".repeat(length));

    expect(getButton("Check")).toBeEnabled();
  });

  it("asks for more when the description is too short", async () => {
    await renderApp();

    await enterText("Describe", "A call");

    expect(screen.getByText("Tell us a little more.")).toBeOnTheScreen();
  });

  it("leads to the advice for a call in progress", async () => {
    await renderApp();

    await pressButtons("Describe", /Still on the call/);

    expect(screen.getByText("Hang up now")).toBeOnTheScreen();
  });
});

describe("DescribeInputScreen on a 568 pt phone with a 260 pt keyboard", () => {
  beforeEach(() => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } });
    jest
      .mocked(useKeyboardState)
      .mockImplementation((selector) => selector({ isVisible: true, height: 260 }));
  });

  it("hides the title", async () => {
    await renderApp();

    await pressButtons("Describe");

    expect(screen.queryByText("Tell us what happened")).toBeNull();
  });

  it("fits the field above the Check button", async () => {
    await renderApp();

    await pressButtons("Describe");

    expect(StyleSheet.flatten(getField().props.style).height).toBeLessThanOrEqual(
      568 - 260 - 56 - 76,
    );
  });
});
