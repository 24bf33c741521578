import { createDeviceServices } from "../../../src/services/deviceServices";
import type { Services } from "../../../src/services/services";
import { createFakeStoreClient } from "../fakeStoreClient";
import { browserImageFiles, browserSecureStorage } from "./browserStorage";
import { getBrowserStoreAccountId } from "./browserStoreAccount";
import { browserImagePicker, browserIncomingShare, browserSystem } from "./browserSystem";
import { recognizeTextOnServer } from "./browserTextRecognition";
import { getPreviewOption } from "./previewOptions";

/** Returns the production services, with a stand-in for each one that a browser lacks. */
export function createPreviewServices(devApiUrl: string): Services {
  const storeAccountId = getPreviewOption("storeAccount") ?? getBrowserStoreAccountId();

  return {
    ...createDeviceServices({
      apiUrl: devApiUrl,
      secureStorage: browserSecureStorage,
      storeClient: createFakeStoreClient({ devApiUrl, storeAccountId }),
      recognizeText: (uri) => recognizeTextOnServer(devApiUrl, uri),
    }),
    imageFiles: browserImageFiles,
    imagePicker: browserImagePicker,
    incomingShare: browserIncomingShare,
    system: browserSystem,
  };
}
