import type { TextRange } from "@scamlight/contract";

import type { Entity } from "./findEntities";
import { type Lexicon, normalizeWord, repairWord } from "./normalizeWord";

type Word = TextRange & {
  /** A normalised word, or the placeholder of an entity. */
  word: string;
  /** True if the text spells word with lookalike or spaced-out letters. */
  isDisguised: boolean;
};

export type Token = Word & { sentenceIndex: number; clauseIndex: number };

const RAW_WORD = /\ba\/c\b|[\p{L}\p{N}](?:[\p{L}\p{N}\p{M}\p{Cf}]|['‘’ʼ`´＇](?=\p{L}))*/giu;
const NUMBER_WITH_UNIT = /^(\d+)([a-z]+)$/i;
const NUMBER = /^\d+$/;
/** A Latin letter beside a Greek or Cyrillic one. */
const MIXED_SCRIPTS = /[A-Za-z][\u0370-\u04FF]|[\u0370-\u04FF][A-Za-z]/;
const HYPHENATED_LINE_BREAK = /^-\r?\n[> ]*$/;
const SENTENCE_END = /[.!?。！？．]["”’)]?\s|\n[>\s]{0,8}\n/;
const CLAUSE_END = /[,;:.!?()–—]|\s-/;
const ABBREVIATIONS = new Set(["mr", "mrs", "ms", "dr", "st", "ref", "approx"]);

const MAX_SHORT_TOKEN_COUNT = 170;

export function isLongText(tokens: Token[]): boolean {
  return tokens.length > MAX_SHORT_TOKEN_COUNT;
}

function readWord(rawWord: string, start: number, lexicon: Lexicon): Word[] {
  const end = start + rawWord.length;
  const word = normalizeWord(rawWord);
  if (lexicon.words.has(word) || NUMBER.test(word)) {
    return [{ word, start, end, isDisguised: MIXED_SCRIPTS.test(rawWord) }];
  }

  const [, digits, unit] = NUMBER_WITH_UNIT.exec(rawWord) ?? [];
  if (digits !== undefined && unit !== undefined && lexicon.words.has(normalizeWord(unit))) {
    return [...readWord(digits, start, lexicon), ...readWord(unit, start + digits.length, lexicon)];
  }

  const repairedWord = repairWord(rawWord, lexicon);
  return [{ word: repairedWord ?? word, start, end, isDisguised: repairedWord !== null }];
}

function readWords(text: string, range: TextRange, lexicon: Lexicon): Word[] {
  const words: Word[] = [];
  for (const match of text.slice(range.start, range.end).matchAll(RAW_WORD)) {
    words.push(...readWord(match[0], range.start + match.index, lexicon));
  }
  return words;
}

/** Returns true if two adjacent words can be fragments of one: "dis-⏎charged", "U-S-P-S". */
function areFragments(text: string, left: Word, right: Word): boolean {
  const areSingleLetters = right.end - left.start === 3 && right.start > left.end;
  return areSingleLetters || HYPHENATED_LINE_BREAK.test(text.slice(left.end, right.start));
}

/** Returns fragments as one word if together they spell a lexicon word, otherwise unchanged. */
function joinFragments(text: string, fragments: Word[], lexicon: Lexicon): Word[] {
  const [first] = fragments;
  const last = fragments.at(-1);
  if (first === undefined || last === undefined || first === last) {
    return fragments;
  }

  const word = normalizeWord(fragments.map(({ start, end }) => text.slice(start, end)).join(""));
  return word.length > 2 && lexicon.words.has(word)
    ? [{ word, start: first.start, end: last.end, isDisguised: fragments.length > 3 }]
    : fragments;
}

function joinSplitWords(text: string, words: Word[], lexicon: Lexicon): Word[] {
  const joinedWords: Word[] = [];
  let fragments: Word[] = [];
  for (const word of words) {
    const previous = fragments.at(-1);
    if (previous !== undefined && !areFragments(text, previous, word)) {
      joinedWords.push(...joinFragments(text, fragments, lexicon));
      fragments = [];
    }
    fragments.push(word);
  }
  return [...joinedWords, ...joinFragments(text, fragments, lexicon)];
}

/** A single line break ends nothing, because recognised and hard-wrapped text breaks anywhere. */
function numberSentences(text: string, words: Word[]): Token[] {
  let sentenceIndex = 0;
  let clauseIndex = 0;
  return words.map(({ word, start, end, isDisguised }, index) => {
    const previous = words[index - 1];
    const separator = text.slice(previous?.end ?? start, start);
    if (separator !== " " && !ABBREVIATIONS.has(previous?.word ?? "")) {
      const isNewSentence = SENTENCE_END.test(separator);
      sentenceIndex += isNewSentence ? 1 : 0;
      clauseIndex += isNewSentence || CLAUSE_END.test(separator) ? 1 : 0;
    }
    return { word, start, end, isDisguised, sentenceIndex, clauseIndex };
  });
}

/** Splits text into normalised tokens with offsets into text. entities must be sorted and disjoint. */
export function tokenizeText(text: string, entities: Entity[], lexicon: Lexicon): Token[] {
  const words: Word[] = [];
  let offset = 0;
  for (const { placeholder, start, end } of entities) {
    words.push(...readWords(text, { start: offset, end: start }, lexicon));
    words.push({ word: placeholder, start, end, isDisguised: false });
    offset = end;
  }
  words.push(...readWords(text, { start: offset, end: text.length }, lexicon));

  return numberSentences(text, joinSplitWords(text, words, lexicon));
}
