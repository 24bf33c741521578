import { describe, expect, it } from "vitest";

import { parseModelOutput } from "./modelOutput";
import { LEGIT_OUTPUT, SCAM_OUTPUT } from "./testing/stubModel";

function parseWith(overrides: object) {
  return parseModelOutput(JSON.stringify({ ...SCAM_OUTPUT, ...overrides }));
}

describe("parseModelOutput", () => {
  it("accepts output with only the five core fields", () => {
    const output = parseWith({
      scamType: undefined,
      isEmergency: undefined,
      isReadable: undefined,
    });

    expect(output).toEqual({ ...SCAM_OUTPUT, scamType: null });
  });

  it("accepts a Legit verdict without red flags", () => {
    expect(parseWith(LEGIT_OUTPUT)).toEqual(LEGIT_OUTPUT);
  });

  it("accepts empty text fields for an unreadable item", () => {
    const output = parseWith({ isReadable: false, explanation: "", redFlags: [], nextSteps: [] });

    expect(output?.isReadable).toBe(false);
  });

  it.each(["", "It is a scam.", '{"verdict":"scam"', "null", "[]"])("rejects %j", (outputText) => {
    expect(parseModelOutput(outputText)).toBeNull();
  });

  it.each([
    { verdict: "safe" },
    { confidence: "94" },
    { explanation: " " },
    { redFlags: [] },
    { redFlags: [7] },
    { nextSteps: [] },
    { nextSteps: [" "] },
    { nextSteps: "Delete it" },
    { isReadable: "no" },
  ])("rejects a Scam verdict with %j", (overrides) => {
    expect(parseWith(overrides)).toBeNull();
  });

  it.each([
    [140, 100],
    [-5, 0],
    [87.6, 88],
    [0.94, 94],
  ])("normalizes confidence %d to %d", (confidence, expected) => {
    expect(parseWith({ confidence })?.confidence).toBe(expected);
  });

  it.each([
    ["none", null],
    ["pyramid_scheme", "other"],
  ])("reads scamType %s as %s", (scamType, expected) => {
    expect(parseWith({ scamType })?.scamType).toBe(expected);
  });

  it("removes a repeated item", () => {
    expect(parseWith({ nextSteps: ["Hang up", " Hang\nup "] })?.nextSteps).toEqual(["Hang up"]);
  });

  it("removes a right-to-left override", () => {
    expect(parseWith({ nextSteps: ["Hang \u202Eup"] })?.nextSteps).toEqual(["Hang up"]);
  });

  it("keeps an item of 199 characters", () => {
    expect(parseWith({ redFlags: ["a".repeat(199)] })?.redFlags).toEqual(["a".repeat(199)]);
  });

  it("shortens a longer item at a word boundary", () => {
    const output = parseWith({ redFlags: ["word ".repeat(60)] });

    expect(output?.redFlags).toEqual([`${"word ".repeat(38)}word…`]);
  });

  it("shortens an explanation to 600 characters", () => {
    expect(parseWith({ explanation: "a".repeat(5000) })?.explanation).toHaveLength(600);
  });
});
