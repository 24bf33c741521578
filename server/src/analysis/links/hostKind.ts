import { getDomainWithoutSuffix } from "tldts";

import { BRANDS } from "../../data/brands";
import { HIGH_ABUSE_SUFFIXES, OPEN_COUNTRY_SUFFIXES } from "../../data/links/suffixes";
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

const MIN_LISTED_COUNTRY_SITE_COUNT = 4;
const COUNTRY_SUFFIX = /^(?:com?\.)?[a-z]{2}$/;

/** Site names that a brand is known to register country by country. */
const MULTINATIONAL_NAMES = new Set(
  BRANDS.flatMap(({ domains }) => {
    const names = domains.map((domain) => getDomainWithoutSuffix(domain));
    return names.filter(
      (name) => names.filter((other) => other === name).length >= MIN_LISTED_COUNTRY_SITE_COUNT,
    );
  }),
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

function isCountrySite({ chosenText, suffix, isSharedHost }: LinkParts): boolean {
  return (
    MULTINATIONAL_NAMES.has(chosenText.replace(/^www\./, "")) &&
    COUNTRY_SUFFIX.test(suffix) &&
    !(isSharedHost || HIGH_ABUSE_SUFFIXES.has(suffix) || OPEN_COUNTRY_SUFFIXES.has(suffix))
  );
}
