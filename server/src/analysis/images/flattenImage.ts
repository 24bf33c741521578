import sharp from "sharp";

import type { AnalysisImage } from "../analysisItem";

const JPEG_QUALITY = 90;

/**
 * Puts an image that has an alpha channel on a white background. Some model servers drop that
 * channel, which turns black text on a transparent background into a black rectangle.
 */
export async function flattenImage(image: AnalysisImage): Promise<AnalysisImage> {
  if (image.mimeType === "image/jpeg") {
    return image;
  }

  const pixels = sharp(Buffer.from(image.base64, "base64"));
  const { hasAlpha } = await pixels.metadata();
  if (!hasAlpha) {
    return image;
  }

  const bytes = await pixels
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
  return { base64: bytes.toString("base64"), mimeType: "image/jpeg" };
}
