import sharp, { type Sharp } from "sharp";

import type { AnalysisImage } from "../../analysisItem";

export function createBlankImage(width = 64, height = 64): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "white" } }).jpeg();
}

export async function encodeImage(image: Sharp): Promise<AnalysisImage> {
  const { data, info } = await image.toBuffer({ resolveWithObject: true });
  return { base64: data.toString("base64"), mimeType: `image/${info.format}` };
}
