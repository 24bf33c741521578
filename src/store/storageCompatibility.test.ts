import AsyncStorage from "@react-native-async-storage/async-storage";

import { readStoredChecks } from "../services/checkStorage";
import storageVersion1 from "../testing/storageVersion1.json";
import { useAnalyticsStore } from "./analyticsStore";
import { hydrateStores } from "./hydrateStores";
import { useImageDraftStore } from "./imageDraftStore";
import { useInstallStore } from "./installStore";
import { usePreferencesStore } from "./preferencesStore";
import { useQuotaStore } from "./quotaStore";
import { useTextDraftStore } from "./textDraftStore";

// Phones hold data in the form of this fixture. If a test fails, add a migration; do not edit it.
describe("storage format version 1", () => {
  beforeAll(async () => {
    await AsyncStorage.multiSet(
      Object.entries(storageVersion1).map(([key, record]) => [key, JSON.stringify(record)]),
    );
    await hydrateStores();
  });

  it.each([
    ["analytics", useAnalyticsStore],
    ["imagePicker", useImageDraftStore],
    ["install", useInstallStore],
    ["preferences", usePreferencesStore],
    ["quota", useQuotaStore],
    ["textDrafts", useTextDraftStore],
  ] as const)("opens the key %s whole", (key, store) => {
    expect(store.getState()).toMatchObject(storageVersion1[key].state);
  });

  it("opens each check whole", async () => {
    expect(await readStoredChecks()).toMatchObject([
      storageVersion1["check:done"].check,
      storageVersion1["check:failed"].check,
    ]);
  });
});
