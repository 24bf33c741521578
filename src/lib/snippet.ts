import { truncateText } from "./truncateText";

const MAX_SNIPPET_LENGTH = 120;
const MIN_SENTENCE_WORD_COUNT = 5;

/** Card and account numbers are written in groups. A date has at most eight digits. */
const GROUPED_DIGITS = /\+?\d(?:[ .-]?\d){8,}/g;
/** One-time codes start at six digits. */
const CONSECUTIVE_DIGITS = /\d{6,}/g;
const MASK = "••••";

/** Returns the start of text on one line, with long digit runs masked. */
export function createSnippet(text: string): string {
  const maskedText = text
    .replace(/\s+/g, " ")
    .replace(GROUPED_DIGITS, MASK)
    .replace(CONSECUTIVE_DIGITS, MASK);
  return truncateText(maskedText.trim(), MAX_SNIPPET_LENGTH);
}

/** Skips the short lines above a picture's first sentence, such as a status bar or a letterhead. */
export function skipHeaderLines(recognizedText: string): string {
  const lines = recognizedText.split("\n");
  const firstSentenceIndex = lines.findIndex(
    (line) => line.split(" ").length >= MIN_SENTENCE_WORD_COUNT,
  );
  return lines.slice(Math.max(0, firstSentenceIndex)).join("\n");
}
