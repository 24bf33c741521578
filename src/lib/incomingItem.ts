import { parseLinkInput, type ImageInputType } from "@scamlight/contract";
import type { SharePayload } from "expo-sharing";

import type { TextInputType } from "./check";
import type { SourceImage } from "./image";

export type IncomingItem =
  { inputType: TextInputType; text: string } | { inputType: ImageInputType; image: SourceImage };

/** Chooses the input screen for what another app shared. Returns null if nothing can be checked. */
export function parseSharedPayloads(payloads: SharePayload[]): IncomingItem | null {
  const imagePayload = payloads.find(({ shareType }) => shareType === "image");
  if (imagePayload !== undefined) {
    const image = { uri: imagePayload.value, mimeType: imagePayload.mimeType };
    return { inputType: "screenshot", image };
  }

  const text = payloads
    .filter(({ shareType }) => shareType === "text" || shareType === "url")
    .map(({ value }) => value)
    .join("\n")
    .trim();
  if (text === "") {
    return null;
  }

  const isSingleLink = !/\s/.test(text) && parseLinkInput(text).isValid;
  return { inputType: isSingleLink ? "link" : "text", text };
}
