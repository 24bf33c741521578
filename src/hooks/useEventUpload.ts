import { MAX_EVENTS_PER_BATCH } from "@scamlight/contract";
import { useEffect } from "react";

import type { ApiClient } from "../services/apiClient";
import { useAnalyticsStore } from "../store/analyticsStore";
import { useServices } from "./useServices";

const BATCH_DELAY_MS = 5000;

/**
 * Sends the queued events once the queue has been unchanged for BATCH_DELAY_MS. Opting out empties
 * the queue, which cancels the timer and aborts a request in progress.
 */
export function useEventUpload(): void {
  const { apiClient } = useServices();
  const queuedEvents = useAnalyticsStore((state) => state.queuedEvents);

  useEffect(() => {
    if (queuedEvents.length === 0) {
      return;
    }
    const abortController = new AbortController();
    const timeoutId = setTimeout(
      () => sendBatch(apiClient, abortController.signal),
      BATCH_DELAY_MS,
    );
    return () => {
      clearTimeout(timeoutId);
      abortController.abort();
    };
  }, [apiClient, queuedEvents]);
}

/** After a failure the events stay queued until the next event or launch. */
async function sendBatch(apiClient: ApiClient, cancelSignal: AbortSignal): Promise<void> {
  const { analyticsId, campaign, queuedEvents, removeEvents } = useAnalyticsStore.getState();
  const events = queuedEvents.slice(0, MAX_EVENTS_PER_BATCH);

  const [upload] = await Promise.allSettled([
    apiClient.sendEvents({ analyticsId, campaign, events }, cancelSignal),
  ]);
  if (upload.status === "fulfilled") {
    removeEvents(events);
  }
}
