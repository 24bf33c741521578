import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import pLimit from "p-limit";
import sharp from "sharp";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

import { HttpError } from "../../httpError";
import type { AnalysisImage } from "../analysisItem";

const MAX_QR_CODE_COUNT = 8;

/** Decoding one image takes about 10 MB, so a burst of checks waits in a queue. */
const limitConcurrency = pLimit(2);

// Without wasmBinary, zxing-wasm downloads its module from a CDN.
const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(wasmPath)).buffer } });

// The operation cache would keep submitted images in memory after their checks end.
sharp.cache(false);

/**
 * Returns the distinct contents of the QR codes in image.
 * Throws HttpError 422 if the pixel data is corrupt.
 */
export function decodeQrCodes(image: AnalysisImage, abortSignal: AbortSignal): Promise<string[]> {
  return limitConcurrency(async () => {
    abortSignal.throwIfAborted();

    const barcodes = await readBarcodes(await convertToGrayscalePng(image), {
      formats: ["QRCode"],
      maxNumberOfSymbols: MAX_QR_CODE_COUNT,
    });
    const contents = barcodes.filter(({ isValid }) => isValid).map(({ text }) => text);
    return [...new Set(contents)];
  });
}

/** zxing cannot read WebP, and would decompress a JPEG on the main thread. */
async function convertToGrayscalePng(image: AnalysisImage): Promise<Buffer> {
  try {
    return await sharp(Buffer.from(image.base64, "base64"))
      .flatten({ background: "white" })
      .toColorspace("b-w")
      .png({ compressionLevel: 0 })
      .toBuffer();
  } catch {
    throw new HttpError(422, "unreadable_image", "imageBase64 has corrupt pixel data.");
  }
}
