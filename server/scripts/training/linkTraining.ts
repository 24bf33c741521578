import {
  computeLogOdds,
  hashFeatures,
  hashText,
  type HashedClassifier,
} from "../../src/analysis/classifier/hashedClassifier";
import { detectLinkSignals } from "../../src/analysis/links/detectLinkSignals";
import { getHostKind } from "../../src/analysis/links/hostKind";
import { extractLinkFeatures } from "../../src/analysis/links/linkFeatures";
import { splitLink } from "../../src/analysis/links/linkParts";
import { isFlagging } from "../../src/analysis/links/linkSignal";
import { parseLink } from "../../src/analysis/links/parseLink";
import { unwrapLink } from "../../src/analysis/links/unwrapLink";
import type { CorpusLink } from "./linkCorpus";
import { trainLogisticRegression, type TrainingExample } from "./logisticRegression";

/** bucketCount is prime, so that every bit of a hash affects its bucket. */
const TRAINING_OPTIONS = { bucketCount: 262_139, epochCount: 5, learningRate: 0.25 };
const FOLD_COUNT = 5;

/** For the rules and the classifier together. It leaves room for sampling error below 2%. */
export const FALSE_ALARM_RATE = 0.018;

type LinkExample = TrainingExample & {
  source: string;
  /** Links of one domain share a fold. */
  fold: number;
  isFlaggedByRules: boolean;
  /** The classifier scores only unlisted hosts. */
  isUnlisted: boolean;
};

/** logOdds is infinite where the rules decide without the classifier. */
export type HeldOutScore = { source: string; isPositive: boolean; logOdds: number };

export function createLinkExamples(rows: CorpusLink[]): LinkExample[] {
  return rows.flatMap(({ id, source, label, url }) => {
    const parsedUrl = parseLink(url);
    if (parsedUrl === null) {
      return [];
    }

    const link = splitLink(unwrapLink(parsedUrl));
    const signals = detectLinkSignals(link);
    return {
      id,
      source,
      isPositive: label === "scam",
      vector: hashFeatures(extractLinkFeatures(link, signals), TRAINING_OPTIONS.bucketCount),
      fold: hashText(link.domain ?? link.hostname) % FOLD_COUNT,
      isFlaggedByRules: signals.some(isFlagging),
      isUnlisted: getHostKind(link) === "unlisted",
    };
  });
}

export function fitLinkClassifier(examples: LinkExample[]): HashedClassifier {
  return trainLogisticRegression(
    examples.filter(({ isUnlisted }) => isUnlisted),
    TRAINING_OPTIONS,
  );
}

/** Scores the examples of each fold or source with a classifier trained on all the others. */
export function scoreHeldOut(examples: LinkExample[], groupKey: "fold" | "source"): HeldOutScore[] {
  const groups = new Set(examples.map((example) => example[groupKey]));

  return [...groups].flatMap((group) => {
    const classifier = fitLinkClassifier(examples.filter((example) => example[groupKey] !== group));
    return examples
      .filter((example) => example[groupKey] === group)
      .map(({ source, isPositive, vector, isFlaggedByRules, isUnlisted }) => {
        const learnedLogOdds = isUnlisted ? computeLogOdds(classifier, vector) : -Infinity;
        return { source, isPositive, logOdds: isFlaggedByRules ? Infinity : learnedLogOdds };
      });
  });
}

/** Returns the log-odds that falseAlarmRate of the genuine links exceed. */
export function findThreshold(scores: HeldOutScore[], falseAlarmRate: number): number {
  const genuineScores = scores.filter(({ isPositive }) => !isPositive);
  const ascendingLogOdds = Float64Array.from(genuineScores, ({ logOdds }) => logOdds).sort();
  const threshold = ascendingLogOdds.at(-1 - Math.floor(genuineScores.length * falseAlarmRate));
  if (threshold === undefined || !Number.isFinite(threshold)) {
    throw new Error(`No finite threshold gives falseAlarmRate ${falseAlarmRate}.`);
  }
  return threshold;
}
