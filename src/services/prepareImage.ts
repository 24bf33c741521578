import { MAX_IMAGE_BYTES, MAX_IMAGE_SIDE_PIXELS, MAX_TEXT_LENGTH } from "@scamlight/contract";

import {
  limitLongestSide,
  limitPixelCount,
  type ImageEncoding,
  type PreparedImage,
  type SourceImage,
} from "../lib/image";
import { truncateText } from "../lib/truncateText";
import type { DecodedImage } from "./imageEncoder";
import type { Services } from "./services";

type ImageServices = Pick<Services, "decodeImage" | "imageFiles" | "recognizeText">;

const RECOGNITION_TIMEOUT_MS = 8000;
/** A limit on area, not on a side, keeps the text of a very long screenshot legible. */
const RECOGNITION_MAX_PIXEL_COUNT = 8_000_000;
const THUMBNAIL_SIDE_PIXELS = 360;
const MAX_BASE64_LENGTH = (MAX_IMAGE_BYTES * 4) / 3;

const PNG: ImageEncoding = { mimeType: "image/png", quality: 1 };
const JPEG: ImageEncoding = { mimeType: "image/jpeg", quality: 0.85 };
const SMALLER_ENCODINGS = [0.7, 0.5, 0.25].map((quality) => ({ ...JPEG, quality }));

/** Recognises the text of source and encodes it for upload. Leaves no file behind. */
export async function prepareImage(
  services: ImageServices,
  source: SourceImage,
): Promise<PreparedImage> {
  const image = await services
    .decodeImage(source.uri)
    .finally(() => services.imageFiles.deleteTemporaryFile(source.uri));
  // JPEG turns transparent pixels black, which would hide black text.
  const preferredEncoding = source.mimeType === "image/png" ? PNG : JPEG;

  try {
    const recognizedText = await recognizeUprightCopy(services, image, preferredEncoding);
    const upload = await encodeWithinByteLimit(
      services,
      image,
      MAX_IMAGE_SIDE_PIXELS,
      preferredEncoding,
    );
    const thumbnail = await encodeWithinByteLimit(
      services,
      image,
      THUMBNAIL_SIDE_PIXELS,
      preferredEncoding,
    );
    return { ...upload, thumbnailBase64: thumbnail.base64, recognizedText };
  } finally {
    image.release();
  }
}

/** Resolves to null when recognition finds no text, fails or times out. */
async function recognizeUprightCopy(
  { imageFiles, recognizeText }: ImageServices,
  image: DecodedImage,
  encoding: ImageEncoding,
): Promise<string | null> {
  const copy = await image.saveCopy(limitPixelCount(image, RECOGNITION_MAX_PIXEL_COUNT), encoding);

  const text = await new Promise<string>((resolve) => {
    const timeoutId = setTimeout(() => resolve(""), RECOGNITION_TIMEOUT_MS);
    recognizeText(copy.uri)
      .then(resolve, () => resolve(""))
      .finally(() => clearTimeout(timeoutId));
  });

  imageFiles.deleteTemporaryFile(copy.uri);
  return text.trim() === "" ? null : truncateText(text.trim(), MAX_TEXT_LENGTH);
}

async function encodeWithinByteLimit(
  { imageFiles }: ImageServices,
  image: DecodedImage,
  maxSidePixels: number,
  preferredEncoding: ImageEncoding,
): Promise<Pick<PreparedImage, "base64" | "mimeType">> {
  for (const encoding of [preferredEncoding, ...SMALLER_ENCODINGS]) {
    const { uri, base64 } = await image.saveCopy(limitLongestSide(image, maxSidePixels), encoding);
    imageFiles.deleteTemporaryFile(uri);
    if (base64.length <= MAX_BASE64_LENGTH) {
      return { base64, mimeType: encoding.mimeType };
    }
  }
  throw new Error(`Image exceeds ${MAX_IMAGE_BYTES} bytes at the lowest JPEG quality.`);
}
