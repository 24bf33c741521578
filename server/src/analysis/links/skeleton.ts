import type { TextRange } from "@scamlight/contract";
import unhomoglyph from "unhomoglyph";

import type { Substitution } from "./linkSignal";

/** Texts that look alike have equal skeletons. sourceRanges[i] is the character behind text[i]. */
export type Skeleton = { source: string; text: string; sourceRanges: TextRange[] };

/** Letters that pass for Latin ones although Unicode's confusables table does not say so. */
const EXTRA_CONFUSABLES: Record<string, string | undefined> = {
  в: "b",
  к: "k",
  м: "m",
  н: "h",
  п: "n",
  т: "t",
  ш: "w",
  ь: "b",
  ε: "e",
  η: "n",
  κ: "k",
  μ: "u",
  τ: "t",
  χ: "x",
  ω: "w",
  ĸ: "k",
  ᴀ: "a",
  ʙ: "b",
  ᴅ: "d",
  ᴇ: "e",
  ɢ: "g",
  ʜ: "h",
  ᴋ: "k",
  ʟ: "l",
  ᴍ: "m",
  ɴ: "n",
  ᴘ: "p",
  ʀ: "r",
  ᴛ: "t",
};

/** "i" maps to "l" because a capital I looks like l, and URL parsing turns it into i. */
const ASCII_CONFUSABLES: Record<string, string | undefined> = {
  0: "o",
  1: "l",
  3: "e",
  4: "a",
  5: "s",
  7: "t",
  8: "b",
  9: "g",
  i: "l",
  q: "g",
  m: "rn",
  w: "vv",
  "-": "",
  _: "",
  ".": "",
};

export function isAscii(text: string): boolean {
  return /^\p{ASCII}*$/u.test(text);
}

/** Returns the unaccented Latin letters that character looks like, or character itself. */
export function convertToLatin(character: string): string {
  if (isAscii(character)) {
    return character;
  }
  const prototype = EXTRA_CONFUSABLES[character] ?? unhomoglyph(character.normalize("NFD"));
  return prototype.replace(/\p{M}/gu, "").toLowerCase();
}

/** Extends the skeleton of Unicode Technical Standard 39 to digits, and drops separators. */
export function createSkeleton(source: string): Skeleton {
  const skeleton: Skeleton = { source, text: "", sourceRanges: [] };
  let start = 0;

  for (const character of source) {
    const range = { start, end: start + character.length };
    for (const letter of convertToLatin(character)) {
      skeleton.text += ASCII_CONFUSABLES[letter] ?? letter;
    }
    while (skeleton.sourceRanges.length < skeleton.text.length) {
      skeleton.sourceRanges.push(range);
    }
    start = range.end;
  }
  return skeleton;
}

/** Converts a range of skeleton.text to the range of skeleton.source that produced it. */
export function getSourceRange({ sourceRanges }: Skeleton, start: number, end: number): TextRange {
  return { start: sourceRanges[start]?.start ?? 0, end: sourceRanges[end - 1]?.end ?? 0 };
}

/** Lists where the source differs from word, whose skeleton is at startIndex of skeleton.text. */
export function listSubstitutions(
  skeleton: Skeleton,
  startIndex: number,
  word: string,
): Substitution[] {
  const substitutions: Substitution[] = [];
  let index = startIndex;

  // "rn" and "vv" are compared whole, because one character can stand in for both letters.
  for (const expected of word.match(/rn|vv|./g) ?? []) {
    const endIndex = index + createSkeleton(expected).text.length;
    const range = getSourceRange(skeleton, index, endIndex);
    const found = skeleton.source.slice(range.start, range.end);
    if (found.replace(/[-_.]/g, "") !== expected) {
      substitutions.push({ found, expected, range });
    }
    index = endIndex;
  }
  return substitutions;
}
