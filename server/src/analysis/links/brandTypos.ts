import type { TextRange } from "@scamlight/contract";
import getEditDistance from "damerau-levenshtein";

import { indexKeywords, type BrandKeyword } from "./brandKeywords";
import type { BrandMention } from "./brandMentions";
import { isCommonWord, isDictionaryWord, splitIntoWords } from "./dictionary";
import { isLureWord } from "./lureWords";

/** Nearly every shorter name is one edit from an unrelated one. */
const MIN_TYPO_KEYWORD_LENGTH = 5;
/** Initials followed by a line of business. */
const INITIALS_NAME = /^.{1,3}(bank|post|pass|mobile|cloud|mail|card)$/;

/** One edit leaves the first two or the last two letters of a keyword unchanged. */
function listEnds(text: string): string[] {
  return [`${text.slice(0, 2)}…`, `…${text.slice(-2)}`];
}

const KEYWORDS_BY_END = indexKeywords(({ text }) =>
  text.length >= MIN_TYPO_KEYWORD_LENGTH ? listEnds(text) : [],
);

/** Returns the parts of text that are one edit from a brand's name, or that repeat its letters. */
export function findBrandTypos(text: string): BrandMention[] {
  return listCandidates(text).flatMap((spelling) => {
    const letters = spelling.replaceAll("-", "");
    const keywords = listEnds(letters).flatMap((end) => KEYWORDS_BY_END.get(end) ?? []);
    const keyword = keywords.find((candidate) => isTypo(letters, candidate));
    if (keyword === undefined || keywords.some((candidate) => candidate.text === letters)) {
      return [];
    }

    const start = text.lastIndexOf(spelling);
    const difference = findDifference(spelling, keyword.text);
    return {
      keyword,
      range: { start, end: start + spelling.length },
      substitutions: [],
      typoRange: { start: start + difference.start, end: start + difference.end },
    };
  });
}

/** Lists each label and each hyphenated part, with and without the lure words at its ends. */
function listCandidates(text: string): string[] {
  const parts = [...new Set([...text.split("."), ...text.split(/[-_.]/)])];
  return [...new Set([...parts, ...parts.map(trimLureWords)])];
}

function trimLureWords(text: string): string {
  const words = splitIntoWords(text);
  const firstIndex = words.findIndex((word) => !isLureWord(word));
  const lastIndex = words.findLastIndex((word) => !isLureWord(word));
  const trimmedText = words.slice(firstIndex, lastIndex + 1).join("");
  return text.includes(trimmedText) ? trimmedText : text;
}

function isTypo(letters: string, keyword: BrandKeyword): boolean {
  if (Math.abs(letters.length - keyword.text.length) > 3 || isDictionaryWord(letters)) {
    return false;
  }
  if (collapseRepeats(letters) === collapseRepeats(keyword.text)) {
    return true;
  }
  return (
    letters.length >= MIN_TYPO_KEYWORD_LENGTH &&
    Math.abs(letters.length - keyword.text.length) <= 1 &&
    getEditDistance(letters, keyword.text).steps === 1 &&
    !isCompoundWord(letters) &&
    !hasOtherInitials(letters, keyword)
  );
}

/** Initials before a word make a different name, not a misspelling: "mebank" is not "mtbank". */
function hasOtherInitials(letters: string, keyword: BrandKeyword): boolean {
  const word = INITIALS_NAME.exec(keyword.text)?.[1];
  return word !== undefined && letters.endsWith(word);
}

function collapseRepeats(text: string): string {
  return text.replace(/(.)\1+/g, "$1");
}

/** Returns whether letters read as a name of their own, as "facelook" and "coincase" do. */
function isCompoundWord(letters: string): boolean {
  const words = splitIntoWords(letters);
  // Long text splits into three-letter words by chance.
  const minWordLength = letters.length <= 6 ? 3 : 4;
  return (
    words.join("") === letters &&
    words.every((word) => word.length >= minWordLength && isCommonWord(word))
  );
}

/** Returns the range of spelling that differs from expected. For an omission, its neighbours. */
function findDifference(spelling: string, expected: string): TextRange {
  let start = 0;
  while (start < spelling.length && spelling[start] === expected[start]) {
    start += 1;
  }
  let end = spelling.length;
  while (end > start && spelling[end - 1] === expected.at(end - 1 - spelling.length)) {
    end -= 1;
  }
  return end > start
    ? { start, end }
    : { start: Math.max(0, start - 1), end: Math.min(spelling.length, start + 1) };
}
