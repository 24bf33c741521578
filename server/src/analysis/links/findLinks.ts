import { LINK_START, trimTrailingPunctuation } from "@scamlight/contract";

import { findLinksInToken, type FoundLink } from "./findLinksInToken";
import { restoreLinkText } from "./restoreLinkText";

type Token = { text: string; start: number };

/** A run of characters that can belong to one link. It ends between the parts of [label](link). */
const TOKEN =
  /(?:(?!\]\(|[,;|](?:https?:|www\.))[^\s<>"“”«»，。、（）「」\p{Extended_Pictographic}\p{sc=Han}\p{sc=Hiragana}])+/giu;
const LINE_BREAK = /^ ?\r?\n *$/;
const MAX_WRAPPED_LINE_COUNT = 8;

/** The first word of a sentence that follows a link without a space, as in "usps.com.Reply". */
const FOLLOWING_WORD = /(?<=\.[a-z]{2,10})\.[A-Z][A-Za-z]{2,20}[.,:!?]{0,3}$/;

/** Returns the web links in text, in order, each with its range in text. */
export function findLinks(text: string): FoundLink[] {
  const { restoredText, sourceOffsets } = restoreLinkText(text);
  const tokens = Array.from(restoredText.matchAll(TOKEN), (match) => ({
    text: match[0],
    start: match.index,
  }));

  // A link has a dot or a scheme, and skipping the other words early saves most of the time.
  const candidateGroups = groupWrappedTokens(tokens, restoredText).filter((group) =>
    group.some((token) => /[.:]/.test(token.text)),
  );

  return candidateGroups.flatMap((group) => {
    const offsets = group.flatMap((token) =>
      sourceOffsets.slice(token.start, token.start + token.text.length),
    );
    return findLinksInToken(trimFollowingWord(joinTokens(group))).map(({ url, range }) => ({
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
    const isBrokenBeforeSuffix = head.endsWith(".") && /^[a-z]+\//.test(tail);
    return LINK_START.test(head) || /^[.-][a-z]/.test(tail) || isBrokenBeforeSuffix;
  }

  const isInPath = /\w\//.test(head);
  if (isInPath) {
    return /[=&_%]$/.test(head) || (/[a-z]/.test(tail) && /[/=&_%]/.test(tail) && !hasLink(tail));
  }
  const endsAtDot = LINK_START.test(head) && head.endsWith(".");
  return /^[./-][a-z\d]/.test(tail) || (endsAtDot && /^[a-z\d-]+[./]\w/.test(tail));
}

function trimFollowingWord(token: string): string {
  const trimmedToken = token.replace(FOLLOWING_WORD, "");
  return trimmedToken !== token && hasLink(trimmedToken) ? trimmedToken : token;
}

function hasLink(token: string): boolean {
  return findLinksInToken(token).length > 0;
}
