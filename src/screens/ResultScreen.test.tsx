import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import type { AnalysisResult, LinkSummary } from "@scamlight/contract";

import { readStoredChecks } from "../services/checkStorage";
import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { createDoneCheck, createResponse, SCAM_TEXT } from "../testing/fixtures";
import { advanceTime, checkText, pressButtons, renderApp } from "../testing/renderApp";

const LOOKALIKE_LINK: LinkSummary = {
  domain: "paypa1.com",
  displayHost: "paypa1.com",
  deceptiveRanges: [{ start: 5, end: 6 }],
  status: "lookalike",
  brand: { name: "PayPal", domain: "paypal.com" },
  source: "text",
};

async function openResult(overrides: Partial<AnalysisResult> = {}): Promise<FakeServices> {
  const services = createFakeServices();
  services.apiClient.analyzeItem.mockResolvedValue(createResponse(overrides));
  await renderApp(services);
  await checkText("Text", SCAM_TEXT);
  return services;
}

describe("ResultScreen", () => {
  it.each([
    ["scam", "Scam"],
    ["suspicious", "Suspicious"],
    ["legit", "Legit"],
  ] as const)("names the verdict %s in the banner", async (verdict, word) => {
    await openResult({ verdict });

    expect(screen.getByLabelText(new RegExp(`^${word}. 94% sure`))).toBeOnTheScreen();
  });

  it("announces the verdict to a screen reader", async () => {
    await openResult();

    await advanceTime(1000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Scam. 94% sure.");
  });

  it("plays the haptic of the verdict", async () => {
    const { haptics } = await openResult();

    expect(haptics.playVerdict).toHaveBeenCalledWith("scam");
  });

  it("marks the words behind the red flags on a fresh result", async () => {
    await openResult();

    expect(screen.getByTestId("highlight")).toHaveTextContent("within 2 hours");
  });

  it("marks nothing in the snippet of a result from History", async () => {
    await renderApp(createFakeServices(), [createDoneCheck({ snippet: SCAM_TEXT })]);

    await pressButtons("History", /Your parcel/);

    expect(screen.queryByTestId("highlight")).toBeNull();
  });

  it("goes back to Home, not to Checking", async () => {
    await openResult();

    await pressButtons("Home");

    expect(screen.getByText("4 free checks left")).toBeOnTheScreen();
  });

  it("shares the verdict without any checked or model-written text", async () => {
    const { system } = await openResult();

    await pressButtons("Share result");

    expect(system.shareText).toHaveBeenCalledWith(
      "I checked something with Scamlight. Result: Scam (94% sure).\nWhat it looks like: Fake delivery.\nIf you get something like it, don't tap, reply or pay.",
    );
  });

  it("deletes the record after confirmation", async () => {
    await openResult();

    await pressButtons("Delete", "Delete check");

    expect(await readStoredChecks()).toEqual([]);
  });

  it("says so when deleting fails", async () => {
    await openResult();
    jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error("Disk error."));

    await pressButtons("Delete", "Delete check");

    expect(screen.getByText(/We couldn't delete that/)).toBeOnTheScreen();
  });

  it("adds a note to a result that could not be saved", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockImplementation(async () => {
      const diskFullError = new Error("Disk is full.");
      jest
        .mocked(AsyncStorage.setItem)
        .mockRejectedValueOnce(diskFullError)
        .mockRejectedValueOnce(diskFullError);
      return createResponse();
    });
    jest.spyOn(console, "warn").mockReturnValueOnce();
    await renderApp(services);

    await checkText("Text", SCAM_TEXT);

    expect(screen.getByText("This result wasn't saved")).toBeOnTheScreen();
  });

  it("offers no reporting route for a Legit result", async () => {
    await openResult({ verdict: "legit" });

    expect(screen.queryByText("How to report it")).toBeNull();
  });
});

describe("link card", () => {
  it("marks the deceptive character", async () => {
    await openResult({ links: [LOOKALIKE_LINK], highlightRanges: [] });

    expect(screen.getByTestId("highlight")).toHaveTextContent("1");
  });

  it("shows the real address beside a lookalike", async () => {
    await openResult({ links: [LOOKALIKE_LINK] });

    expect(screen.getByText("paypal.com")).toBeOnTheScreen();
  });

  it("says when the link came from a QR code", async () => {
    await openResult({ links: [{ ...LOOKALIKE_LINK, source: "qr_code" }] });

    expect(screen.getByText("From the QR code")).toBeOnTheScreen();
  });

  it("does not let an official link vouch for a scam", async () => {
    await openResult({ links: [{ ...LOOKALIKE_LINK, status: "official" }] });

    expect(screen.getByText(/anyone can put a real address in a message/)).toBeOnTheScreen();
  });

  it("has no tappable address", async () => {
    await openResult({ links: [LOOKALIKE_LINK] });

    expect(screen.queryByRole(/button|link/, { name: /paypa/ })).toBeNull();
  });
});

describe("Read aloud", () => {
  it("reads the result as whole sentences", async () => {
    const { speech } = await openResult();

    await pressButtons("Read aloud");

    expect(speech.speakText.mock.calls[0][0]).toBe(
      "Scam. 94% sure. This pretends to be about a parcel. What to do next. Don't tap the link.",
    );
  });

  it.each(["Stop reading", "Home", /Already paid or replied/])(
    "stops on %s",
    async (buttonName) => {
      const { speech } = await openResult();

      await pressButtons("Read aloud", buttonName);

      expect(speech.stopSpeaking).toHaveBeenCalled();
    },
  );
});

describe("emergency result", () => {
  it.each([
    ["Call 999", "999"],
    ["Samaritans: 116 123", "116 123"],
  ])("dials from the button %s", async (buttonName, phoneNumber) => {
    const { system } = await openResult({ verdict: "legit", isEmergency: true });

    await pressButtons(buttonName);

    expect(system.dialNumber).toHaveBeenCalledWith(phoneNumber);
  });

  it("has no banner for a Legit verdict", async () => {
    await openResult({ verdict: "legit", isEmergency: true });

    expect(screen.queryByText("We found nothing suspicious.")).toBeNull();
  });

  it("keeps the banner of a Scam verdict", async () => {
    await openResult({ verdict: "scam", isEmergency: true });

    expect(screen.getByText("Don't tap, reply or pay.")).toBeOnTheScreen();
  });
});
