import { screen } from "@testing-library/react-native";

import { ApiError } from "../services/apiClient";
import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { createEntitlement } from "../testing/fixtures";
import {
  getButton,
  pressButtons,
  pressControl,
  renderApp,
  returnToForeground,
} from "../testing/renderApp";

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices({ freeChecksUsed: 5 });
});

async function openPaywall(): Promise<void> {
  await renderApp(services);
  await pressButtons("Link");
}

describe("Paywall offers", () => {
  it.each(["Annual, £24.00 a year, 7 days free", "Monthly, £3.99 a month"])(
    "lists the store's offer %s",
    async (name) => {
      await openPaywall();

      expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
    },
  );

  it("states when the trial becomes a payment", async () => {
    await openPaywall();

    expect(screen.getByText(/On 15 January you pay £24.00, then every year/)).toBeOnTheScreen();
  });

  it("hides the trial from an install that has used it", async () => {
    services = createFakeServices({ freeChecksUsed: 5, entitlement: createEntitlement("expired") });

    await openPaywall();

    expect(screen.getByRole("radio", { name: "Annual, £24.00 a year" })).toBeOnTheScreen();
  });

  it("loads the offers on Retry after the store was unavailable", async () => {
    services.billing.getPlans.mockRejectedValueOnce(new Error("Store is unavailable."));
    await openPaywall();

    await pressButtons("Retry");

    expect(getButton("Start free trial")).toBeEnabled();
  });
});

describe("Paywall purchase", () => {
  it("buys the selected plan", async () => {
    await openPaywall();

    await pressControl("radio", /Monthly/);
    await pressButtons("Subscribe");

    expect(services.billing.purchase).toHaveBeenCalledWith("monthly", { withTrial: false });
  });

  it("continues to the input that the user tapped", async () => {
    await openPaywall();

    await pressButtons("Start free trial");

    expect(screen.getByText("Check a link")).toBeOnTheScreen();
  });

  it("shows no error when the store's sheet is dismissed", async () => {
    services.billing.purchase.mockResolvedValue({ status: "canceled" });
    await openPaywall();

    await pressButtons("Start free trial");

    expect(screen.queryByRole("alert")).toBeNull();
  });

  it.each([
    ["pending", "Waiting for approval"],
    ["unconfirmed", "Your purchase went through"],
    ["failed", "The purchase didn't go through"],
  ])("explains the outcome %s", async (status, expectedMessage) => {
    services.billing.purchase.mockResolvedValue({ status });
    await openPaywall();

    await pressButtons("Start free trial");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("completes an unconfirmed purchase on return to the foreground", async () => {
    services.billing.purchase.mockResolvedValue({ status: "unconfirmed" });
    await openPaywall();
    await pressButtons("Start free trial");
    services.billing.submitUnfinishedPurchases.mockResolvedValue(createEntitlement("trialing"));

    await returnToForeground();

    expect(screen.getByText("Check a link")).toBeOnTheScreen();
  });
});

describe("Paywall Restore", () => {
  it("continues to the input after confirming a restored plan", async () => {
    services.billing.restore.mockResolvedValue(createEntitlement("active"));
    await openPaywall();

    await pressButtons("Restore", "Continue");

    expect(screen.getByText("Check a link")).toBeOnTheScreen();
  });

  it("says so when there is nothing to restore", async () => {
    await openPaywall();

    await pressButtons("Restore");

    expect(screen.getByText("We found no plan to restore")).toBeOnTheScreen();
  });

  it("says so when the store cannot be reached", async () => {
    services.billing.restore.mockRejectedValue(new ApiError("offline"));
    await openPaywall();

    await pressButtons("Restore");

    expect(screen.getByText("We can't reach the store")).toBeOnTheScreen();
  });
});

describe("Paywall links", () => {
  it.each([
    ["Terms", "A second opinion"],
    ["Privacy", "What is sent"],
    ["Get help now", "What has happened?"],
  ])("opens %s", async (buttonName, expectedHeading) => {
    await openPaywall();

    await pressButtons(buttonName);

    expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
  });
});
