import { setTimeout as sleep } from "node:timers/promises";

import { waitForStopSignal } from "../../../server/src/startServer";

const POLL_INTERVAL_MS = 250;
const INITIAL_PARENT_ID = process.ppid;

/**
 * Resolves on a stop signal, or when the parent process exits. npm passes SIGTERM only to the shell
 * that runs its script, and some shells exit without passing it on.
 */
export function waitForStopRequest(): Promise<void> {
  return Promise.race([waitForStopSignal(), waitForParentExit()]);
}

async function waitForParentExit(): Promise<void> {
  while (process.ppid === INITIAL_PARENT_ID) {
    await sleep(POLL_INTERVAL_MS);
  }
}
