import { LINK_START, trimTrailingPunctuation, type TextRange } from "@scamlight/contract";

import { isCommonWord } from "./dictionary";
import { parseLink } from "./parseLink";

export type FoundLink = { url: URL; range: TextRange };

const SCHEME = /https?:\/\//i;
/** Userinfo, host and port. It matches any word, so that a search never backtracks. */
const AUTHORITY = /[\p{L}\d](?:[\p{L}\p{M}\d_@%+-]|\.(?!\.)|:(?=\d))*/gu;

/** Top-level domains that a sentence is unlikely to start with, although a dictionary has them. */
const UNMISTAKABLE_SUFFIX =
  /^(?:com|net|org|gov|edu|info|biz|app|top|vip|win|shop|site|online|uk|ca|au|nz|ie|sg|io|ly|co|cc|ru|cn)$/i;

/** Returns the links in token, which has no whitespace, with ranges relative to token. */
export function findLinksInToken(token: string): FoundLink[] {
  const schemeStart = token.search(SCHEME);
  const linkWithScheme = schemeStart === -1 ? null : readLink(token, schemeStart, token.length);
  if (linkWithScheme === null) {
    return findLinksWithoutScheme(token);
  }

  // In "site.example/?next=https://bank.example", the scheme is part of an earlier link.
  const earlierLinks = findLinksWithoutScheme(token).filter(
    ({ range }) => range.start < schemeStart,
  );
  const isNested = earlierLinks.some(({ range }) => range.end >= linkWithScheme.range.end);
  return isNested ? earlierLinks : [...earlierLinks, linkWithScheme];
}

function findLinksWithoutScheme(token: string): FoundLink[] {
  const links: FoundLink[] = [];

  for (const { 0: authority, index: start } of token.matchAll(AUTHORITY)) {
    const authorityEnd = start + authority.length;
    const hasPath = /^(?:\/|[?#]\w)/.test(token.slice(authorityEnd, authorityEnd + 2));
    const isLink =
      authority.includes(".") &&
      (hasPath || !isRunOnSentence(authority)) &&
      parseLink(token[authorityEnd] === "/" ? `${authority}/` : authority) !== null;
    if (!isLink) {
      continue;
    }

    const link = readLink(token, start, hasPath ? token.length : authorityEnd);
    if (link !== null) {
      links.push(link);
    }
    if (hasPath) {
      break;
    }
  }
  return links;
}

function readLink(token: string, start: number, end: number): FoundLink | null {
  const linkText = trimTrailingPunctuation(token.slice(start, end));
  const url = parseLink(linkText);
  return url === null ? null : { url, range: { start, end: start + linkText.length } };
}

/** Returns whether text is more likely two sentences without a space, such as "Thanks.Call". */
function isRunOnSentence(text: string): boolean {
  const labels = trimTrailingPunctuation(text).split(".");
  const suffix = labels.at(-1) ?? "";
  if (LINK_START.test(text) || /\.(?:com|net|org|gov|co\.\w\w)\b/i.test(text)) {
    return false;
  }

  const isCapitalizedWord = /^[A-Z][a-z]+$/.test(suffix) && isCommonWord(suffix.toLowerCase());
  const isProse = labels.every(
    (label) => isCommonWord(label.toLowerCase()) || /^\d+[a-z]{0,2}$/i.test(label),
  );
  return isCapitalizedWord || (isProse && !UNMISTAKABLE_SUFFIX.test(suffix));
}
