import getEditDistance from "damerau-levenshtein";

import { listParentDomains } from "../../data/links/parentDomains";
import { GOVERNMENT_DOMAINS } from "../../data/links/suffixes";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { createSkeleton } from "./skeleton";

/** Lowers to a warning each conclusive signal that an error of text recognition could explain. */
export function discountRecognitionErrors(signals: LinkSignal[], link: LinkParts): LinkSignal[] {
  return signals.map((signal) =>
    signal.strength === "conclusive" && isPossibleMisreading(signal, link)
      ? { ...signal, strength: "warning" }
      : signal,
  );
}

function isPossibleMisreading({ type, brand }: LinkSignal, link: LinkParts): boolean {
  if (type === "lookalikeCharacters" || type === "misspelledBrand") {
    return true;
  }

  const governmentDomains = [...GOVERNMENT_DOMAINS].filter((domain) => domain.includes("."));
  return [...(brand?.domains ?? []), ...governmentDomains].some((domain) =>
    isNearDomain(link, domain),
  );
}

function isNearDomain({ displayHost, chosenText }: LinkParts, realDomain: string): boolean {
  // "name.com/us" can be misread as "name.com.us".
  const hasMisreadSlash = listParentDomains(chosenText).includes(realDomain);
  // "secure.name.com" can be misread as "secure-name.com", "securename.com" or "secure.narne.com".
  const hasMisreadCharacters = createSkeleton(displayHost).text.endsWith(
    createSkeleton(realDomain).text,
  );
  const hasOneEdit = listParentDomains(displayHost).some(
    (domain) =>
      Math.abs(domain.length - realDomain.length) <= 1 &&
      getEditDistance(domain, realDomain).steps <= 1,
  );
  return hasMisreadSlash || hasMisreadCharacters || hasOneEdit;
}
