import type { AnalysisResult, InputType } from "@scamlight/contract";

import { analyzeLink } from "../../src/analysis/links/analyzeLink";
import { parseLink } from "../../src/analysis/links/parseLink";
import { HttpError } from "../../src/httpError";
import { readLinkCorpus } from "../training/linkCorpus";
import {
  createLinkExamples,
  FALSE_ALARM_RATE,
  findThreshold,
  scoreHeldOut,
  type HeldOutScore,
} from "../training/linkTraining";
import { isExpectedOutcome, LINK_CASE_FILES, readLinkCases, type LinkOutcome } from "./linksCases";

type CheckItem = (input: {
  inputType: InputType;
  text: string;
  locale: string;
}) => Promise<AnalysisResult>;
type EvaluationOptions = { checkItem: CheckItem; corpusDirectory: string | null };

const MIN_TIMED_LINK_COUNT = 10_000;

/** Prints link accuracy and speed: on the project's cases, and on the corpus if there is one. */
export async function evaluateLinks({
  checkItem,
  corpusDirectory,
}: EvaluationOptions): Promise<void> {
  console.log("\nLinks: model-labelled cases");
  for (const fileName of LINK_CASE_FILES) {
    await printCaseAccuracy(checkItem, fileName);
  }
  printTimePerLink(LINK_CASE_FILES.flatMap(readLinkCases).map(({ input }) => input));

  if (corpusDirectory !== null) {
    await printValidationAccuracy(checkItem, corpusDirectory);
    printUnseenSourceAccuracy(corpusDirectory);
  }
}

async function checkLink(checkItem: CheckItem, text: string): Promise<LinkOutcome> {
  try {
    return await checkItem({ inputType: "link", text, locale: "en-US" });
  } catch (error) {
    if (error instanceof HttpError && error.errorCode === "invalid_request") {
      return null;
    }
    throw error;
  }
}

function printShare<Row>(title: string, rows: Row[], isCounted: (row: Row) => boolean): void {
  const count = rows.filter(isCounted).length;
  const percentage = ((100 * count) / rows.length).toFixed(2);
  console.log(`  ${title.padEnd(44)} ${percentage.padStart(6)}%  (${count} of ${rows.length})`);
}

async function printCaseAccuracy(checkItem: CheckItem, fileName: string): Promise<void> {
  const linkCases = readLinkCases(fileName);
  const wrongIds: string[] = [];
  for (const linkCase of linkCases) {
    if (!isExpectedOutcome(linkCase, await checkLink(checkItem, linkCase.input))) {
      wrongIds.push(linkCase.id);
    }
  }

  printShare(`Right in ${fileName}`, linkCases, ({ id }) => !wrongIds.includes(id));
  wrongIds.forEach((id) => console.log(`    wrong: ${id}`));
}

function printTimePerLink(inputs: string[]): void {
  const passCount = Math.ceil(MIN_TIMED_LINK_COUNT / inputs.length);
  const timedInputs = Array.from({ length: passCount }, () => inputs).flat();

  // CPU time, unlike elapsed time, changes little with other load on the machine.
  const startUsage = process.cpuUsage();
  for (const input of timedInputs) {
    const url = parseLink(input);
    if (url !== null) {
      analyzeLink(url, "text");
    }
  }
  const { user, system } = process.cpuUsage(startUsage);
  const meanMs = (user + system) / 1000 / timedInputs.length;
  console.log(`  Mean CPU time per link, without a model: ${meanMs.toFixed(2)} ms`);
}

async function printValidationAccuracy(
  checkItem: CheckItem,
  corpusDirectory: string,
): Promise<void> {
  const rows = readLinkCorpus(corpusDirectory, "validation");
  const outcomes: Record<"scam" | "legit", LinkOutcome[]> = { scam: [], legit: [] };
  for (const { label, url } of rows) {
    outcomes[label].push(await checkLink(checkItem, url));
  }

  const isFlagged = (outcome: LinkOutcome): boolean =>
    outcome !== null && outcome.verdict !== "legit";
  const isCalledScam = (outcome: LinkOutcome): boolean => outcome?.verdict === "scam";
  console.log("\nLinks: corpus validation split");
  printShare("Scam links flagged", outcomes.scam, isFlagged);
  printShare("Scam links called Scam", outcomes.scam, isCalledScam);
  printShare("Genuine links flagged", outcomes.legit, isFlagged);
  printShare("Genuine links called Scam", outcomes.legit, isCalledScam);
  printTimePerLink(rows.map(({ url }) => url));
}

/** Retrains the classifier once per source, so it measures the rules and classifier, not a model. */
function printUnseenSourceAccuracy(corpusDirectory: string): void {
  const examples = createLinkExamples(readLinkCorpus(corpusDirectory, "train"));
  const foldScores = scoreHeldOut(examples, "fold");
  const sourceScores = scoreHeldOut(examples, "source");

  const threshold = findThreshold(foldScores, FALSE_ALARM_RATE);
  console.log("\nLinks: flagged with their source left out of training, at the shipped threshold");
  for (const source of new Set(sourceScores.map((score) => score.source))) {
    const scores = sourceScores.filter((score) => score.source === source);
    printFlaggedShare(
      `${source} (${scores[0]?.isPositive ? "scam" : "genuine"})`,
      scores,
      threshold,
    );
  }
  printFlaggedShare("All scam links", sourceScores.filter(isScam), threshold);
  printFlaggedShare(
    "All genuine links",
    sourceScores.filter((score) => !isScam(score)),
    threshold,
  );

  const strictThreshold = findThreshold(sourceScores, 0.02);
  console.log("\nLinks: flagged at the threshold that gives 2% false alarms on unseen sources");
  printFlaggedShare("Scam links from seen sources", foldScores.filter(isScam), strictThreshold);
  printFlaggedShare("Scam links from unseen sources", sourceScores.filter(isScam), strictThreshold);
}

function isScam({ isPositive }: HeldOutScore): boolean {
  return isPositive;
}

function printFlaggedShare(title: string, scores: HeldOutScore[], threshold: number): void {
  printShare(title, scores, ({ logOdds }) => logOdds > threshold);
}
