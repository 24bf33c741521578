import { syllable } from "syllable";

/** Returns the Flesch-Kincaid grade level of text, whose sentences end in full stops. */
export function computeReadingGrade(text: string): number {
  const sentenceCount = text.split(/[.?!]\s/).length;
  const wordCount = text.split(/\s+/).length;
  return 0.39 * (wordCount / sentenceCount) + 11.8 * (syllable(text) / wordCount) - 15.59;
}
