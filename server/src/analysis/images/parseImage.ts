import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS } from "@scamlight/contract";
import sharp from "sharp";

import { HttpError } from "../../httpError";
import type { AnalysisImage } from "../analysisItem";

/** The formats that every vision endpoint accepts, by their leading bytes in hexadecimal. */
const IMAGE_FORMATS = [
  { mimeType: "image/jpeg", signature: /^ffd8ff/ },
  { mimeType: "image/png", signature: /^89504e470d0a1a0a/ },
  { mimeType: "image/webp", signature: /^52494646.{8}57454250/ },
];
const SIGNATURE_BYTE_COUNT = 12;

/** Validates the encoding, size, format and dimensions of an image. It decodes no pixels. */
export async function parseImage(imageBase64: string): Promise<AnalysisImage> {
  const bytes = Buffer.from(imageBase64, "base64");
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new HttpError(
      413,
      "payload_too_large",
      `imageBase64 must decode to at most ${MAX_IMAGE_BYTES} bytes; received ${bytes.length}.`,
    );
  }
  // Buffer.from skips invalid characters, so only a round trip detects them.
  if (bytes.toString("base64") !== imageBase64) {
    throw new HttpError(400, "invalid_request", "imageBase64 must be standard, padded base64.");
  }

  // The format is checked first, so that sharp's SVG and TIFF parsers never see submitted bytes.
  const mimeType = detectMimeType(bytes);
  await validateDimensions(bytes);
  return { base64: imageBase64, mimeType };
}

function detectMimeType(bytes: Buffer): string {
  const leadingBytes = bytes.toString("hex", 0, SIGNATURE_BYTE_COUNT);
  const format = IMAGE_FORMATS.find(({ signature }) => signature.test(leadingBytes));
  if (format === undefined) {
    throw new HttpError(400, "invalid_request", "imageBase64 must be a JPEG, PNG or WebP image.");
  }
  return format.mimeType;
}

async function validateDimensions(bytes: Buffer): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => {
      throw new HttpError(400, "invalid_request", "imageBase64 must have a valid image header.");
    });

  if (Math.max(width, height) > MAX_IMAGE_SIDE_PIXELS) {
    throw new HttpError(
      413,
      "payload_too_large",
      `imageBase64 must be at most ${MAX_IMAGE_SIDE_PIXELS} pixels on each side; ` +
        `received ${width}x${height}.`,
    );
  }
}
