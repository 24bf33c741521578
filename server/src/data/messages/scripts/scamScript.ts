import type { ScamType } from "@scamlight/contract";

import type { SignalType } from "../signalRules";

/** Signals that mean more together than apart. */
export type Combination = {
  /** Added to the points of the signals themselves. */
  points: number;
  /** Every entry must be present. A nested list is satisfied by any of its members. */
  requires: (SignalType | SignalType[])[];
  unless?: SignalType[];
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
  /** How to find out the truth, or what to do about this scam in particular. */
  steps: string[];
};

export const LINK: SignalType[] = ["unverifiedLink", "hiddenLink"];
export const PHONE: SignalType[] = ["callRequest", "keypadRequest"];
export const WRONG_ADDRESS: SignalType[] = [
  "senderLinkMismatch",
  "senderEmailMismatch",
  "deceptiveEmailAddress",
  "deceptiveLink",
  "riskyLink",
];
/** Ways to respond that lead to the sender, whoever that is. */
export const ROUTE: SignalType[] = [...LINK, ...PHONE, "freeEmailAddress", "chatAppRequest"];

export const UNUSUAL_PAYMENT: SignalType[] = [
  "giftCardPayment",
  "giftCardPurchase",
  "cryptoPayment",
  "untraceablePayment",
  "handover",
];
export const PAYMENT: SignalType[] = ["paymentRequest", "upfrontFee", ...UNUSUAL_PAYMENT];
export const DETAILS: SignalType[] = ["cardDetailsRequest", "identityRequest", "secretRequest"];
export const PRESSURE: SignalType[] = ["urgency", "lossThreat", "arrestThreat", "stayOnLine"];
export const AUTHORITY: SignalType[] = ["taxOffice", "government", "police"];
export const ORGANIZATION: SignalType[] = [
  ...AUTHORITY,
  "bank",
  "techCompany",
  "utility",
  "namedSender",
];
