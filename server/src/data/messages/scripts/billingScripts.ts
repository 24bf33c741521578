import type { ScamScript } from "./scamScript";

/** Scams about a bill, a refund or an account. */
export const BILLING_SCRIPTS = {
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
