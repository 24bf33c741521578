import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { BRANDS } from "../../data/brands";
import { analyzeLink } from "./analyzeLink";
import { isDictionaryWord } from "./dictionary";
import { findLinks } from "./findLinks";
import { parseLink } from "./parseLink";
import { analyzeInput } from "./testing/analyzeInput";

const RUN_OPTIONS = { seed: 1, numRuns: 3000 };

const LOOKALIKES: Record<string, string[] | undefined> = {
  a: ["4", "\u0430", "á"],
  c: ["\u0441"],
  e: ["3", "\u0435"],
  i: ["1", "l", "\u0456"],
  l: ["1", "I"],
  m: ["rn"],
  o: ["0", "\u03BF"],
  p: ["\u0440"],
  s: ["5"],
  w: ["vv"],
};
const LINK_FRAGMENTS = [
  "https://",
  "www.",
  "xn--",
  "paypal",
  ".com",
  ".gov.uk",
  "[.]",
  "0x1",
  "%",
  "\u0430",
  "😀",
  "\uD800",
  "constructor",
  ..."./:@-?=[]\n ",
];

const anyText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.webUrl({
    withQueryParameters: true,
    authoritySettings: { withUserInfo: true, withIPv6: true },
  }),
  fc.array(fc.constantFrom(...LINK_FRAGMENTS)).map((parts) => parts.join("")),
);

/** Generates a main domain of six or more letters with one letter replaced. */
function generateAlteredDomain(
  listReplacements: (letter: string) => string[],
): fc.Arbitrary<string> {
  const alteredDomains = BRANDS.flatMap(({ domains: [domain] }) => {
    const [name = ""] = /^[a-z]{6,}(?=\.(?!gov))/.exec(domain) ?? [];
    return Array.from(name).flatMap((letter, index) =>
      listReplacements(letter)
        .map((replacement) => name.slice(0, index) + replacement + name.slice(index + 1))
        .filter((alteredName) => !isDictionaryWord(alteredName.toLowerCase()))
        .map((alteredName) => alteredName + domain.slice(name.length)),
    );
  });
  return fc.constantFrom(...alteredDomains);
}

const lookalikeDomain = generateAlteredDomain((letter) => LOOKALIKES[letter] ?? []);

describe("link checking on generated input", () => {
  it("flags a directory domain with a lookalike character", () => {
    const property = fc.property(lookalikeDomain, (domain) => {
      expect(analyzeInput(domain).verdict).not.toBe("legit");
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it("flags a directory domain with a doubled letter", () => {
    const property = fc.property(
      generateAlteredDomain((letter) => [letter + letter]),
      (domain) => {
        expect(analyzeInput(domain).verdict).not.toBe("legit");
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });

  it("never calls one misread character Scam", () => {
    const property = fc.property(lookalikeDomain, (domain) => {
      expect(analyzeInput(`secure.${domain}/login`, "recognized_text").verdict).not.toBe("scam");
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it("parses any string without throwing", () => {
    const property = fc.property(anyText, (text) => {
      expect(() => parseLink(text)).not.toThrow();
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it("gives every link found in any string a riskScore from 0 to 1", () => {
    const property = fc.property(anyText, (text) => {
      const riskScores = findLinks(text).map(({ url }) => analyzeLink(url, "text").riskScore);

      expect(riskScores.every((riskScore) => riskScore >= 0 && riskScore <= 1)).toBe(true);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
