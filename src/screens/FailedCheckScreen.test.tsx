import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { ApiError } from "../services/apiClient";
import { readStoredChecks } from "../services/checkStorage";
import { createFakeServices } from "../testing/fakeServices";
import { createFailedCheck, SCAM_TEXT } from "../testing/fixtures";
import { getButton, pressButtons, renderApp } from "../testing/renderApp";

describe("FailedCheckScreen", () => {
  it("retries with the stored text under the same idempotency key", async () => {
    const services = createFakeServices();
    await renderApp(services, [createFailedCheck({ id: "failed-id" })]);

    await pressButtons("History", /Not checked/, "Retry");

    expect(services.apiClient.analyzeItem.mock.calls).toMatchObject([
      [{ text: SCAM_TEXT }, { idempotencyKey: "failed-id" }],
    ]);
  });

  it("retries when no free check is left", async () => {
    await renderApp(createFakeServices({ freeChecksUsed: 5 }), [createFailedCheck()]);

    await pressButtons("History", /Not checked/, "Retry");

    expect(screen.getByText("94% sure")).toBeOnTheScreen();
  });

  it("drops the full text from storage once Retry succeeds", async () => {
    await renderApp(createFakeServices(), [
      createFailedCheck({ text: `${"word ".repeat(40)}private ending` }),
    ]);

    await pressButtons("History", /Not checked/, "Retry");

    expect(await AsyncStorage.getItem("check:check-1")).not.toContain("private ending");
  });

  it("keeps the failed record when Retry is offline", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockRejectedValue(new ApiError("offline"));
    await renderApp(services, [createFailedCheck()]);

    await pressButtons("History", /Not checked/, "Retry");

    expect(await readStoredChecks()).toEqual([createFailedCheck()]);
  });

  it("sends the same image on Retry", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockRejectedValueOnce(new ApiError("timeout"));
    await renderApp(services);

    await pressButtons("Screenshot", "Check", "Retry");

    expect(services.apiClient.analyzeItem.mock.calls[1][0].imageBase64).toBe("aW1hZ2U=");
  });

  it("asks for the picture again when its file is gone", async () => {
    await renderApp(createFakeServices(), [createFailedCheck({ inputType: "photo" })]);

    await pressButtons("History", /Not checked/, "Retry");

    expect(getButton("Add the picture again")).toBeOnTheScreen();
  });

  it("offers Retry when the replacement picture fails too", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockRejectedValue(new ApiError("timeout"));
    await renderApp(services, [createFailedCheck({ inputType: "screenshot" })]);
    await pressButtons("History", /Not checked/, "Retry");

    await pressButtons("Add the picture again", "Check");

    expect(getButton("Retry")).toBeOnTheScreen();
  });

  it("returns to History in one step after Retry fails again", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockRejectedValue(new ApiError("timeout"));
    await renderApp(services, [createFailedCheck()]);

    await pressButtons("History", /Not checked/, "Retry", "Back");

    expect(getButton("Delete all")).toBeOnTheScreen();
  });

  it("deletes the failed record", async () => {
    await renderApp(createFakeServices(), [createFailedCheck()]);

    await pressButtons("History", /Not checked/, "Delete", "Delete check");

    expect(screen.getByText("No checks yet")).toBeOnTheScreen();
  });
});
