import * as ExpoImagePicker from "expo-image-picker";

import type { SourceImage } from "../lib/image";

/** The three methods that return an image resolve to null when the user chose none. */
export type ImagePicker = {
  pickFromLibrary: () => Promise<SourceImage | null>;
  takePhoto: () => Promise<SourceImage | null>;
  /** Returns, once, an image that was picked while Android destroyed the activity. */
  getPendingImage: () => Promise<SourceImage | null>;
  isCameraDenied: () => Promise<boolean>;
  requestCameraPermission: () => Promise<boolean>;
};

const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = { mediaTypes: "images", quality: 1 };

function getSourceImage({ assets }: ExpoImagePicker.ImagePickerResult): SourceImage | null {
  const asset = assets?.[0];
  return asset === undefined ? null : { uri: asset.uri, mimeType: asset.mimeType };
}

export const imagePicker: ImagePicker = {
  pickFromLibrary: async () =>
    getSourceImage(await ExpoImagePicker.launchImageLibraryAsync(PICKER_OPTIONS)),
  takePhoto: async () => getSourceImage(await ExpoImagePicker.launchCameraAsync(PICKER_OPTIONS)),
  getPendingImage: async () => {
    const result = await ExpoImagePicker.getPendingResultAsync();
    return result !== null && "assets" in result ? getSourceImage(result) : null;
  },
  isCameraDenied: async () => {
    const { status } = await ExpoImagePicker.getCameraPermissionsAsync();
    return status === ExpoImagePicker.PermissionStatus.DENIED;
  },
  requestCameraPermission: async () => {
    const { granted } = await ExpoImagePicker.requestCameraPermissionsAsync();
    return granted;
  },
};
