import { expect, test } from "../support/fixtures";
import { OFFLINE_MESSAGE, PARCEL_SCAM } from "../support/sampleChecks";

test("a recipe is Legit", async ({ app }) => {
  await app.launch();

  await app.checkText("Text", "Rub the butter into the flour, add milk and bake for 12 minutes.");

  await expect(app.getVerdictBanner()).toHaveAccessibleName(/^Legit/);
});

test("a described scam call gets advice for a call", async ({ app }) => {
  await app.launch();

  await app.checkText(
    "Describe",
    "a lady rang from the bank and wants me to read out the code they just sent",
  );

  await expect(app.getVerdictBanner()).toHaveAccessibleName(/^Scam.*Hang up/);
});

test("the fifth free check can be sent again after its response was lost", async ({
  app,
  page,
}) => {
  await app.launch({ freeChecksUsed: 4 });
  await page.route("**/analyze", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await app.checkText("Text", PARCEL_SCAM);
  await app.waitForText(OFFLINE_MESSAGE);

  await app.tapButton("Check");

  await expect(app.getVerdictBanner()).toBeVisible();
});

test("a shared message opens filled in", async ({ app }) => {
  await app.launch({ query: { share: PARCEL_SCAM } });

  await expect(app.getField()).toHaveValue(PARCEL_SCAM);
});

test("Help works offline with no checks left", async ({ app, page }) => {
  await app.launch({ freeChecksUsed: 5 });
  await app.setOffline(true);

  await app.tapButton(/Need help right now/);
  await page.getByRole("checkbox", { name: "I sent money" }).click();
  await app.tapButton("Show me what to do");

  await expect(app.getButton("Call 159")).toBeVisible();
});

test("History opens a result offline", async ({ app }) => {
  await app.launch();
  await app.checkText("Text", PARCEL_SCAM);
  await app.tapButton("Check something else");
  await app.setOffline(true);

  await app.tapButton("History");
  await app.getHistoryRows().click();

  await expect(app.getVerdictBanner()).toBeVisible();
});
