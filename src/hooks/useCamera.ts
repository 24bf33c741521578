import { useState } from "react";

import { useImageDraftStore } from "../store/imageDraftStore";
import { useForegroundEffect } from "./useForegroundEffect";
import { useLoadImageDraft } from "./useLoadImageDraft";
import { useServices } from "./useServices";

type Camera = { isDenied: boolean; hasFailed: boolean; takePhoto: () => Promise<void> };

/** Gets the photo draft from the system camera. */
export function useCamera(): Camera {
  const { imagePicker } = useServices();
  const loadImageDraft = useLoadImageDraft();
  const [isDenied, setIsDenied] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useForegroundEffect(async () => setIsDenied(await imagePicker.isCameraDenied()));

  async function takePhoto(): Promise<void> {
    if (!(await imagePicker.requestCameraPermission())) {
      setIsDenied(true);
      return;
    }

    useImageDraftStore.getState().setPickerInputType("photo");
    try {
      const source = await imagePicker.takePhoto();
      setHasFailed(false);
      if (source !== null) {
        await loadImageDraft("photo", source);
      }
    } catch {
      setHasFailed(true);
    }
  }

  return { isDenied, hasFailed, takePhoto };
}
