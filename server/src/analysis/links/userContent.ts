import { listParentDomains } from "../../data/links/parentDomains";
import {
  PLATFORM_PAGE,
  USER_CONTENT_LOCATIONS,
  type UserContentKind,
} from "../../data/links/userContentHosts";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { hasStrongLure } from "./lureWords";

/** Kinds whose purpose is to send details, messages or money to someone whom the link does not name. */
const SOLICITING_KINDS: UserContentKind[] = ["form", "chat", "payment"];

const UPLOADED_PAGE = /^\/ipfs\/|\.html?$/i;

const LOCATIONS = USER_CONTENT_LOCATIONS.flatMap(({ kind, locations }) =>
  locations.map((location) => {
    const [domain = ""] = location.split("/");
    return { kind, domain, pathPrefix: location.slice(domain.length) };
  }),
);

/** Returns what link points to if anyone could have put it on that host, otherwise null. */
export function getUserContentKind({ hostname, pathText }: LinkParts): UserContentKind | null {
  const domains = listParentDomains(hostname);
  const page = pathText === "/" ? "" : pathText;
  const kind = LOCATIONS.find(
    ({ domain, pathPrefix }) => domains.includes(domain) && page.startsWith(pathPrefix),
  )?.kind;

  return kind === undefined || (kind === "post" && PLATFORM_PAGE.test(page)) ? null : kind;
}

export function detectUserContent(link: LinkParts): LinkSignal | null {
  const kind = getUserContentKind(link);
  if (kind === null) {
    return null;
  }

  // A page uploaded to file storage, or named for signing in, is seldom a personal site.
  const isDoubtfulSite =
    kind === "site" &&
    (UPLOADED_PAGE.test(link.url.pathname) ||
      hasStrongLure(link.url.pathname.toLowerCase().split(/[^a-z]+/)));
  const isWarning = isDoubtfulSite || SOLICITING_KINDS.includes(kind);
  return { type: "userContent", kind, strength: isWarning ? "warning" : "hint" };
}
