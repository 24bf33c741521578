import type { LinkSummary } from "@scamlight/contract";

import type { Brand } from "../../data/brands";
import { GOVERNMENT_DOMAINS } from "../../data/links/suffixes";
import { getHostKind } from "./hostKind";
import type { LinkParts } from "./linkParts";
import { isFlagging, type LinkSignal } from "./linkSignal";

const IMITATION_TYPES: LinkSignal["type"][] = ["lookalikeCharacters", "governmentImitation"];

/** Builds what the app shows about link. signals must be sorted, strongest first. */
export function summarizeLink(
  link: LinkParts,
  signals: LinkSignal[],
  source: LinkSummary["source"],
): LinkSummary {
  const flaggedSignals = signals.filter(isFlagging);
  const status = getStatus(link, flaggedSignals, source);
  const imitatedBrand = flaggedSignals.find((signal) => signal.brand !== undefined)?.brand ?? null;
  const brand = status === "official" ? getNamedOwner(link) : imitatedBrand;

  return {
    domain: link.domain,
    displayHost: link.displayHost,
    deceptiveRanges: flaggedSignals.find(({ ranges = [] }) => ranges.length > 0)?.ranges ?? [],
    status,
    brand: brand === null ? null : { name: brand.name, domain: brand.domains[0] },
    source,
  };
}

/** A council at name.gov.uk is official, but it is not GOV.UK. */
function getNamedOwner({ owner, hostname }: LinkParts): Brand | null {
  const isOtherPublicBody =
    owner !== null &&
    GOVERNMENT_DOMAINS.has(owner.domains[0]) &&
    !owner.domains.includes(hostname.replace(/^www\./, ""));
  return isOtherPublicBody ? null : owner;
}

function getStatus(
  link: LinkParts,
  flaggedSignals: LinkSignal[],
  source: LinkSummary["source"],
): LinkSummary["status"] {
  if (flaggedSignals.some(({ type }) => type === "shortener")) {
    return "shortened";
  }
  if (
    flaggedSignals.some(({ type, brand }) => brand !== undefined || IMITATION_TYPES.includes(type))
  ) {
    return "lookalike";
  }
  if (flaggedSignals.length > 0) {
    return "risky";
  }
  // Text recognition reads "paypa1" as "paypal", so a recognised address proves nothing.
  return getHostKind(link) === "official" && source !== "recognized_text" ? "official" : "unknown";
}
