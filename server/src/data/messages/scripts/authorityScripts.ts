import {
  AUTHORITY,
  DETAILS,
  LINK,
  PAYMENT,
  PHONE,
  PRESSURE,
  ROUTE,
  type ScamScript,
  UNUSUAL_PAYMENT,
  WRONG_ADDRESS,
} from "./scamScript";

/** Scams that pose as the state. */
export const AUTHORITY_SCRIPTS = {
  roadCharge: {
    scamType: "toll_or_fine",
    combinations: [
      {
        points: 12,
        requires: ["roadCharge", LINK, [...WRONG_ADDRESS, ...PRESSURE, "linkActivationTrick"]],
      },
      { points: 8, requires: ["roadCharge", ["unverifiedLink", "cardDetailsRequest", "appFile"]] },
    ],
    claim: "{This says|They say} you owe a toll or a fine.",
    senderClaim:
      "{This claims|They claim} to be from {sender} and {says|say} you owe a road charge.",
    trick: "The charge is a trick to get your card details.",
    reason: "A real charge would come by post or show in your own account.",
    steps: ["Think you might owe it? Look up the toll or parking office yourself and ask"],
  },
  taxThreat: {
    scamType: "government_impersonation",
    combinations: [
      {
        points: 12,
        requires: [
          "taxOffice",
          ["arrestThreat", "keypadRequest", "stayOnLine", "giftCardMention", ...UNUSUAL_PAYMENT],
        ],
      },
      {
        points: 7,
        requires: [
          "taxOffice",
          [...PAYMENT, ...DETAILS],
          ["urgency", "sameDayDeadline"],
          ["byCall", "instantPayment", ...LINK],
        ],
      },
    ],
    claim: "{This claims|They claim} to be from the tax office.",
    trick: "The threats are meant to scare you into paying.",
    reason: "The real tax office writes first and gives you time.",
    steps: ["Worried about tax? Call the tax office on the number on an old letter"],
  },
  arrestThreat: {
    scamType: "government_impersonation",
    combinations: [
      {
        points: 12,
        requires: [
          AUTHORITY,
          ["arrestThreat", "crimeAccusation"],
          [
            ...UNUSUAL_PAYMENT,
            "moveMoney",
            "bulkTransfer",
            "keypadRequest",
            "stayOnLine",
            "secrecy",
            "freeEmailAddress",
          ],
        ],
      },
      {
        points: 6,
        requires: [
          AUTHORITY,
          ["arrestThreat", "crimeAccusation"],
          [...PAYMENT, ...DETAILS, ...ROUTE, "byCall"],
        ],
      },
      {
        points: 4,
        requires: [
          ["arrestThreat", "crimeAccusation"],
          [...PAYMENT, ...PHONE],
        ],
      },
    ],
    claim: "{This says|They say} you are in trouble with the law.",
    trick: "The threat is meant to scare you into paying.",
    reason: "Real police and courts never settle a case this way.",
    steps: [
      "You won’t be arrested for ignoring this",
      "Still worried? Look up your local police number yourself and ask",
    ],
  },
  governmentPayout: {
    scamType: "government_impersonation",
    combinations: [
      {
        points: 10,
        requires: [
          ["taxOffice", "government"],
          "refundOffer",
          [...LINK, ...DETAILS, "upfrontFee", "keypadRequest"],
        ],
      },
    ],
    claim: "{This says|They say} the government has money for you.",
    senderClaim: "{This claims|They claim} to be from {sender} and {says|say} you are owed money.",
    trick: "The promise is bait to get your bank details.",
    reason: "Real offices don’t hand out money this way.",
    steps: ["Think you are owed money? Call that office on the number on an old letter"],
  },
  governmentNotice: {
    scamType: "government_impersonation",
    combinations: [
      {
        points: 8,
        requires: [AUTHORITY, ["giftCardPayment", "giftCardPurchase", "cryptoPayment"]],
      },
      {
        points: 6,
        requires: [
          ["taxOffice", "government"],
          [...WRONG_ADDRESS, "keypadRequest"],
        ],
      },
      {
        points: 6,
        requires: [
          ["taxOffice", "government"],
          DETAILS,
          ["unexpectedContact", "byCall", "coldOffer", ...LINK],
        ],
      },
    ],
    claim: "{This claims|They claim} to be from a government office.",
    senderClaim: "{This claims|They claim} to be from {sender}.",
    trick: "The official name is a trick to get your details or money.",
    reason: "Real offices don’t ask for these out of the blue.",
    steps: ["Think it could be real? Call that office on the number on an old letter"],
  },
} satisfies Record<string, ScamScript>;
