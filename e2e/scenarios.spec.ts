import { expect, test } from "./support/fixtures";
import { FAILURE_MESSAGE, PARCEL_SCAM } from "./support/sampleChecks";

test.afterEach(({ app }) => app.server.setScenario("none"));

test("acceptance 10: bad model output twice", async ({ app }) => {
  await app.server.setScenario("invalid_json_twice");
  await app.launch();

  await app.checkText("Text", PARCEL_SCAM);

  await expect(app.getText(FAILURE_MESSAGE)).toBeVisible();
  expect((await app.server.getQuota()).freeChecksUsed).toBe(0);
  await app.page.reload();
  await app.tapButton("History");
  await app.tapButton(/Not checked/);
  await expect(app.getButton("Retry")).toBeVisible();
});

test("Retry gives a verdict once the model recovers", async ({ app }) => {
  await app.server.setScenario("server_error");
  await app.launch();
  await app.checkText("Text", PARCEL_SCAM);
  await app.waitForText(FAILURE_MESSAGE);
  await app.server.setScenario("none");

  await app.tapButton("Retry");

  await expect(app.getVerdictBanner()).toBeVisible();
});

test("a rate-limited check asks the user to wait", async ({ app }) => {
  await app.server.setScenario("rate_limited");
  await app.launch();

  await app.checkText("Text", PARCEL_SCAM);

  await expect(app.getText("Please wait a few minutes")).toBeVisible();
});

test("Cancel returns to the draft", async ({ app }) => {
  await app.server.setScenario("timeout");
  await app.launch();
  await app.checkText("Text", PARCEL_SCAM);

  await app.tapButton("Cancel");

  await expect(app.getField()).toHaveValue(PARCEL_SCAM);
});
