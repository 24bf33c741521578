import type { ScamScript } from "./scamScript";

/** Scams that pose as a courier, a bank or a help desk. */
export const BUSINESS_SCRIPTS = {
  deliveryFee: {
    scamType: "delivery_fee",
    combinations: [
      { points: 11, requires: "parcel deliveryProblem @payment|cardDetailsRequest @link" },
      { points: 5, requires: "parcel deliveryProblem cardDetailsRequest|@unusualPayment" },

      {
        points: 10,
        requires: "parcel|deliveryProblem amount unverifiedLink",
        unless: "promotion|receipt",
      },
      { points: 7, requires: "described parcel amount ownDetailsTheme|gaveCardDetails byMessage" },
    ],
    claim: "{This says|They say} there is a fee to pay on a parcel.",
    senderClaim: "{This claims|They claim} to be from {sender} and {asks|ask} for a parcel fee.",
    trick: "The fee is a trick to get your card details.",
    reason: "Real fees show up when you track the parcel yourself.",
    steps: ["Expecting a parcel? Track it where you ordered it"],
  },
  deliveryProblem: {
    scamType: "delivery_fee",
    combinations: [
      { points: 9, requires: "parcel deliveryProblem unverifiedLink" },
      { points: 6, requires: "parcel deliveryProblem hiddenLink|keypadRequest|@details" },
      { points: 4, requires: "parcel @wrongAddress" },
      { points: 8, requires: "deliveryProblem unverifiedLink" },
      { points: 0, requires: "parcel @link|deliveryProblem" },
    ],
    claim: "{This claims|They claim} to have news of a parcel.",
    senderClaim: "{This claims|They claim} to be from {sender}, about a parcel.",
    trick: "The story is a trick to get your address and card details.",
    reason: "A real problem would show up when you track the parcel yourself.",
    steps: ["Expecting a parcel? Track it where you ordered it"],
  },
  safeAccount: {
    scamType: "bank_impersonation",
    combinations: [
      { points: 12, requires: "moveMoney bank|unusualActivity|namedSender" },
      {
        points: 11,
        requires:
          "bank|police bulkTransfer|handover unusualActivity|investigationHelp|secrecy|coverStory|accountProblem|stayOnLine|secretRequest|unexpectedContact",
      },
      { points: 7, requires: "bank|police handover|investigationHelp" },
      { points: 7, requires: "bank bulkTransfer byCall" },
      { points: 4, requires: "moveMoney" },
      {
        points: 10,
        requires:
          "bank|police|officialTheme transferTheme|bulkTransfer moneyTheme theftTheme destinationTheme|described|bulkTransfer",
      },
      {
        points: 10,
        requires:
          "bank|police|officialTheme transferTheme destinationTheme moneyTheme described|bulkTransfer",
      },
      { points: 8, requires: "bank|police bulkTransfer officialTheme|described|secrecy" },
      { points: 8, requires: "investigationHelp moneyTheme" },
      { points: 0, requires: "bank|police transferTheme theftTheme|destinationTheme" },
      { points: 8, requires: "bank destinationTheme amount paymentRequest|theftTheme" },
    ],
    claim: "Someone claims to be helping your bank protect your money.",
    trick: "Money that you move or hand over goes straight to them.",
    reason: "No bank or police officer will ever ask you to do that.",
    steps: ["Leave your money where it is", "{bankStep}"],
  },
  bankAlert: {
    scamType: "bank_impersonation",
    combinations: [
      {
        points: 10,
        requires:
          "bank unusualActivity|accountProblem|disownPrompt|verifyRequest|@details unverifiedLink",
        unless: "taxOffice",
      },
      {
        points: 8,
        requires: "bank unusualActivity|accountProblem|verifyRequest|@details hiddenLink",
        unless: "taxOffice",
      },
      {
        points: 7,
        requires:
          "bank unusualActivity|accountProblem|identityRequest @phone|cardDetailsRequest|secretRequest|approvalRequest|relayRequest|installRequest",
        unless: "taxOffice",
      },
      { points: 6, requires: "bank disownPrompt @phone", unless: "accountReference|taxOffice" },
      {
        points: 6,
        requires: "bank @wrongAddress|secretRequest|approvalRequest",
        unless: "taxOffice",
      },
      {
        points: 10,
        requires:
          "described bank theftTheme|unusualActivity ownDetailsTheme|codeTheme|controlTheme",
        unless: "taxOffice",
      },
      {
        points: 0,
        requires:
          "bank @route|unusualActivity|accountProblem namedSender|genericGreeting|theftTheme",
        unless: "taxOffice",
      },
    ],
    claim: "{This claims|They claim} to be from your bank.",
    senderClaim: "{This claims|They claim} to be from {sender}, about your account.",
    trick: "The scare is a trick to get into your bank account.",
    reason: "A real bank is happy for you to call the number on your card.",
    steps: ["{bankStep}"],
  },
  codeTheft: {
    scamType: "code_theft",
    combinations: [
      { points: 13, requires: "codeRequest" },
      { points: 12, requires: "incomingCode relayRequest", unless: "codeDelivery|giftCardMention" },
      {
        points: 11,
        requires: "codeTheme arrivalTheme|incomingCode passOnTheme|relayRequest",
        unless: "codeDelivery|giftCardMention",
      },
      { points: 11, requires: "codeDelivery relayRequest unsavedNumber|phoneNumber|listing" },
      { points: 9, requires: "described passOnTheme codeTheme contactTheme" },
      {
        points: 8,
        requires: "relayRequest codeMention apologyTheme|errandTheme|unsavedNumber",
        unless: "giftCardMention",
      },
    ],
    claim: "Someone has made up a reason to ask for a code.",
    trick: "That code would let them into your account.",
    reason: "No one else ever needs a code that was sent to you.",
    steps: [
      "Never share a code, even with a friend or your bank",
      "If it seems to be someone you know, call them on the number you already have",
    ],
  },
  codeCallback: {
    scamType: "account_phishing",
    combinations: [
      {
        points: 13,
        requires: "codeDelivery disownPrompt callRequest phoneNumber",
        unless: "bank|accountReference",
      },
    ],
    claim: "This gives you a code, and a number to call if you didn’t ask for it.",
    trick: "Scammers send these so that you will phone them in a panic.",
    reason: "A real problem would show when you open your account yourself.",
    steps: ["{accountStep}"],
  },
  techSupport: {
    scamType: "tech_support",
    combinations: [
      { points: 10, requires: "deviceProblem|techCompany remoteAccessRequest" },
      {
        points: 9,
        requires:
          "deviceProblem @phone|@payment|@details|installRequest|unexpectedContact|stayOnLine",
      },
      { points: 6, requires: "deviceProblem techCompany|@link byCall|@pressure" },
      { points: 4, requires: "remoteAccessRequest" },
      {
        points: 11,
        requires:
          "deviceTheme faultTheme|deviceProblem techCompany|unexpectedContact controlTheme|moneyTheme|@phone",
      },
      {
        points: 10,
        requires: "described deviceTheme faultTheme|techCompany controlTheme|moneyTheme",
      },
      { points: 9, requires: "described techCompany deviceProblem|faultTheme contactTheme" },
      { points: 0, requires: "deviceProblem" },
      { points: 7, requires: "described techCompany contactTheme deviceTheme" },
    ],
    claim: "{This claims|They claim} there is a problem that only they can fix.",
    trick: "The aim is to get into your device, or charge you for a fake repair.",
    reason: "Real firms don’t contact you like this about a virus or a fault.",
    steps: [
      "Don’t install anything or let anyone into your device",
      "Worried about your device? Restart it, and ask someone you trust to look at it",
    ],
  },
} satisfies Record<string, ScamScript>;
