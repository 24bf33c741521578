import { normalizeWord } from "./normalizeWord";

/** One position of a phrase. It matches any of labels, after at most maxGap other words. */
export type Slot = { labels: Set<string>; isOptional: boolean; maxGap: number };

/** A match is dropped if it follows a word in notAfter, or is followed by a label in notBefore. */
export type ParsedPhrase = { slots: Slot[]; notAfter: Set<string>; notBefore: Set<string> };

const GAP = /^\.\.(\d+)$/;
const ENDS_IN_CONSONANT_Y = /[^aeiou]y$/;

/** Returns stem with its regular endings. Some results are not English words, and match nothing. */
function inflectWord(stem: string): string[] {
  if (stem.endsWith("e")) {
    return [stem, `${stem}s`, `${stem}d`, `${stem.slice(0, -1)}ing`];
  }
  if (ENDS_IN_CONSONANT_Y.test(stem)) {
    return [stem, `${stem.slice(0, -1)}ies`, `${stem.slice(0, -1)}ied`, `${stem}ing`];
  }

  const lastLetter = stem.slice(-1);
  const endings = ["", "s", "es", "ed", "ing", `${lastLetter}ed`, `${lastLetter}ing`];
  return endings.map((ending) => stem + ending);
}

function expandWord(word: string): string[] {
  return (word.endsWith("*") ? inflectWord(word.slice(0, -1)) : [word]).map(normalizeWord);
}

function expandAlternative(alternative: string): string[] {
  if (alternative.startsWith("@") || alternative.startsWith("#")) {
    return [alternative];
  }

  return alternative
    .split("-")
    .map(expandWord)
    .reduce((prefixes, words) =>
      prefixes.flatMap((prefix) => words.map((word) => `${prefix}-${word}`)),
    );
}

function parseLabels(alternatives: string): Set<string> {
  return new Set(alternatives.split("|").flatMap(expandAlternative));
}

function parseExclusion(part = ""): Set<string> {
  return part.startsWith("!") ? parseLabels(part.slice(1)) : new Set();
}

/** Parses the phrase syntax that data/messages/rules/wordingRule.ts describes. */
export function parsePhrase(phrase: string): ParsedPhrase {
  const parts = phrase.split(" ");
  const slots: Slot[] = [];
  let maxGap = 0;
  for (const part of parts.filter((candidate) => !candidate.startsWith("!"))) {
    const gapLength = GAP.exec(part)?.[1];
    if (gapLength === undefined) {
      slots.push({
        labels: parseLabels(part.replace(/\?$/, "")),
        isOptional: part.endsWith("?"),
        maxGap,
      });
    }
    maxGap = Number(gapLength ?? 0);
  }

  if (slots.some((slot, index) => slot.isOptional && (index === 0 || slot.maxGap > 0))) {
    throw new Error(
      `phrase must have no optional slot first or after a gap; received "${phrase}".`,
    );
  }
  return { slots, notAfter: parseExclusion(parts[0]), notBefore: parseExclusion(parts.at(-1)) };
}
