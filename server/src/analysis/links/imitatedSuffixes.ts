import { HIGH_ABUSE_SUFFIXES } from "../../data/links/suffixes";
import { splitIntoWords } from "./dictionary";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { hasStrongLure, isLureWord } from "./lureWords";

const GOVERNMENT_WORDS = ["gov", "govt", "gouv", "gob"];
/** A government word as a separate part of the host, with or without a country code. */
const GOVERNMENT_SUFFIX =
  /(?<![a-z])(?:govt?|gouv|gob)(?<country>[.-]?(?:uk|au|nz|ie|in|sg|ca|us|fr|es|mx))?(?![a-z])/;
/** A common suffix after a dot, as in "name.com-track.top", or at the end, as in "name-com.top". */
const FALSE_SUFFIX = /(?<=\.)(?:com|org|co[.-]uk)(?=[.-])|(?<=-)(?:com|co-uk)$|^com(?=-)/;

/** Reports a privately registered host that is written like a government one. */
export function detectGovernmentImitation(link: LinkParts): LinkSignal | null {
  const { chosenText, siteName, suffix, isCheapAddress } = link;
  // Many governments, such as Slovenia's at gov.si, have a domain that is not in our list.
  const isUnlistedGovernment = GOVERNMENT_WORDS.includes(siteName) && /\b[a-z]{2}$/.test(suffix);
  if (!/go(?:u?v|b)/.test(chosenText) || (isUnlistedGovernment && !isCheapAddress)) {
    return null;
  }

  const words = splitIntoWords(chosenText);
  const match = GOVERNMENT_SUFFIX.exec(chosenText);
  if (match === null) {
    const isJoinedToLure = words.includes("gov") && (hasStrongLure(words) || isCheapAddress);
    return isJoinedToLure ? { type: "governmentImitation", strength: "warning" } : null;
  }

  const hasLure =
    match.groups?.country === undefined ? hasStrongLure(words) : words.some(isLureWord);
  return {
    type: "governmentImitation",
    strength: hasLure || HIGH_ABUSE_SUFFIXES.has(suffix) ? "conclusive" : "warning",
    ranges: [{ start: match.index, end: match.index + match[0].length }],
  };
}

/** Reports a suffix such as ".com" in the middle of a host, where a reader may stop reading. */
export function detectFalseSuffix({ chosenText }: LinkParts): LinkSignal | null {
  const match = FALSE_SUFFIX.exec(chosenText);
  if (match === null) {
    return null;
  }

  const range = { start: match.index, end: match.index + match[0].length };
  return { type: "falseSuffix", strength: "warning", ranges: [range] };
}
