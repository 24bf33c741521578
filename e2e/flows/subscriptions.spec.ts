import { expect, test } from "../support/fixtures";
import { PARCEL_SCAM } from "../support/sampleChecks";

test("a subscriber's sixth check succeeds", async ({ app }) => {
  await app.launchAsSubscriber();

  await app.checkText("Text", PARCEL_SCAM);

  await expect(app.getVerdictBanner()).toBeVisible();
});

test("an approved pending purchase continues to the input", async ({ app }) => {
  await app.server.configureStore({ nextOutcome: "pending" });
  await app.launchPaywall();
  await app.tapButton("Start free trial");
  await app.waitForText("Waiting for approval");

  await app.server.approvePurchase();

  await expect(app.getText("Check a message")).toBeVisible();
});

test("a purchase that the server missed is recorded at the next launch", async ({ app, page }) => {
  await page.route("**/entitlement", (route) => route.abort());
  await app.launchPaywall();
  await app.tapButton("Start free trial");
  await app.waitForText("Your purchase went through");
  await page.unroute("**/entitlement");

  await page.reload();

  await expect(app.getText("Unlimited")).toBeVisible();
});

test("a plan that expired since launch opens the Paywall over the draft", async ({ app }) => {
  await app.launchAsSubscriber();
  await app.server.setSubscriptionState("expired");

  await app.checkText("Text", PARCEL_SCAM);
  await app.tapButton("Close");

  await expect(app.getField()).toHaveValue(PARCEL_SCAM);
});

test("a failed renewal shows on Home on return to the foreground", async ({ app }) => {
  await app.launchAsSubscriber();
  await app.server.setSubscriptionState("past_due");

  await app.returnToForeground();

  await expect(app.getText("Your plan didn't renew")).toBeVisible();
});
