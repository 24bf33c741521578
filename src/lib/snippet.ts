import { truncateText } from "./truncateText";

const MAX_SNIPPET_LENGTH = 120;

/** Card and account numbers are written in groups. A date has at most eight digits. */
const GROUPED_DIGITS = /\d(?:[ .-]?\d){8,}/g;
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
