import { isCommonWord, isDictionaryWord, splitIntoWords } from "./dictionary";
import type { LinkParts } from "./linkParts";
import type { LinkSignal, SignalStrength, Substitution } from "./linkSignal";
import { isLureWord } from "./lureWords";
import { convertToLatin, isAscii } from "./skeleton";

const MIN_DISGUISED_WORD_LENGTH = 5;
/** Tokens with more digits are ids, in which any short word turns up by chance. */
const MAX_DIGIT_COUNT = 3;

/** Two readings, because 1 can stand for l or for i. */
const DIGIT_READINGS: Record<string, string | undefined>[] = [
  { 0: "o", 1: "l", 3: "e", 4: "a", 5: "s" },
  { 0: "o", 1: "i", 3: "e", 4: "a", 5: "s" },
];

/** Alphabets with letters that pass for Latin ones, and phonetic letters that no name uses. */
const LOOKALIKE_LETTER =
  /[\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Armenian}\p{sc=Cherokee}ɑɡɢɩɪɴʀʙʜʟ\u1D00-\u1D2B]/gu;

function createSignal(substitutions: Substitution[], strength: SignalStrength): LinkSignal | null {
  const ranges = substitutions.map(({ range }) => range);
  return ranges.length === 0
    ? null
    : { type: "lookalikeCharacters", substitutions, strength, ranges };
}

/** Reports letters of another alphabet in a label that reads as Latin text. */
export function detectMixedAlphabets({ chosenText, suffix }: LinkParts): LinkSignal | null {
  const substitutions: Substitution[] = [];

  for (const { 0: part, index: partStart } of chosenText.matchAll(/[^.-]+/g)) {
    // A word wholly in one alphabet is normal under the suffix of a country that uses it.
    const isLatinExpected = /[a-z]/.test(part) || /^[a-z]{3,}$/.test(suffix);
    if (!isLatinExpected || !isAscii(Array.from(part, convertToLatin).join(""))) {
      continue;
    }
    for (const { 0: found, index } of part.matchAll(LOOKALIKE_LETTER)) {
      const range = { start: partStart + index, end: partStart + index + found.length };
      substitutions.push({ found, expected: convertToLatin(found), range });
    }
  }
  return createSignal(substitutions, "conclusive");
}

/** Reports digits that stand for letters in an ordinary word, as in "examp1e" and "l0gin". */
export function detectDigitsInWord({ chosenText }: LinkParts): LinkSignal | null {
  for (const { 0: token, index: tokenStart } of chosenText.matchAll(/[a-z\d]+/g)) {
    const digitCount = token.replace(/\D/g, "").length;
    if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT) {
      continue;
    }

    for (const letters of DIGIT_READINGS) {
      const reading = token.replace(/\d/g, (digit) => letters[digit] ?? digit);
      const substitutions = listDisguisedLetters(token, reading, tokenStart);
      if (substitutions.length > 0) {
        const hasLure = splitIntoWords(chosenText.replace(token, reading)).some(isLureWord);
        return createSignal(substitutions, hasLure ? "conclusive" : "warning");
      }
    }
  }
  return null;
}

/** reading is token with letters in place of its digits. */
function listDisguisedLetters(token: string, reading: string, tokenStart: number): Substitution[] {
  const words = splitIntoWords(reading);
  const isRandomText = words.filter((word) => word.length < 3).length > 1;

  return (isRandomText ? [] : words).flatMap((word) => {
    const wordStart = reading.indexOf(word);
    const spelling = token.slice(wordStart, wordStart + word.length);
    if (!isDisguise(spelling, word)) {
      return [];
    }
    return Array.from(spelling.matchAll(/\d/g), ({ 0: found, index }) => {
      const start = tokenStart + wordStart + index;
      return { found, expected: word.charAt(index), range: { start, end: start + 1 } };
    });
  });
}

/** A digit at the edge of a word is usually a number, as in "house5" and "4paws". */
function isDisguise(spelling: string, word: string): boolean {
  const hasInnerDigit = /[a-z]\d+[a-z]/.test(spelling);
  if (isLureWord(word) && word.length >= 4) {
    return hasInnerDigit || !isDictionaryWord(spelling.replace(/\d/g, ""));
  }
  return hasInnerDigit && word.length >= MIN_DISGUISED_WORD_LENGTH && isCommonWord(word);
}
