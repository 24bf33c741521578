import { createChatCompletionsModel } from "../../../server/src/analysis/model/chatCompletionsModel";
import type { VerdictModel } from "../../../server/src/analysis/model/verdictModel";
import { parseModelConfig } from "../../../server/src/config";
import { createRuleBasedModel } from "./ruleBasedModel";

type SelectedModel = { model: VerdictModel; modelDescription: string };

/** Returns the model that environment configures, otherwise the rule-based model. */
export function selectModel(environment: NodeJS.ProcessEnv): SelectedModel {
  if (!environment.MODEL_BASE_URL && !environment.MODEL_NAME) {
    return {
      model: createRuleBasedModel(),
      modelDescription: "rule-based (set MODEL_BASE_URL and MODEL_NAME to use an AI model)",
    };
  }

  const modelConfig = parseModelConfig(environment);
  return {
    model: createChatCompletionsModel(modelConfig),
    modelDescription: `${modelConfig.modelName} at ${new URL(modelConfig.baseUrl).host}`,
  };
}
