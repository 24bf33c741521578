import sharp, { type Sharp } from "sharp";

import type { AnalysisImage } from "../../analysisItem";

export function createBlankImage(width = 64, height = 64, background = "white"): Sharp {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export async function encodeImage(image: Sharp): Promise<AnalysisImage> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { base64: data.toString("base64"), mimeType: `image/${info.format}` };
}

/** Returns a small JPEG of one colour, in base64. */
export async function createSolidImage(color: string): Promise<string> {
  return (await encodeImage(createBlankImage(64, 64, color))).base64;
}

/** Returns a JPEG of byteCount bytes, in base64. A decoder ignores the padding after its end. */
export async function createPaddedImage(byteCount: number): Promise<string> {
  return Buffer.concat([await createBlankImage().toBuffer()], byteCount).toString("base64");
}
