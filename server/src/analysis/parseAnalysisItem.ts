import {
  findTextInputProblem,
  isImageInputType,
  MAX_LINK_LENGTH,
  MAX_TEXT_LENGTH,
  parseLinkInput,
  TEXT_LENGTH_LIMITS,
  type AnalysisRequest,
} from "@scamlight/contract";

import { HttpError } from "../httpError";
import type { AnalysisItem } from "./analysisItem";
import { parseImage } from "./images/parseImage";
import { parseLink } from "./links/parseLink";
import { truncateText } from "./truncateText";

/** The contract's limits exclude surrounding whitespace, which the rules still have to scan. */
const MAX_UNTRIMMED_LENGTH = 2 * MAX_TEXT_LENGTH;

/**
 * Validates the content of request against the rules for its inputType. It decodes no pixels, so
 * it is cheap enough to run before the rate limit. Throws HttpError 400 or 413.
 */
export async function parseAnalysisItem(
  request: Omit<AnalysisRequest, "installId">,
): Promise<AnalysisItem> {
  const { inputType, imageBase64, locale } = request;
  const text = request.text ?? "";
  const item: AnalysisItem = { inputType, text, image: null, qrCodeContents: [], locale };

  if (isImageInputType(inputType)) {
    if (imageBase64 === null) {
      throw createRequestError(`imageBase64 is required when inputType is ${inputType}.`);
    }
    const image = await parseImage(imageBase64);
    return { ...item, image, text: truncateText(text, MAX_TEXT_LENGTH) };
  }

  if (imageBase64 !== null) {
    throw createRequestError(`imageBase64 must be null when inputType is ${inputType}.`);
  }
  if (inputType === "link") {
    validateLink(text);
  } else {
    validateText(inputType, text);
  }
  if (text.length > MAX_UNTRIMMED_LENGTH) {
    throw createRequestError(
      `text.length must be at most ${MAX_UNTRIMMED_LENGTH} with its surrounding whitespace; ` +
        `received ${text.length}.`,
    );
  }
  return item;
}

function validateText(inputType: "text" | "describe", text: string): void {
  const { minLength, maxLength } = TEXT_LENGTH_LIMITS[inputType];
  const { length } = text.trim();

  switch (findTextInputProblem(inputType, text)) {
    case "empty":
      throw createRequestError("text must contain at least 1 visible character.");
    case "too_short":
      throw createRequestError(`text.length must be at least ${minLength}; received ${length}.`);
    case "too_long":
      throw createRequestError(`text.length must be at most ${maxLength}; received ${length}.`);
  }
}

function validateLink(text: string): void {
  const linkInput = parseLinkInput(text);

  // parseLinkInput also runs on the phone, so it accepts some hostnames that a URL parser rejects.
  if (!linkInput.isValid || parseLink(linkInput.link) === null) {
    throw createRequestError(
      `text must be one http or https link of at most ${MAX_LINK_LENGTH} characters.`,
    );
  }
}

function createRequestError(message: string): HttpError {
  return new HttpError(400, "invalid_request", message);
}
