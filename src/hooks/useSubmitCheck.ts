import type { AnalysisResponse } from "@scamlight/contract";

import { completeCheck, createPendingCheck, failCheck, type Submission } from "../lib/check";
import type { ApiError, ApiErrorCode } from "../services/apiClient";
import { recordEvent } from "../store/analyticsStore";
import { useHistoryStore } from "../store/historyStore";
import { useQuotaStore } from "../store/quotaStore";
import { REJECTION_REASONS, useRejectionStore } from "../store/rejectionStore";
import { removeDraftOfCheck } from "../store/removeDrafts";
import { useCheckHistory } from "./useCheckHistory";
import { useRegion } from "./useRegion";
import { useServices } from "./useServices";

type CheckOutcome =
  { status: "done"; isSaved: boolean } | { status: "failed" | "quotaExceeded" | "notChecked" };

type SubmitCheck = (submission: Submission, cancelSignal: AbortSignal) => Promise<CheckOutcome>;

/** Returns a function that sends one check and records its outcome. It never rejects. */
export function useSubmitCheck(): SubmitCheck {
  const { apiClient, haptics } = useServices();
  const { requestLocale } = useRegion();
  const { saveCheck, discardCheck } = useCheckHistory();

  return async (submission, cancelSignal) => {
    const { checkId, inputType, text, imageBase64 } = submission;
    const previousAttempt = useHistoryStore.getState().checks.find(({ id }) => id === checkId);
    const pendingCheck = createPendingCheck(submission, new Date());

    async function handleResponse({
      freeChecksUsed,
      ...result
    }: AnalysisResponse): Promise<CheckOutcome> {
      useQuotaStore.getState().updateQuota({ freeChecksUsed });
      const isSaved = await saveCheck(completeCheck(pendingCheck, result), submission);
      removeDraftOfCheck(pendingCheck);
      haptics.playVerdict(result.verdict);
      recordEvent({ name: "check_completed", inputType, verdict: result.verdict });
      return { status: "done", isSaved };
    }

    async function handleError(errorCode: ApiErrorCode): Promise<CheckOutcome> {
      const reason = REJECTION_REASONS.find((rejectionReason) => rejectionReason === errorCode);
      if (reason !== undefined) {
        useRejectionStore.getState().setRejection({ checkId, reason });
        return revertPendingCheck("notChecked");
      }
      if (errorCode === "canceled") {
        return revertPendingCheck("notChecked");
      }
      if (errorCode === "quota_exceeded") {
        useQuotaStore.getState().markQuotaExceeded();
        return revertPendingCheck("quotaExceeded");
      }

      await saveCheck(failCheck(pendingCheck, errorCode), submission);
      recordEvent({ name: "check_failed", inputType });
      return { status: "failed" };
    }

    /** If storage fails here, the record stays pending and the next launch lists it as failed. */
    async function revertPendingCheck(
      status: "quotaExceeded" | "notChecked",
    ): Promise<CheckOutcome> {
      await Promise.allSettled([
        previousAttempt?.status === "failed"
          ? saveCheck(previousAttempt, submission)
          : discardCheck(checkId),
      ]);
      return { status };
    }

    haptics.playSubmit();
    useRejectionStore.getState().setRejection(null);
    // Saved before the request, so that a check interrupted by a killed app can be retried.
    await saveCheck(pendingCheck, submission);

    return apiClient
      .analyzeItem(
        { inputType, text, imageBase64, locale: requestLocale },
        { idempotencyKey: checkId, cancelSignal },
      )
      .then(handleResponse, (error: ApiError) => handleError(error.code));
  };
}
