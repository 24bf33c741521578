import type { ScamScript } from "./scamScript";

/** Scams that pose as the state. */
export const AUTHORITY_SCRIPTS = {
  roadCharge: {
    scamType: "toll_or_fine",
    combinations: [
      { points: 12, requires: "roadCharge @link @wrongAddress|@pressure|linkActivationTrick" },
      { points: 8, requires: "roadCharge unverifiedLink|cardDetailsRequest|appFile" },
      { points: 0, requires: "roadCharge" },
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
        requires: "taxOffice arrestThreat|keypadRequest|stayOnLine|giftCardMention|@unusualPayment",
        unless: "noPressure",
      },
      {
        points: 7,
        requires: "taxOffice @payment|@details urgency|sameDayDeadline byCall|instantPayment|@link",
      },
      {
        points: 10,
        requires:
          "taxOffice lawTheme moneyTheme todayTheme|urgency|callInProgress described|unsavedNumber",
      },
      { points: 6, requires: "taxOffice lawTheme amount @phone" },
      { points: 9, requires: "described taxOffice arrestThreat" },
      { points: 0, requires: "taxOffice lawTheme|arrestThreat" },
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
        requires:
          "@authority arrestThreat|crimeAccusation @unusualPayment|moveMoney|bulkTransfer|keypadRequest|stayOnLine|secrecy|freeEmailAddress",
      },
      {
        points: 6,
        requires: "@authority arrestThreat|crimeAccusation @payment|@details|@route|byCall",
      },
      { points: 4, requires: "arrestThreat|crimeAccusation @payment|@phone" },
      {
        points: 10,
        requires: "described @authority|officialTheme lawTheme moneyTheme|ownDetailsTheme",
      },
      { points: 0, requires: "police|government lawTheme|arrestThreat|crimeAccusation" },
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
        requires: "taxOffice|government refundOffer @link|@details|upfrontFee|keypadRequest",
      },
      { points: 0, requires: "taxOffice refundOffer" },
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
      { points: 8, requires: "@authority giftCardPayment|giftCardPurchase|cryptoPayment" },
      { points: 6, requires: "taxOffice|government @wrongAddress|keypadRequest" },
      {
        points: 6,
        requires: "taxOffice|government @details unexpectedContact|byCall|coldOffer|@link",
      },
      {
        points: 10,
        requires: "described government|taxOffice ownDetailsTheme contactTheme",
        unless: "byLetter",
      },
      { points: 0, requires: "taxOffice|government namedSender" },
    ],
    claim: "{This claims|They claim} to be from a government office.",
    senderClaim: "{This claims|They claim} to be from {sender}.",
    trick: "The official name is a trick to get your details or money.",
    reason: "Real offices don’t ask for these out of the blue.",
    steps: ["Think it could be real? Call that office on the number on an old letter"],
  },
} satisfies Record<string, ScamScript>;
