import { FREE_CHECK_LIMIT, NO_ENTITLEMENT, quotaSchema, type Quota } from "@scamlight/contract";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { createPersistOptions } from "./persistence";

const cachedQuotaSchema = quotaSchema.extend({ lastVerifiedAt: z.iso.datetime().nullable() });

type QuotaState = z.infer<typeof cachedQuotaSchema> & {
  /** The sequence number of the values in the store. */
  sequenceNumber: number;
  /**
   * Stores values from the server unless the store holds newer ones. A read passes the number that
   * it took before its request. The response to a check or a purchase is the newest on arrival.
   */
  updateQuota: (values: Partial<Quota>, sequenceNumber?: number) => void;
  /** Applies a 402 response, which means that neither a free check nor a plan is left. */
  markQuotaExceeded: () => void;
};

let lastSequenceNumber = 0;

export function takeSequenceNumber(): number {
  lastSequenceNumber += 1;
  return lastSequenceNumber;
}

export const useQuotaStore = create<QuotaState>()(
  persist(
    (setState, getState) => ({
      freeChecksUsed: 0,
      entitlement: NO_ENTITLEMENT,
      lastVerifiedAt: null,
      sequenceNumber: 0,
      updateQuota: (values, sequenceNumber = takeSequenceNumber()) => {
        if (sequenceNumber > getState().sequenceNumber) {
          setState({ ...values, sequenceNumber, lastVerifiedAt: new Date().toISOString() });
        }
      },
      markQuotaExceeded: () => {
        const { entitlement, updateQuota } = getState();
        const state = entitlement.state === "none" ? "none" : "expired";
        updateQuota({ freeChecksUsed: FREE_CHECK_LIMIT, entitlement: { ...entitlement, state } });
      },
    }),
    createPersistOptions("quota", cachedQuotaSchema),
  ),
);
