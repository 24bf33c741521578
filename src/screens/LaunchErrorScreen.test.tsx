import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../testing/fakeServices";
import { pressButtons, renderApp } from "../testing/renderApp";

describe("launch", () => {
  it("shows a retry screen when secure storage cannot be read", async () => {
    const services = createFakeServices();
    services.getInstallId.mockRejectedValue(new Error("Keychain is locked."));

    await renderApp(services);

    expect(screen.getByText("Scamlight couldn't start")).toBeOnTheScreen();
  });

  it("reaches Home when Retry can read secure storage", async () => {
    const services = createFakeServices();
    services.getInstallId.mockRejectedValueOnce(new Error("Keychain is locked."));
    await renderApp(services);

    await pressButtons("Retry");

    expect(screen.getByText("5 free checks left")).toBeOnTheScreen();
  });

  it("shows a retry screen, not onboarding, when AsyncStorage cannot be read", async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error("Disk error."));

    await renderApp();

    expect(screen.getByText("Scamlight couldn't start")).toBeOnTheScreen();
  });

  it("reaches Home when a stored preference is malformed", async () => {
    await AsyncStorage.setItem("preferences", "{not json");

    await renderApp();

    expect(screen.getByText("5 free checks left")).toBeOnTheScreen();
  });

  it("does not wait for the network", async () => {
    const services = createFakeServices();
    services.apiClient.getQuota.mockReturnValue(new Promise(() => undefined));

    await renderApp(services);

    expect(screen.getByText("5 free checks left")).toBeOnTheScreen();
  });
});
