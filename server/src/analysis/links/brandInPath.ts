import { findBrandMentions } from "./brandMentions";
import { splitIntoWords } from "./dictionary";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { hasStrongLure, isGenericWord, isLureWord } from "./lureWords";
import { getUserContentKind } from "./userContent";

const MAX_SEGMENT_COUNT = 10;
/** Longer segments are article titles or random ids. */
const MAX_SEGMENT_LENGTH = 50;
const ARTICLE_PATH = /\/(?:20\d\d|news|blogs?|articles?|wiki|docs|guides?|questions|topics?)\//;

/**
 * Reports a page that is named after a brand, such as /paypal/login or /view/paypal-verify.
 * An article about a brand is not reported: it has other words in its title, or a typical path.
 */
export function detectBrandInPath(link: LinkParts): LinkSignal | null {
  const [path = ""] = link.pathText.split(/[?#]/, 1);
  if (ARTICLE_PATH.test(path)) {
    return null;
  }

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
        otherWords.every(isGenericWord) &&
        (keyword.kind === "distinctive" || hasStrongLure(otherWords));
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
