/** Rewrites that restore a disguised, defanged or dictated link. None makes its match longer. */
export const LINK_TEXT_REWRITES: { pattern: RegExp; replacement: string }[] = [
  { pattern: /[\u00AD\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, replacement: "" },
  { pattern: / ?[[({] ?(?:\.|dot) ?[\])}] ?/gi, replacement: "." },
  { pattern: /[\u3002\uFF0E\uFF61](?=[a-z\d\uFF41-\uFF5A])(?!https?:)/g, replacement: "." },
  { pattern: /\[:\/\/\]|\[:\]\/\//g, replacement: "://" },
  { pattern: /\[\/\]/g, replacement: "/" },
  { pattern: /\bh(?:xx|\*\*)p(?=s?:)/gi, replacement: "http" },
];

/** A link with a label, as Markdown and plain-text email write it: [label](link), label<link>. */
const LABELLED_LINK = /^(?:\[[^\]]*\]\(|[^\s<]+<)(https?:\/\/\S+)[)>]$/i;
const SPACED_DOT = / dot | \. ?|\. (?=(?:com|net|org|gov|co)\b)/gi;
export const LINK_START = /^\W?(?:https?:|www\.)/i;
const COMPLETE_HOST = /^(?:https?:\/\/)?[^/]+\.(?:com|net|org|gov|uk|ca|au|nz|ie|in|sg)$/i;

const LEADING_PUNCTUATION = /^[\s"'`“”‘’„«‹<([{*_•]+/;
const TRAILING_PUNCTUATION = /[\s"'`“”‘’»›>}*.,;:!?…。]/;
const OPENING_BRACKETS: Record<string, string | undefined> = { ")": "(", "]": "[" };

/** Removes sentence punctuation from the end of text, but keeps a bracket that text opens. */
export function trimTrailingPunctuation(text: string): string {
  let end = text.length;
  while (end > 0 && isTrailingPunctuation(text.charAt(end - 1))) {
    end -= 1;
  }

  const trimmedText = text.slice(0, end);
  const nextCharacter = text.charAt(end);
  const openingBracket = OPENING_BRACKETS[nextCharacter];
  const isBracketOpen =
    openingBracket !== undefined &&
    trimmedText.lastIndexOf(openingBracket) > trimmedText.lastIndexOf(nextCharacter);
  return isBracketOpen ? trimmedText + nextCharacter : trimmedText;
}

function isTrailingPunctuation(character: string): boolean {
  return TRAILING_PUNCTUATION.test(character) || character in OPENING_BRACKETS;
}

/** Joins the lines of one wrapped link. Other text, such as a list of links, is unchanged. */
function joinWrappedLines(text: string): string {
  const [firstLine = "", ...laterLines] = text.split(/[\r\n]+/).map((line) => line.trim());
  const isWrapped =
    (LINK_START.test(firstLine) || /\w[.-]\w|\w-$/.test(firstLine)) &&
    !laterLines.some((line) => LINK_START.test(line)) &&
    !(COMPLETE_HOST.test(firstLine) && /^\w/.test(laterLines.join("")));
  return isWrapped ? firstLine + laterLines.join("") : text;
}

/** Removes what copying, quoting, defanging or dictating added to a link. */
export function cleanLinkInput(input: string): string {
  // Removing one layer can expose another, as in "name[[.]]com".
  let text = input;
  let cleanedText = removeOneLayer(text);
  while (cleanedText !== text) {
    text = cleanedText;
    cleanedText = removeOneLayer(text);
  }
  return text;
}

function removeOneLayer(input: string): string {
  const restoredText = LINK_TEXT_REWRITES.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    input,
  )
    .trim()
    .replace(SPACED_DOT, ".")
    .replace(/ (?:forward )?slash /gi, "/")
    .replace(LABELLED_LINK, "$1");
  return trimTrailingPunctuation(joinWrappedLines(restoredText).replace(LEADING_PUNCTUATION, ""));
}
