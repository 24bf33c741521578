import { eventBatchSchema, type EventBatch } from "@scamlight/contract";

import { ApiError } from "../services/apiClient";
import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { createEntitlement, SCAM_TEXT } from "../testing/fixtures";
import {
  advanceTime,
  checkText,
  pressButtons,
  pressControl,
  renderApp,
  renderFirstLaunch,
  restartApp,
} from "../testing/renderApp";

const LONGER_THAN_BATCH_DELAY_MS = 6000;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function getSentBatches(): Promise<EventBatch[]> {
  await advanceTime(LONGER_THAN_BATCH_DELAY_MS);
  return services.apiClient.sendEvents.mock.calls.map(([batch]) => eventBatchSchema.parse(batch));
}

describe("usage events", () => {
  it("are not sent before agreement", async () => {
    services.billing.submitUnfinishedPurchases.mockResolvedValue(createEntitlement("active"));

    await renderFirstLaunch(services);
    await pressButtons("Next");

    expect(await getSentBatches()).toEqual([]);
  });

  it("are sent in one batch after agreement", async () => {
    await renderFirstLaunch(services);

    await pressButtons("Next", "Agree and continue", "Start free trial");

    expect(await getSentBatches()).toMatchObject([
      {
        events: [
          { name: "app_installed" },
          { name: "trial_started" },
          { name: "onboarding_completed" },
        ],
      },
    ]);
  });

  it("are not sent after opting out during onboarding", async () => {
    await renderFirstLaunch(services);
    await pressButtons("Next");

    await pressControl("switch", "Share anonymous usage");
    await pressButtons("Agree and continue", "Maybe later");
    await checkText("Text", SCAM_TEXT);

    expect(await getSentBatches()).toEqual([]);
  });

  it("that were queued are dropped by opting out", async () => {
    await renderApp(services);
    await pressButtons(/Need help right now/, "Back", "Settings");

    await pressControl("switch", "Share anonymous usage");
    await pressControl("switch", "Share anonymous usage");

    expect(await getSentBatches()).toEqual([]);
  });

  it("are sent again at the next launch after a failure", async () => {
    const offlineServices = createFakeServices();
    offlineServices.apiClient.sendEvents.mockRejectedValue(new ApiError("offline"));
    await renderApp(offlineServices);
    await checkText("Text", SCAM_TEXT);
    await advanceTime(LONGER_THAN_BATCH_DELAY_MS);

    await restartApp(services);

    expect(await getSentBatches()).toMatchObject([
      { events: [{ name: "check_completed", inputType: "text", verdict: "scam" }] },
    ]);
  });

  it("include a trial that became a paid plan between launches", async () => {
    await renderApp(createFakeServices({ entitlement: createEntitlement("trialing") }));
    services = createFakeServices({ entitlement: createEntitlement("active") });

    await restartApp(services);

    expect(await getSentBatches()).toMatchObject([
      { events: [{ name: "subscription_started", plan: "annual" }] },
    ]);
  });

  it("carry the first campaign only", async () => {
    services.appLinks.getInstallReferrer.mockResolvedValue("utm_source=radio&utm_campaign=winter");
    services.appLinks.getLaunchUrl.mockResolvedValue("scamlight://open?utm_source=poster");
    await renderFirstLaunch(services);

    await pressButtons("Next", "Agree and continue");

    expect(await getSentBatches()).toMatchObject([
      { campaign: { source: "radio", medium: null, name: "winter" } },
    ]);
  });
});
