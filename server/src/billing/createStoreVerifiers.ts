import { createAppleVerifier } from "./apple/appleVerifier";
import { createGoogleVerifier } from "./google/googleVerifier";
import type { StoreConfig } from "./storeConfig";
import type { StoreVerifiers } from "./storeVerifier";

/** SHA-256 of the certificate "Apple Root CA - G3". */
const APPLE_ROOT_FINGERPRINT = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179";

export function createStoreVerifiers({ apple, google }: StoreConfig): StoreVerifiers {
  return {
    apple: apple && createAppleVerifier(apple, APPLE_ROOT_FINGERPRINT, fetch),
    google: google && createGoogleVerifier(google, fetch),
  };
}
