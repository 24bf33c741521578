import type { Verdict } from "@scamlight/contract";

const SUSPICIOUS = { points: 10, riskScore: 0.5 };
const SCAM = { points: 21, riskScore: 0.9 };

export const MAX_SUSPICIOUS_POINTS = SCAM.points - 1;

const VERDICTS_BY_SEVERITY: Verdict[] = ["scam", "suspicious", "legit"];

/** Maps points to the range 0 to 1, on the logistic curve that passes through both thresholds. */
export function getRiskScore(points: number): number {
  const scamOdds = SCAM.riskScore / (1 - SCAM.riskScore);
  const odds = scamOdds ** ((points - SUSPICIOUS.points) / (SCAM.points - SUSPICIOUS.points));
  return Number((odds / (1 + odds)).toFixed(3));
}

export function getRiskVerdict(riskScore: number): Verdict {
  if (riskScore >= SCAM.riskScore) {
    return "scam";
  }
  return riskScore >= SUSPICIOUS.riskScore ? "suspicious" : "legit";
}

export function getMostSevereVerdict(verdicts: (Verdict | undefined)[]): Verdict {
  return VERDICTS_BY_SEVERITY.find((verdict) => verdicts.includes(verdict)) ?? "legit";
}
