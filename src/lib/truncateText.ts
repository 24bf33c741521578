import { splitGraphemes } from "unicode-segmenter/grapheme";

const ELLIPSIS = "…";

/** Shortens text to at most maxLength UTF-16 code units without splitting a grapheme. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }

  let prefix = "";
  for (const grapheme of splitGraphemes(text)) {
    if (prefix.length + grapheme.length + ELLIPSIS.length > maxLength) {
      break;
    }
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
