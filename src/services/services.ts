import type { ApiClient } from "./apiClient";
import type { AppLinks } from "./appLinks";
import type { BillingService } from "./billingService";
import type { Clipboard } from "./clipboard";
import type { Haptics } from "./haptics";
import type { DecodedImage } from "./imageEncoder";
import type { ImageFiles } from "./imageFiles";
import type { ImagePicker } from "./imagePicker";
import type { IncomingShare } from "./incomingShare";
import type { Speech } from "./speech";
import type { System } from "./system";

/** Every device and network boundary of the app. An entry point creates them and passes them in. */
export type Services = {
  apiClient: ApiClient;
  appLinks: AppLinks;
  billing: BillingService;
  clipboard: Clipboard;
  decodeImage: (uri: string) => Promise<DecodedImage>;
  getInstallId: () => Promise<string>;
  haptics: Haptics;
  imageFiles: ImageFiles;
  imagePicker: ImagePicker;
  incomingShare: IncomingShare;
  recognizeText: (uri: string) => Promise<string>;
  speech: Speech;
  system: System;
};
