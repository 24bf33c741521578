import type { ImageInputType } from "@scamlight/contract";
import { randomUUID } from "expo-crypto";

import type { SourceImage } from "../lib/image";
import { prepareImage } from "../services/prepareImage";
import { useImageDraftStore } from "../store/imageDraftStore";
import { useServices } from "./useServices";

type LoadImageDraft = (inputType: ImageInputType, source: SourceImage) => Promise<void>;

/** Returns a function that prepares source and makes it the draft of inputType. */
export function useLoadImageDraft(): LoadImageDraft {
  const services = useServices();
  const setDraft = useImageDraftStore((state) => state.setDraft);

  return async (inputType, source) => {
    const checkId = randomUUID();
    setDraft(inputType, { checkId, status: "preparing" });

    const image = await prepareImage(services, source).catch(() => null);

    const isStillCurrent = useImageDraftStore.getState()[inputType]?.checkId === checkId;
    if (isStillCurrent) {
      setDraft(
        inputType,
        image === null ? { checkId, status: "failed" } : { checkId, status: "ready", image },
      );
    }
  };
}
