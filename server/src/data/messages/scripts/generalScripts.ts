import type { ScamScript } from "./scamScript";

/** What every scam has in common, for stories that no other script knows. */
export const GENERAL_SCRIPTS = {
  strangerRequest: {
    scamType: "other",
    combinations: [
      {
        points: 8,
        requires:
          "described|retelling contactTheme|@organization|officialTheme amount|ownDetailsTheme|cardCodeTheme|@payment|@details",
        unless: "scamWarning",
      },
      { points: 4, requires: "unsavedNumber|foreignNumber|freeEmailAddress @payment|@details" },
      { points: 0, requires: "@phone|freeEmailAddress|unsavedNumber|@payment|@details" },
    ],
    claim: "Someone wants something from you, and we can’t tell who they are.",
    trick: "It may be a trick to get your money or details.",
    reason: "Anyone honest will be glad to wait while you check.",
    steps: [
      "Think it could be real? Contact them on a number you already have",
      "Talk it over with someone you trust",
    ],
  },
  giftCardDemand: {
    scamType: "other",
    combinations: [{ points: 3, requires: "giftCardPayment|giftCardPurchase" }],
    claim: "Someone has given you a reason to get gift cards for them.",
    trick: "Once they have the numbers, the money is gone.",
    reason: "Gift cards can’t be traced, so scammers love them.",
    steps: [
      "Don’t buy the cards or share their numbers",
      "Already shared them? Call the company on the card right away",
    ],
  },
  secretDemand: {
    scamType: "other",
    combinations: [
      {
        points: 9,
        requires: "described|retelling secretRequest contactTheme",
        unless: "scamWarning",
      },
      { points: 3, requires: "secretRequest" },
    ],
    claim: "Someone has asked for something that only you should know.",
    trick: "It would let them into your account.",
    reason: "No real company or official asks for that.",
    steps: ["Already told them? Change it now, and tell the company"],
  },
  pastScam: {
    scamType: "other",
    combinations: [{ points: 10, requires: "described|retelling reportedLoss" }],
    claim: "It sounds as if someone has tricked you.",
    trick: "This happens to many careful people.",
    reason: "Acting fast gives you the best chance to get money back.",
    steps: ["{bankStep}"],
  },
  linkPrompt: {
    scamType: "fake_website",
    combinations: [
      {
        points: 3,
        requires: "unverifiedLink @wrongAddress|@pressure|@payment|foreignNumber|disguisedWord",
      },
      { points: 0, requires: "@link" },
      { points: 4, requires: "genericGreeting hiddenLink" },
    ],
    claim: "{This tries|They try} to get you to open a link.",
    senderClaim: "{This uses|They use} the name {sender} to get you to open a link.",
    trick: "Fake websites are built to steal passwords and card details.",
    reason: "We can’t confirm who owns this one.",
    steps: ["Think it could be real? Open their app or website yourself"],
  },
} satisfies Record<string, ScamScript>;
