import { fireEvent, screen } from "@testing-library/react-native";

import { ApiError } from "../services/apiClient";
import { readStoredChecks } from "../services/checkStorage";
import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { SCAM_TEXT } from "../testing/fixtures";
import {
  advanceTime,
  checkText,
  enterText,
  getButton,
  getField,
  pressButtons,
  renderApp,
  restartApp,
} from "../testing/renderApp";

/** Returns services whose check request ends only when it is cancelled. */
function createStalledServices(): FakeServices {
  const services = createFakeServices();
  services.apiClient.analyzeItem.mockImplementation(
    (_request, { cancelSignal }) =>
      new Promise((_resolve, reject) => {
        cancelSignal.addEventListener("abort", () => reject(new ApiError("canceled")));
      }),
  );
  return services;
}

function createServicesFailingOnce(errorCode: ApiError["code"]): FakeServices {
  const services = createFakeServices();
  services.apiClient.analyzeItem.mockRejectedValueOnce(new ApiError(errorCode));
  return services;
}

function getIdempotencyKeys({ apiClient }: FakeServices): string[] {
  return apiClient.analyzeItem.mock.calls.map(([, options]) => options.idempotencyKey);
}

describe("a check in progress", () => {
  it("sends one request for a double tap on Check", async () => {
    const services = createStalledServices();
    await renderApp(services);
    await enterText("Text", SCAM_TEXT);
    const checkButton = getButton("Check");

    fireEvent.press(checkButton);
    fireEvent.press(checkButton);
    await advanceTime();

    expect(services.apiClient.analyzeItem).toHaveBeenCalledTimes(1);
  });

  it("returns to the draft on Cancel", async () => {
    await renderApp(createStalledServices());
    await checkText("Text", SCAM_TEXT);

    await pressButtons("Cancel");

    expect(getField()).toHaveDisplayValue(SCAM_TEXT);
  });

  it("leaves no record after Cancel", async () => {
    await renderApp(createStalledServices());
    await checkText("Text", SCAM_TEXT);

    await pressButtons("Cancel");

    expect(await readStoredChecks()).toEqual([]);
  });

  it("can be retried from History after the app is killed", async () => {
    await renderApp(createStalledServices());
    await checkText("Text", SCAM_TEXT);

    await restartApp();
    await pressButtons("History", /Not checked/, "Retry");

    expect(screen.getByText("94% sure")).toBeOnTheScreen();
  });
});

describe("a check that the server does not run", () => {
  it.each([
    ["offline", "No connection – your input is kept; try again"],
    ["rate_limited", "Please wait a few minutes"],
  ] as const)("explains the error %s", async (errorCode, expectedMessage) => {
    await renderApp(createServicesFailingOnce(errorCode));

    await checkText("Text", SCAM_TEXT);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it.each(["offline", "rate_limited", "quota_exceeded"] as const)(
    "leaves no record after the error %s",
    async (errorCode) => {
      await renderApp(createServicesFailingOnce(errorCode));

      await checkText("Text", SCAM_TEXT);

      expect(await readStoredChecks()).toEqual([]);
    },
  );

  it("reuses the idempotency key for an unchanged draft", async () => {
    const services = createServicesFailingOnce("offline");
    await renderApp(services);
    await checkText("Text", SCAM_TEXT);

    await pressButtons("Check");

    const [firstKey] = getIdempotencyKeys(services);
    expect(getIdempotencyKeys(services)).toEqual([firstKey, firstKey]);
  });

  it("uses a new idempotency key for an edited draft", async () => {
    const services = createServicesFailingOnce("offline");
    await renderApp(services);
    await checkText("Text", SCAM_TEXT);

    fireEvent.changeText(getField(), `${SCAM_TEXT}!`);
    await pressButtons("Check");

    expect(new Set(getIdempotencyKeys(services)).size).toBe(2);
  });

  it.each(["Close", "Start free trial"])(
    "returns to the draft from the Paywall of a 402 with %s",
    async (buttonName) => {
      await renderApp(createServicesFailingOnce("quota_exceeded"));
      await checkText("Text", SCAM_TEXT);

      await pressButtons(buttonName);

      expect(getField()).toHaveDisplayValue(SCAM_TEXT);
    },
  );
});

describe("a failed check", () => {
  it.each(["timeout", "bad_response", "service_unavailable"] as const)(
    "shows the failure screen after the error %s",
    async (errorCode) => {
      await renderApp(createServicesFailingOnce(errorCode));

      await checkText("Text", SCAM_TEXT);

      expect(screen.getByText("We couldn't check this right now")).toBeOnTheScreen();
    },
  );

  it("is stored with its text", async () => {
    await renderApp(createServicesFailingOnce("bad_response"));

    await checkText("Text", SCAM_TEXT);

    expect(await readStoredChecks()).toMatchObject([
      { status: "failed", errorCode: "bad_response", text: SCAM_TEXT },
    ]);
  });
});
