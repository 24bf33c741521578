import { screen } from "@testing-library/react-native";

import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { SCAM_TEXT } from "../testing/fixtures";
import {
  checkText,
  enterText,
  getButton,
  getField,
  pressButtons,
  renderApp,
  restartApp,
} from "../testing/renderApp";

function createServicesWithClipboard(text: string): FakeServices {
  const services = createFakeServices();
  services.clipboard.readText.mockResolvedValue(text);
  return services;
}

describe("MessageInputScreen", () => {
  it.each(["", " \n "])("disables Check for the text %j", async (text) => {
    await renderApp();

    await enterText("Text", text);

    expect(getButton("Check")).toBeDisabled();
  });

  it("sends the trimmed text with the phone's locale", async () => {
    const services = createFakeServices();
    await renderApp(services);

    await checkText("Text", `  ${SCAM_TEXT}\n`);

    expect(services.apiClient.analyzeItem).toHaveBeenCalledWith(
      { inputType: "text", text: SCAM_TEXT, imageBase64: null, locale: "en-GB" },
      expect.anything(),
    );
  });

  it("says so when the clipboard is empty", async () => {
    await renderApp();

    await pressButtons("Text", "Paste");

    expect(screen.getByText(/There is nothing to paste/)).toBeOnTheScreen();
  });

  it("does not cut a paste that is over the limit", async () => {
    await renderApp(createServicesWithClipboard("a".repeat(5214)));

    await pressButtons("Text", "Paste");

    expect(getField().props.value).toHaveLength(5214);
  });

  it("names the limit when a paste is over it", async () => {
    await renderApp(createServicesWithClipboard("a".repeat(5214)));

    await pressButtons("Text", "Paste");

    expect(
      screen.getByText(/This is 5,214 characters, and we can check up to 5,000/),
    ).toBeOnTheScreen();
  });

  it.each(["Clear", "Paste"])("restores typed text with Undo after %s", async (action) => {
    await renderApp(createServicesWithClipboard(SCAM_TEXT));
    await enterText("Text", "typed by hand");

    await pressButtons(action, "Undo");

    expect(getField()).toHaveDisplayValue("typed by hand");
  });

  it("keeps the draft across a restart", async () => {
    await renderApp();
    await enterText("Text", SCAM_TEXT);

    await restartApp();
    await pressButtons("Text");

    expect(getField()).toHaveDisplayValue(SCAM_TEXT);
  });

  it("clears the draft after a successful check", async () => {
    await renderApp();
    await checkText("Text", SCAM_TEXT);

    await pressButtons("Check something else", "Text");

    expect(getField()).toHaveDisplayValue("");
  });
});
