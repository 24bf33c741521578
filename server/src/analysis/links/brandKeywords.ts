import { getDomainWithoutSuffix } from "tldts";

import { BRANDS, type Brand } from "../../data/brands";
import { isDictionaryWord } from "./dictionary";
import { isGenericWord } from "./lureWords";
import { createSkeleton } from "./skeleton";

/** A brand's name as it is written in a web address, such as "wellsfargo". */
export type BrandKeyword = {
  text: string;
  skeleton: string;
  brand: Brand;
  /**
   * distinctive: only the brand uses the text, as with "paypal".
   * ambiguous: unrelated sites use it too, as with "apple" and most abbreviations.
   * generic: a word that only the brand's domain uses, as with "canada". It counts only if altered.
   */
  kind: "distinctive" | "ambiguous" | "generic";
};

export const MIN_KEYWORD_LENGTH = 3;
/** Shorter domain names are mostly short links, such as "spoti.fi". */
const MIN_DOMAIN_KEYWORD_LENGTH = 6;

function createKeyword(name: string, brand: Brand, kind: BrandKeyword["kind"]): BrandKeyword {
  const text = name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z\d]/g, "");
  const isAbbreviation = text.length <= MIN_KEYWORD_LENGTH;
  return {
    text,
    skeleton: createSkeleton(text).text,
    brand,
    kind: isAbbreviation ? "ambiguous" : kind,
  };
}

function listNameKeywords(brand: Brand): BrandKeyword[] {
  return [
    createKeyword(brand.name, brand, brand.isOrdinaryWord ? "ambiguous" : "distinctive"),
    ...(brand.aliases ?? []).map((alias) => createKeyword(alias, brand, "distinctive")),
  ];
}

function listDomainKeywords(brand: Brand): BrandKeyword[] {
  return brand.domains
    .map((domain) => getDomainWithoutSuffix(domain) ?? "")
    .filter((name) => name.length >= MIN_DOMAIN_KEYWORD_LENGTH)
    .map((name) => createKeyword(name, brand, isDictionaryWord(name) ? "generic" : "distinctive"));
}

/** Where keywords have the same text, the first is kept. */
const BRAND_KEYWORDS = [
  ...BRANDS.flatMap(listNameKeywords),
  ...BRANDS.flatMap(listDomainKeywords),
].filter(
  ({ text }, index, keywords) =>
    text.length >= MIN_KEYWORD_LENGTH &&
    !isGenericWord(text) &&
    keywords.findIndex((keyword) => keyword.text === text) === index,
);

/** Groups keywords under each key that listKeys gives for them. */
export function indexKeywords(
  listKeys: (keyword: BrandKeyword) => string[],
): Map<string, BrandKeyword[]> {
  const keywordsByKey = new Map<string, BrandKeyword[]>();
  for (const keyword of BRAND_KEYWORDS) {
    for (const key of listKeys(keyword)) {
      keywordsByKey.set(key, [...(keywordsByKey.get(key) ?? []), keyword]);
    }
  }
  return keywordsByKey;
}
