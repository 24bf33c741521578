import { describe, expect, it } from "vitest";

import { findEntities } from "./findEntities";
import { createLexicon } from "./normalizeWord";
import { createPhraseMatcher } from "./phraseMatcher";
import { tokenizeText } from "./tokenizeText";

function isMatch(phrase: string, text: string): boolean {
  const matcher = createPhraseMatcher([{ name: "rule", phrases: [phrase] }], {
    fee: ["small fee"],
  });
  const tokens = tokenizeText(text, findEntities(text, []), createLexicon(matcher.words));
  return matcher.findMatches(tokens).length > 0;
}

describe("createPhraseMatcher", () => {
  it.each([
    ["an alternative", "pay|settle now", "Settle now"],
    ["an absent optional slot", "pay the? bill", "pay bill"],
    ["a regular ending", "block* account", "blocked account"],
    ["a compound", "sign-in|login here", "sign in here"],
    ["a gap at its limit", "pay ..2 now", "pay the bill now"],
    ["a term", "pay a @fee", "pay a small fee"],
    ["an amount", "pay #money", "pay £1,200.50"],
    ["a phone number", "call #phone", "call (614) 555-0172"],
    ["an excluded word in another clause", "!zip code", "Add your zip, code follows"],
  ])("matches %s", (_title, phrase, text) => {
    expect(isMatch(phrase, text)).toBe(true);
  });

  it.each([
    ["a gap over its limit", "pay ..1 now", "pay the bill now"],
    ["a negator in a gap", "account ..3 locked", "account is not locked"],
    ["words in two sentences", "pay ..2 now", "We will pay. Now relax"],
    ["an excluded word before it", "!zip code", "your zip code"],
    ["an excluded word after it", "end things !with", "end things with Sam"],
    ["a date as a phone number", "#phone", "on 08-09-2026"],
  ])("does not match %s", (_title, phrase, text) => {
    expect(isMatch(phrase, text)).toBe(false);
  });

  it("rejects a phrase with an undefined term", () => {
    expect(() => isMatch("pay @fine", "")).toThrow("@fine is missing");
  });

  it("rejects a phrase that starts with an optional slot", () => {
    expect(() => isMatch("the? bill", "")).toThrow("no optional slot first");
  });
});
