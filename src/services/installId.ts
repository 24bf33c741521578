import { randomUUID } from "expo-crypto";

import type { SecureStorage } from "./secureStorage";

const INSTALL_ID_KEY = "installId";

/**
 * Returns a getter whose concurrent calls share one read of storage. An id is created only after
 * a successful read finds none. A storage error rejects, and the next call reads again.
 */
export function createInstallIdGetter(storage: SecureStorage): () => Promise<string> {
  let installIdPromise: Promise<string> | null = null;

  return () => {
    installIdPromise ??= readOrCreateInstallId(storage).catch((error: unknown) => {
      installIdPromise = null;
      throw error;
    });
    return installIdPromise;
  };
}

async function readOrCreateInstallId(storage: SecureStorage): Promise<string> {
  const storedInstallId = await storage.getItem(INSTALL_ID_KEY);
  if (storedInstallId !== null) {
    return storedInstallId;
  }

  const installId = randomUUID();
  await storage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}
