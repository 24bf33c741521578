import { NEGATORS } from "../../data/messages/negation";
import { type ParsedPhrase, parsePhrase, type Slot } from "./parsePhrase";
import type { Token } from "./tokenizeText";

/** Token indexes; endIndex is exclusive. */
export type PhraseMatch = {
  name: string;
  startIndex: number;
  endIndex: number;
};

type PhraseMatcher = {
  /** Every word that a phrase or a term uses. */
  words: string[];
  /** Returns the matches in order of startIndex. No match crosses the end of a sentence. */
  findMatches(tokens: Token[]): PhraseMatch[];
};

type Phrase = ParsedPhrase & { name: string };
type PhrasesByFirstLabel = Map<string, Phrase[]>;

/** A token with the words, compounds and terms that start at it. */
type Position = { token: Token; spans: { label: string; endIndex: number }[] };

/** A number, or the masked number of a card or an account: "XX1234". */
const NUMBER = /^x*\d+$/;

const NO_PHRASES: Phrase[] = [];

function getLabels(phrases: Phrase[]): string[] {
  const labelSets = phrases.flatMap(({ slots, notBefore }) => [
    notBefore,
    ...slots.map(({ labels }) => labels),
  ]);
  return [...new Set(labelSets.flatMap((labels) => [...labels]))];
}

function indexPhrases(phrases: Phrase[]): PhrasesByFirstLabel {
  const index: PhrasesByFirstLabel = new Map();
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

function isExcluded(
  positions: Position[],
  { notAfter, notBefore }: ParsedPhrase,
  startIndex: number,
  endIndex: number,
): boolean {
  const hasLabel = (index: number, neighborIndex: number, labels: Set<string>): boolean =>
    positions[index]?.token.clauseIndex === positions[neighborIndex]?.token.clauseIndex &&
    (positions[index]?.spans ?? []).some(({ label }) => labels.has(label));
  return (
    hasLabel(startIndex - 1, startIndex, notAfter) || hasLabel(endIndex, endIndex - 1, notBefore)
  );
}

function matchPhrases(
  positions: Position[],
  phrasesByFirstLabel: PhrasesByFirstLabel,
): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  positions.forEach(({ spans }, startIndex) => {
    for (const span of spans) {
      for (const phrase of phrasesByFirstLabel.get(span.label) ?? NO_PHRASES) {
        const endIndex = matchSlots(positions, phrase.slots, 1, span.endIndex);
        if (endIndex !== null && !isExcluded(positions, phrase, startIndex, endIndex)) {
          matches.push({ name: phrase.name, startIndex, endIndex });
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
export function createPhraseMatcher(
  phraseLists: { name: string; phrases: string[] }[],
  terms: Record<string, string[]>,
): PhraseMatcher {
  const rulePhrases = phraseLists.flatMap(({ name, phrases }) =>
    phrases.map((phrase) => ({ name, ...parsePhrase(phrase) })),
  );
  const termPhrases = Object.entries(terms).flatMap(([name, phrases]) =>
    phrases.map((phrase) => ({ name: `@${name}`, ...parsePhrase(phrase) })),
  );
  const labels = getLabels([...termPhrases, ...rulePhrases]);
  const unknownTerm = labels.find((label) => label.startsWith("@") && !(label.slice(1) in terms));
  if (unknownTerm !== undefined) {
    throw new Error(`terms must define every term that a phrase uses; ${unknownTerm} is missing.`);
  }
  const compoundPhrases = labels
    .filter((label) => label.includes("-"))
    .map((label) => ({ name: label, ...parsePhrase(label.replaceAll("-", " ")) }));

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
