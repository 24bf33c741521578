import { type Brand, BRANDS } from "../../data/brands/index";
import { createPhraseMatcher, type PhraseMatch } from "./phraseMatcher";
import { isLongText, type Token } from "./tokenizeText";

const BRANDS_BY_NAME = new Map(BRANDS.map((brand) => [brand.name, brand]));

const matcher = createPhraseMatcher(
  BRANDS.map(({ name, aliases = [] }) => ({
    name,
    phrases: [name, ...aliases].map((alias) => alias.replace(/[^\p{L}\d']+/gu, " ").trim()),
  })),
  {},
);

export const BRAND_WORDS = matcher.words;

const WORDS_BEFORE_SENDER = new Set(["from", "dear", "team"]);
const WORDS_AFTER_SENDER = new Set(
  "access account alert alerts bank bill billing called credit customer debit delivery fraud id member membership notice notification online order package parcel payments plan points profile rang rewards safety security subscription support team user wallet".split(
    " ",
  ),
);
/** Further into a long text, a name is a subject and no longer the sender. */
const OPENING_TOKEN_COUNT = 30;
const LABEL_END = /^[ \u00A0]?[:\])}>|]|^[ \u00A0]?[-–][ \u00A0]/;
const LINE_START = /(?:^|\n)[^\p{L}\d\n]{0,4}$/u;

/** A screenshot shows the names of carriers and chat apps whoever sent the message. */
const SCREEN_CATEGORIES: Brand["category"][] = ["telecom", "social"];

/** Returns true if the text speaks as brand, as opposed to only naming it: "spent at Tesco". */
function isClaim(text: string, tokens: Token[], match: PhraseMatch, brand: Brand): boolean {
  const start = tokens[match.startIndex]?.start ?? 0;
  const end = tokens[match.endIndex - 1]?.end ?? 0;
  const startsLine =
    match.startIndex === 0 || LINE_START.test(text.slice(Math.max(0, start - 5), start));
  const isLabel = startsLine && LABEL_END.test(text.slice(end, end + 3));
  const hasWordBefore = WORDS_BEFORE_SENDER.has(tokens[match.startIndex - 1]?.word ?? "");
  const hasWordAfter = WORDS_AFTER_SENDER.has(tokens[match.endIndex]?.word ?? "");

  if (brand.isOrdinaryWord) {
    const isCapitalized = /^\p{Lu}/u.test(text.slice(start, end));
    return isLabel || (isCapitalized && (hasWordBefore || hasWordAfter));
  }
  const isHeading = startsLine && !SCREEN_CATEGORIES.includes(brand.category);
  return isLabel || isHeading || hasWordBefore || hasWordAfter;
}

/** Returns the first known organisation that text claims to be from, or null. */
export function findClaimedSender(text: string, tokens: Token[]): Brand | null {
  const searchedTokens = isLongText(tokens) ? tokens.slice(0, OPENING_TOKEN_COUNT) : tokens;
  for (const match of matcher.findMatches(searchedTokens)) {
    const brand = BRANDS_BY_NAME.get(match.name);
    if (brand !== undefined && isClaim(text, tokens, match, brand)) {
      return brand;
    }
  }
  return null;
}
