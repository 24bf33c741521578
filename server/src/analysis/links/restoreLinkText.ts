import { LINK_TEXT_REWRITES } from "@scamlight/contract";

/** Stands for a removed character until all rewrites are done, so that offsets do not move. */
const PADDING = "\0";

/** Separators in a spoken or spaced-out address. They need a suffix, unlike "polka dot dress". */
const SPOKEN_REWRITES = [
  {
    pattern:
      /(?<=\w) (?:dash|hyphen) (?=(?:\w{1,63} (?:dash|hyphen) ){0,3}\w{1,63}(?: dot |\.\w))/gi,
    replacement: "-",
  },
  {
    pattern:
      /(?<=\w)(?<!\b(?:the|a))(?: dot | \. ?)(?=(?:[\w-]{1,63}(?: dot | \. ?|\.)){0,3}(?:com|net|org|gov|info|co|uk|au|nz|ca|ie|sg|io|ly|xyz)\b)/gi,
    replacement: ".",
  },
  { pattern: /(?<=\bhttps?:\/\/|\bwww\.) (?=\w)|(?<=\bhttps?:) (?=\/\/)/gi, replacement: "" },
];

/** sourceOffsets[i] is the offset in the original text of restoredText[i]. */
type RestoredText = { restoredText: string; sourceOffsets: number[] };

/** Rewrites the defanged, disguised and spoken links in text to their ordinary form. */
export function restoreLinkText(text: string): RestoredText {
  const paddedText = [...LINK_TEXT_REWRITES, ...SPOKEN_REWRITES].reduce(
    (currentText, { pattern, replacement }) =>
      currentText.replace(pattern, (match) => replacement.padEnd(match.length, PADDING)),
    text,
  );

  const sourceOffsets: number[] = [];
  for (let offset = 0; offset < paddedText.length; offset += 1) {
    if (paddedText[offset] !== PADDING) {
      sourceOffsets.push(offset);
    }
  }
  return { restoredText: paddedText.replaceAll(PADDING, ""), sourceOffsets };
}
