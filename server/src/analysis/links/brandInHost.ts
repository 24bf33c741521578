import { STRONG_LURE_WORDS, WEAK_LURE_WORDS } from "../../data/links/lureWords";
import { VENDOR_DOMAINS } from "../../data/links/userContentHosts";
import { MIN_KEYWORD_LENGTH, type BrandKeyword } from "./brandKeywords";
import { findBrandMentions, type BrandMention } from "./brandMentions";
import { findBrandTypos } from "./brandTypos";
import { splitIntoWords } from "./dictionary";
import type { LinkParts } from "./linkParts";
import type { LinkSignal, SignalStrength } from "./linkSignal";
import { hasStrongLure, isGenericWord } from "./lureWords";
import { isAscii } from "./skeleton";

/** A mention's points are those of its name plus those of its context. */
const CONCLUSIVE_POINTS = 4;
const WARNING_POINTS = 2;

/** A real address's ending, directly after the brand's name. */
const COPIED_SUFFIX = /^(?:\.com|[.-]govt?|[.-]co[.-](?:uk|nz|in))(?:[.-]|$)/;
const MISTYPED_COM_SUFFIXES = ["co", "cm", "om"];

/** Reports how a host that no listed brand owns uses, disguises or misspells a brand's name. */
export function detectBrandInHost(link: LinkParts): LinkSignal[] {
  const [best] = [...findBrandMentions(link.chosenText), ...findBrandTypos(link.chosenText)]
    .map((mention) => ({ mention, points: scoreMention(mention, link) }))
    .sort(
      (a, b) =>
        b.points - a.points || b.mention.keyword.text.length - a.mention.keyword.text.length,
    );
  if (best === undefined || best.points < WARNING_POINTS) {
    return [];
  }

  const strength = best.points >= CONCLUSIVE_POINTS ? "conclusive" : "warning";
  return [
    describeSpelling(best.mention, link, strength),
    describePosition(best.mention, link, strength),
  ].filter((signal) => signal !== null);
}

function scoreMention(mention: BrandMention, link: LinkParts): number {
  const isVendorPage =
    VENDOR_DOMAINS.has(link.domain ?? "") && link.chosenText.startsWith(`${mention.keyword.text}.`);
  if (isVendorPage) {
    return 0;
  }

  const points = scoreName(mention) + scoreContext(mention, link);
  // Most sites have a sign-in page, including a brand's own unlisted ones, such as "brandcard.com".
  const couldBeOwnSite =
    isSpelledExactly(mention) && !isInSubdomain(mention, link) && !link.isCheapAddress;
  const isPathLure =
    points >= WARNING_POINTS && !couldBeOwnSite && hasStrongLure(link.pathText.split(/[^a-z]+/));
  return isPathLure ? points + 1 : points;
}

/** The shorter or more ordinary a name is, the more unrelated names are one edit from it. */
function scoreTypo({ text, kind }: BrandKeyword): number {
  const isDistinctive = kind === "distinctive";
  if (text.length < 6) {
    return isDistinctive ? 1 : 0;
  }
  if (!isDistinctive) {
    return 2;
  }
  return text.length < 9 ? 3 : 4;
}

/** Rates from 0 to 4 how surely the mention means the brand rather than something else. */
function scoreName({ keyword, substitutions, typoRange }: BrandMention): number {
  const { length } = keyword.text;
  if (typoRange !== null) {
    return scoreTypo(keyword);
  }
  if (substitutions.length === 0) {
    return keyword.kind === "distinctive" ? 2 : 0;
  }

  // Short names often differ by one similar character, as "a1b" and "qmail" do.
  const hasOtherAlphabet = substitutions.some(
    ({ found }) => !isAscii(found.normalize("NFD").charAt(0)),
  );
  const hasDigit = substitutions.some(({ found }) => /\d/.test(found));
  if (hasOtherAlphabet || length >= (hasDigit ? 5 : 6)) {
    return 4;
  }
  return length > MIN_KEYWORD_LENGTH ? 2 : 1;
}

/** Rates how much the rest of the host looks like an attempt to pass for the brand. */
function scoreContext(mention: BrandMention, link: LinkParts): number {
  // A site's own subdomains, as in "login.name.com", say nothing about its name.
  const contextStart = isInSubdomain(mention, link) ? 0 : getNameStart(link);
  const textBefore = link.chosenText.slice(contextStart, mention.range.start);
  const textAfter = link.chosenText.slice(mention.range.end);
  const isMistypedCom =
    MISTYPED_COM_SUFFIXES.includes(link.suffix) &&
    mention.keyword.brand.domains.includes(`${link.siteName}.com`);

  return (
    scoreWords(splitIntoWords(`${textBefore} ${textAfter}`)) +
    (COPIED_SUFFIX.test(textAfter) ? 4 : 0) +
    (isMistypedCom ? 2 : 0) +
    (link.isCheapAddress ? 1 : 0)
  );
}

/** Gives 2 for each strong lure word. Weak ones give 1, or 2 if the host has no other words. */
function scoreWords(words: string[]): number {
  const strongCount = words.filter((word) => STRONG_LURE_WORDS.has(word)).length;
  const hasWeakLure = words.some((word) => WEAK_LURE_WORDS.has(word));
  const isOnlyWeakLures = strongCount === 0 && hasWeakLure && words.every(isGenericWord);
  return 2 * strongCount + Number(hasWeakLure) + Number(isOnlyWeakLures);
}

function getNameStart({ chosenText, siteName }: LinkParts): number {
  return chosenText.length - siteName.length;
}

function isInSubdomain({ range }: BrandMention, link: LinkParts): boolean {
  return range.start < getNameStart(link);
}

function isSpelledExactly({ substitutions, typoRange }: BrandMention): boolean {
  return substitutions.length === 0 && typoRange === null;
}

function describeSpelling(
  { keyword: { brand }, range, substitutions, typoRange }: BrandMention,
  { chosenText }: LinkParts,
  strength: SignalStrength,
): LinkSignal | null {
  if (typoRange !== null) {
    const spelling = chosenText.slice(range.start, range.end);
    return { type: "misspelledBrand", spelling, brand, strength, ranges: [typoRange] };
  }

  const ranges = substitutions.map((substitution) => substitution.range);
  return ranges.length === 0
    ? null
    : { type: "lookalikeCharacters", substitutions, brand, strength, ranges };
}

function describePosition(
  mention: BrandMention,
  link: LinkParts,
  strength: SignalStrength,
): LinkSignal | null {
  const { keyword, range } = mention;
  // Where single characters are wrong, only those are marked.
  const evidence = {
    brand: keyword.brand,
    strength,
    ranges: isSpelledExactly(mention) ? [range] : [],
  };

  if (link.isSharedHost) {
    return { type: "brandOnSharedHost", ...evidence };
  }
  if (isInSubdomain(mention, link)) {
    return { type: "brandInSubdomain", ...evidence };
  }
  if (range.end - range.start < link.siteName.length) {
    return { type: "brandWithWords", ...evidence };
  }
  return isSpelledExactly(mention) ? { type: "brandWithOtherSuffix", ...evidence } : null;
}
