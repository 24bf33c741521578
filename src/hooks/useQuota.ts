import { FREE_CHECK_LIMIT, hasPaidAccess, type Entitlement } from "@scamlight/contract";

import { useQuotaStore } from "../store/quotaStore";

type QuotaSummary = { entitlement: Entitlement; freeChecksLeft: number; isUnlimited: boolean };

export function useQuota(): QuotaSummary {
  const freeChecksUsed = useQuotaStore((state) => state.freeChecksUsed);
  const entitlement = useQuotaStore((state) => state.entitlement);

  return {
    entitlement,
    freeChecksLeft: Math.max(0, FREE_CHECK_LIMIT - freeChecksUsed),
    isUnlimited: hasPaidAccess(entitlement, new Date()),
  };
}
