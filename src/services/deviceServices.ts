import { createApiClient } from "./apiClient";
import { appLinks } from "./appLinks";
import { createBillingService } from "./billingService";
import { clipboard } from "./clipboard";
import { haptics } from "./haptics";
import { decodeImage } from "./imageEncoder";
import { imageFiles } from "./imageFiles";
import { imagePicker } from "./imagePicker";
import { incomingShare } from "./incomingShare";
import { createInstallIdGetter } from "./installId";
import type { SecureStorage } from "./secureStorage";
import type { Services } from "./services";
import { speech } from "./speech";
import type { StoreClient } from "./storeClient";
import { system } from "./system";

type DeviceServicesOptions = {
  apiUrl: string;
  secureStorage: SecureStorage;
  storeClient: StoreClient;
  recognizeText: Services["recognizeText"];
};

export function createDeviceServices({
  apiUrl,
  secureStorage,
  storeClient,
  recognizeText,
}: DeviceServicesOptions): Services {
  const getInstallId = createInstallIdGetter(secureStorage);
  const apiClient = createApiClient(apiUrl, getInstallId);
  const billing = createBillingService({ storeClient, apiClient });

  return {
    apiClient,
    appLinks,
    billing,
    clipboard,
    decodeImage,
    getInstallId,
    haptics,
    imageFiles,
    imagePicker,
    incomingShare,
    recognizeText,
    speech,
    system,
  };
}
