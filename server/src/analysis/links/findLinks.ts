import { trimTrailingPunctuation, type TextRange } from "@scamlight/contract";

import { isCommonWord } from "./dictionary";
import { parseLink } from "./parseLink";
import { restoreLinkText } from "./restoreLinkText";

type FoundLink = { url: URL; range: TextRange };
type Token = { text: string; start: number };

/** A run of characters that can belong to one link. It ends between the parts of [label](link). */
const TOKEN = /(?:(?!\]\(|[,;|](?:https?:|www\.))[^\s<>"“”«»，。、（）「」])+/giu;
const SCHEME = /https?:\/\//i;
const LINK_START = /^\W?(?:https?:|www\.)/i;
/** Userinfo, host and port. It matches any word, so that a search never backtracks. */
const AUTHORITY = /[\p{L}\d](?:[\p{L}\p{M}\d_@%+-]|\.(?!\.)|:(?=\d))*/gu;
const LINE_BREAK = /^ ?\r?\n *$/;
const MAX_WRAPPED_LINE_COUNT = 8;

/** Top-level domains that a sentence is unlikely to start with, although a dictionary has them. */
const UNMISTAKABLE_SUFFIX =
  /^(?:com|net|org|gov|edu|info|biz|uk|ca|au|nz|ie|sg|io|ly|co|cc|ru|cn)$/i;

/** Returns the web links in text, in order, each with its range in text. */
export function findLinks(text: string): FoundLink[] {
  const { restoredText, sourceOffsets } = restoreLinkText(text);
  const tokens = Array.from(restoredText.matchAll(TOKEN), (match) => ({
    text: match[0],
    start: match.index,
  }));

  return groupWrappedTokens(tokens, restoredText).flatMap((group) => {
    const offsets = group.flatMap((token) =>
      sourceOffsets.slice(token.start, token.start + token.text.length),
    );
    return findLinksInToken(joinTokens(group)).map(({ url, range }) => ({
      url,
      range: { start: offsets[range.start] ?? 0, end: (offsets[range.end - 1] ?? 0) + 1 },
    }));
  });
}

function joinTokens(tokens: Token[]): string {
  return tokens.map((token) => token.text).join("");
}

/** Puts the lines of a wrapped link in one group, and every other token in a group of its own. */
function groupWrappedTokens(tokens: Token[], text: string): Token[][] {
  const groups: Token[][] = [];
  let previousEnd = 0;

  for (const token of tokens) {
    const group = groups.at(-1);
    const isWrapped =
      group !== undefined &&
      group.length < MAX_WRAPPED_LINE_COUNT &&
      LINE_BREAK.test(text.slice(previousEnd, token.start)) &&
      isContinuation(joinTokens(group), trimTrailingPunctuation(token.text));
    if (isWrapped) {
      group.push(token);
    } else {
      groups.push([token]);
    }
    previousEnd = token.start + token.text.length;
  }
  return groups;
}

/** Returns whether tail, which starts a line, continues a link that head begins. */
function isContinuation(head: string, tail: string): boolean {
  if (LINK_START.test(tail) || !hasLink(head + tail)) {
    return false;
  }
  if (/\w-$/.test(head)) {
    // "Team-" before a link on its own line is punctuation.
    return LINK_START.test(head) || !/^[A-Z][a-z]+-$/.test(head);
  }
  if (!hasLink(head)) {
    return (
      LINK_START.test(head) ||
      /^[.-][a-z]/.test(tail) ||
      (/\w-\w+\.$/.test(head) && /^[a-z]+\//.test(tail))
    );
  }

  const isInPath = /\w\//.test(head);
  if (isInPath) {
    return /[=&_%]$/.test(head) || (/[a-z]/.test(tail) && /[/=&_%]/.test(tail) && !hasLink(tail));
  }
  return /^[./-][a-z\d]/.test(tail) || (head.endsWith(".") && /^[a-z\d-]+[./]\w/.test(tail));
}

function hasLink(token: string): boolean {
  return findLinksInToken(token).length > 0;
}

/** Returns the links in token, which has no whitespace, with ranges relative to token. */
function findLinksInToken(token: string): FoundLink[] {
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
  if (LINK_START.test(text) || labels.slice(1).some((label) => UNMISTAKABLE_SUFFIX.test(label))) {
    return false;
  }

  const isCapitalizedWord = /^[A-Z][a-z]+$/.test(suffix) && isCommonWord(suffix.toLowerCase());
  const isProse = labels.every(
    (label) => isCommonWord(label.toLowerCase()) || /^\d+[a-z]{0,2}$/i.test(label),
  );
  return isCapitalizedWord || isProse;
}
