import {
  type AnalysisResponse,
  type AnalysisResult,
  CHECKS_PER_INSTALL_PER_HOUR,
  hasPaidAccess,
  isCheckAllowed,
  type Quota,
} from "@scamlight/contract";
import type { Knex } from "knex";

import type { EntitlementService } from "./billing/entitlementService";
import { QuotaExceededError } from "./httpError";
import { createHourlyLimiter } from "./repositories/hourlyLimiter";
import { type CheckIdentity, createInstallRepository } from "./repositories/installRepository";

type Check = CheckIdentity & { addressHash: string; abortSignal: AbortSignal };

export type QuotaService = {
  getQuota(installIdHash: string): Promise<Quota>;
  /**
   * Calls analyze if the hourly limits and the quota allow check; otherwise throws 429 or 402.
   * A free check is charged only after analyze resolves. No connection is held while it runs.
   */
  runCheck(check: Check, analyze: () => Promise<AnalysisResult>): Promise<AnalysisResponse>;
};

type QuotaServiceDependencies = {
  database: Knex;
  entitlementService: EntitlementService;
  freeChecksPerIpPerHour: number;
};

export function createQuotaService({
  database,
  entitlementService,
  freeChecksPerIpPerHour,
}: QuotaServiceDependencies): QuotaService {
  const installRepository = createInstallRepository(database);
  const installLimiter = createHourlyLimiter(
    database,
    "checks_per_install",
    CHECKS_PER_INSTALL_PER_HOUR,
  );
  const addressLimiter = createHourlyLimiter(
    database,
    "free_checks_per_address",
    freeChecksPerIpPerHour,
  );

  async function getQuota(installIdHash: string): Promise<Quota> {
    const freeChecksUsed = await installRepository.getFreeChecksUsed(installIdHash);
    const entitlement = await entitlementService.refreshEntitlement(installIdHash);
    return { freeChecksUsed, entitlement };
  }

  return {
    getQuota,

    async runCheck(check, analyze) {
      await installLimiter.countRequest(check.installIdHash);

      const quota = await getQuota(check.installIdHash);
      const now = new Date();
      if (hasPaidAccess(quota.entitlement, now)) {
        return { ...(await analyze()), freeChecksUsed: quota.freeChecksUsed };
      }
      if (!isCheckAllowed(quota, now) && !(await installRepository.canReplayCheck(check))) {
        throw new QuotaExceededError();
      }
      await addressLimiter.countRequest(check.addressHash);

      const result = await analyze();
      const freeChecksUsed = await installRepository.chargeCheck(check, check.abortSignal);
      return { ...result, freeChecksUsed };
    },
  };
}
