import type { SignalType } from "./signalRules";

type LegitKind = {
  requires: SignalType[];
  /** Completes "This looks like…". */
  name: string;
  /** Replaces the reason that the signals would give. */
  reason?: string;
  step?: string;
  /** Replaces the general advice about what may follow. */
  laterStep?: string;
};

/** What an item with a Legit verdict seems to be. The first kind that matches is used. */
export const LEGIT_KINDS: LegitKind[] = [
  {
    requires: ["codeDelivery", "parcel"],
    name: "a code for a delivery",
    step: "Use the code only when you get the parcel. Never give it by phone or text",
  },
  {
    requires: ["codeDelivery"],
    name: "a normal one-time code",
    reason: "It doesn’t ask you to send the code to anyone.",
    step: "Use the code only if you asked for it. Never tell it to a caller",
  },
  {
    requires: ["scamWarning"],
    name: "a warning about scams",
    reason: "It talks about their tricks, but it doesn’t use them on you.",
  },
  { requires: ["recipe"], name: "a recipe" },
  {
    requires: ["transactionCheck", "amount"],
    name: "a normal check from a bank about a payment",
    step: "Check the payment in your bank’s app, or call the number on your card",
    laterStep: "Scammers copy these alerts. If someone calls for a code or a transfer, hang up",
  },
  {
    requires: ["securityNotice"],
    name: "a normal notice about an account",
    step: "If this wasn’t you, open the app or website yourself and change your password",
  },
  {
    requires: ["appointment"],
    name: "a note about a booking",
    step: "To change it, call them on the number you already have",
  },
  {
    requires: ["relative", "paymentRequest"],
    name: "a normal family chat about money",
    step: "Before you send money, talk to them on the number you already have",
  },
  {
    requires: ["taxOffice"],
    name: "a normal notice about tax",
    step: "To be sure, sign in to your tax account the way you always do",
  },
  {
    requires: ["parcel", "paymentRequest"],
    name: "a normal notice about a parcel charge",
    step: "Pay only in person, or on the carrier’s website that you type in yourself",
  },
  {
    requires: ["bill"],
    name: "a normal bill or account update",
    step: "Before you pay anything, check it against your own account or last bill",
  },
  {
    requires: ["promotion"],
    name: "a normal advert",
    step: "If you want the offer, go to the shop’s own app or website",
  },
  {
    requires: ["parcel"],
    name: "normal news of a parcel",
    step: "To be sure, track the parcel where you ordered it",
  },
  {
    requires: ["receipt"],
    name: "a normal receipt or payment notice",
    step: "Don’t know this payment? Call your bank on the number on your card",
  },
  {
    requires: ["giftCardMention"],
    name: "normal talk about a gift",
    reason: "No one is asking you for the numbers on the card.",
  },
  {
    requires: ["paymentRequest"],
    name: "a normal request to pay",
    step: "Pay only if you know them and you expected this",
  },
  {
    requires: ["moneyTheme"],
    name: "normal talk about money",
    step: "Before you pay anyone, be sure that you know who they are",
  },
];
