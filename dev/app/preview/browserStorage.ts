import type { ImageFiles } from "../../../src/services/imageFiles";
import type { SecureStorage } from "../../../src/services/secureStorage";
import { getPreviewOption } from "./previewOptions";

const SECURE_KEY_PREFIX = "secure:";
const FILE_KEY_PREFIX = "file:";

export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => {
    if (getPreviewOption("secureStorage") === "locked") {
      throw new Error("Secure storage is locked.");
    }
    return localStorage.getItem(SECURE_KEY_PREFIX + key);
  },
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
};

export const browserImageFiles: ImageFiles = {
  getUri: (path) => `data:image/jpeg;base64,${localStorage.getItem(FILE_KEY_PREFIX + path) ?? ""}`,
  writeBase64: (path, base64) => localStorage.setItem(FILE_KEY_PREFIX + path, base64),
  readBase64: async (path) => {
    const base64 = localStorage.getItem(FILE_KEY_PREFIX + path);
    if (base64 === null) {
      throw new Error(`No file exists at path ${path}.`);
    }
    return base64;
  },
  deleteFile: (path) => localStorage.removeItem(FILE_KEY_PREFIX + path),
  deleteAllFiles: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(FILE_KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key)),
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
