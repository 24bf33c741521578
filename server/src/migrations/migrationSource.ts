import type { Knex } from "knex";

import { createEvents } from "./createEvents";
import { createInstalls } from "./createInstalls";
import { createRateLimits } from "./createRateLimits";
import { createSubscriptions } from "./createSubscriptions";

type NamedMigration = { name: string; migration: Knex.Migration };

/** Applied in this order. The database records each name, so only append to the list. */
const MIGRATIONS: NamedMigration[] = [
  { name: "001_create_installs", migration: createInstalls },
  { name: "002_create_rate_limits", migration: createRateLimits },
  { name: "003_create_events", migration: createEvents },
  { name: "004_create_subscriptions", migration: createSubscriptions },
];

/** A static list, because the server is built into one file and has no directory to scan. */
export const migrationSource: Knex.MigrationSource<NamedMigration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: ({ name }) => name,
  getMigration: async ({ migration }) => migration,
};
