import type { SignalType } from "./signalRules";

const link: SignalType[] = ["unverifiedLink", "hiddenLink"];
const phone: SignalType[] = ["callRequest", "keypadRequest"];
const authority: SignalType[] = ["taxOffice", "government", "police"];
const unusualPayment: SignalType[] = [
  "giftCardPayment",
  "giftCardPurchase",
  "cryptoPayment",
  "untraceablePayment",
  "handover",
];

/** Named sets of signal types, which a combination refers to as @name. */
export const SIGNAL_GROUPS = {
  link,
  phone,
  /** Ways to respond that lead to the sender, whoever that is. */
  route: [...link, ...phone, "freeEmailAddress", "chatAppRequest"],
  wrongAddress: [
    "senderLinkMismatch",
    "senderEmailMismatch",
    "deceptiveEmailAddress",
    "deceptiveLink",
    "riskyLink",
  ],
  unusualPayment,
  payment: ["paymentRequest", "upfrontFee", "paymentQrCode", ...unusualPayment],
  details: ["cardDetailsRequest", "identityRequest", "secretRequest"],
  pressure: ["urgency", "lossThreat", "arrestThreat", "stayOnLine"],
  authority,
  organization: [...authority, "bank", "techCompany", "utility", "namedSender"],
} satisfies Record<string, SignalType[]>;
