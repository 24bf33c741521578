import knex, { type Knex } from "knex";
import type { ClientConfig } from "pg";
import type { Logger } from "winston";

import { migrationSource } from "./migrations/migrationSource";

const POOL_SIZE = 10;
const DATABASE_TIMEOUT_MS = 4000;
/** Longer, because a burst of requests queues for the pool even while the database is healthy. */
const POOL_WAIT_TIMEOUT_MS = 10_000;

/** Returns a connection pool. It connects on first use, and reconnects after an outage. */
export function connectToDatabase(databaseUrl: string, logger: Logger): Knex {
  return createPool(logger, {
    connectionString: databaseUrl,
    query_timeout: DATABASE_TIMEOUT_MS,
    // Only in this mode does pg close a connection whose query timed out. Otherwise it would
    // return to the pool unresponsive, or inside an open transaction.
    pipeline: true,
    // Releases the row locks of a process that lost its connection during a transaction.
    idle_in_transaction_session_timeout: 2 * DATABASE_TIMEOUT_MS,
  });
}

/** Applies pending migrations, on a connection without a query timeout. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  const database = createPool(logger, { connectionString: databaseUrl });

  try {
    await database.transaction(async (transaction) => {
      // Knex's own lock is a table, which two processes would race to create.
      await transaction.raw("SELECT pg_advisory_xact_lock(hashtext('migrations'))");
      await transaction.migrate.latest({ migrationSource });
    });
  } finally {
    await database.destroy();
  }
}

function createPool(logger: Logger, clientConfig: Omit<ClientConfig, "types">): Knex {
  return knex({
    client: "pg",
    connection: { ...clientConfig, connectionTimeoutMillis: DATABASE_TIMEOUT_MS },
    pool: { min: 0, max: POOL_SIZE },
    acquireConnectionTimeout: POOL_WAIT_TIMEOUT_MS,
    // Keeps bound values out of error messages.
    compileSqlOnError: false,
    // Knex prints each connection error as well as throwing it.
    log: { warn: (message) => logger.debug(message) },
  });
}
