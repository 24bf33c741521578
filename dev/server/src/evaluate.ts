/** Usage: npm run evaluate [-- --corpus <directory>] */
import { parseArgs } from "node:util";

import type { AnalysisResult } from "@scamlight/contract";

import { evaluateLinks } from "../../../server/scripts/evaluation/links";
import { evaluateMessages } from "../../../server/scripts/evaluation/messages";
import type { AnalysisItem } from "../../../server/src/analysis/analysisItem";
import { analyzeItem } from "../../../server/src/analysis/analyzeItem";
import { parseAnalysisItem } from "../../../server/src/analysis/parseAnalysisItem";
import { loadDevelopmentEnvironment } from "./environment";
import { selectModel } from "./selectModel";

const { values } = parseArgs({ options: { corpus: { type: "string" } } });
const corpusDirectory = values.corpus ?? null;

const { model, modelDescription } = selectModel(loadDevelopmentEnvironment());

function analyzeWithModel(item: AnalysisItem): Promise<AnalysisResult> {
  return analyzeItem(item, model, new AbortController().signal);
}

console.log(`Model: ${modelDescription}`);
await evaluateMessages(analyzeWithModel, corpusDirectory);
await evaluateLinks({
  checkItem: async (input) =>
    analyzeWithModel(await parseAnalysisItem({ ...input, imageBase64: null })),
  corpusDirectory,
});
