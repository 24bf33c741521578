/** Usage: npm run train:messages -- --corpus <directory> */
import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { type HashedClassifier, hashFeatures } from "../src/analysis/classifier/hashedClassifier";
import { findItemLinks } from "../src/analysis/messages/findItemLinks";
import { findMessageSignals } from "../src/analysis/messages/findMessageSignals";
import { getRiskScore, getRiskVerdict } from "../src/analysis/messages/riskThresholds";
import { scoreSignals } from "../src/analysis/messages/scoreSignals";
import {
  extractWordingFeatures,
  scoreWording,
  type Wording,
  type WordingClassifiers,
} from "../src/analysis/messages/scoreWording";
import {
  createRowItem,
  type MessageRow,
  readMessageCases,
  readMessageCorpus,
} from "./evaluation/messageRows";
import {
  quantizeWeights,
  type TrainingExample,
  trainLogisticRegression,
} from "./training/logisticRegression";

type Example = TrainingExample & { row: MessageRow; wording: Wording };

const WEIGHTS_FILE = new URL("../src/data/messages/messageWeights.json", import.meta.url);
const BUCKET_COUNT = 2 ** 16;
const WEIGHT_STEP = 0.02;
/** The public data has few genuine business messages, so each of the project's cases counts more. */
const CASE_REPEAT_COUNT = 3;

function createExample(row: MessageRow): Example {
  const item = createRowItem(row);
  const { wording } = findMessageSignals(item, findItemLinks(item));
  const vector = hashFeatures(extractWordingFeatures(wording), BUCKET_COUNT);
  return { id: row.id, isPositive: row.label === "scam", vector, row, wording };
}

function trainClassifier(examples: TrainingExample[], epochCount: number): HashedClassifier {
  const options = { bucketCount: BUCKET_COUNT, epochCount, learningRate: 0.5 };
  return quantizeWeights(trainLogisticRegression(examples, options), WEIGHT_STEP);
}

function trainClassifiers(corpus: Example[], cases: Example[]): WordingClassifiers {
  const repeatedCases = Array.from({ length: CASE_REPEAT_COUNT }, (_, index) =>
    cases.map((example) => ({ ...example, id: `${example.id} ${index}` })),
  ).flat();
  return {
    bulk: trainClassifier([...corpus, ...repeatedCases], 10),
    story: trainClassifier(cases, 20),
  };
}

function countFlagged(examples: Example[], classifiers: WordingClassifiers | null): number {
  return examples.filter(({ wording }) => {
    const wordingPoints = classifiers === null ? 0 : scoreWording(wording, classifiers);
    const { points } = scoreSignals(wording.foundTypes, wordingPoints);
    return getRiskVerdict(getRiskScore(points)) !== "legit";
  }).length;
}

/** Prints how each SMS source is judged by classifiers that were trained without it. */
function printLeaveOneSourceOut(corpus: Example[], cases: Example[]): void {
  const smsRows = corpus.map(({ row }) => row).filter(({ channel }) => channel === "sms");
  const tableRows = [...new Set(smsRows.map(({ source }) => source))].flatMap((source) => {
    const classifiers = trainClassifiers(
      corpus.filter(({ row }) => row.source !== source),
      cases,
    );
    return ["scam", "legit"].map((label) => {
      const examples = corpus.filter(({ row }) => row.source === source && row.label === label);
      return {
        source,
        label,
        rowCount: examples.length,
        flaggedByRules: countFlagged(examples, null),
        flaggedWithClassifiers: countFlagged(examples, classifiers),
      };
    });
  });
  console.table(tableRows.filter(({ rowCount }) => rowCount > 0));
}

const { values } = parseArgs({ options: { corpus: { type: "string" } } });
if (values.corpus === undefined) {
  throw new Error("--corpus must name the directory that holds messages/train.jsonl.");
}

const corpus = readMessageCorpus(values.corpus, "train").map(createExample);
const cases = readMessageCases("messages")
  .filter(({ locale }) => locale.startsWith("en"))
  .map(createExample);
writeFileSync(WEIGHTS_FILE, `${JSON.stringify(trainClassifiers(corpus, cases))}\n`);
printLeaveOneSourceOut(corpus, cases);
