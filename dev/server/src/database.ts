import { Client, DatabaseError } from "pg";

import {
  createDatabase,
  generateDatabaseUrl,
} from "../../../server/src/testing/databaseAdministration";
import { loadDevelopmentEnvironment } from "./environment";

export { dropDatabase } from "../../../server/src/testing/databaseAdministration";

const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQLSTATE = "3D000";

/** Returns DATABASE_URL from the environment or .env, otherwise the development default. */
export function getDatabaseUrl(): string {
  return loadDevelopmentEnvironment().DATABASE_URL;
}

/** Returns the address of a database that does not exist yet, on the development server. */
export function generateTemporaryDatabaseUrl(namePrefix: string): string {
  return generateDatabaseUrl(getDatabaseUrl(), namePrefix);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (!(await isDatabasePresent(databaseUrl))) {
    await createDatabase(databaseUrl);
  }
}

async function isDatabasePresent(databaseUrl: string): Promise<boolean> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  try {
    await client.connect();
    return true;
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNKNOWN_DATABASE_SQLSTATE) {
      return false;
    }
    throw error;
  } finally {
    await client.end();
  }
}
