import type { Knex } from "knex";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { RateLimitedError } from "../httpError";

const HOUR_SECONDS = 60 * 60;

export type HourlyLimiter = {
  /** Counts one request for key. Throws RateLimitedError if that exceeds the limit. */
  countRequest(key: string): Promise<void>;
};

/** A key's hour starts with its first request. Every server process shares the counts. */
export function createHourlyLimiter(database: Knex, name: string, limit: number): HourlyLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: "knex",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: HOUR_SECONDS,
  });

  return {
    async countRequest(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
          throw new RateLimitedError(retryAfterSeconds, `${name} is limited to ${limit} an hour.`);
        }
        throw rejection;
      }
    },
  };
}
