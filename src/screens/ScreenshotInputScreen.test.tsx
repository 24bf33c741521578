import { screen } from "@testing-library/react-native";

import { ApiError } from "../services/apiClient";
import { createFakeServices, type FakeServices } from "../testing/fakeServices";
import { getButton, pressButtons, renderApp } from "../testing/renderApp";

function createServicesWithDeniedLibrary(): FakeServices {
  const services = createFakeServices();
  services.imagePicker.pickFromLibrary.mockRejectedValue(new Error("Permission denied."));
  return services;
}

describe("ScreenshotInputScreen", () => {
  it("previews the image that is picked on entry", async () => {
    await renderApp();

    await pressButtons("Screenshot");

    expect(screen.getByLabelText("The picture you chose")).toBeOnTheScreen();
  });

  it("offers the library again when the picker is dismissed", async () => {
    const services = createFakeServices();
    services.imagePicker.pickFromLibrary.mockResolvedValue(null);
    await renderApp(services);

    await pressButtons("Screenshot");

    expect(getButton("Choose a screenshot")).toBeOnTheScreen();
  });

  it("keeps the preview when Change is dismissed", async () => {
    const services = createFakeServices();
    await renderApp(services);
    await pressButtons("Screenshot");
    services.imagePicker.pickFromLibrary.mockResolvedValue(null);

    await pressButtons("Change");

    expect(getButton("Check")).toBeEnabled();
  });

  it("sends the image with its recognised text", async () => {
    const services = createFakeServices();
    await renderApp(services);

    await pressButtons("Screenshot", "Check");

    expect(services.apiClient.analyzeItem.mock.calls[0][0]).toMatchObject({
      inputType: "screenshot",
      text: "Recognised words",
      imageBase64: "aW1hZ2U=",
    });
  });

  it("opens the phone's settings from the denied state", async () => {
    const services = createServicesWithDeniedLibrary();
    await renderApp(services);

    await pressButtons("Screenshot", "Open settings");

    expect(services.system.openSettings).toHaveBeenCalled();
  });

  it("previews a clipboard image from the denied state", async () => {
    const services = createServicesWithDeniedLibrary();
    services.clipboard.readImage.mockResolvedValue({ uri: "data:image/png;base64,AAAA" });
    await renderApp(services);

    await pressButtons("Screenshot", "Paste image from clipboard");

    expect(getButton("Check")).toBeEnabled();
  });

  it("says so when the clipboard holds no image", async () => {
    await renderApp(createServicesWithDeniedLibrary());

    await pressButtons("Screenshot", "Paste image from clipboard");

    expect(screen.getByText("There is no picture to paste")).toBeOnTheScreen();
  });

  it("says so when the file cannot be decoded", async () => {
    const services = createFakeServices();
    services.decodeImage.mockRejectedValue(new Error("Corrupt image data."));
    await renderApp(services);

    await pressButtons("Screenshot");

    expect(screen.getByText("We couldn't open that picture")).toBeOnTheScreen();
  });

  it("keeps only the thumbnail of a finished check", async () => {
    const services = createFakeServices();
    await renderApp(services);

    await pressButtons("Screenshot", "Check");

    expect(services.imageFiles.listPaths()).toEqual([expect.stringMatching(/-thumbnail$/)]);
  });

  it("deletes every file of a failed check with its record", async () => {
    const services = createFakeServices();
    services.apiClient.analyzeItem.mockRejectedValue(new ApiError("timeout"));
    await renderApp(services);

    await pressButtons("Screenshot", "Check", "Delete", "Delete check");

    expect(services.imageFiles.listPaths()).toEqual([]);
  });
});
