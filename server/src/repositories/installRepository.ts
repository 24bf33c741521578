import { FREE_CHECK_LIMIT } from "@scamlight/contract";
import type { Knex } from "knex";

import { QuotaExceededError } from "../httpError";

/** How often a charged check may run again without charge. */
const MAX_REPLAY_COUNT = 3;

/** digest identifies the check's content under its Idempotency-Key; it is null without a key. */
export type CheckIdentity = { installIdHash: string; digest: string | null };

export type InstallRepository = {
  /** Returns 0 for an unknown install. */
  getFreeChecksUsed(installIdHash: string): Promise<number>;
  /** Returns whether check was charged already and has a replay left. */
  canReplayCheck(check: CheckIdentity): Promise<boolean>;
  /**
   * Uses one replay of check if it has one left, otherwise one free check, and returns
   * freeChecksUsed. Changes nothing and throws if neither is left or abortSignal has aborted.
   */
  chargeCheck(check: CheckIdentity, abortSignal: AbortSignal): Promise<number>;
};

type InstallRow = { install_id_hash: string; free_checks_used: number };
type ChargedCheckRow = { install_id_hash: string; digest: string; replay_count: number };

export function createInstallRepository(database: Knex): InstallRepository {
  return {
    getFreeChecksUsed: (installIdHash) => selectFreeChecksUsed(database, installIdHash),

    async canReplayCheck({ installIdHash, digest }) {
      if (digest === null) {
        return false;
      }
      const row = await database<ChargedCheckRow>("charged_checks")
        .where({ install_id_hash: installIdHash, digest })
        .first("replay_count");
      return row !== undefined && row.replay_count < MAX_REPLAY_COUNT;
    },

    chargeCheck({ installIdHash, digest }, abortSignal) {
      return database.transaction(async (transaction) => {
        const isReplay =
          digest !== null && (await recordRun(transaction, installIdHash, digest)) > 0;
        const freeChecksUsed = isReplay
          ? await selectFreeChecksUsed(transaction, installIdHash)
          : await incrementFreeChecksUsed(transaction, installIdHash);

        abortSignal.throwIfAborted();
        return freeChecksUsed;
      });
    },
  };
}

async function selectFreeChecksUsed(database: Knex, installIdHash: string): Promise<number> {
  const row = await database<InstallRow>("installs")
    .where({ install_id_hash: installIdHash })
    .first("free_checks_used");
  return row?.free_checks_used ?? 0;
}

/** The row lock of the upsert makes concurrent checks compete for the last free one in turn. */
async function incrementFreeChecksUsed(database: Knex, installIdHash: string): Promise<number> {
  const { rows } = await database.raw<{ rows: InstallRow[] }>(
    `INSERT INTO installs (install_id_hash, free_checks_used) VALUES (?, 1)
     ON CONFLICT (install_id_hash) DO UPDATE
     SET free_checks_used = installs.free_checks_used + 1
     WHERE installs.free_checks_used < ?
     RETURNING *`,
    [installIdHash, FREE_CHECK_LIMIT],
  );

  if (rows[0] === undefined) {
    throw new QuotaExceededError();
  }
  return rows[0].free_checks_used;
}

/** Returns the replay number of this run: 0 for a new check, and again after the last replay. */
async function recordRun(database: Knex, installIdHash: string, digest: string): Promise<number> {
  const { rows } = await database.raw<{ rows: [{ replay_count: number }] }>(
    `INSERT INTO charged_checks AS stored (install_id_hash, digest) VALUES (?, ?)
     ON CONFLICT (install_id_hash, digest) DO UPDATE
     SET replay_count = CASE WHEN stored.replay_count < ? THEN stored.replay_count + 1 ELSE 0 END
     RETURNING replay_count`,
    [installIdHash, digest, MAX_REPLAY_COUNT],
  );
  return rows[0].replay_count;
}
