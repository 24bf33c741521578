import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import type { PersistOptions } from "zustand/middleware";

import { parseJson } from "../lib/parseJson";

/**
 * Persists the fields of stateSchema under the AsyncStorage key name. An invalid stored value
 * leaves the store at its defaults. The store is not read until hydrateStores runs.
 */
export function createPersistOptions<State extends StoredState, StoredState>(
  name: string,
  stateSchema: z.ZodType<StoredState>,
): PersistOptions<State, StoredState> {
  const recordSchema = z.object({ version: z.int(), state: stateSchema });

  return {
    name,
    version: 1,
    skipHydration: true,
    partialize: (state) => stateSchema.parse(state),
    storage: {
      getItem: async (key) => parseJson(await AsyncStorage.getItem(key), recordSchema),
      // The state stays in memory, and the next change writes all of it again.
      setItem: (key, record) =>
        AsyncStorage.setItem(key, JSON.stringify(record)).catch(() =>
          console.warn(`Writing AsyncStorage key ${key} failed.`),
        ),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  };
}
