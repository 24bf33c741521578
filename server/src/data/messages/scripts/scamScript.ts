import type { ScamType } from "@scamlight/contract";

/** Signals that mean more together than apart. */
type Combination = {
  /** Added to the points of the signals. Even with 0, it can give the item its name. */
  points: number;
  /**
   * Signal types separated by spaces, all of which must be present, in any order. As in a phrase,
   * "a|b" is either type, and "@link" is any type of that group in signalGroups.ts.
   */
  requires: string;
  /** Alternatives, any of which rules the combination out. */
  unless?: string;
};

/** One way in which a scam is commonly run. Its text takes the placeholders of a SignalRule. */
export type ScamScript = {
  scamType: ScamType;
  combinations: Combination[];
  /** The first sentence of the explanation: what the item claims. */
  claim: string;
  /** Replaces claim when the item names an organisation that we know. */
  senderClaim?: string;
  /** What the scammer is after. Used when no signal has a goal that is more specific. */
  trick: string;
  /** How we can tell. Used when no signal has a reason that is more specific. */
  reason: string;
  /** How to find out the truth. listNextSteps.ts fills in "{bankStep}" and "{accountStep}". */
  steps: string[];
};
