import { createRequire } from "node:module";
import { dirname } from "node:path";

import sharp from "sharp";
import { createWorker, OEM, PSM, type Line, type Page } from "tesseract.js";

import { HttpError } from "../../../server/src/httpError";

/** Without langPath, tesseract.js downloads its language data from a CDN. */
const LANGUAGE_FILE = "@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz";
const LANGUAGE_DIRECTORY = dirname(createRequire(import.meta.url).resolve(LANGUAGE_FILE));

/** Only the width is limited, so that the text of a very long screenshot stays legible. */
const MAX_WIDTH_PIXELS = 2000;

/** In dark mode only the text is bright. A letter on a dark table has a far larger bright area. */
const MIN_BRIGHT_LEVEL = 160;
const MAX_DARK_MODE_BRIGHT_RATIO = 0.08;

/** Values of Tesseract's thresholding_method. */
const GLOBAL_THRESHOLD = "0";
const LOCAL_THRESHOLD = "2";

const MIN_LINE_CONFIDENCE = 60;
const MIN_SHORT_WORD_CONFIDENCE = 80;
const SHORT_WORD = /\p{L}{2}/u;
const LONG_WORD = /[\p{L}\p{N}]{4}/u;

/** Tesseract reads the word "I" in a sans-serif font as a vertical bar. */
const LONE_VERTICAL_BAR = /(?<!\S)\|(?!\S)/g;

/** Returns the lines of text in imageBytes, or "". Throws HttpError 400 if it is not an image. */
export async function recognizeText(imageBytes: Buffer): Promise<string> {
  const page = await recognizePage(await convertToGrayscale(imageBytes));

  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .filter(isTextLine)
    .map((line) => line.text.trim().replace(LONE_VERTICAL_BAR, "I"))
    .join("\n");
}

async function convertToGrayscale(imageBytes: Buffer): Promise<Buffer> {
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
async function recognizePage(grayscaleImage: Buffer): Promise<Page> {
  const isDarkMode = await detectDarkMode(grayscaleImage);
  const image = await sharp(grayscaleImage).negate(isDarkMode).toBuffer();

  const worker = await createWorker("eng", OEM.LSTM_ONLY, {
    langPath: LANGUAGE_DIRECTORY,
    cacheMethod: "none",
    // Without a handler, a failed job also throws an uncaught exception.
    errorHandler: console.error,
  });

  try {
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.AUTO,
      // In dark mode, a global threshold merges a coloured chat bubble with its text.
      thresholding_method: isDarkMode ? LOCAL_THRESHOLD : GLOBAL_THRESHOLD,
    });
    const { data } = await worker.recognize(image, { rotateAuto: true }, { blocks: true });
    return data;
  } finally {
    await worker.terminate();
  }
}

async function detectDarkMode(grayscaleImage: Buffer): Promise<boolean> {
  // Normalizing makes the paper in an underexposed photo count as bright.
  const levels = await sharp(grayscaleImage).normalize({ upper: 100 }).grayscale().raw().toBuffer();
  const brightCount = levels.reduce((count, level) => count + Number(level >= MIN_BRIGHT_LEVEL), 0);
  return brightCount / levels.length <= MAX_DARK_MODE_BRIGHT_RATIO;
}

/** Tesseract reads icons, QR codes and wood grain as short words with a low confidence. */
function isTextLine(line: Line): boolean {
  const hasWord = line.words.some(
    ({ text, confidence }) =>
      LONG_WORD.test(text) || (SHORT_WORD.test(text) && confidence >= MIN_SHORT_WORD_CONFIDENCE),
  );
  return hasWord && line.confidence >= MIN_LINE_CONFIDENCE;
}
