const DAY_MS = 24 * 60 * 60 * 1000;
const START_TIME_MS = Date.now();

/** Counts from the start of the test file, so equal arguments give equal dates. */
export function getDateInDays(dayCount: number): Date {
  return new Date(START_TIME_MS + dayCount * DAY_MS);
}
