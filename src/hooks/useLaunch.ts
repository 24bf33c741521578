import { loadAsync as loadFontsAsync } from "expo-font";

import { hydrateStores } from "../store/hydrateStores";
import { fontAssets } from "../theme/fonts";
import { useAsyncResult, type AsyncResult } from "./useAsyncResult";
import { useServices } from "./useServices";

/** Reads what the first screen needs. It waits for neither the network nor the check history. */
export function useLaunch(): AsyncResult<unknown> {
  const { getInstallId } = useServices();

  return useAsyncResult(async () => {
    // The storage error screen needs the fonts too, so they load first.
    await loadFontsAsync(fontAssets);
    await Promise.all([hydrateStores(), getInstallId()]);
  });
}
