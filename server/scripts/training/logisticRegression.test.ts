import { describe, expect, it } from "vitest";

import { hashFeatures, scoreFeatures } from "../../src/analysis/classifier/hashedClassifier";
import { quantizeWeights, trainLogisticRegression } from "./logisticRegression";

const OPTIONS = { bucketCount: 101, epochCount: 20, learningRate: 0.5 };
const EXAMPLES = ["prize", "recipe", "garden"].map((word) => ({
  id: word,
  vector: hashFeatures([[word, "site"]], OPTIONS.bucketCount),
  isPositive: word === "prize",
}));

describe("trainLogisticRegression", () => {
  it("learns the feature that marks the positive class", () => {
    const classifier = trainLogisticRegression(EXAMPLES, OPTIONS);

    expect(scoreFeatures(classifier, [["prize"]])).toBeGreaterThan(0.5);
    expect(scoreFeatures(classifier, [["recipe"]])).toBeLessThan(0.5);
  });

  it("gives the same weights for any order of examples", () => {
    const classifier = trainLogisticRegression(EXAMPLES, OPTIONS);

    expect(trainLogisticRegression(EXAMPLES.toReversed(), OPTIONS)).toEqual(classifier);
  });
});

describe("quantizeWeights", () => {
  it("rounds each weight to a whole number of steps", () => {
    const classifier = { bias: 1, weightStep: 1, weights: [0.26, -1] };

    expect(quantizeWeights(classifier, 0.1)).toEqual({
      bias: 1,
      weightStep: 0.1,
      weights: [3, -10],
    });
  });
});
