/** Usage: npm run evaluate [-- --corpus <directory>] */
import { parseArgs } from "node:util";

import type { AnalysisResult } from "@scamlight/contract";

import { evaluateLinks } from "../../../server/scripts/evaluation/links";
import { evaluateMessages } from "../../../server/scripts/evaluation/messages";
import type { AnalysisItem } from "../../../server/src/analysis/analysisItem";
import { analyzeItem } from "../../../server/src/analysis/analyzeItem";
import { createChatCompletionsModel } from "../../../server/src/analysis/model/chatCompletionsModel";
import { parseAnalysisItem } from "../../../server/src/analysis/parseAnalysisItem";
import { parseModelConfig } from "../../../server/src/config";
import { loadDevelopmentEnvironment } from "./environment";
import { createRuleBasedModel } from "./ruleBasedModel";

const { values } = parseArgs({ options: { corpus: { type: "string" } } });
const corpusDirectory = values.corpus ?? null;

const environment = loadDevelopmentEnvironment();
const modelConfig =
  environment.MODEL_BASE_URL || environment.MODEL_NAME ? parseModelConfig(environment) : null;
const model =
  modelConfig === null ? createRuleBasedModel() : createChatCompletionsModel(modelConfig);

function analyzeWithModel(item: AnalysisItem): Promise<AnalysisResult> {
  return analyzeItem(item, model, new AbortController().signal);
}

console.log(`Model: ${modelConfig?.modelName ?? "rule-based"}`);
await evaluateMessages(analyzeWithModel, corpusDirectory);
await evaluateLinks({
  checkItem: async (input) =>
    analyzeWithModel(await parseAnalysisItem({ ...input, imageBase64: null })),
  corpusDirectory,
});
