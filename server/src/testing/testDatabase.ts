import type { Knex } from "knex";
import { afterAll, inject } from "vitest";

import { connectToDatabase, migrateDatabase } from "../database";
import { createJsonLogger } from "../logger";
import { createDatabase, dropDatabase, generateDatabaseUrl } from "./databaseAdministration";

declare module "vitest" {
  interface ProvidedContext {
    /** Set in vitest.config.mts. Tests create databases of their own on this server. */
    databaseServerUrl: string;
  }
}

type TestDatabase = { database: Knex; databaseUrl: string };

/** Creates a migrated database that is dropped after the last test. Await it at the top level. */
export async function setUpTestDatabase(): Promise<TestDatabase> {
  const databaseUrl = generateDatabaseUrl(inject("databaseServerUrl"), "scamlight_test");
  const logger = createJsonLogger(process.stderr);

  await createDatabase(databaseUrl);
  // Vitest skips afterAll in a file that fails to load.
  await migrateDatabase(databaseUrl, logger).catch(async (error: unknown) => {
    await dropDatabase(databaseUrl);
    throw error;
  });

  const database = connectToDatabase(databaseUrl, logger);
  afterAll(async () => {
    await database.destroy();
    await dropDatabase(databaseUrl);
  });
  return { database, databaseUrl };
}
