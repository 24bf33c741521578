import type { AppDriver } from "../support/appDriver";
import { createStoredChecks } from "../support/sampleChecks";
import type { ScreenStates } from "./screenStates";

async function openTrialCard(app: AppDriver): Promise<void> {
  await app.launch({ isFirstLaunch: true });
  await app.tapButton("Next");
  await app.tapButton("Agree and continue");
}

/** Makes the next render of a date throw. */
function breakDateFormatting(): void {
  Object.assign(Date.prototype, { toLocaleTimeString: undefined });
}

export const LAUNCH_STATES: ScreenStates = {
  "launch-storage-error": async (app) => {
    await app.launch({ query: { secureStorage: "locked" } });
    await app.waitForText("Scamlight couldn't start");
  },
  "launch-unexpected-error": async (app) => {
    await app.launch({ checks: createStoredChecks(1) });
    await app.page.evaluate(breakDateFormatting);
    await app.tapButton("History");
    await app.waitForText("Something went wrong");
  },
  "onboarding-welcome": async (app) => {
    await app.launch({ isFirstLaunch: true });
    await app.waitForText("Next");
  },
  "onboarding-privacy": async (app) => {
    await app.launch({ isFirstLaunch: true });
    await app.tapButton("Next");
    await app.waitForText("Agree and continue");
  },
  "onboarding-trial": async (app) => {
    await openTrialCard(app);
    await app.waitForText(/Try 7 days free/);
  },
  "onboarding-trial-loading": async (app) => {
    await app.stallRequests("**/offers");
    await openTrialCard(app);
    await app.waitForText(/Getting prices/);
  },
  "onboarding-trial-unavailable": async (app) => {
    await app.server.configureStore({ isAvailable: false });
    await openTrialCard(app);
    await app.waitForText(/can't reach your phone's store/);
  },
  "onboarding-trial-ineligible": async (app) => {
    await app.server.configureStore({ isTrialEligible: false });
    await openTrialCard(app);
    await app.waitForText(/trial isn't available/);
  },
  "onboarding-trial-purchasing": async (app) => {
    await app.stallRequests("**/purchases");
    await openTrialCard(app);
    await app.tapButton("Start free trial");
  },
  "onboarding-trial-failed": async (app) => {
    await app.server.configureStore({ nextOutcome: "failed" });
    await openTrialCard(app);
    await app.tapButton("Start free trial");
    await app.waitForText("The purchase didn't go through");
  },
  home: async (app) => {
    await app.launch();
    await app.waitForText("5 free checks left");
  },
  "home-one-check-left": async (app) => {
    await app.launch({ freeChecksUsed: 4 });
  },
  "home-no-checks-left": async (app) => {
    await app.launch({ freeChecksUsed: 5 });
  },
};
