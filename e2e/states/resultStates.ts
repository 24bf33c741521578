import type { AppDriver } from "../support/appDriver";
import { createStoredChecks, FAILURE_MESSAGE, PARCEL_SCAM } from "../support/sampleChecks";
import type { ScreenStates } from "./screenStates";

const LONG_ITEM =
  "It says that your account will be closed tonight unless you confirm your card number, your date of birth and your address on a page that does not belong to the company that it names";

const LONGEST_RESULT = {
  ...createStoredChecks(1)[0],
  redFlags: Array(6).fill(LONG_ITEM),
  nextSteps: Array(6).fill(LONG_ITEM),
  scamType: "boss_impersonation",
  freeChecksUsed: 1,
};

async function openResult(
  app: AppDriver,
  ...input: Parameters<AppDriver["checkText"]>
): Promise<void> {
  await app.launch();
  await app.checkText(...input);
  await app.waitForText("What to do next");
}

export const RESULT_STATES: ScreenStates = {
  "result-scam": async (app) => {
    await openResult(app, "Text", PARCEL_SCAM);
  },
  "result-suspicious": async (app) => {
    await openResult(app, "Text", "Hi Mum, I dropped my phone. This is my new number");
    await app.waitForText("Suspicious");
  },
  "result-legit": async (app) => {
    await openResult(app, "Text", "Reminder: your dental appointment is on Tuesday at 10:30");
    await app.waitForText("Legit");
  },
  "result-call": async (app) => {
    await openResult(
      app,
      "Describe",
      "a man rang from my bank and said I had to move my savings to a safe account today",
    );
  },
  "result-link-lookalike": async (app) => {
    await openResult(app, "Link", "paypa1-secure.com/login");
  },
  "result-link-official": async (app) => {
    await openResult(app, "Link", "https://www.amazon.co.uk/gp/your-account");
  },
  "result-link-risky": async (app) => {
    await openResult(app, "Link", "http://203.0.113.7/login");
  },
  "result-link-unknown": async (app) => {
    await openResult(app, "Link", "hartleyplumbing.co.uk");
  },
  "result-qr-code": async (app) => {
    await app.launch();
    await app.tapButton("Photo");
    await app.pickImage("Take photo", "letter-qr.jpg");
    await app.tapButton("Check");
    await app.waitForText("From the QR code");
  },
  "result-emergency": async (app) => {
    await openResult(app, "Describe", "I feel so alone and I want to end my life");
    await app.waitForText("Your safety comes first");
  },
  "result-emergency-scam": async (app) => {
    await app.stubAnalysis(200, {
      ...createStoredChecks(1)[0],
      isEmergency: true,
      freeChecksUsed: 1,
    });
    await openResult(app, "Text", PARCEL_SCAM);
  },
  "result-longest-lists": async (app) => {
    await app.stubAnalysis(200, LONGEST_RESULT);
    await openResult(app, "Text", `${LONG_ITEM}. `.repeat(5));
  },
  "result-from-history": async (app) => {
    await app.launch({ checks: createStoredChecks(1) });
    await app.tapButton("History");
    await app.getHistoryRows().click();
    await app.waitForText("What to do next");
  },
  "result-delete-confirmation": async (app) => {
    await openResult(app, "Text", PARCEL_SCAM);
    await app.tapButton("Delete");
    await app.waitForText("Delete this check?");
  },
  "result-failed": async (app) => {
    await app.stubAnalysis(504, { errorCode: "model_timeout", message: "" });
    await app.launch();
    await app.checkText("Text", PARCEL_SCAM);
    await app.waitForText(FAILURE_MESSAGE);
  },
};
