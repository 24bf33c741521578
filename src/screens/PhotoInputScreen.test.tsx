import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { ApiError } from "../services/apiClient";
import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { getButton, pressButtons, renderApp, returnToForeground } from "../testing/renderApp";

async function openWithCameraDenied(): Promise<FakeServices> {
  const services = createFakeServices();
  services.imagePicker.isCameraDenied.mockResolvedValue(true);
  await renderApp(services);
  await pressButtons("Photo");
  return services;
}

describe("PhotoInputScreen", () => {
  it("has a capture button at least 72 pt tall", async () => {
    await renderApp();

    await pressButtons("Photo");

    expect(
      StyleSheet.flatten(getButton("Take photo").props.style).minHeight,
    ).toBeGreaterThanOrEqual(72);
  });

  it("opens the camera again on Retake", async () => {
    const services = createFakeServices();
    await renderApp(services);

    await pressButtons("Photo", "Take photo", "Retake");

    expect(services.imagePicker.takePhoto).toHaveBeenCalledTimes(2);
  });

  it("shows the denied state when the permission prompt is refused", async () => {
    const services = createFakeServices();
    services.imagePicker.requestCameraPermission.mockResolvedValue(false);
    await renderApp(services);

    await pressButtons("Photo", "Take photo");

    expect(getButton("Open settings")).toBeOnTheScreen();
  });

  it("switches to Screenshot from the denied state", async () => {
    await openWithCameraDenied();

    await pressButtons("Use a screenshot instead");

    expect(screen.getByText("Check this screenshot?")).toBeOnTheScreen();
  });

  it("continues when permission is granted in the phone's settings", async () => {
    const { imagePicker } = await openWithCameraDenied();
    imagePicker.isCameraDenied.mockResolvedValue(false);

    await returnToForeground();

    expect(getButton("Take photo")).toBeOnTheScreen();
  });

  it("says so when the camera cannot open", async () => {
    const services = createFakeServices();
    services.imagePicker.takePhoto.mockRejectedValue(new Error("No camera."));
    await renderApp(services);

    await pressButtons("Photo", "Take photo");

    expect(screen.getByText("The camera didn't open")).toBeOnTheScreen();
  });

  it("withdraws Check for an unreadable photo", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockRejectedValue(new ApiError("unreadable_image"));
    await renderApp(services);

    await pressButtons("Photo", "Take photo", "Check");

    expect(screen.getAllByRole("button", { name: /^(Check|Retake)$/ })).toEqual([
      getButton("Retake"),
    ]);
  });
});
