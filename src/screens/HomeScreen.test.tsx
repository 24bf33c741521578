import { NO_ENTITLEMENT } from "@scamlight/contract";
import { screen } from "@testing-library/react-native";

import { ApiError } from "../services/apiClient";
import { createFakeServices } from "../testing/fakeServices";
import { createEntitlement, SCAM_TEXT } from "../testing/fixtures";
import {
  advanceTime,
  checkText,
  getButton,
  pressButtons,
  renderApp,
  restartApp,
  returnToForeground,
} from "../testing/renderApp";

describe("Home badge", () => {
  it.each([
    [0, "5 free checks left"],
    [4, "1 free check left"],
    [5, "No free checks left"],
  ])("shows the server's count of %i used checks", async (freeChecksUsed, expectedText) => {
    await renderApp(createFakeServices({ freeChecksUsed }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows Unlimited to a subscriber", async () => {
    await renderApp(createFakeServices({ entitlement: createEntitlement("active") }));

    expect(screen.getByText("Unlimited")).toBeOnTheScreen();
  });

  it("takes a lower count from the server on return to the foreground", async () => {
    const services = createFakeServices({ freeChecksUsed: 4 });
    await renderApp(services);
    services.apiClient.getQuota.mockResolvedValue({
      freeChecksUsed: 2,
      entitlement: NO_ENTITLEMENT,
    });

    await returnToForeground();

    expect(screen.getByText("3 free checks left")).toBeOnTheScreen();
  });

  it("ignores a quota response that was requested before the latest check", async () => {
    const services = createFakeServices();
    const staleQuota = { freeChecksUsed: 0, entitlement: NO_ENTITLEMENT };
    services.apiClient.getQuota.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, 10_000, staleQuota)),
    );
    await renderApp(services);
    await checkText("Text", SCAM_TEXT);
    await pressButtons("Check something else");

    await advanceTime(10_000);

    expect(screen.getByText("4 free checks left")).toBeOnTheScreen();
  });

  it("shows the cached count after an offline restart", async () => {
    await renderApp(createFakeServices({ freeChecksUsed: 3 }));
    const offlineServices = createFakeServices();
    offlineServices.apiClient.getQuota.mockRejectedValue(new ApiError("offline"));

    await restartApp(offlineServices);

    expect(screen.getByText("2 free checks left")).toBeOnTheScreen();
  });
});

describe("Home tiles", () => {
  it.each(["Screenshot", "Photo", "Text", "Link", "Describe"])(
    "opens the Paywall from %s when no check is left",
    async (tile) => {
      await renderApp(createFakeServices({ freeChecksUsed: 5 }));

      await pressButtons(tile);

      expect(getButton("Restore")).toBeOnTheScreen();
    },
  );

  it("opens the input two days after a failed renewal", async () => {
    const entitlement = createEntitlement("past_due", new Date(2027, 0, 6, 12));
    await renderApp(createFakeServices({ freeChecksUsed: 5, entitlement }));

    await pressButtons("Text");

    expect(screen.getByText("Check a message")).toBeOnTheScreen();
  });

  it("shows a notice above the tiles after a failed renewal", async () => {
    await renderApp(createFakeServices({ entitlement: createEntitlement("past_due") }));

    expect(screen.getByText("Your plan didn't renew")).toBeOnTheScreen();
  });
});
