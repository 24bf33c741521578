import { type AnalysisResult, MAX_TEXT_LENGTH } from "@scamlight/contract";

import type { AnalysisItem } from "../../src/analysis/analysisItem";
import { extractSignals } from "../../src/analysis/extractSignals";
import { computeReadingGrade } from "./messageReadability";
import { createRowItem, type MessageRow, readMessageCases, readMessageCorpus } from "./messageRows";

type Analyze = (item: AnalysisItem) => Promise<AnalysisResult>;
type Outcome = { row: MessageRow; result: AnalysisResult };

const MAX_SMS_LENGTH = 320;
const TIMED_RUN_COUNT = 500;

async function analyzeRows(analyze: Analyze, rows: MessageRow[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const row of rows) {
    outcomes.push({ row, result: await analyze(createRowItem(row)) });
  }
  return outcomes;
}

function formatShare(outcomes: Outcome[], isCounted: (outcome: Outcome) => boolean): string {
  const count = outcomes.filter(isCounted).length;
  const percentage = ((100 * count) / outcomes.length).toFixed(1);
  return outcomes.length === 0 ? "" : `${percentage}% (${count}/${outcomes.length})`;
}

function summarizeAccuracy(outcomes: Outcome[]): Record<string, string> {
  const scams = outcomes.filter(({ row }) => row.label === "scam");
  const genuine = outcomes.filter(({ row }) => row.label === "legit");
  return {
    "scams flagged": formatShare(scams, ({ result }) => result.verdict !== "legit"),
    "false alarms": formatShare(genuine, ({ result }) => result.verdict !== "legit"),
    "genuine called Scam": formatShare(genuine, ({ result }) => result.verdict === "scam"),
    "genuine with minimum": formatShare(
      genuine,
      ({ row }) => extractSignals(createRowItem(row)).minimumVerdict !== "legit",
    ),
  };
}

/** Prints one line for each group that getGroups puts any outcome in. */
function printAccuracy(
  title: string,
  outcomes: Outcome[],
  getGroups: (outcome: Outcome) => string[],
): void {
  const groups = [...new Set(outcomes.flatMap(getGroups))].sort();
  const entries = groups.map((group) => [
    group,
    summarizeAccuracy(outcomes.filter((outcome) => getGroups(outcome).includes(group))),
  ]);
  console.log(`\nMessages: ${title}`);
  console.table(Object.fromEntries(entries));
}

function getCaseGroups({ row }: Outcome): string[] {
  return row.locale.startsWith("en")
    ? ["English", `English ${row.inputType}`]
    : ["Other languages"];
}

function getCorpusGroups({ row, result }: Outcome): string[] {
  return ["All", result.links.length > 0 ? "All with a link" : "All without a link", row.source];
}

function printEmergencyAccuracy(outcomes: Outcome[]): void {
  const getShare = (isExpected: boolean): string =>
    formatShare(
      outcomes.filter(({ row }) => row.emergency === isExpected),
      ({ result }) => result.isEmergency,
    );
  console.log(`  Emergencies noticed: ${getShare(true)}. Raised in error: ${getShare(false)}.`);
}

function printReadingGrade(outcomes: Outcome[]): void {
  const grades = outcomes
    .filter(({ row }) => row.locale.startsWith("en"))
    .map(({ result }) => computeReadingGrade(result.explanation));
  const meanGrade = grades.reduce((sum, grade) => sum + grade) / grades.length;
  const hardCount = grades.filter((grade) => grade > 6).length;
  console.log(
    `\nMessages: reading grade of explanations: mean ${meanGrade.toFixed(1)}, ` +
      `highest ${Math.max(...grades).toFixed(1)}, ${hardCount} of ${grades.length} above 6`,
  );
}

function printMedianTime(title: string, items: AnalysisItem[]): void {
  const timesMs = Array.from({ length: Math.ceil(TIMED_RUN_COUNT / items.length) }, () => items)
    .flat()
    .map((item) => {
      const startMs = performance.now();
      extractSignals(item);
      return performance.now() - startMs;
    })
    .sort((a, b) => a - b);
  console.log(`  ${title}: ${timesMs[Math.floor(timesMs.length / 2)]?.toFixed(2)} ms`);
}

function printSpeed(rows: MessageRow[]): void {
  const items = rows.map(createRowItem).filter(({ inputType }) => inputType === "text");
  const joinedText = items.map(({ text }) => text).join("\n");
  const longItems = items.slice(0, joinedText.length / MAX_TEXT_LENGTH).map((item, index) => ({
    ...item,
    text: joinedText.slice(index * MAX_TEXT_LENGTH, (index + 1) * MAX_TEXT_LENGTH),
  }));

  console.log("\nMessages: median time of extractSignals");
  printMedianTime(
    "SMS",
    items.filter(({ text }) => text.length <= MAX_SMS_LENGTH),
  );
  printMedianTime(`${MAX_TEXT_LENGTH} characters`, longItems);
}

/** Prints message accuracy, reading grade and speed: on the project's cases, then on any corpus. */
export async function evaluateMessages(
  analyze: Analyze,
  corpusDirectory: string | null,
): Promise<void> {
  const tuningRows = readMessageCases("messages");
  const tuningOutcomes = await analyzeRows(analyze, tuningRows);
  const heldOutOutcomes = await analyzeRows(analyze, readMessageCases("messagesHeldOut"));

  printAccuracy("model-labelled cases used for tuning and training", tuningOutcomes, getCaseGroups);
  printEmergencyAccuracy(tuningOutcomes);
  printAccuracy("model-labelled cases, held out", heldOutOutcomes, getCaseGroups);
  printEmergencyAccuracy(heldOutOutcomes);
  printReadingGrade([...tuningOutcomes, ...heldOutOutcomes]);
  printSpeed(tuningRows);

  if (corpusDirectory !== null) {
    const outcomes = await analyzeRows(analyze, readMessageCorpus(corpusDirectory, "validation"));
    printAccuracy("corpus validation split", outcomes, getCorpusGroups);
  }
}
