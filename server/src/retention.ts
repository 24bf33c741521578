import { EVENT_RETENTION_DAYS } from "@scamlight/contract";
import type { Knex } from "knex";
import type { Logger } from "winston";

import { summarizeError } from "./logger";

const DELETION_INTERVAL_MS = 5 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;
const CHARGED_CHECK_RETENTION_DAYS = 7;

/** Deletes expired rows now, then at every interval until the returned timer is cleared. */
export async function scheduleExpiredRowDeletion(
  database: Knex,
  logger: Logger,
): Promise<NodeJS.Timeout> {
  async function runDeletion(): Promise<void> {
    await deleteExpiredRows(database).catch((error: unknown) => {
      logger.error("deleting expired rows failed", summarizeError(error));
    });
  }

  await runDeletion();
  return setInterval(runDeletion, DELETION_INTERVAL_MS);
}

async function deleteExpiredRows(database: Knex): Promise<void> {
  await database("rate_limits").where("expire", "<", Date.now()).delete();
  await database("charged_checks")
    .where("created_at", "<", getCutoff(CHARGED_CHECK_RETENTION_DAYS))
    .delete();
  await database("events").where("occurred_at", "<", getCutoff(EVENT_RETENTION_DAYS)).delete();
}

function getCutoff(retentionDays: number): Date {
  return new Date(Date.now() - retentionDays * DAY_MS);
}
