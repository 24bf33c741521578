import { screen } from "@testing-library/react-native";

import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { SCAM_TEXT } from "../testing/fixtures";
import {
  getField,
  pressButtons,
  renderApp,
  renderFirstLaunch,
  restartApp,
  returnToForeground,
} from "../testing/renderApp";

function createServicesWithShare(shareType: string, value: string): FakeServices {
  const services = createFakeServices();
  const { getPayloads, clearPayloads } = services.incomingShare;
  getPayloads.mockReturnValue([{ shareType, value }]);
  clearPayloads.mockImplementation(() => getPayloads.mockReturnValue([]));
  return services;
}

describe("an item shared into the app", () => {
  it("fills in the Text screen with a message", async () => {
    await renderApp(createServicesWithShare("text", SCAM_TEXT));

    expect(screen.getByLabelText("Message to check")).toHaveDisplayValue(SCAM_TEXT);
  });

  it.each(["url", "text"])(
    "fills in the Link screen with a link shared as %s",
    async (shareType) => {
      await renderApp(createServicesWithShare(shareType, "https://examp1e.com/a"));

      expect(screen.getByLabelText("Link to check")).toHaveDisplayValue("https://examp1e.com/a");
    },
  );

  it("previews an image in place of opening the library", async () => {
    const services = createServicesWithShare("image", "content://media/1");

    await renderApp(services);

    expect(services.decodeImage.mock.calls).toEqual([["content://media/1"]]);
  });

  it("is never submitted automatically", async () => {
    const services = createServicesWithShare("text", SCAM_TEXT);

    await renderApp(services);

    expect(services.apiClient.analyzeItem).not.toHaveBeenCalled();
  });

  it("is opened only once", async () => {
    await renderApp(createServicesWithShare("text", SCAM_TEXT));
    await pressButtons("Back");

    await returnToForeground();

    expect(screen.getByText("5 free checks left")).toBeOnTheScreen();
  });

  it("waits for the end of onboarding", async () => {
    await renderFirstLaunch(createServicesWithShare("text", SCAM_TEXT));

    await pressButtons("Next", "Agree and continue", "Maybe later");

    expect(getField()).toHaveDisplayValue(SCAM_TEXT);
  });

  it("waits behind the Paywall when no check is left", async () => {
    const services = createFakeServices({ freeChecksUsed: 5 });
    await renderApp(services);
    services.incomingShare.getPayloads.mockReturnValueOnce([
      { shareType: "text", value: SCAM_TEXT },
    ]);

    await returnToForeground();
    await pressButtons("Start free trial");

    expect(getField()).toHaveDisplayValue(SCAM_TEXT);
  });
});

describe("an image picked while Android destroyed the activity", () => {
  it.each([
    [["Screenshot"], "Check this screenshot?"],
    [["Photo", "Take photo"], "Check this photo?"],
  ])("returns to the screen reached by %j", async (buttonNames, expectedTitle) => {
    await renderApp();
    await pressButtons(...buttonNames);
    const services = createFakeServices();
    services.imagePicker.getPendingImage.mockResolvedValueOnce({ uri: "file:///cache/a.jpg" });

    await restartApp(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});
