import { createDeviceServices } from "../../src/services/deviceServices";
import { secureStorage } from "../../src/services/secureStorage";
import type { Services } from "../../src/services/services";
import { createFakeStoreClient } from "./fakeStoreClient";

/** A development build uses the phone's real services, with the dev API and the fake store. */
export function createPhoneServices(devApiUrl: string): Services {
  return createDeviceServices({
    apiUrl: devApiUrl,
    secureStorage,
    storeClient: createFakeStoreClient({ devApiUrl, storeAccountId: "tester" }),
    // The module throws on import in a browser, which shares this entry point.
    recognizeText: async (uri) =>
      (await import("../../src/services/textRecognition")).recognizeText(uri),
  });
}
