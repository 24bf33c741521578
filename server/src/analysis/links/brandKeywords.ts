import { getDomainWithoutSuffix } from "tldts";

import { BRANDS, type Brand } from "../../data/brands";
import { isDictionaryWord } from "./dictionary";
import { createSkeleton } from "./skeleton";

/** A brand's name as it is written in a web address, such as "wellsfargo". */
export type BrandKeyword = {
  text: string;
  skeleton: string;
  brand: Brand;
  /** False if unrelated sites use the same text, as they do "apple" and most abbreviations. */
  isDistinctive: boolean;
};

export const MIN_KEYWORD_LENGTH = 3;

function createKeyword(name: string, brand: Brand, isOrdinaryWord: boolean): BrandKeyword {
  const text = name
    .normalize("NFD")
    .toLowerCase()
    .replace(/[^a-z\d]/g, "");
  const isDistinctive = !isOrdinaryWord && text.length > MIN_KEYWORD_LENGTH;
  return { text, skeleton: createSkeleton(text).text, brand, isDistinctive };
}

function listKeywords(brand: Brand): BrandKeyword[] {
  const siteName = getDomainWithoutSuffix(brand.domains[0]) ?? "";
  const otherNames = [...(brand.aliases ?? []), ...(isDictionaryWord(siteName) ? [] : [siteName])];
  return [
    createKeyword(brand.name, brand, brand.isOrdinaryWord === true),
    ...otherNames.map((name) => createKeyword(name, brand, false)),
  ];
}

export const BRAND_KEYWORDS = BRANDS.flatMap(listKeywords).filter(
  ({ text }, index, keywords) =>
    text.length >= MIN_KEYWORD_LENGTH &&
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
