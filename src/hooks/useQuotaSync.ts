import { useEffect } from "react";

import type { Services } from "../services/services";
import { takeSequenceNumber, useQuotaStore } from "../store/quotaStore";
import { recordPurchase, watchTrialConversion } from "../store/purchaseEvents";
import { useForegroundEffect } from "./useForegroundEffect";
import { useServices } from "./useServices";

/**
 * Keeps the cached count and entitlement equal to the server's. After a failed request the cache
 * stays in use, and the next return to the foreground tries again.
 */
export function useQuotaSync(): void {
  const services = useServices();

  useEffect(() => watchTrialConversion(), []);
  useForegroundEffect(() => Promise.all([refreshQuota(services), submitPurchases(services)]));
  useEffect(
    () => services.billing.addPurchaseListener(() => submitPurchases(services)),
    [services],
  );
}

async function refreshQuota({ apiClient }: Services): Promise<void> {
  const sequenceNumber = takeSequenceNumber();
  const quota = await apiClient.getQuota().catch(() => null);
  if (quota !== null) {
    useQuotaStore.getState().updateQuota(quota, sequenceNumber);
  }
}

async function submitPurchases({ billing }: Services): Promise<void> {
  const entitlement = await billing.submitUnfinishedPurchases().catch(() => null);
  if (entitlement !== null) {
    recordPurchase(entitlement);
  }
}
