import type { ScamScript } from "./scamScript";

/** Scams that pose as a person, or that build a relationship. */
export const PERSONAL_SCRIPTS = {
  blackmail: {
    scamType: "blackmail",
    combinations: [
      { points: 13, requires: "compromisingMaterial exposureThreat|cryptoPayment @payment|amount" },
      { points: 6, requires: "compromisingMaterial|exposureThreat @payment" },
      { points: 4, requires: "compromisingMaterial exposureThreat" },
      {
        points: 12,
        requires:
          "shameTheme|compromisingMaterial audienceTheme|exposureThreat ultimatumTheme|cryptoPayment moneyTheme",
      },
      { points: 9, requires: "compromisingMaterial audienceTheme amount" },
      { points: 8, requires: "exposureThreat amount" },
      { points: 8, requires: "ultimatumTheme audienceTheme|police amount" },
      {
        points: 0,
        requires: "shameTheme|compromisingMaterial audienceTheme|ultimatumTheme moneyTheme",
      },
      { points: 8, requires: "shameTheme cryptoPayment" },
      { points: 9, requires: "shameTheme audienceTheme onlineAcquaintance @payment" },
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
        requires:
          "relative relativeInTrouble @payment|amount secrecy|changedVoice|lawyer|@unusualPayment",
      },
      { points: 7, requires: "relative relativeInTrouble|changedVoice @payment" },
      { points: 5, requires: "relativeInTrouble @payment urgency|secrecy|lockedOutOfBank" },
      {
        points: 12,
        requires: "relative distressTheme moneyTheme described|lawyer|police|unsavedNumber",
      },
      { points: 9, requires: "lawyer relativeInTrouble amount" },
      { points: 0, requires: "relative distressTheme moneyTheme" },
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
      { points: 12, requires: "relative newNumber @payment|lockedOutOfBank|instantPayment" },
      { points: 7, requires: "relative newNumber" },
      {
        points: 5,
        requires: "newNumber|lockedOutOfBank @payment avoidsContact|thirdPartyPayee|urgency",
      },
      {
        points: 10,
        requires:
          "relative phoneTroubleTheme|unsavedNumber moneyTheme repaymentTheme|paymentRequest|instantPayment",
      },
      { points: 7, requires: "relative phoneTroubleTheme errandTheme|favorOpener|unsavedNumber" },
      { points: 7, requires: "relative paymentRequest avoidsContact|thirdPartyPayee" },
      { points: 8, requires: "newNumber instantPayment|paymentRequest" },
      { points: 0, requires: "relative phoneTroubleTheme|lockedOutOfBank|unsavedNumber" },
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
        requires:
          "employer giftCardPurchase|giftCardPayment secrecy|avoidsContact|favorOpener|newNumber|giftCardPayment|urgency",
      },
      {
        points: 6,
        requires: "employer @payment secrecy|avoidsContact urgency|instantPayment|favorOpener",
      },
      {
        points: 5,
        requires: "employer favorOpener avoidsContact|freeEmailAddress|secrecy|newNumber",
      },
      {
        points: 11,
        requires:
          "employer errandTheme|cardCodeTheme busyTheme|freeEmailAddress discretionTheme|repaymentTheme|cardCodeTheme",
      },
      { points: 10, requires: "employer giftCardPurchase repaymentTheme|errandTheme|passOnTheme" },
      { points: 9, requires: "instantPayment amount secrecy todayTheme|urgency" },
      { points: 8, requires: "employer amount passOnTheme|cardCodeTheme codeTheme|todayTheme" },
      { points: 0, requires: "employer errandTheme|busyTheme|cardCodeTheme|favorOpener" },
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
        requires:
          "giftCardPurchase|giftCardPayment favorOpener|avoidsContact|lockedOutOfBank|newNumber",
      },
      { points: 4, requires: "favorOpener avoidsContact" },
      { points: 10, requires: "cardCodeTheme busyTheme errandTheme|repaymentTheme" },
      { points: 10, requires: "errandTheme busyTheme discretionTheme|repaymentTheme" },
      { points: 9, requires: "giftCardPurchase repaymentTheme|passOnTheme|errandTheme" },
      { points: 7, requires: "lockedOutOfBank @payment" },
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
        requires: "sweetheart onlineAcquaintance @payment|forwardMoney|lockedOutOfBank|amount",
      },
      { points: 8, requires: "onlineAcquaintance @payment|forwardMoney|lockedOutOfBank" },
      {
        points: 7,
        requires: "sweetheart @unusualPayment|forwardMoney|upfrontFee|lockedOutOfBank|coverStory",
      },
      { points: 7, requires: "sweetheart @payment deliveryProblem|avoidsContact" },
      {
        points: 10,
        requires: "sweetheart|courtshipTheme distanceTheme|onlineAcquaintance amount|@payment",
      },
      { points: 8, requires: "courtshipTheme onlineAcquaintance|chatAppRequest" },
      { points: 9, requires: "sweetheart cardCodeTheme distanceTheme" },
      { points: 8, requires: "onlineAcquaintance avoidsContact amount" },
      {
        points: 0,
        requires: "sweetheart|onlineAcquaintance|courtshipTheme moneyTheme",
        unless: "largeSum",
      },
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
      { points: 5, requires: "wrongNumber befriending|chatAppRequest|investmentPitch" },
      {
        points: 4,
        requires:
          "wrongNumber|befriending chatAppRequest|foreignNumber|unexpectedContact|unverifiedLink",
      },
      { points: 11, requires: "mixUpTheme|wrongNumber apologyTheme flatteryTheme|befriending" },
      { points: 10, requires: "mixUpTheme courtshipTheme|investment|chatAppRequest" },
      { points: 0, requires: "mixUpTheme|wrongNumber|befriending", unless: "moneyTheme|amount" },
    ],
    claim: "A stranger is trying to start a friendly chat.",
    trick: "Scams often start this way and turn to money weeks later.",
    reason: "Someone with a real wrong number doesn’t keep chatting.",
    steps: ["Block the number. It isn’t rude"],
  },
  doorstep: {
    scamType: "doorstep",
    combinations: [
      { points: 13, requires: "doorstepCaller handover|secretRequest|bulkTransfer" },
      {
        points: 9,
        requires: "doorstepCaller homeRepair|charity @payment|@details|urgency|cashOnly",
      },
      { points: 7, requires: "doorstepCaller upfrontFee|cashOnly|entryRequest|@details" },
      { points: 7, requires: "doorstepCaller @payment urgency|unexpectedContact|arrestThreat" },
      { points: 10, requires: "homeRepair tradeTheme|doorstepCaller hardSellTheme|urgency" },
      {
        points: 10,
        requires:
          "described doorstepCaller @organization|officialTheme unexpectedContact|claimTheme|moneyTheme|entryRequest|ownDetailsTheme",
        unless: "parcel",
      },
      { points: 8, requires: "described entryRequest" },
      {
        points: 8,
        requires: "described doorstepCaller|tradeTheme unexpectedContact|ownDetailsTheme|cashOnly",
      },
      { points: 7, requires: "homeRepair cashOnly todayTheme" },
      { points: 8, requires: "described homeRepair amount doorstepCaller|tradeTheme|todayTheme" },
      { points: 0, requires: "doorstepCaller" },
      { points: 0, requires: "homeRepair hardSellTheme|tradeTheme" },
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
      { points: 8, requires: "charity @unusualPayment" },
      {
        points: 6,
        requires:
          "charity cardDetailsRequest|instantPayment|thirdPartyPayee urgency|unexpectedContact|freeEmailAddress",
      },
      { points: 4, requires: "charity riskyLink|deceptiveLink" },
      {
        points: 10,
        requires: "described charity|causeTheme ownDetailsTheme|urgency|cardCodeTheme",
      },
      { points: 0, requires: "charity|causeTheme instantPayment|@unusualPayment" },
    ],
    claim: "{This asks|They ask} you to give to a good cause.",
    trick: "The money would not reach anyone in need.",
    reason: "Real charities don’t rush you or ask to be paid this way.",
    steps: ["Want to help? Give straight to a charity that you already know"],
  },
} satisfies Record<string, ScamScript>;
