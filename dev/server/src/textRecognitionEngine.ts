import { createRequire } from "node:module";
import { dirname } from "node:path";

import sharp from "sharp";
import { createWorker, OEM, PSM, type Page } from "tesseract.js";

import { HttpError } from "../../../server/src/httpError";

/** Without langPath, tesseract.js downloads its language data from a CDN. */
const LANGUAGE_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve(
    "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz",
  ),
);

/** Only the width is limited, so that the text of a very long screenshot stays legible. */
const MAX_WIDTH_PIXELS = 2000;

/** Tesseract reads icons, QR codes and sensor noise as lines with a low confidence. */
const MIN_LINE_CONFIDENCE = 60;
const WORD = /[\p{L}\p{N}]{2}/u;

/** Returns the lines of text in imageBytes, or "". Throws HttpError 400 if it is not an image. */
export async function recognizeText(imageBytes: Buffer): Promise<string> {
  const page = await recognizePage(await prepareImage(imageBytes));

  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE && WORD.test(line.text))
    .map((line) => line.text.trim())
    .join("\n");
}

async function prepareImage(imageBytes: Buffer): Promise<Buffer> {
  try {
    return await sharp(imageBytes)
      .autoOrient()
      .resize({ width: MAX_WIDTH_PIXELS, withoutEnlargement: true })
      .flatten({ background: "white" })
      .grayscale()
      .png()
      .toBuffer();
  } catch {
    throw new HttpError(400, "invalid_request", "imageBase64 must be an image.");
  }
}

/** Each call has its own worker, so that no thread outlives a request. */
async function recognizePage(imageBytes: Buffer): Promise<Page> {
  const worker = await createWorker("eng", OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: "none",
    // Without a handler, a failed job also throws an uncaught exception.
    errorHandler: console.error,
  });

  try {
    await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO });
    const { data } = await worker.recognize(imageBytes, { rotateAuto: true }, { blocks: true });
    return data;
  } finally {
    await worker.terminate();
  }
}
