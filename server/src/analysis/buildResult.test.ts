import { describe, expect, it } from "vitest";

import { buildResult } from "./buildResult";
import { buildRuleBasedResult } from "./explanation/buildRuleBasedResult";
import { buildEmergencyStep } from "./explanation/emergencyStep";
import { createVerdictInput, LEGIT_OUTPUT, SCAM_OUTPUT } from "./model/testing/stubModel";

const { item, report } = createVerdictInput();
const EMERGENCY_STEP = buildEmergencyStep(item.locale);
const SIX_ITEMS = ["A", "B", "C", "D", "E", "F"];

describe("the verdict", () => {
  it("keeps the model's assessment when it exceeds minimumVerdict", () => {
    const { isReadable, ...assessment } = SCAM_OUTPUT;

    const result = buildResult(item, { ...report, minimumVerdict: "suspicious" }, SCAM_OUTPUT);

    expect(result).toEqual({ ...assessment, highlightRanges: [], links: [], channel: "message" });
  });

  it("rebuilds the whole assessment when minimumVerdict raises it", () => {
    const lookalike = createVerdictInput({ inputType: "link", text: "https://paypa1.com" });

    const result = buildResult(lookalike.item, lookalike.report, LEGIT_OUTPUT);

    expect(result).toMatchObject(buildRuleBasedResult(lookalike.item, lookalike.report, "scam"));
  });

  it.each([
    [59, "suspicious"],
    [60, "legit"],
  ])("turns Legit at confidence %i into %s", (confidence, verdict) => {
    expect(buildResult(item, report, { ...LEGIT_OUTPUT, confidence }).verdict).toBe(verdict);
  });

  it("has a red flag when it is raised without any signal", () => {
    const result = buildResult(item, report, { ...LEGIT_OUTPUT, confidence: 40 });

    expect(result.redFlags).not.toHaveLength(0);
  });

  it("stays Scam at a low confidence", () => {
    expect(buildResult(item, report, { ...SCAM_OUTPUT, confidence: 40 }).verdict).toBe("scam");
  });

  it("is never Legit for unreadable input", () => {
    const result = buildResult(item, report, { ...LEGIT_OUTPUT, isReadable: false });

    expect(result.verdict).toBe("suspicious");
  });

  it("has no scam type when it is Legit", () => {
    expect(buildResult(item, report, { ...LEGIT_OUTPUT, scamType: "prize" }).scamType).toBeNull();
  });
});

describe("the highlights", () => {
  const highlightedReport = { ...report, highlightRanges: [{ start: 0, end: 3 }] };

  it("come from the report for a Scam verdict", () => {
    const result = buildResult(item, highlightedReport, SCAM_OUTPUT);

    expect(result.highlightRanges).toEqual([{ start: 0, end: 3 }]);
  });

  it("are empty for a Legit verdict", () => {
    expect(buildResult(item, highlightedReport, LEGIT_OUTPUT).highlightRanges).toEqual([]);
  });
});

describe("the text", () => {
  it.each(["redFlags", "nextSteps"] as const)("has at most six %s", (listName) => {
    const result = buildResult(item, report, { ...SCAM_OUTPUT, [listName]: [...SIX_ITEMS, "G"] });

    expect(result[listName]).toEqual(SIX_ITEMS);
  });

  it("uses the rules' steps when every step of the model is dropped", () => {
    const result = buildResult(item, report, { ...SCAM_OUTPUT, nextSteps: ["Call 07700 900123"] });

    expect(result.nextSteps).toEqual(buildRuleBasedResult(item, report, "scam").nextSteps);
  });

  it("uses the rules' explanation when every sentence of the model is dropped", () => {
    const result = buildResult(item, report, { ...LEGIT_OUTPUT, explanation: "This is safe." });

    expect(result.explanation).toBe(buildRuleBasedResult(item, report, "legit").explanation);
  });
});

describe("the emergency step", () => {
  it("comes first when only a signal notices the emergency", () => {
    const result = buildResult(item, { ...report, isEmergency: true }, SCAM_OUTPUT);

    expect(result).toMatchObject({
      isEmergency: true,
      nextSteps: [EMERGENCY_STEP, "Delete the message"],
    });
  });

  it("comes first when only the model notices the emergency", () => {
    const output = { ...SCAM_OUTPUT, isEmergency: true, nextSteps: SIX_ITEMS };

    expect(buildResult(item, report, output)).toMatchObject({
      isEmergency: true,
      nextSteps: [EMERGENCY_STEP, "A", "B", "C", "D", "E"],
    });
  });

  it("survives a change of verdict", () => {
    const output = { ...LEGIT_OUTPUT, isEmergency: true, confidence: 30 };

    expect(buildResult(item, report, output).nextSteps[0]).toBe(EMERGENCY_STEP);
  });

  it("appears once when the model also gives it", () => {
    const output = { ...SCAM_OUTPUT, isEmergency: true, nextSteps: ["Hang up", EMERGENCY_STEP] };

    expect(buildResult(item, report, output).nextSteps).toEqual([EMERGENCY_STEP, "Hang up"]);
  });
});
