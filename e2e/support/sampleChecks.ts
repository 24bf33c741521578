import type { Check, DoneCheck } from "../../src/lib/check";

export const PARCEL_SCAM = "Your parcel is held, pay 1.99 at bit.ly/xyz within 2 hours";
export const OFFLINE_MESSAGE = "No connection – your input is kept; try again";
export const FAILURE_MESSAGE = "We couldn't check this right now";

const HOUR_MS = 60 * 60 * 1000;

const SAMPLES: Pick<DoneCheck, "verdict" | "inputType" | "snippet" | "explanation">[] = [
  {
    verdict: "scam",
    inputType: "text",
    snippet: PARCEL_SCAM,
    explanation: "This pretends to be about a parcel and asks for a small fee.",
  },
  {
    verdict: "suspicious",
    inputType: "text",
    snippet: "Hi Mum, I dropped my phone. This is my new number",
    explanation: "Someone says they are your child on a new number.",
  },
  {
    verdict: "legit",
    inputType: "screenshot",
    snippet: "Reminder: your dental visit is on Tuesday at 10:30",
    explanation: "This is an ordinary appointment reminder.",
  },
  {
    verdict: "scam",
    inputType: "link",
    snippet: "paypa1-secure.com/login",
    explanation: "This address is made to look like PayPal.",
  },
];

/** Returns checkCount stored checks, newest first, 30 hours apart. */
export function createStoredChecks(checkCount: number): Check[] {
  return Array.from({ length: checkCount }, (_, index) => ({
    ...SAMPLES[index % SAMPLES.length],
    id: `stored-${index}`,
    status: "done",
    createdAt: new Date(Date.now() - index * 30 * HOUR_MS).toISOString(),
    thumbnailPath: null,
    confidence: 90,
    redFlags: ["It rushes you with a deadline"],
    nextSteps: ["Don't tap the link or pay"],
    scamType: null,
    isEmergency: false,
    highlightRanges: [],
    links: [],
    channel: "message",
  }));
}
