import { useAnalyticsStore } from "./analyticsStore";
import { useImageDraftStore } from "./imageDraftStore";
import { useInstallStore } from "./installStore";
import { usePreferencesStore } from "./preferencesStore";
import { useQuotaStore } from "./quotaStore";
import { useTextDraftStore } from "./textDraftStore";

const PERSISTED_STORES = [
  useAnalyticsStore,
  useImageDraftStore,
  useInstallStore,
  usePreferencesStore,
  useQuotaStore,
  useTextDraftStore,
];

/** Reads every persisted store. Rejects if a read fails, so that defaults never overwrite data. */
export async function hydrateStores(): Promise<void> {
  await Promise.all(
    PERSISTED_STORES.map(async ({ persist }) => {
      await persist.rehydrate();
      if (!persist.hasHydrated()) {
        throw new Error(`Reading AsyncStorage key ${persist.getOptions().name} failed.`);
      }
    }),
  );
}
