import { inputTypeSchema, isImageInputType, type InputType } from "@scamlight/contract";

import type { Check } from "../lib/check";
import { useImageDraftStore } from "./imageDraftStore";
import { useTextDraftStore } from "./textDraftStore";

/** Removes the draft that check was made from, unless the user has edited it since. */
export function removeDraftOfCheck({ id, inputType }: Check): void {
  const draft = isImageInputType(inputType)
    ? useImageDraftStore.getState()[inputType]
    : useTextDraftStore.getState()[inputType];
  if (draft?.checkId === id) {
    removeDraft(inputType);
  }
}

export function removeAllDrafts(): void {
  inputTypeSchema.options.forEach(removeDraft);
}

function removeDraft(inputType: InputType): void {
  if (isImageInputType(inputType)) {
    useImageDraftStore.getState().setDraft(inputType, null);
  } else {
    useTextDraftStore.getState().removeDraft(inputType);
  }
}
