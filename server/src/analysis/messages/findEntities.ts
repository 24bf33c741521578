import type { TextRange } from "@scamlight/contract";

/** A span that phrases match as one word, by its placeholder. */
export type Entity = TextRange & { placeholder: "#link" | "#email" | "#money" | "#phone" };

// Every quantifier is bounded, so matching time is linear in the length of the text.
const EMAIL_ADDRESS = /(?<![\w.+-])[\w.+-]{1,64}@(?:[\w-]{1,63}\.(?:\r?\n)?){1,6}[a-z]{2,24}/gi;
const CURRENCY = String.raw`(?:\b[a-z]{1,2}\$|\p{Sc}|\b(?:rs\.?:?|inr|usd|gbp|eur|aud|cad|nzd|sgd|php|rm))`;
const AMOUNT = new RegExp(
  String.raw`${CURRENCY}\s{0,2}\d[\dO]{0,11}(?:[.,][\dO]{1,3}){0,5}`,
  "giu",
);
const GROUPED_NUMBER = /(?<![\w,])\d{1,3}(?:,\d{2,3}){0,3},\d{3}(?:\.\d{2})?\b/g;
const PHONE_NUMBER =
  /(?<![\w.,/#*-])(?:\+|\()?\d(?:(?:[\p{Zs}\p{Cf}()\u2011-]{0,2}|-\r?\n)\d){7,14}(?![\w/:])/gu;
const FULL_WIDTH_CHARACTERS = /[！-～]+/g;
const NUMERIC_DATE = /^(?:\d{2}-\d{2}-\d{2,4}|\d{4}-\d{2}-\d{2})(?:\s|$)/;

function findMatches(text: string, pattern: RegExp, placeholder: Entity["placeholder"]): Entity[] {
  return Array.from(text.matchAll(pattern), (match) => ({
    placeholder,
    start: match.index,
    end: match.index + match[0].length,
  }));
}

/** Returns the entities of text in order. Of two that overlap, the one that starts first is kept. */
export function findEntities(submittedText: string, linkRanges: TextRange[]): Entity[] {
  // Each full-width character has an ASCII form of the same length, so offsets are unchanged.
  const text = submittedText.replace(FULL_WIDTH_CHARACTERS, (characters) =>
    characters.normalize("NFKC"),
  );
  const candidates: Entity[] = [
    ...findMatches(text, EMAIL_ADDRESS, "#email"),
    ...linkRanges.map((range) => ({ ...range, placeholder: "#link" as const })),
    ...findMatches(text, AMOUNT, "#money"),
    ...findMatches(text, GROUPED_NUMBER, "#money"),
    ...findMatches(text, PHONE_NUMBER, "#phone").filter(
      ({ start, end }) => !NUMERIC_DATE.test(text.slice(start, end)),
    ),
  ];

  const entities: Entity[] = [];
  for (const candidate of candidates.toSorted((a, b) => a.start - b.start)) {
    if (candidate.start >= (entities.at(-1)?.end ?? 0)) {
      entities.push(candidate);
    }
  }
  return entities;
}
