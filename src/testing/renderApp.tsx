import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

import App from "../App";
import type { Check } from "../lib/check";
import { writeStoredCheck } from "../services/checkStorage";
import { useAnalyticsStore } from "../store/analyticsStore";
import { useHistoryStore } from "../store/historyStore";
import { useImageDraftStore } from "../store/imageDraftStore";
import { useInstallStore } from "../store/installStore";
import { usePreferencesStore } from "../store/preferencesStore";
import { useQuotaStore } from "../store/quotaStore";
import { useRejectionStore } from "../store/rejectionStore";
import { useTextDraftStore } from "../store/textDraftStore";
import { createFakeServices } from "./fakeServices";
import { NOW } from "./fixtures";

const STORES = [
  useAnalyticsStore,
  useHistoryStore,
  useImageDraftStore,
  useInstallStore,
  usePreferencesStore,
  useQuotaStore,
  useRejectionStore,
  useTextDraftStore,
];

const appStateListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  await resetStores();
});

/** Returns every store to its initial state, with empty storage. */
async function resetStores(): Promise<void> {
  STORES.forEach((store) => store.setState(store.getInitialState(), true));
  await AsyncStorage.clear();
}

export async function renderFirstLaunch(services = createFakeServices()): Promise<void> {
  render(<App services={services} />);
  await advanceTime();
}

/** Renders Home on an install that has finished onboarding. */
export async function renderApp(
  services = createFakeServices(),
  storedChecks: Check[] = [],
): Promise<void> {
  useInstallStore.setState({ privacyTermsAccepted: true, onboardingDone: true });
  await Promise.all(storedChecks.map(writeStoredCheck));
  await renderFirstLaunch(services);
}

/** Kills the app and launches it again. Only what had reached storage survives. */
export async function restartApp(services = createFakeServices()): Promise<void> {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  screen.unmount();
  await advanceTime();
  await resetStores();
  await AsyncStorage.multiSet(entries);
  await renderFirstLaunch(services);
}

/** Advances the clock, and lets the effects that each render starts settle. */
export async function advanceTime(durationMs = 0): Promise<void> {
  for (const stepMs of [durationMs, 20, 20]) {
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
  }
}

export async function returnToForeground(): Promise<void> {
  act(() => appStateListeners.forEach((listener) => listener("active")));
  await advanceTime();
}

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Presses each named button in turn. */
export async function pressButtons(...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressControl("button", name);
  }
}

export function getField() {
  return screen.getByLabelText(/^(Message to check|Link to check|What happened|Search checks)$/);
}

export async function enterText(tile: "Text" | "Link" | "Describe", text: string): Promise<void> {
  await pressButtons(tile);
  fireEvent.changeText(getField(), text);
}

export async function checkText(tile: "Text" | "Link" | "Describe", text: string): Promise<void> {
  await enterText(tile, text);
  await pressButtons("Check");
}
