import type { Entitlement } from "@scamlight/contract";

import type { AppDriver } from "../support/appDriver";
import type { ScreenStates } from "./screenStates";

async function openHomeWithPlan(app: AppDriver, state: Entitlement["state"]): Promise<void> {
  await app.launchAsSubscriber();
  await app.server.setSubscriptionState(state);
  await app.page.reload();
}

export const PLAN_STATES: ScreenStates = {
  paywall: async (app) => {
    await app.launchPaywall();
    await app.waitForText("7 days free");
  },
  "paywall-loading": async (app) => {
    await app.stallRequests("**/offers");
    await app.launchPaywall();
  },
  "paywall-without-trial": async (app) => {
    await app.server.configureStore({ isTrialEligible: false });
    await app.launchPaywall();
    await app.waitForText("Annual");
  },
  "paywall-store-unavailable": async (app) => {
    await app.server.configureStore({ isAvailable: false });
    await app.launchPaywall();
    await app.waitForText("We can't reach the store");
  },
  "paywall-purchasing": async (app) => {
    await app.stallRequests("**/purchases");
    await app.launchPaywall();
    await app.tapButton("Start free trial");
  },
  "paywall-pending": async (app) => {
    await app.server.configureStore({ nextOutcome: "pending" });
    await app.launchPaywall();
    await app.tapButton("Start free trial");
    await app.waitForText("Waiting for approval");
  },
  "paywall-failed": async (app) => {
    await app.server.configureStore({ nextOutcome: "failed" });
    await app.launchPaywall();
    await app.tapButton("Start free trial");
    await app.waitForText("The purchase didn't go through");
  },
  "paywall-unconfirmed": async (app) => {
    await app.page.route("**/entitlement", (route) => route.abort());
    await app.launchPaywall();
    await app.tapButton("Start free trial");
    await app.waitForText("Your purchase went through");
  },
  "paywall-restored": async (app) => {
    await app.server.setSubscriptionState("active");
    await app.launchPaywall();
    await app.tapButton("Restore");
    await app.waitForText("Your plan is restored");
  },
  "paywall-nothing-to-restore": async (app) => {
    await app.launchPaywall();
    await app.tapButton("Restore");
    await app.waitForText("We found no plan to restore");
  },
  "home-unlimited": async (app) => {
    await openHomeWithPlan(app, "active");
    await app.waitForText("Unlimited");
  },
  "home-payment-problem": async (app) => {
    await openHomeWithPlan(app, "past_due");
    await app.waitForText("Your plan didn't renew");
  },
  "settings-trialing": async (app) => {
    await openHomeWithPlan(app, "trialing");
    await app.tapButton("Settings");
    await app.waitForText(/^Free trial until/);
  },
  "settings-active": async (app) => {
    await openHomeWithPlan(app, "active");
    await app.tapButton("Settings");
    await app.waitForText(/^Renews on/);
  },
  "settings-past-due": async (app) => {
    await openHomeWithPlan(app, "past_due");
    await app.tapButton("Settings");
    await app.waitForText(/^The last payment/);
  },
  "settings-canceled": async (app) => {
    await openHomeWithPlan(app, "canceled");
    await app.tapButton("Settings");
    await app.waitForText(/^Cancelled/);
  },
  "settings-expired": async (app) => {
    await openHomeWithPlan(app, "expired");
    await app.tapButton("Settings");
    await app.waitForText("Your plan has ended");
  },
};
