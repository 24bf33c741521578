import { randomUUID } from "expo-crypto";

const COOKIE_LIFETIME_SECONDS = 365 * 24 * 60 * 60;

/** Each browser has a store login of its own, in a cookie so that it outlives the app's storage. */
export function getBrowserStoreAccountId(): string {
  const storeAccountId = /storeAccount=([\w-]+)/.exec(document.cookie)?.[1] ?? randomUUID();
  document.cookie = `storeAccount=${storeAccountId}; max-age=${COOKIE_LIFETIME_SECONDS}`;
  return storeAccountId;
}
