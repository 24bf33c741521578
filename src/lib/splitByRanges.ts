import type { TextRange } from "@scamlight/contract";

type TextSegment = { text: string; isInRange: boolean };

/** Splits text at the bounds of ranges, which must be sorted and must not overlap. */
export function splitByRanges(text: string, ranges: TextRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;

  for (const { start, end } of ranges) {
    segments.push({ text: text.slice(offset, start), isInRange: false });
    segments.push({ text: text.slice(start, end), isInRange: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isInRange: false });

  return segments.filter((segment) => segment.text !== "");
}
