import { writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { readLinkCorpus } from "./training/linkCorpus";
import {
  createLinkExamples,
  FALSE_ALARM_RATE,
  findThreshold,
  fitLinkClassifier,
  scoreHeldOut,
} from "./training/linkTraining";
import { quantizeWeights } from "./training/logisticRegression";

const WEIGHT_STEP = 0.01;
const OUTPUT_FILE = new URL("../src/data/links/linkWeights.json", import.meta.url);

const corpusDirectory = parseArgs({ options: { corpus: { type: "string" } } }).values.corpus;
if (corpusDirectory === undefined) {
  throw new Error("Usage: npm run train:links -- --corpus <directory>");
}

const examples = createLinkExamples(readLinkCorpus(corpusDirectory, "train"));
const threshold = findThreshold(scoreHeldOut(examples, "fold"), FALSE_ALARM_RATE);
const classifier = quantizeWeights(fitLinkClassifier(examples), WEIGHT_STEP);

// With the threshold moved into the bias, a score above 0.5 means Suspicious.
const json = JSON.stringify({ ...classifier, bias: classifier.bias - threshold });
writeFileSync(OUTPUT_FILE, `${json}\n`);
console.log(`Trained on ${examples.length} links; wrote ${json.length} bytes.`);
