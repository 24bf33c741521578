import { OFFLINE_MESSAGE, PARCEL_SCAM } from "../support/sampleChecks";
import type { ScreenStates } from "./screenStates";

const PREVIEW_IMAGE = { name: "The picture you chose" };

export const INPUT_STATES: ScreenStates = {
  "text-empty": async (app) => {
    await app.launch();
    await app.tapButton("Text");
  },
  "text-filled": async (app) => {
    await app.launch();
    await app.enterText("Text", PARCEL_SCAM);
  },
  "text-too-long": async (app) => {
    await app.launch();
    await app.enterText("Text", `${PARCEL_SCAM}. `.repeat(90));
  },
  "text-empty-clipboard": async (app) => {
    await app.launch();
    await app.tapButton("Text");
    await app.page.evaluate(() => navigator.clipboard.writeText(" "));
    await app.tapButton("Paste");
    await app.waitForText(/nothing to paste/);
  },
  "text-offline": async (app) => {
    await app.launch();
    await app.enterText("Text", PARCEL_SCAM);
    await app.setOffline(true);
    await app.tapButton("Check");
    await app.waitForText(OFFLINE_MESSAGE);
  },
  "text-rate-limited": async (app) => {
    await app.stubAnalysis(429, { errorCode: "rate_limited", message: "" });
    await app.launch();
    await app.checkText("Text", PARCEL_SCAM);
    await app.waitForText("Please wait a few minutes");
  },
  "link-empty": async (app) => {
    await app.launch();
    await app.tapButton("Link");
  },
  "link-filled": async (app) => {
    await app.launch();
    await app.enterText("Link", "paypa1-secure.com/login");
  },
  "link-invalid": async (app) => {
    await app.launch();
    await app.checkText("Link", "paypal");
    await app.waitForText(/doesn't look like a web address/);
  },
  "link-whole-message": async (app) => {
    await app.launch();
    await app.enterText("Link", PARCEL_SCAM);
    await app.waitForText("Check it as a message");
  },
  "describe-empty": async (app) => {
    await app.launch();
    await app.tapButton("Describe");
  },
  "describe-too-short": async (app) => {
    await app.launch();
    await app.enterText("Describe", "A call");
  },
  "describe-filled": async (app) => {
    await app.launch();
    await app.enterText("Describe", "A man rang from my bank and said I had to move my savings");
  },
  "screenshot-nothing-chosen": async (app) => {
    await app.launch();
    await app.tapButton("Screenshot");
  },
  "screenshot-preparing": async (app) => {
    await app.stallRequests("**/recognize-text");
    await app.launch();
    await app.pickImage("Screenshot", "chat-light.png");
    await app.waitForText("Getting your picture ready…");
  },
  "screenshot-preview": async (app) => {
    await app.launch();
    await app.pickImage("Screenshot", "chat-light.png");
    await app.page.getByRole("img", PREVIEW_IMAGE).waitFor();
  },
  "screenshot-denied": async (app) => {
    await app.launch({ query: { photos: "denied" } });
    await app.tapButton("Screenshot");
    await app.waitForText("Open settings");
  },
  "screenshot-empty-clipboard": async (app) => {
    await app.launch();
    await app.tapButton("Screenshot");
    await app.tapButton("Paste image from clipboard");
    await app.waitForText("There is no picture to paste");
  },
  "screenshot-offline": async (app) => {
    await app.launch();
    await app.pickImage("Screenshot", "chat-dark.png");
    await app.page.getByRole("img", PREVIEW_IMAGE).waitFor();
    await app.setOffline(true);
    await app.tapButton("Check");
    await app.waitForText(OFFLINE_MESSAGE);
  },
  "photo-nothing-taken": async (app) => {
    await app.launch();
    await app.tapButton("Photo");
  },
  "photo-preview": async (app) => {
    await app.launch();
    await app.tapButton("Photo");
    await app.pickImage("Take photo", "letter-tilted.jpg");
    await app.page.getByRole("img", PREVIEW_IMAGE).waitFor();
  },
  "photo-denied": async (app) => {
    await app.launch({ query: { camera: "denied" } });
    await app.tapButton("Photo");
    await app.waitForText("Open settings");
  },
  "photo-unreadable": async (app) => {
    await app.launch();
    await app.tapButton("Photo");
    await app.pickImage("Take photo", "blank.jpg");
    await app.tapButton("Check");
    await app.waitForText("We can't read this picture");
  },
  checking: async (app) => {
    await app.stallRequests("**/analyze");
    await app.launch();
    await app.checkText("Text", PARCEL_SCAM);
    await app.waitForText("Checking…");
  },
};
