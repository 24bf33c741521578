import type { ScamScript } from "./scamScript";

/** What every scam has in common, for stories that no other script knows. */
export const GENERAL_SCRIPTS = {
  strangerRequest: {
    scamType: "other",
    combinations: [
      {
        points: 8,
        requires:
          "described contactTheme|@organization|officialTheme amount|ownDetailsTheme|cardCodeTheme|@payment|@details",
        unless: "scamWarning",
      },
      { points: 4, requires: "unsavedNumber|foreignNumber|freeEmailAddress @payment|@details" },
      { points: 0, requires: "@phone|freeEmailAddress|unsavedNumber|@payment|@details" },
    ],
    claim: "Someone that we can’t confirm wants something from you.",
    trick: "It may be a trick to get your money or details.",
    reason: "Anyone honest will be glad to wait while you check.",
    steps: [
      "Think it could be real? Contact them on a number you already have",
      "Talk it over with someone you trust",
    ],
  },
  linkBait: {
    scamType: "fake_website",
    combinations: [
      {
        points: 3,
        requires: "unverifiedLink @wrongAddress|@pressure|@payment|foreignNumber|disguisedWord",
      },
      { points: 0, requires: "@link" },
    ],
    claim: "{This tries|They try} to get you to open a link.",
    senderClaim: "{This uses|They use} the name {sender} to get you to open a link.",
    trick: "Fake websites are built to steal passwords and card details.",
    reason: "We can’t confirm who owns this one.",
    steps: ["Think it could be real? Open their app or website yourself"],
  },
} satisfies Record<string, ScamScript>;
