import { screen } from "@testing-library/react-native";

import { readStoredChecks } from "../services/checkStorage";
import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { createDoneCheck, createEntitlement, SCAM_TEXT } from "../testing/fixtures";
import { checkText, pressButtons, pressControl, renderApp, restartApp } from "../testing/renderApp";

async function openSettings(services = createFakeServices()): Promise<FakeServices> {
  await renderApp(services, [createDoneCheck()]);
  await pressButtons("Settings");
  return services;
}

describe("plan status", () => {
  it.each([
    ["trialing", "Free trial until 15 January"],
    ["active", "Renews on 15 January"],
    ["canceled", "Cancelled. Unlimited checks until 15 January"],
    ["past_due", "The last payment didn't go through. Checks still work until 18 January"],
    ["expired", "Your plan has ended"],
  ] as const)("describes the state %s", async (state, expectedText) => {
    await openSettings(createFakeServices({ entitlement: createEntitlement(state) }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the store's subscription page on Manage plan", async () => {
    const { billing } = await openSettings(
      createFakeServices({ entitlement: createEntitlement("active") }),
    );

    await pressButtons("Manage plan");

    expect(billing.openSubscriptionManagement).toHaveBeenCalledWith("annual");
  });

  it("shows a restored plan", async () => {
    const { billing } = await openSettings();
    billing.restore.mockResolvedValue(createEntitlement("active"));

    await pressButtons("Restore");

    expect(screen.getByText("Annual plan")).toBeOnTheScreen();
  });
});

describe("display settings", () => {
  it("multiplies Extra large by the system font scale", async () => {
    const { system } = await openSettings();
    system.getFontScale.mockReturnValue(2);

    await pressControl("radio", "Extra large");

    expect(screen.getByText("Privacy")).toHaveStyle({ fontSize: 45 });
  });

  it("applies the dark appearance", async () => {
    await openSettings();

    await pressControl("radio", "Dark");

    expect(screen.getByText("Privacy")).toHaveStyle({ color: "#EEF2FA" });
  });

  it("keeps the text size across a restart", async () => {
    await openSettings();
    await pressControl("radio", "Extra large");

    await restartApp();
    await pressButtons("Settings");

    expect(screen.getByRole("radio", { name: "Extra large" })).toBeChecked();
  });
});

describe("SettingsScreen", () => {
  it("deletes history that has not been opened since launch", async () => {
    await openSettings();

    await pressButtons("Delete all history", "Delete everything");

    expect(await readStoredChecks()).toEqual([]);
  });

  it("sends the chosen country as the region of the request's locale", async () => {
    const { apiClient } = await openSettings();
    await pressButtons(/Change country/);
    await pressControl("radio", "Australia");
    await pressButtons("Back");

    await checkText("Text", SCAM_TEXT);

    expect(apiClient.analyzeItem.mock.calls[0][0].locale).toBe("en-AU");
  });

  it("states the event retention period on the privacy page", async () => {
    await openSettings();

    await pressButtons("Privacy");

    expect(screen.getByText(/for 180 days/)).toBeOnTheScreen();
  });

  it("shows the app version", async () => {
    await openSettings();

    expect(screen.getByText("Scamlight 1.2.3")).toBeOnTheScreen();
  });
});
