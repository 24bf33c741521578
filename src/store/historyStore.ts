import { create } from "zustand";

import { failCheck, type Check } from "../lib/check";

type HistoryState = {
  /** Newest first. Until isLoaded, only the checks made since launch. */
  checks: Check[];
  isLoaded: boolean;
  addStoredChecks: (storedChecks: Check[]) => void;
  putCheck: (check: Check) => void;
  removeCheck: (checkId: string) => void;
  removeAllChecks: () => void;
};

export const useHistoryStore = create<HistoryState>()((setState) => ({
  checks: [],
  isLoaded: false,
  addStoredChecks: (storedChecks) =>
    setState(({ checks }) => {
      const checksOfEarlierLaunches = storedChecks
        .filter((storedCheck) => !checks.some(({ id }) => id === storedCheck.id))
        .map((check) => (check.status === "pending" ? failCheck(check, "interrupted") : check));
      return { checks: sortNewestFirst([...checks, ...checksOfEarlierLaunches]), isLoaded: true };
    }),
  putCheck: (check) =>
    setState(({ checks }) => ({
      checks: sortNewestFirst([check, ...checks.filter(({ id }) => id !== check.id)]),
    })),
  removeCheck: (checkId) =>
    setState(({ checks }) => ({ checks: checks.filter(({ id }) => id !== checkId) })),
  removeAllChecks: () => setState({ checks: [] }),
}));

/** ISO 8601 times in UTC sort as strings. */
function sortNewestFirst(checks: Check[]): Check[] {
  return checks.sort((first, second) => {
    if (first.createdAt === second.createdAt) {
      return 0;
    }
    return first.createdAt > second.createdAt ? -1 : 1;
  });
}
