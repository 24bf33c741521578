import { createStoreVerifiers } from "../../../server/src/billing/createStoreVerifiers";
import { readStoreConfig } from "../../../server/src/billing/storeConfig";
import { parseServerConfig } from "../../../server/src/config";
import { connectToDatabase } from "../../../server/src/database";
import type { RunningServer } from "../../../server/src/httpServer";
import { createJsonLogger } from "../../../server/src/logger";
import { startServer } from "../../../server/src/startServer";
import { throwDatabaseStartupError } from "../../../server/src/startupError";
import { createDatabaseIfMissing } from "./database";
import { createDevApp } from "./devApp";
import { selectModel } from "./selectModel";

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
