import { unescape as decodePercentEscapes } from "node:querystring";

import { findBrandByHostname } from "../../data/brands";
import { parseLink } from "./parseLink";

const MAX_WRAPPER_DEPTH = 10;
const MAX_QUERY_LINK_COUNT = 5;

/** location matches the hostname, without "www.", followed by the path. */
type Wrapper = { location: RegExp; readDestination: (url: URL) => string | undefined };

function readParameter(...names: string[]): Wrapper["readDestination"] {
  return (url) => names.flatMap((name) => url.searchParams.getAll(name)).find(Boolean);
}

const WRAPPERS: Wrapper[] = [
  {
    location: /^[\w.]+\.safelinks\.protection\.(?:outlook\.com|office365\.us)\//,
    readDestination: readParameter("url"),
  },
  { location: /^google\.com\/url$/, readDestination: readParameter("url", "q") },
  {
    location: /^translate\.google\.com\/(?:translate|website)$/,
    readDestination: readParameter("u"),
  },
  {
    location: /^(?:googleadservices\.com|[\w.]+\.doubleclick\.net)\/|^google\.com\/aclk$/,
    readDestination: readParameter("adurl"),
  },
  {
    location: /^(?:(?:l|lm|m)\.)?(?:facebook|messenger)\.com\/l\.php$/,
    readDestination: readParameter("u"),
  },
  {
    location: /^l\.(?:instagram\.com|threads\.net|threads\.com|wl\.co)\//,
    readDestination: readParameter("u"),
  },
  { location: /^(?:m\.)?youtube\.com\/redirect$/, readDestination: readParameter("q") },
  { location: /^linkedin\.com\/(?:redir\/|safety\/go)/, readDestination: readParameter("url") },
  { location: /^tiktok\.com\/link\//, readDestination: readParameter("target") },
  { location: /^duckduckgo\.com\/l\/$/, readDestination: readParameter("uddg") },
  { location: /^steamcommunity\.com\/linkfilter\//, readDestination: readParameter("url", "u") },
  {
    location: /^(?:out\.reddit\.com|slack-redir\.net|disq\.us)\//,
    readDestination: readParameter("url"),
  },
  { location: /^linkprotect\.cudasvc\.com\/url$/, readDestination: readParameter("a") },
  { location: /^href\.li\/$/, readDestination: (url) => url.search.slice(1) },
  { location: /^urldefense\.(?:proofpoint\.)?com\/v2\//, readDestination: readProofpointV2 },
  {
    location: /^urldefense\.(?:proofpoint\.)?com\/v3\//,
    readDestination: (url) => /\/v3\/__(.+?)(?:__;|__$|$)/.exec(url.href)?.[1],
  },
  { location: /^bing\.com\/ck\/a$/, readDestination: readBingClick },
  {
    location: /^google\.com\/amp\/|^[\w-]+\.cdn\.ampproject\.org\/[cv]\//,
    readDestination: (url) => url.pathname.replace(/^\/\w+\/(?:s\/)?/, ""),
  },
  { location: /^[\w-]+\.translate\.goog\//, readDestination: readTranslateProxy },
];

/** Proofpoint writes "%" as "-" and "/" as "_". */
function readProofpointV2(url: URL): string {
  const encodedLink = url.searchParams.get("u") ?? "";
  return decodePercentEscapes(encodedLink.replaceAll("-", "%").replaceAll("_", "/"));
}

/** Bing writes "a1" followed by the link in base64url. */
function readBingClick(url: URL): string {
  const encodedLink = url.searchParams.get("u") ?? "";
  return Buffer.from(encodedLink.slice("a1".length), "base64url").toString();
}

/** Google Translate writes the hostname as one label, with "." as "-" and "-" as "--". */
function readTranslateProxy(url: URL): string {
  const [label = ""] = url.hostname.split(".");
  return label.replace(/--?/g, (hyphens) => (hyphens === "-" ? "." : "-")) + url.pathname;
}

function readWrappedLink(url: URL): URL | null {
  const hostname = url.hostname.replace(/^www\.|\.$/g, "");
  const isGoogleCountrySite =
    hostname.startsWith("google.") && findBrandByHostname(hostname)?.name === "Google";
  const location = (isGoogleCountrySite ? "google.com" : hostname) + url.pathname;

  const wrapper = WRAPPERS.find((candidate) => candidate.location.test(location));
  const destination = wrapper?.readDestination(url);
  return destination === undefined ? null : parseLink(destination);
}

/** Returns the destination written inside a known redirect service's link, or url itself. */
export function unwrapLink(url: URL, remainingDepth = MAX_WRAPPER_DEPTH): URL {
  const destination = remainingDepth === 0 ? null : readWrappedLink(url);
  return destination === null ? url : unwrapLink(destination, remainingDepth - 1);
}

/** Returns the first links among the values of url's query, unwrapped. */
export function listQueryLinks(url: URL): URL[] {
  return Array.from(url.searchParams.values())
    .filter((value) => /^(?:https?:)?\/\//i.test(value))
    .slice(0, MAX_QUERY_LINK_COUNT)
    .flatMap((value) => parseLink(value) ?? [])
    .map((link) => unwrapLink(link));
}
