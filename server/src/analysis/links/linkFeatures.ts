import { PUBLISHING_HOST_DOMAINS } from "../../data/links/userContentHosts";
import type { FeatureGroups } from "../classifier/hashedClassifier";
import { getWordCost, splitIntoWords } from "./dictionary";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { hasStrongLure, isLureWord } from "./lureWords";

const MAX_PATH_LENGTH = 120;
const MAX_SHAPE_LENGTH = 8;

/**
 * Describes link for the classifier. The scheme, "www." and a bare trailing slash are left out:
 * people omit them, and in labelled data they show which list a link came from.
 * After a change here or in a detector, run server/scripts/trainLinkClassifier.ts.
 */
export function extractLinkFeatures(link: LinkParts, signals: LinkSignal[]): FeatureGroups {
  return [
    ...extractHostFeatures(link),
    ...extractPathFeatures(link),
    signals.map(({ type, strength }) => `signal ${type} ${strength}`),
  ];
}

function extractHostFeatures(link: LinkParts): FeatureGroups {
  const { chosenText, siteName, suffix, isSharedHost } = link;
  const host = chosenText.replace(/^www\./, "");
  const subdomain = host.slice(0, -siteName.length - 1);
  const words = splitIntoWords(host);
  const soundPattern = siteName
    .replace(/[aeiouy]/g, "V")
    .replace(/[a-z]/g, "C")
    .replace(/\d/g, "0");
  const suffixClass = classifySuffix(link);
  const traits = [
    `length ${getBucket(siteName.length)}`,
    `digits ${getBucket(siteName.replace(/\D/g, "").length)}`,
    `hyphens ${getBucket(siteName.split("-").length)}`,
    `shape ${getShape(siteName)}`,
    `randomness ${describeRandomness(siteName)}`,
    `subdomainShape ${getShape(subdomain)}`,
    `subdomainLength ${getBucket(subdomain.length)}`,
    `lures ${words.filter(isLureWord).length}`,
  ];

  return [
    listNgrams("host", `.${host}.`, [2, 3, 4, 5]),
    listNgrams("sounds", `.${soundPattern}.`, [5]),
    words.map((word) => `word ${word}`),
    [`suffix ${suffixClass === "publishing" ? suffixClass : suffix}`],
    [`layout ${suffixClass} ${subdomain !== ""}`],
    // A linear model learns that a trait depends on its setting only from such combined features.
    traits.map((trait) => `${trait} ${isSharedHost}`),
    traits.map((trait) => `${trait} ${suffixClass}`),
    subdomain === "" ? [] : [`subdomainRandomness ${describeRandomness(subdomain)}`],
  ];
}

function classifySuffix({ suffix, isSharedHost, isCheapAddress }: LinkParts): string {
  if (isSharedHost) {
    return PUBLISHING_HOST_DOMAINS.has(suffix) ? "publishing" : "shared";
  }
  if (isCheapAddress) {
    return "highAbuse";
  }
  if (/\b[a-z]{2}$/.test(suffix)) {
    return "country";
  }
  return suffix === "com" ? "com" : "generic";
}

function extractPathFeatures({ url }: LinkParts): FeatureGroups {
  const path = url.pathname.slice(0, MAX_PATH_LENGTH);
  const segments = path.split("/").filter(Boolean);
  const words = path.toLowerCase().match(/[a-z]+/g) ?? [];
  const isScript = path.endsWith(".php");
  const hasLongToken = /[a-z\d]{24}/i.test(url.search);

  return [
    listNgrams("path", path.toLowerCase(), [3, 4]),
    words.map((word) => `pathWord ${word}`),
    segments.map((segment) => `segmentShape ${getShape(segment)}`),
    segments.map((segment) => `segmentRandomness ${describeRandomness(segment)}`),
    hasStrongLure(words) ? [`pathLure ${isScript}`] : [],
    url.search === "" ? [] : [`query ${isScript} ${url.search.includes("=")} ${hasLongToken}`],
  ];
}

function listNgrams(prefix: string, text: string, lengths: number[]): string[] {
  const ngrams: string[] = [];
  for (const length of lengths) {
    for (let start = 0; start + length <= text.length; start += 1) {
      ngrams.push(`${prefix} ${text.slice(start, start + length)}`);
    }
  }
  return ngrams;
}

/** Describes how far text is from readable words, and how long it is. */
function describeRandomness(text: string): string {
  const words = splitIntoWords(text.toLowerCase());
  const totalCost = words.reduce((sum, word) => sum + getWordCost(word), 0);
  const costPerLetter = totalCost / Math.max(1, words.join("").length);
  const hasInnerDigits = /[a-z]\d+[a-z]/i.test(text);
  return `${Math.round(1.5 * costPerLetter)} ${Math.round(Math.log2(text.length + 1))} ${hasInnerDigits}`;
}

/** Reduces text to its runs of character classes: "Pay-24" gives "Aa-0". */
function getShape(text: string): string {
  return text
    .replace(/[a-z]+/g, "a")
    .replace(/[A-Z]+/g, "A")
    .replace(/\d+/g, "0")
    .slice(0, MAX_SHAPE_LENGTH);
}

/** Maps a count to a logarithmic scale. */
function getBucket(count: number): number {
  return Math.round(2 * Math.log2(count + 1));
}
