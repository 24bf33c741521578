import { describe, expect, it } from "vitest";

import { createLexicon } from "./normalizeWord";
import { tokenizeText } from "./tokenizeText";

const LEXICON = createLexicon(["delivery", "dont", "fail", "hours", "authorize"]);

function listWords(text: string): string[] {
  return tokenizeText(text, [], LEXICON).map(({ word }) => word);
}

describe("tokenizeText", () => {
  it.each([
    ["capitals", "DELIVERY"],
    ["a zero-width space", "deli\u200Bvery"],
    ["full-width letters", "ｄｅｌｉｖｅｒｙ"],
    ["a Cyrillic letter", "d\u0435livery"],
    ["an accent", "délivery"],
    ["a digit for a letter", "de1ivery"],
    ["a capital I for an l", "deIivery"],
    ["a hyphenated line break", "deliv-\r\nery"],
    ["spaced-out letters", "d e l i v e r y"],
  ])("reads a word with %s", (_title, text) => {
    expect(listWords(text)).toEqual(["delivery"]);
  });

  it("drops a curly apostrophe", () => {
    expect(listWords("Don’t")).toEqual(["dont"]);
  });

  it("reads a British ending as the American one", () => {
    expect(listWords("authorise")).toEqual(["authorize"]);
  });

  it("separates a number from its unit", () => {
    expect(listWords("24hrs")).toEqual(["24", "hours"]);
  });

  it("keeps an ordinary word that resembles a lexicon word", () => {
    expect(listWords("fall")).toEqual(["fall"]);
  });

  it("gives offsets into the original text", () => {
    const [, token] = tokenizeText("😀 a\u00A0deli\u200Bvery", [], LEXICON);

    expect(token).toMatchObject({ start: 5, end: 14 });
  });

  it("continues a sentence over a wrapped line of a quoted reply", () => {
    const tokens = tokenizeText("> your\n> delivery", [], LEXICON);

    expect(tokens.map(({ sentenceIndex }) => sentenceIndex)).toEqual([0, 0]);
  });
});
