// Acceptance check 10 needs a model scenario, so it is in ../scenarios.spec.ts.
import type { AppDriver } from "../support/appDriver";
import { expect, test } from "../support/fixtures";
import { findTruncatedText } from "../support/layoutAudit";
import { createStoredChecks, OFFLINE_MESSAGE, PARCEL_SCAM } from "../support/sampleChecks";

test("acceptance 1: first launch", async ({ app }) => {
  await app.page.goto("/");

  await app.tapButton("Next");
  await app.tapButton("Agree and continue");
  await app.tapButton("Maybe later");

  await expect(app.getText("5 free checks left")).toBeVisible();
  await app.tapButton("History");
  await expect(app.getText("No checks yet")).toBeVisible();
});

test("acceptance 2: text scam check", async ({ app }) => {
  await app.launch();
  await app.page.evaluate((text) => navigator.clipboard.writeText(text), PARCEL_SCAM);

  await app.tapButton("Text");
  await app.tapButton("Paste");
  await app.tapButton("Check");

  await expect(app.getVerdictBanner()).toHaveAccessibleName(
    /^(Scam|Suspicious)\. (100|\d\d?)% sure/,
  );
  await expect(app.getCardItems("Red flags").first()).toBeVisible();
  await expect(app.getCardItems("What to do next").first()).toBeVisible();
  await app.tapButton("Check something else");
  await expect(app.getText("4 free checks left")).toBeVisible();
});

test("acceptance 3: empty text", async ({ app }) => {
  await app.launch();

  await app.tapButton("Text");

  await expect(app.getButton("Check")).toBeDisabled();
});

test("acceptance 4: link without scheme", async ({ app, context, page }) => {
  const otherHostRequests: string[] = [];
  await context.route(
    ({ hostname }) => hostname !== "127.0.0.1",
    (route) => {
      otherHostRequests.push(route.request().url());
      return route.abort();
    },
  );
  await app.launch();
  const analysisRequest = page.waitForRequest("**/analyze");

  await app.checkText("Link", "examp1e-bank.com");

  await expect(app.getVerdictBanner()).toHaveAccessibleName(/^(Scam|Suspicious)/);
  expect((await analysisRequest).postDataJSON().text).toBe("https://examp1e-bank.com");
  expect(otherHostRequests).toEqual([]);
  expect(context.pages()).toHaveLength(1);
});

test("acceptance 5: camera denied", async ({ app }) => {
  await app.launch({ query: { camera: "denied" } });

  await app.tapButton("Photo");

  await expect(app.getText("Scamlight can't use your camera")).toBeVisible();
  await expect(app.getButton("Open settings")).toBeVisible();
  await expect(app.getButton("Use a screenshot instead")).toBeVisible();
});

test("acceptance 6: offline check", async ({ app }) => {
  await app.launch();
  await app.enterText("Text", PARCEL_SCAM);
  await app.setOffline(true);

  await app.tapButton("Check");

  await expect(app.getText(OFFLINE_MESSAGE)).toBeVisible();
  await expect(app.getField()).toHaveValue(PARCEL_SCAM);
  await app.tapButton("Back");
  await expect(app.getText("5 free checks left")).toBeVisible();
});

for (const tile of ["Screenshot", "Photo", "Text", "Link", "Describe"]) {
  test(`acceptance 7: quota used up (${tile})`, async ({ app }) => {
    await app.launch({ freeChecksUsed: 5 });

    await app.tapButton(tile);

    await expect(app.getButton("Start free trial")).toBeVisible();
  });
}

test("acceptance 8: annual purchase", async ({ app }) => {
  await app.launchAsSubscriber();

  await expect(app.getText("Unlimited")).toBeVisible();
  expect((await app.server.getQuota()).entitlement).toMatchObject({
    plan: "annual",
    state: "trialing",
  });
});

test("acceptance 9: delete one check", async ({ app }) => {
  await app.launch({ checks: createStoredChecks(3) });
  await app.tapButton("History");

  await app.swipeLeft(app.getHistoryRows().first());
  await app.tapButton("Delete");

  await expect(app.getHistoryRows()).toHaveCount(2);
  await app.page.reload();
  await app.tapButton("History");
  await expect(app.getHistoryRows()).toHaveCount(2);
});

/** Erases the app's data. iOS keeps secure storage, whereas Android erases that too. */
async function reinstallApp(app: AppDriver, keepsInstallId: boolean): Promise<void> {
  await app.page.evaluate(() => localStorage.clear());
  if (keepsInstallId) {
    await app.page.evaluate(
      (id) => localStorage.setItem("secure:installId", id),
      app.server.installId,
    );
  }
  // With no quota request to recover the plan, only Restore can.
  await app.page.route("**/quota/*", (route) => route.abort());
  await app.page.reload();
  await app.tapButton("Next");
  await app.tapButton("Agree and continue");
  await app.tapButton("Maybe later");
}

for (const keepsInstallId of [true, false]) {
  test(`acceptance 11: restore plan (${keepsInstallId ? "same" : "new"} install id)`, async ({
    app,
  }) => {
    await app.launchAsSubscriber();
    await reinstallApp(app, keepsInstallId);

    await app.tapButton("Settings");
    await app.tapButton("Restore");

    await expect(app.getText("Annual plan")).toBeVisible();
  });
}

test.describe("on the smallest phone", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("acceptance 12: extra-large text", async ({ app, page }) => {
    await app.launch();
    await app.tapButton("Settings");
    await page.getByRole("radio", { name: "Extra large" }).click();
    await app.tapButton("Back");

    await app.checkText("Link", "bit.ly/xyz");

    await expect(app.getText("Suspicious")).toBeInViewport({ ratio: 1 });
    expect(await page.evaluate(findTruncatedText)).toEqual([]);
    const lastStep = app.getCardItems("What to do next").last();
    await expect(lastStep).not.toBeInViewport();
    await lastStep.scrollIntoViewIfNeeded();
    await expect(lastStep).toBeInViewport();
  });
});
