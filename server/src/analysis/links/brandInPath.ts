import { findBrandMentions } from "./brandMentions";
import { splitIntoWords } from "./dictionary";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { hasStrongLure, isGenericWord, isLureWord } from "./lureWords";
import { getUserContentKind } from "./userContent";

const MAX_SEGMENT_COUNT = 10;
/** Longer segments are article titles or random ids. */
const MAX_SEGMENT_LENGTH = 50;

/**
 * Reports a page that is named after a brand, such as /paypal/login or /view/paypal-verify.
 * An article about a brand has other words in its segment, so it is not reported.
 */
export function detectBrandInPath(link: LinkParts): LinkSignal | null {
  const [path = ""] = link.pathText.split(/[?#]/, 1);
  const segments = path
    .replace(/\.(?:html?|php|aspx?)$/, "")
    .split("/", MAX_SEGMENT_COUNT)
    .filter((segment) => segment.length <= MAX_SEGMENT_LENGTH);
  const contentKind = getUserContentKind(link);

  for (const segment of segments) {
    for (const { keyword, range } of findBrandMentions(segment)) {
      const otherWords = splitIntoWords(
        `${segment.slice(0, range.start)} ${segment.slice(range.end)}`,
      );
      const isPageName =
        otherWords.every(isGenericWord) && (keyword.isDistinctive || hasStrongLure(otherWords));
      if (!isPageName) {
        continue;
      }

      const { brand } = keyword;
      if (contentKind === "site" && hasStrongLure(otherWords)) {
        return { type: "brandInPath", brand, strength: "conclusive" };
      }
      const isWarning =
        hasStrongLure(segments.flatMap(splitIntoWords)) ||
        (contentKind === "site" && otherWords.some(isLureWord));
      return { type: "brandInPath", brand, strength: isWarning ? "warning" : "hint" };
    }
  }
  return null;
}
