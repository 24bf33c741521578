import { analyzeLink } from "../links/analyzeLink";
import type { LinkReport } from "../links/linkSignal";
import { parseLink } from "../links/parseLink";
import { RULE_WORDS } from "./findWordingSignals";
import type { Token } from "./tokenizeText";

const GENERIC_WORDS = new Set(RULE_WORDS);
const MAX_NAME_WORD_COUNT = 5;
/** A sender gives its name in a heading, an opening label or a greeting. */
const MAX_NAME_INDEX = 25;
const MIN_NAME_LENGTH = 4;

/** Returns the report for hostname as if it had been typed as a link, or null if it is not one. */
export function analyzeHost(hostname: string): LinkReport | null {
  const url = parseLink(hostname);
  return url === null ? null : analyzeLink(url, "text");
}

/**
 * Returns true if domain spells a name that opens the text, as "Elm Road Dental" does with
 * elmroaddental.co.uk. A name made only of the words that scams use does not count.
 */
export function isNamedInText(domain: string, tokens: Token[]): boolean {
  const name = domain.split(".", 1).join("").replaceAll("-", "");
  const words = tokens.slice(0, MAX_NAME_INDEX).map(({ word }) => word);

  return (
    name.length >= MIN_NAME_LENGTH &&
    words.some(
      (firstWord, startIndex) =>
        name.startsWith(firstWord) &&
        Array.from({ length: MAX_NAME_WORD_COUNT }, (_, offset) =>
          words.slice(startIndex, startIndex + offset + 1),
        ).some(
          (nameWords) =>
            nameWords.join("") === name && nameWords.some((word) => !GENERIC_WORDS.has(word)),
        ),
    )
  );
}
