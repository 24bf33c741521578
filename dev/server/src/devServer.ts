import { createChatCompletionsModel } from "../../../server/src/analysis/model/chatCompletionsModel";
import type { VerdictModel } from "../../../server/src/analysis/model/verdictModel";
import { createStoreVerifiers } from "../../../server/src/billing/createStoreVerifiers";
import { readStoreConfig } from "../../../server/src/billing/storeConfig";
import { parseModelConfig, parseServerConfig } from "../../../server/src/config";
import { connectToDatabase } from "../../../server/src/database";
import type { RunningServer } from "../../../server/src/httpServer";
import { createJsonLogger } from "../../../server/src/logger";
import { startServer } from "../../../server/src/startServer";
import { throwDatabaseStartupError } from "../../../server/src/startupError";
import { createDatabaseIfMissing } from "./database";
import { createDevApp } from "./devApp";
import { createRuleBasedModel } from "./ruleBasedModel";

/** Creates and migrates the database, starts the dev API, and prints its addresses. */
export async function startDevServer(environment: NodeJS.ProcessEnv): Promise<RunningServer> {
  const config = parseServerConfig(environment);
  const { model, modelDescription } = selectModel(environment);
  const storeVerifiers = createStoreVerifiers(readStoreConfig(environment));
  const logger = createJsonLogger(process.stdout);

  await createDatabaseIfMissing(config.databaseUrl).catch(throwDatabaseStartupError);
  const database = connectToDatabase(config.databaseUrl, logger);
  const app = await createDevApp(
    { config, database, logger, model, storeVerifiers },
    modelDescription,
  );
  const server = await startServer({ app, config, database, logger });

  console.log(`Model      ${modelDescription}`);
  console.log(`API        http://localhost:${server.port}`);
  console.log(`Controls   http://localhost:${server.port}/dev`);
  return server;
}

function selectModel(environment: NodeJS.ProcessEnv): {
  model: VerdictModel;
  modelDescription: string;
} {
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
