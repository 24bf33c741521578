import type { AppDriver } from "../support/appDriver";
import { createStoredChecks, FAILURE_MESSAGE } from "../support/sampleChecks";
import type { ScreenStates } from "./screenStates";

async function openHistory(app: AppDriver, checkCount: number): Promise<void> {
  await app.launch({ checks: createStoredChecks(checkCount) });
  await app.tapButton("History");
  await app.waitForText(checkCount === 0 ? "No checks yet" : "Today");
}

export const HISTORY_STATES: ScreenStates = {
  "history-empty": async (app) => {
    await openHistory(app, 0);
  },
  "history-list": async (app) => {
    await openHistory(app, 4);
  },
  "history-thumbnail-with-failed-row": async (app) => {
    await app.launch({ checks: createStoredChecks(3) });
    await app.pickImage("Screenshot", "chat-dark.png");
    await app.tapButton("Check");
    await app.tapButton("Check something else");
    await app.stubAnalysis(502, { errorCode: "bad_response", message: "" });
    await app.checkText("Describe", "Someone called about my broadband");
    await app.waitForText(FAILURE_MESSAGE);
    await app.page.reload();
    await app.tapButton("History");
    await app.waitForText("Tap to retry");
  },
  "history-swiped-row": async (app) => {
    await openHistory(app, 4);
    await app.swipeLeft(app.getHistoryRows().first());
    await app.getButton("Delete").click({ trial: true });
  },
  "history-filters": async (app) => {
    await openHistory(app, 12);
  },
  "history-no-match": async (app) => {
    await openHistory(app, 12);
    await app.getField().fill("lottery");
    await app.waitForText("No checks match");
  },
  "history-delete-all": async (app) => {
    await openHistory(app, 4);
    await app.tapButton("Delete all");
    await app.waitForText("Delete all history?");
  },
};
