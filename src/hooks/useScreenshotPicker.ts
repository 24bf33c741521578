import { useEffect, useEffectEvent, useState } from "react";

import type { SourceImage } from "../lib/image";
import { useImageDraftStore } from "../store/imageDraftStore";
import { useLoadImageDraft } from "./useLoadImageDraft";
import { useServices } from "./useServices";

type ScreenshotPicker = {
  isLibraryDenied: boolean;
  isClipboardEmpty: boolean;
  pickScreenshot: () => Promise<void>;
  pasteScreenshot: () => Promise<void>;
  openSettings: () => Promise<void>;
};

/** Gets the screenshot draft from the library or the clipboard. Opens the library on mount. */
export function useScreenshotPicker(): ScreenshotPicker {
  const { clipboard, imagePicker, system } = useServices();
  const loadImageDraft = useLoadImageDraft();
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);
  const [isClipboardEmpty, setIsClipboardEmpty] = useState(false);

  async function loadScreenshot(source: SourceImage | null): Promise<void> {
    if (source !== null) {
      setIsLibraryDenied(false);
      setIsClipboardEmpty(false);
      await loadImageDraft("screenshot", source);
    }
  }

  function pickScreenshot(): Promise<void> {
    useImageDraftStore.getState().setPickerInputType("screenshot");
    return imagePicker.pickFromLibrary().then(loadScreenshot, () => setIsLibraryDenied(true));
  }

  async function pasteScreenshot(): Promise<void> {
    const source = await clipboard.readImage().catch(() => null);
    setIsClipboardEmpty(source === null);
    await loadScreenshot(source);
  }

  const pickUnlessDraftExists = useEffectEvent(() => {
    if (useImageDraftStore.getState().screenshot === null) {
      void pickScreenshot();
    }
  });
  useEffect(() => pickUnlessDraftExists(), []);

  /** The system picker has no permission to query, so it is offered again after Settings. */
  function openSettings(): Promise<void> {
    setIsLibraryDenied(false);
    return system.openSettings();
  }

  return { isLibraryDenied, isClipboardEmpty, pickScreenshot, pasteScreenshot, openSettings };
}
