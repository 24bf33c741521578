import {
  computeLogOdds,
  convertToProbability,
  hashText,
  type HashedClassifier,
  type SparseVector,
} from "../../src/analysis/classifier/hashedClassifier";

export type TrainingExample = { id: string; vector: SparseVector; isPositive: boolean };

type TrainingOptions = { bucketCount: number; epochCount: number; learningRate: number };

/** Slows the first steps, so that a feature seen in one example does not get a large weight. */
const INITIAL_SQUARED_GRADIENT = 0.1;

/** Fits a logistic regression with AdaGrad. The same examples always give the same weights. */
export function trainLogisticRegression(
  examples: TrainingExample[],
  { bucketCount, epochCount, learningRate }: TrainingOptions,
): HashedClassifier {
  const weights = new Array<number>(bucketCount).fill(0);
  const squaredGradients = new Float64Array(bucketCount).fill(INITIAL_SQUARED_GRADIENT);
  const positiveCount = examples.filter(({ isPositive }) => isPositive).length;
  const bias = Math.log(positiveCount / (examples.length - positiveCount));
  const classifier = { bias, weightStep: 1, weights };

  for (let epoch = 0; epoch < epochCount; epoch += 1) {
    for (const { vector, isPositive } of shuffleExamples(examples, epoch)) {
      const error = convertToProbability(computeLogOdds(classifier, vector)) - Number(isPositive);
      for (const { index, value } of vector) {
        const gradient = error * value;
        const squaredGradient = (squaredGradients[index] ?? 0) + gradient ** 2;
        squaredGradients[index] = squaredGradient;
        weights[index] =
          (weights[index] ?? 0) - (learningRate * gradient) / Math.sqrt(squaredGradient);
      }
    }
  }
  return classifier;
}

function shuffleExamples(examples: TrainingExample[], seed: number): TrainingExample[] {
  return examples
    .map((example) => ({ example, sortKey: hashText(`${seed} ${example.id} ${seed}`) }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ example }) => example);
}

/** Rounds the weights to multiples of weightStep, which makes their JSON small. */
export function quantizeWeights(
  classifier: HashedClassifier,
  weightStep: number,
): HashedClassifier {
  const weights = classifier.weights.map((weight) =>
    Math.round((weight * classifier.weightStep) / weightStep),
  );
  return { bias: classifier.bias, weightStep, weights };
}
