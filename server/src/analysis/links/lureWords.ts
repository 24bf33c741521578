import { FILLER_WORDS, STRONG_LURE_WORDS, WEAK_LURE_WORDS } from "../../data/links/lureWords";
import { splitIntoWords } from "./dictionary";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";

export function isLureWord(word: string): boolean {
  return STRONG_LURE_WORDS.has(word) || WEAK_LURE_WORDS.has(word);
}

/** Returns whether word says nothing about who owns a site. */
export function isGenericWord(word: string): boolean {
  return isLureWord(word) || FILLER_WORDS.has(word);
}

export function hasStrongLure(words: string[]): boolean {
  return words.some((word) => STRONG_LURE_WORDS.has(word));
}

/**
 * Reports a site name that is built from lure words, such as "parcel-redelivery-fee".
 * Subdomains are ignored, because "secure.login" is normal there.
 */
export function detectLureWords({ siteName, isCheapAddress }: LinkParts): LinkSignal | null {
  const nameWords = splitIntoWords(siteName);
  const words = [...new Set(nameWords.filter(isLureWord))];
  if (!hasStrongLure(words)) {
    return null;
  }

  // Genuine sites have names such as "securepay" too, so two lure words need a second signal.
  const hasSecondSignal = siteName.includes("-") || isCheapAddress;
  const isWarning = words.length >= (hasSecondSignal ? 2 : 3);
  return { type: "lureWords", words, strength: isWarning ? "warning" : "hint" };
}
