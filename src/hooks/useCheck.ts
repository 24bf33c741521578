import { useState } from "react";

import type { Check } from "../lib/check";
import { useHistoryStore } from "../store/historyStore";

/**
 * Returns the check as it was when the screen opened, so that the screen keeps its content while
 * it animates out after a deletion or a successful retry.
 */
export function useCheck<Status extends Check["status"]>(
  checkId: string,
  status: Status,
): Extract<Check, { status: Status }> {
  const [check] = useState(() =>
    useHistoryStore
      .getState()
      .checks.find(
        (candidate): candidate is Extract<Check, { status: Status }> =>
          candidate.id === checkId && candidate.status === status,
      ),
  );

  if (check === undefined) {
    throw new Error(`The history store has no check with id ${checkId} and status ${status}.`);
  }
  return check;
}
