import { config as loadDotenv } from "dotenv";

import { createChatCompletionsModel } from "./analysis/model/chatCompletionsModel";
import { createApp } from "./app";
import { createStoreVerifiers } from "./billing/createStoreVerifiers";
import { readStoreConfig } from "./billing/storeConfig";
import { parseModelConfig, parseServerConfig } from "./config";
import { connectToDatabase } from "./database";
import { createJsonLogger } from "./logger";
import { startServer, waitForStopSignal } from "./startServer";
import { exitWithStartupError } from "./startupError";

async function runProductionServer(): Promise<void> {
  loadDotenv({ path: new URL("../../.env", import.meta.url), quiet: true });
  const config = parseServerConfig(process.env);
  const model = createChatCompletionsModel(parseModelConfig(process.env));
  const storeVerifiers = createStoreVerifiers(readStoreConfig(process.env));
  const logger = createJsonLogger(process.stdout);
  const database = connectToDatabase(config.databaseUrl, logger);

  const app = createApp({ config, database, logger, model, storeVerifiers });
  const server = await startServer({ app, config, database, logger });
  logger.info("listening", { host: config.host, port: server.port });

  await waitForStopSignal();
  await server.stop();
}

await runProductionServer().catch(exitWithStartupError);
