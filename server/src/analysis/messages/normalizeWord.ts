import unhomoglyph from "unhomoglyph";

import { WORD_VARIANTS } from "../../data/messages/wordVariants";

/** The words that the rules use, and the same words by their skeletons. */
export type Lexicon = { words: Set<string>; wordsBySkeleton: Map<string, string> };

const PLAIN_WORD = /^[A-Za-z0-9]*$/;
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}'‘’ʼ`´]/gu;
const NON_ASCII_CHARACTER = /\P{ASCII}/gu;
const BRITISH_SUFFIX = /(?<=[a-z]{4})is(e|ed|es|ing|ation)$/;

/** Each group of characters is confusable, to a reader or to text recognition, with its key. */
const CONFUSABLE_CHARACTERS = Object.entries({
  l: /[1i]/g,
  o: /0/g,
  e: /3/g,
  a: /4/g,
  s: /5/g,
  m: /rn/g,
  w: /vv/g,
});

/** Below this length, ordinary words share a skeleton: "fall" and "fail", "mall" and "mail". */
const MIN_UNAMBIGUOUS_LENGTH = 8;
const MIN_REPAIRABLE_LENGTH = 3;
const SUBSTITUTED_CHARACTER = /\d|I[a-z]|[a-z]I|[A-Z]l[A-Z]|\P{ASCII}/u;

/** Strips before and after decomposing, because an acute accent used as an apostrophe becomes a space. */
function simplifyCharacters(rawWord: string): string {
  return rawWord
    .replace(IGNORED_CHARACTERS, "")
    .normalize("NFKD")
    .replace(IGNORED_CHARACTERS, "")
    .replace(NON_ASCII_CHARACTER, (character) => unhomoglyph(character));
}

/** Returns rawWord in lower case and American spelling, without accents, apostrophes or homoglyphs. */
export function normalizeWord(rawWord: string): string {
  const word = (PLAIN_WORD.test(rawWord) ? rawWord : simplifyCharacters(rawWord)).toLowerCase();
  return WORD_VARIANTS.get(word) ?? word.replace(BRITISH_SUFFIX, "iz$1");
}

function getSkeleton(word: string): string {
  return CONFUSABLE_CHARACTERS.reduce(
    (skeleton, [letter, confusables]) => skeleton.replace(confusables, letter),
    word,
  );
}

export function createLexicon(words: string[]): Lexicon {
  return {
    words: new Set(words),
    wordsBySkeleton: new Map(words.map((word) => [getSkeleton(word), word])),
  };
}

/** Returns the lexicon word that rawWord spells with lookalike characters ("bi11"), or null. */
export function repairWord(rawWord: string, lexicon: Lexicon): string | null {
  const minLength = SUBSTITUTED_CHARACTER.test(rawWord)
    ? MIN_REPAIRABLE_LENGTH
    : MIN_UNAMBIGUOUS_LENGTH;
  if (rawWord.length < minLength) {
    return null;
  }

  return lexicon.wordsBySkeleton.get(getSkeleton(normalizeWord(rawWord))) ?? null;
}
