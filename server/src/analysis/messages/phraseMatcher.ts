import { NEGATORS } from "../../data/messages/negation";
import { parsePhrase, type Slot } from "./parsePhrase";
import type { Token } from "./tokenizeText";

/** Token indexes; endIndex is exclusive. */
export type PhraseMatch<Name extends string = string> = {
  name: Name;
  startIndex: number;
  endIndex: number;
};

type PhraseMatcher<Name extends string> = {
  /** Every word that a phrase or a term uses. */
  words: string[];
  /** Returns the matches in order of startIndex. No match crosses the end of a sentence. */
  findMatches(tokens: Token[]): PhraseMatch<Name>[];
};

type Phrase<Name> = { name: Name; slots: Slot[] };
type PhrasesByFirstLabel<Name> = Map<string, Phrase<Name>[]>;

/** A token with the words, compounds and terms that start at it. */
type Position = { token: Token; spans: { label: string; endIndex: number }[] };

/** A number, or the masked number of a card or an account: "XX1234". */
const NUMBER = /^x*\d+$/;

function getLabels(phrases: Phrase<string>[]): string[] {
  return [...new Set(phrases.flatMap(({ slots }) => slots.flatMap(({ labels }) => [...labels])))];
}

function indexPhrases<Name>(phrases: Phrase<Name>[]): PhrasesByFirstLabel<Name> {
  const index: PhrasesByFirstLabel<Name> = new Map();
  for (const phrase of phrases) {
    for (const label of phrase.slots[0]?.labels ?? []) {
      index.set(label, [...(index.get(label) ?? []), phrase]);
    }
  }
  return index;
}

/**
 * Matches slots from slotIndex onwards at tokenIndex, and returns the end index or null.
 * A gap never skips a negator, so "account ..3 locked" does not match "account is not locked".
 */
function matchSlots(
  positions: Position[],
  slots: Slot[],
  slotIndex: number,
  tokenIndex: number,
): number | null {
  const slot = slots[slotIndex];
  if (slot === undefined) {
    return tokenIndex;
  }

  const sentenceIndex = positions[tokenIndex - 1]?.token.sentenceIndex;
  for (let index = tokenIndex; index <= tokenIndex + slot.maxGap; index += 1) {
    const position = positions[index];
    if (position === undefined || position.token.sentenceIndex !== sentenceIndex) {
      break;
    }
    for (const span of position.spans) {
      const endIndex = slot.labels.has(span.label)
        ? matchSlots(positions, slots, slotIndex + 1, span.endIndex)
        : null;
      if (endIndex !== null) {
        return endIndex;
      }
    }
    if (NEGATORS.has(position.token.word)) {
      break;
    }
  }
  return slot.isOptional ? matchSlots(positions, slots, slotIndex + 1, tokenIndex) : null;
}

function matchPhrases<Name extends string>(
  positions: Position[],
  phrasesByFirstLabel: PhrasesByFirstLabel<Name>,
): PhraseMatch<Name>[] {
  const matches: PhraseMatch<Name>[] = [];
  positions.forEach(({ spans }, startIndex) => {
    for (const span of spans) {
      for (const { name, slots } of phrasesByFirstLabel.get(span.label) ?? []) {
        const endIndex = matchSlots(positions, slots, 1, span.endIndex);
        if (endIndex !== null) {
          matches.push({ name, startIndex, endIndex });
        }
      }
    }
  });
  return matches;
}

function createPosition(token: Token, index: number): Position {
  const spans = [{ label: token.word, endIndex: index + 1 }];
  if (NUMBER.test(token.word)) {
    spans.push({ label: token.word.startsWith("x") ? "#masked" : "#number", endIndex: index + 1 });
  }
  return { token, spans };
}

/**
 * Compiles named lists of phrases, which may refer to terms. Phrases and gaps have bounded
 * lengths, so matching time is linear in the number of tokens.
 */
export function createPhraseMatcher<Name extends string>(
  phraseLists: { name: Name; phrases: string[] }[],
  terms: Record<string, string[]>,
): PhraseMatcher<Name> {
  const rulePhrases = phraseLists.flatMap(({ name, phrases }) =>
    phrases.map((phrase) => ({ name, slots: parsePhrase(phrase) })),
  );
  const termPhrases = Object.entries(terms).flatMap(([name, phrases]) =>
    phrases.map((phrase) => ({ name: `@${name}`, slots: parsePhrase(phrase) })),
  );
  const labels = getLabels([...termPhrases, ...rulePhrases]);
  const unknownTerm = labels.find((label) => label.startsWith("@") && !(label.slice(1) in terms));
  if (unknownTerm !== undefined) {
    throw new Error(`terms must define every term that a phrase uses; ${unknownTerm} is missing.`);
  }
  const compoundPhrases = labels
    .filter((label) => label.includes("-"))
    .map((label) => ({ name: label, slots: parsePhrase(label.replaceAll("-", " ")) }));

  // Terms contain compounds, and rules contain both, so they are matched in this order.
  const spanIndexes = [indexPhrases(compoundPhrases), indexPhrases(termPhrases)];
  const ruleIndex = indexPhrases(rulePhrases);

  return {
    words: labels.filter((label) => /^[a-z]/.test(label)).flatMap((label) => label.split("-")),
    findMatches(tokens) {
      const positions = tokens.map(createPosition);
      for (const spanIndex of spanIndexes) {
        for (const { name, startIndex, endIndex } of matchPhrases(positions, spanIndex)) {
          positions[startIndex]?.spans.push({ label: name, endIndex });
        }
      }
      return matchPhrases(positions, ruleIndex);
    },
  };
}
