import { describe, expect, it } from "vitest";

import { computeReadingGrade } from "../../../scripts/evaluation/messageReadability";
import { explainLink } from "./explainLink";
import { analyzeInput } from "./testing/analyzeInput";

const LEGIT_INPUTS = ["paypal.com", "www.dmv.ca.gov", "hartleyplumbing.co.uk", "youtu.be/abc"];
const FLAGGED_INPUTS = [
  "paypa1-secure.com",
  "examp1e-bank.com",
  "gov-au-rebate.com",
  "netflixtechblog.com",
  "bit.ly/xyz",
  "forms.gle/abc",
  "xk7q2zv9.top:8080",
  `paypal.com@${"a".repeat(63)}.${"b".repeat(63)}.${"c".repeat(63)}.pages.dev`,
];

function splitSentences(text: string): string[] {
  return text.split(/(?<=\.) /);
}

describe("explainLink", () => {
  it.each([
    ["paypa1-secure.com", "The number 1 stands in for the letter L"],
    ["rnicrosoft.com", "The letters R and N stand in for the letter M"],
    ["usps.com-track.top", "The name USPS comes first, but the link goes to com-track.top"],
    ["bit.ly/xyz", "The short link hides where it leads"],
  ])("puts the strongest red flag of %s first", (input, redFlag) => {
    expect(explainLink(analyzeInput(input)).redFlags[0]).toBe(redFlag);
  });

  it("fits a next step to the imitated organisation", () => {
    const { nextSteps } = explainLink(analyzeInput("uspsredelivery.com"));

    expect(nextSteps).toContain("Expecting a parcel? Track it where you ordered it");
  });

  it("admits that a lookalike in a picture may be misread", () => {
    const { explanation } = explainLink(analyzeInput("paypa1.com", "recognized_text"));

    expect(explanation).toContain("we may have a letter wrong");
  });

  describe.each([...LEGIT_INPUTS, ...FLAGGED_INPUTS])("for %s", (input) => {
    const { explanation, redFlags, nextSteps } = explainLink(analyzeInput(input));

    it("explains in at most three sentences", () => {
      expect(splitSentences(explanation).length).toBeLessThanOrEqual(3);
    });

    it("explains at reading grade 6 or lower", () => {
      expect(computeReadingGrade(explanation)).toBeLessThanOrEqual(6);
    });

    it("avoids technical or absolute words", () => {
      expect([explanation, ...redFlags, ...nextSteps].join(" ")).not.toMatch(/domain|URL|safe/i);
    });

    it("keeps each item under 200 characters", () => {
      expect([...redFlags, ...nextSteps].filter((item) => item.length >= 200)).toEqual([]);
    });
  });

  it.each(LEGIT_INPUTS)("says that the page at %s was not seen", (input) => {
    expect(explainLink(analyzeInput(input)).explanation).toContain("We did not see the page");
  });

  it.each(FLAGGED_INPUTS)("gives a red flag for %s", (input) => {
    expect(explainLink(analyzeInput(input)).redFlags).not.toEqual([]);
  });
});
