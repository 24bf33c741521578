import { version } from "../../../package.json";
import { imagePicker, type ImagePicker } from "../../../src/services/imagePicker";
import type { IncomingShare } from "../../../src/services/incomingShare";
import { system, type System } from "../../../src/services/system";
import { getPreviewOption, removePreviewOption } from "./previewOptions";

export const browserSystem: System = {
  ...system,
  appVersion: version,
  getFontScale: () => Number(getPreviewOption("fontScale") ?? 1),
  // Stands in for allowing both permissions in the phone's settings and returning to the app.
  openSettings: async () => {
    removePreviewOption("camera");
    removePreviewOption("photos");
    document.dispatchEvent(new Event("visibilitychange"));
  },
  shareText: async (text) => window.alert(text),
  dialNumber: async (phoneNumber) => window.alert(`A phone would dial ${phoneNumber}.`),
};

export const browserImagePicker: ImagePicker = {
  ...imagePicker,
  pickFromLibrary: async () => {
    if (getPreviewOption("photos") === "denied") {
      throw new Error("Photo library permission is denied.");
    }
    return imagePicker.pickFromLibrary();
  },
  isCameraDenied: async () => getPreviewOption("camera") === "denied",
  requestCameraPermission: async () => getPreviewOption("camera") !== "denied",
};

export const browserIncomingShare: IncomingShare = {
  getPayloads: () => {
    const value = getPreviewOption("share");
    return value === null ? [] : [{ shareType: "text", value }];
  },
  clearPayloads: () => removePreviewOption("share"),
};
