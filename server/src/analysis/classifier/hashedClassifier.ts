/** Named binary features. Each group is scaled to unit length, so a long group cannot dominate. */
export type FeatureGroups = string[][];

export type SparseVector = { index: number; value: number }[];

/** A logistic regression over hashed features. weights are integer multiples of weightStep. */
export type HashedClassifier = { bias: number; weightStep: number; weights: number[] };

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of text. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

export function hashFeatures(featureGroups: FeatureGroups, bucketCount: number): SparseVector {
  const vector: SparseVector = [];
  for (const features of featureGroups) {
    const value = 1 / Math.sqrt(features.length);
    for (const feature of features) {
      vector.push({ index: hashText(feature) % bucketCount, value });
    }
  }
  return vector;
}

export function computeLogOdds(classifier: HashedClassifier, vector: SparseVector): number {
  const { bias, weightStep, weights } = classifier;
  const stepCount = vector.reduce(
    (sum, { index, value }) => sum + (weights[index] ?? 0) * value,
    0,
  );
  return bias + stepCount * weightStep;
}

export function convertToProbability(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** Returns the classifier's score for the positive class, from 0 to 1. */
export function scoreFeatures(classifier: HashedClassifier, featureGroups: FeatureGroups): number {
  const vector = hashFeatures(featureGroups, classifier.weights.length);
  return convertToProbability(computeLogOdds(classifier, vector));
}
