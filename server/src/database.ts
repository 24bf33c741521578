import knex, { type Knex } from "knex";

import { migrationSource } from "./migrations/migrationSource";

const POOL_SIZE = 10;
const DATABASE_TIMEOUT_MS = 4000;

/** Returns a connection pool. It connects on first use, and reconnects after an outage. */
export function connectToDatabase(databaseUrl: string): Knex {
  return knex({
    client: "pg",
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    },
    pool: { min: 0, max: POOL_SIZE },
    acquireConnectionTimeout: DATABASE_TIMEOUT_MS,
    compileSqlOnError: false,
  });
}

export async function migrateDatabase(database: Knex): Promise<void> {
  await database.migrate.latest({ migrationSource });
}
