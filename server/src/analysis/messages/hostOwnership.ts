import { BRANDS } from "../../data/brands/index";
import { analyzeLink } from "../links/analyzeLink";
import type { LinkReport } from "../links/linkSignal";
import { parseLink } from "../links/parseLink";
import { RULE_WORDS } from "./findWordingSignals";
import type { Token } from "./tokenizeText";

const BRAND_NAMES = new Set(BRANDS.map(({ name }) => name.toLowerCase()));
const GENERIC_WORDS = new Set(RULE_WORDS.filter((word) => !BRAND_NAMES.has(word)));
const CAPITAL_LETTER = /\p{Lu}/u;
const MAX_NAME_WORD_COUNT = 4;
/** A sender gives its name within this many tokens of the start or the end. */
const MAX_NAME_DISTANCE = 30;
const MIN_LABEL_LENGTH = 3;

/** Returns the report for hostname as if it had been typed as a link, or null if it is not one. */
export function analyzeHost(hostname: string): LinkReport | null {
  const url = parseLink(hostname);
  return url === null ? null : analyzeLink(url, "text");
}

/**
 * Returns the runs of capitalised words that could be the sender's name, without spaces:
 * "elmroaddental". A run made only of the words that scams use is left out.
 */
export function listPossibleNames(text: string, tokens: Token[]): string[] {
  const names: string[] = [];
  let run: string[] = [];
  tokens.forEach(({ word, start }, index) => {
    const isNearEdge = Math.min(index, tokens.length - index) < MAX_NAME_DISTANCE;
    const isNameWord =
      isNearEdge && !word.startsWith("#") && CAPITAL_LETTER.test(text.charAt(start));
    run = isNameWord ? [...run, word].slice(-MAX_NAME_WORD_COUNT) : [];

    const lastDistinctiveIndex = run.findLastIndex((runWord) => !GENERIC_WORDS.has(runWord));
    for (let startIndex = 0; startIndex <= lastDistinctiveIndex; startIndex += 1) {
      names.push(run.slice(startIndex).join(""));
    }
  });
  return names;
}

function getFirstLabel(domain: string): string {
  return domain.replace(/\..*|-/g, "");
}

export function isFullName(domain: string, names: string[]): boolean {
  const label = getFirstLabel(domain);
  return label.length >= MIN_LABEL_LENGTH && names.includes(label);
}

/** Returns true if domain is one of names with letters left out, as fkrt.it is for Flipkart. */
export function isAbbreviatedName(domain: string, names: string[]): boolean {
  const label = getFirstLabel(domain);
  const countMatchedLetters = (name: string): number =>
    Array.from(name).reduce((count, letter) => (letter === label[count] ? count + 1 : count), 0);

  return (
    label.length >= MIN_LABEL_LENGTH &&
    names.some((name) => name[0] === label[0] && countMatchedLetters(name) === label.length)
  );
}
