import { describe, expect, it } from "vitest";

import { hashFeatures, hashText, scoreFeatures } from "./hashedClassifier";

describe("hashText", () => {
  it("matches the FNV-1a test vector, on which stored weights depend", () => {
    expect(hashText("foobar")).toBe(0xbf9cf968);
  });
});

describe("hashFeatures", () => {
  it("scales each group to unit length", () => {
    const vector = hashFeatures([["a", "b", "c", "d"], ["e"], []], 101);

    expect(vector.map(({ value }) => value)).toEqual([0.5, 0.5, 0.5, 0.5, 1]);
  });
});

describe("scoreFeatures", () => {
  it("gives 0.5 when the weights cancel the bias", () => {
    const classifier = { bias: -2, weightStep: 0.5, weights: [4] };

    expect(scoreFeatures(classifier, [["a"]])).toBe(0.5);
  });
});
