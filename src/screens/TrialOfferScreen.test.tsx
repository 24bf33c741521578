import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../testing/fakeServices";
import { getButton, pressButtons, renderFirstLaunch, restartApp } from "../testing/renderApp";

async function openTrialOffer(services = createFakeServices()): Promise<void> {
  await renderFirstLaunch(services);
  await pressButtons("Next", "Agree and continue");
}

describe("TrialOfferScreen", () => {
  it("states the store's price with the renewal terms", async () => {
    await openTrialOffer();

    expect(
      screen.getByText("Try 7 days free, then £24.00 a year. Renews until you cancel."),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Maybe later", "5 free checks left"],
    ["Start free trial", "Unlimited"],
  ])("leads to Home on %s", async (buttonName, expectedBadge) => {
    await openTrialOffer();

    await pressButtons(buttonName);

    expect(screen.getByText(expectedBadge)).toBeOnTheScreen();
  });

  it("leads to Home when the store is unavailable", async () => {
    const services = createFakeServices();
    services.billing.getPlans.mockRejectedValue(new Error("Store is unavailable."));
    await openTrialOffer(services);

    await pressButtons("Maybe later");

    expect(screen.getByText("5 free checks left")).toBeOnTheScreen();
  });

  it("is not shown again after a restart", async () => {
    await openTrialOffer();
    await pressButtons("Maybe later");

    await restartApp();

    expect(screen.getByText("5 free checks left")).toBeOnTheScreen();
  });

  it("leaves the trial available after Maybe later", async () => {
    await openTrialOffer();

    await pressButtons("Maybe later", "Settings", "See plans");

    expect(getButton("Start free trial")).toBeEnabled();
  });
});
