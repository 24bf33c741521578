import type { ScamScript } from "./scamScript";

/** Scams that pose as a company. */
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
  fakeInvoice: {
    scamType: "fake_invoice",
    combinations: [
      {
        points: 9,
        requires:
          "surpriseCharge cancelByPhone techCompany|disownPrompt|urgency|freeEmailAddress|keypadRequest|genericGreeting",
        unless: "appointment",
      },
      {
        points: 7,
        requires: "surpriseCharge disownPrompt @phone|@link",
        unless: "accountReference",
      },
      { points: 7, requires: "surpriseCharge techCompany|freeEmailAddress @phone" },
      { points: 6, requires: "surpriseCharge keypadRequest" },
      { points: 4, requires: "surpriseCharge cancelByPhone", unless: "appointment" },
      {
        points: 10,
        requires:
          "chargeTheme amount objectionTheme phoneNumber|keypadRequest namedSender|techCompany|freeEmailAddress|urgency|keypadRequest",
        unless: "appointment|accountReference",
      },
      {
        points: 10,
        requires: "described chargeTheme objectionTheme ownDetailsTheme|controlTheme|keypadRequest",
      },
      {
        points: 9,
        requires:
          "surpriseCharge disownPrompt|objectionTheme phoneNumber techCompany|urgency|freeEmailAddress",
        unless: "accountReference|appointment",
      },
      { points: 8, requires: "techCompany amount disownPrompt @phone" },
      { points: 0, requires: "surpriseCharge|chargeTheme objectionTheme amount|described" },
    ],
    claim: "{This says|They say} you are being charged for something.",
    senderClaim: "{This uses|They use} the name {sender} and {says|say} you are being charged.",
    trick: "The charge is made up, to scare you into getting in touch.",
    reason: "A real charge would show on your own bank statement.",
    steps: ["Look for the charge on your own bank statement. If it isn’t there, do nothing"],
  },
  overpayment: {
    scamType: "refund",
    combinations: [
      {
        points: 11,
        requires: "returnOverpayment refundOffer|remoteAccessRequest|@unusualPayment",
        unless: "listing",
      },
      { points: 4, requires: "returnOverpayment amount" },
      {
        points: 10,
        requires:
          "surplusTheme giveBackTheme amount instantPayment|cardCodeTheme|refundOffer|controlTheme|chequeTheme|described",
      },
      { points: 9, requires: "described refundOffer surplusTheme" },
      { points: 0, requires: "surplusTheme giveBackTheme" },
    ],
    claim: "Someone says they paid you too much, or paid you by mistake.",
    trick: "Their payment is fake, but money that you send back is real.",
    reason: "A real mistake is fixed by the bank, not by you.",
    steps: ["Don’t send anything back, even if your balance looks higher", "{bankStep}"],
  },
  refund: {
    scamType: "refund",
    combinations: [
      { points: 11, requires: "refundOffer remoteAccessRequest|approvalRequest|upfrontFee" },
      {
        points: 8,
        requires: "refundOffer @link|@details|keypadRequest|installRequest|freeEmailAddress",
      },
      { points: 9, requires: "described refundOffer deviceTheme|ownDetailsTheme|controlTheme" },
      { points: 0, requires: "refundOffer" },
    ],
    claim: "{This says|They say} you are owed money.",
    senderClaim: "{This claims|They claim} to be from {sender} and {says|say} you are owed money.",
    trick: "The promise is bait to get your bank details.",
    reason: "A real refund goes back to you without any of this.",
    steps: ["Think you are owed money? Ask them, using a number from an old bill or letter"],
  },
  disconnection: {
    scamType: "utility_disconnection",
    combinations: [
      {
        points: 12,
        requires:
          "utility disconnection sameDayDeadline|@unusualPayment @payment|@details|billingProblem",
      },
      { points: 8, requires: "utility disconnection sameDayDeadline bill @phone" },
      {
        points: 6,
        requires: "utility disconnection @wrongAddress|@details|keypadRequest|instantPayment",
      },
      {
        points: 10,
        requires:
          "utility cutOffTheme sameDayDeadline|urgency|instantPayment|@wrongAddress moneyTheme|bill described|@route|unsavedNumber",
      },
      { points: 8, requires: "disconnection keypadRequest" },
      { points: 0, requires: "utility cutOffTheme" },
    ],
    claim: "{This says|They say} your supply or line is about to be cut off.",
    trick: "The threat is meant to make you pay before you can check.",
    reason: "Real suppliers write first and give you weeks to sort it out.",
    steps: ["Call your supplier on the number on an old bill"],
  },
  paymentRedirection: {
    scamType: "payment_redirection",
    combinations: [
      { points: 9, requires: "changedBankDetails urgency|avoidsContact|secrecy|freeEmailAddress" },
      { points: 4, requires: "changedBankDetails" },
      { points: 10, requires: "bankChangeTheme bill|lawyer instantPayment|paymentRequest" },
      { points: 9, requires: "described bankChangeTheme bill" },
      { points: 0, requires: "bankChangeTheme bill" },
      { points: 8, requires: "bankChangeTheme employer" },
    ],
    claim: "{This says|They say} that bank details have changed.",
    trick: "Money sent to the new account would go to a thief.",
    reason: "Thieves break into real email accounts to send requests like this.",
    steps: ["Call them on a number you already have, and ask if their details changed"],
  },
  failedPayment: {
    scamType: "account_phishing",
    combinations: [
      {
        points: 9,
        requires:
          "billingProblem @link @wrongAddress|verifyRequest|cardDetailsRequest|accountProblem|lossThreat",
      },
      { points: 5, requires: "billingProblem unverifiedLink|keypadRequest" },
    ],
    claim: "{This says|They say} that one of your payments failed.",
    senderClaim: "{This claims|They claim} to be from {sender} and {says|say} a payment failed.",
    trick: "The story is a trick to get your card details.",
    reason: "A real problem would show when you open your account yourself.",
    steps: ["{accountStep}"],
  },
  accountPhishing: {
    scamType: "account_phishing",
    combinations: [
      {
        points: 8,
        requires:
          "accountProblem|mailboxProblem|unusualActivity @link|@details|keypadRequest|attachmentPrompt",
      },
      { points: 7, requires: "verifyRequest|@details unverifiedLink" },
      {
        points: 5,
        requires: "accountProblem|mailboxProblem verifyRequest|callRequest|@wrongAddress",
      },
      { points: 5, requires: "verifyRequest|disownPrompt|@details @link" },
      {
        points: 5,
        requires: "@organization @details unexpectedContact|replyRequest|freeEmailAddress|byCall",
      },
      { points: 4, requires: "attachmentPrompt @link|verifyRequest" },
      { points: 3, requires: "secretRequest" },
      { points: 9, requires: "disownPrompt unverifiedLink" },
      { points: 0, requires: "accountProblem|mailboxProblem|verifyRequest" },
    ],
    claim: "{This says|They say} one of your accounts needs attention.",
    senderClaim: "{This claims|They claim} to be from {sender}, about your account.",
    trick: "The story is a trick to get your password or details.",
    reason: "A real problem would show when you open your account yourself.",
    steps: ["{accountStep}"],
  },
} satisfies Record<string, ScamScript>;
