import { parse } from "tldts";

import { BRANDS } from "../../data/brands";
import { OPEN_COUNTRY_SUFFIXES } from "../../data/links/suffixes";
import type { LinkParts } from "./linkParts";
import { detectShortener } from "./linkStructure";
import { getUserContentKind } from "./userContent";

/**
 * official: a listed brand's or a government's own page.
 * platform: a known service that carries other people's content or forwards to it.
 * countrySite: probably a brand's site for a country that the directory omits, such as google.co.ke.
 * unlisted: any other site.
 */
export type HostKind = "official" | "platform" | "countrySite" | "unlisted";

const COUNTRY_SUFFIX = /^(?:com?\.)?[a-z]{2}$/;

/** Site names that a brand lists both under .com and under a country's suffix. */
const MULTINATIONAL_NAMES = new Set(
  BRANDS.flatMap(({ domains }) =>
    domains
      .map((domain) => parse(domain))
      .filter(({ publicSuffix }) => COUNTRY_SUFFIX.test(publicSuffix ?? ""))
      .map(({ domainWithoutSuffix }) => domainWithoutSuffix)
      .filter((name) => domains.includes(`${name}.com`)),
  ),
);

export function getHostKind(link: LinkParts): HostKind {
  if (getUserContentKind(link) !== null || detectShortener(link) !== null) {
    return "platform";
  }
  if (link.owner !== null || link.isGovernment) {
    return "official";
  }
  return isCountrySite(link) ? "countrySite" : "unlisted";
}

function isCountrySite({ siteName, suffix, isCheapAddress }: LinkParts): boolean {
  return (
    MULTINATIONAL_NAMES.has(siteName) &&
    COUNTRY_SUFFIX.test(suffix) &&
    !isCheapAddress &&
    !OPEN_COUNTRY_SUFFIXES.has(suffix)
  );
}
