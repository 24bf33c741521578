import { DETAILS, PAYMENT, type ScamScript, UNUSUAL_PAYMENT } from "./scamScript";

/** Scams that pose as a person, or that build a relationship. */
export const PERSONAL_SCRIPTS = {
  blackmail: {
    scamType: "blackmail",
    combinations: [
      {
        points: 13,
        requires: [
          "compromisingMaterial",
          ["exposureThreat", "cryptoPayment"],
          [...PAYMENT, "amount"],
        ],
      },
      { points: 6, requires: [["compromisingMaterial", "exposureThreat"], PAYMENT] },
      { points: 4, requires: ["compromisingMaterial", "exposureThreat"] },
    ],
    claim: "Someone is using threats to scare you into paying.",
    trick: "Paying only brings more demands.",
    reason: "The same threat goes to many people, and it is most often a bluff.",
    steps: [
      "Keep the messages and show them to the police",
      "Tell someone you trust. This is not your fault",
    ],
  },
  familyEmergency: {
    scamType: "family_impersonation",
    combinations: [
      {
        points: 12,
        requires: [
          "relative",
          "relativeInTrouble",
          [...PAYMENT, "amount"],
          ["secrecy", "changedVoice", "lawyer", ...UNUSUAL_PAYMENT],
        ],
      },
      { points: 7, requires: ["relative", ["relativeInTrouble", "changedVoice"], PAYMENT] },
      {
        points: 5,
        requires: ["relativeInTrouble", PAYMENT, ["urgency", "secrecy", "lockedOutOfBank"]],
      },
    ],
    claim: "Someone says that a person you love is in trouble and needs money.",
    trick: "The shock is meant to make you pay before you check.",
    reason: "Scammers use this story a lot, and they can even copy a voice.",
    steps: [
      "Call your relative on the number you already have",
      "No answer? Call someone else in the family, even if you were told not to",
    ],
  },
  familyNewNumber: {
    scamType: "family_impersonation",
    combinations: [
      {
        points: 12,
        requires: ["relative", "newNumber", [...PAYMENT, "lockedOutOfBank", "instantPayment"]],
      },
      { points: 7, requires: ["relative", "newNumber"] },
      {
        points: 5,
        requires: [
          ["newNumber", "lockedOutOfBank"],
          PAYMENT,
          ["avoidsContact", "thirdPartyPayee", "urgency"],
        ],
      },
    ],
    claim: "Someone says they are family, but not on their usual phone.",
    trick: "Scams often start this way and then ask for money.",
    reason: "Only a call to the number you know will prove who it is.",
    steps: [
      "Call your relative on the number you already have",
      "Ask something that only they would know",
    ],
  },
  bossRequest: {
    scamType: "boss_impersonation",
    combinations: [
      {
        points: 11,
        requires: [
          "employer",
          ["giftCardPurchase", "giftCardPayment"],
          ["secrecy", "avoidsContact", "favorOpener", "newNumber", "giftCardPayment", "urgency"],
        ],
      },
      {
        points: 6,
        requires: [
          "employer",
          PAYMENT,
          ["secrecy", "avoidsContact"],
          ["urgency", "instantPayment", "favorOpener"],
        ],
      },
      {
        points: 5,
        requires: [
          "employer",
          "favorOpener",
          ["avoidsContact", "freeEmailAddress", "secrecy", "newNumber"],
        ],
      },
    ],
    claim: "Someone claims to be a boss or leader who needs a quick favour.",
    trick: "The favour ends with you spending money that you won’t get back.",
    reason: "A real boss would talk to you first.",
    steps: ["Ask that person face to face, or on the number you already have"],
  },
  friendFavor: {
    scamType: "family_impersonation",
    combinations: [
      {
        points: 7,
        requires: [
          ["giftCardPurchase", "giftCardPayment"],
          ["favorOpener", "avoidsContact", "lockedOutOfBank", "newNumber"],
        ],
      },
      { points: 4, requires: ["favorOpener", "avoidsContact"] },
    ],
    claim: "This seems to be someone you know, asking for a favour.",
    trick: "The favour ends with you spending money that you won’t get back.",
    reason: "Scammers copy or break into real accounts to send these.",
    steps: ["Call that person on the number you already have"],
  },
  romance: {
    scamType: "romance",
    combinations: [
      {
        points: 12,
        requires: [
          "sweetheart",
          "onlineAcquaintance",
          [...PAYMENT, "forwardMoney", "lockedOutOfBank", "amount"],
        ],
      },
      {
        points: 8,
        requires: ["onlineAcquaintance", [...PAYMENT, "forwardMoney", "lockedOutOfBank"]],
      },
      {
        points: 7,
        requires: [
          "sweetheart",
          [...UNUSUAL_PAYMENT, "forwardMoney", "upfrontFee", "lockedOutOfBank", "coverStory"],
        ],
      },
      { points: 7, requires: ["sweetheart", PAYMENT, ["deliveryProblem", "avoidsContact"]] },
    ],
    claim: "Someone has won your trust from afar, and now the talk is of money.",
    trick: "The requests will keep coming for as long as you help.",
    reason: "Scammers spend months on this, and it is not your fault.",
    steps: [
      "Don’t send or pass on money for someone you haven’t met",
      "Talk it over with a friend or relative you trust",
    ],
  },
  wrongNumber: {
    scamType: "wrong_number",
    combinations: [
      {
        points: 5,
        requires: ["wrongNumber", ["befriending", "chatAppRequest", "investmentPitch"]],
      },
      {
        points: 4,
        requires: [
          ["wrongNumber", "befriending"],
          ["chatAppRequest", "foreignNumber", "unexpectedContact", "unverifiedLink"],
        ],
      },
    ],
    claim: "A stranger is trying to start a friendly chat.",
    trick: "Scams often start this way and turn to money weeks later.",
    reason: "Someone with a real wrong number doesn’t keep chatting.",
    steps: ["Block the number. It isn’t rude"],
  },
  doorstep: {
    scamType: "doorstep",
    combinations: [
      { points: 13, requires: ["doorstepCaller", ["handover", "secretRequest", "bulkTransfer"]] },
      {
        points: 9,
        requires: [
          "doorstepCaller",
          ["homeRepair", "charity"],
          [...PAYMENT, ...DETAILS, "urgency", "cashOnly"],
        ],
      },
      {
        points: 7,
        requires: ["doorstepCaller", ["upfrontFee", "cashOnly", "entryRequest", ...DETAILS]],
      },
      {
        points: 7,
        requires: ["doorstepCaller", PAYMENT, ["urgency", "unexpectedContact", "arrestThreat"]],
      },
    ],
    claim: "Someone came to your door without being asked.",
    trick: "They want your money before you have time to check.",
    reason: "Honest callers are glad to wait while you check who they are.",
    steps: [
      "Ask a neighbour or relative to be with you",
      "If they come back or won’t leave, call the police",
    ],
  },
  charity: {
    scamType: "charity",
    combinations: [
      { points: 8, requires: ["charity", UNUSUAL_PAYMENT] },
      {
        points: 6,
        requires: [
          "charity",
          ["cardDetailsRequest", "instantPayment", "thirdPartyPayee"],
          ["urgency", "unexpectedContact", "freeEmailAddress"],
        ],
      },
      { points: 4, requires: ["charity", ["riskyLink", "deceptiveLink"]] },
    ],
    claim: "{This asks|They ask} you to give to a good cause.",
    trick: "The money would not reach anyone in need.",
    reason: "Real charities don’t rush you or ask to be paid this way.",
    steps: ["Want to help? Give straight to a charity that you already know"],
  },
} satisfies Record<string, ScamScript>;
