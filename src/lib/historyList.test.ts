import { createDoneCheck, createFailedCheck, NOW } from "../testing/fixtures";
import { buildHistoryList, filterChecks } from "./historyList";

describe("filterChecks", () => {
  const checks = [createDoneCheck({ snippet: "Don’t miss the café offer" })];

  it.each(["CAFE", "don't", " offer  miss ", "parcel"])(
    "finds a check by the query %j",
    (query) => {
      expect(filterChecks(checks, { query, verdict: "all" })).toEqual(checks);
    },
  );

  it("treats a query as text, not as a pattern", () => {
    expect(filterChecks(checks, { query: ".*", verdict: "all" })).toEqual([]);
  });

  it("leaves a failed check out of a verdict filter", () => {
    expect(filterChecks([createFailedCheck()], { query: "", verdict: "scam" })).toEqual([]);
  });
});

describe("buildHistoryList", () => {
  it("starts the earlier section at local midnight", () => {
    const todayCheck = createDoneCheck({ createdAt: new Date(2027, 0, 8, 0, 1).toISOString() });
    const earlierCheck = createDoneCheck({ createdAt: new Date(2027, 0, 7, 23, 59).toISOString() });

    const items = buildHistoryList([todayCheck, earlierCheck], NOW);

    expect(items).toEqual(["today", todayCheck, "earlier", earlierCheck]);
  });
});
