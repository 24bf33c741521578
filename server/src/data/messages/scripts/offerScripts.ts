import type { ScamScript } from "./scamScript";

/** Scams that promise money, work or a bargain. */
export const OFFER_SCRIPTS = {
  moneyRecovery: {
    scamType: "money_recovery",
    combinations: [
      { points: 12, requires: "lostMoneyFound upfrontFee|remoteAccessRequest|secretRequest" },
      { points: 5, requires: "lostMoneyFound @payment|@details|@route|unexpectedContact" },
      {
        points: 12,
        requires:
          "lossTheme recoveryTheme feeTheme|controlTheme|ownDetailsTheme|upfrontFee moneyTheme|described",
      },
      { points: 10, requires: "lossTheme recoveryTheme @route|byMessage" },
      { points: 0, requires: "lossTheme recoveryTheme" },
    ],
    claim: "Someone says they can get back money that you lost.",
    trick: "They would take a fee and bring nothing back.",
    reason: "Real help from a bank or the police is always free.",
    steps: ["Only your bank or the police can help get money back, and they don’t charge"],
  },
  prize: {
    scamType: "prize",
    combinations: [
      { points: 11, requires: "prize @payment|@details|neverEntered|premiumRate" },
      { points: 6, requires: "prize @route|replyRequest|largeSum|secrecy" },
      {
        points: 10,
        requires: "winTheme feeTheme|ownDetailsTheme amount|described claimTheme|described|prize",
      },
      { points: 8, requires: "winTheme claimTheme @route" },
      { points: 0, requires: "prize|winTheme" },
    ],
    claim: "{This says|They say} you have won a prize.",
    trick: "The prize is bait to get your money or details.",
    reason: "A real prize costs nothing and comes from a draw that you entered.",
    steps: ["Never pay or give bank details to get a prize"],
  },
  fortune: {
    scamType: "advance_fee",
    combinations: [
      { points: 12, requires: "fortune proposedSplit|upfrontFee largeSum|amount" },
      {
        points: 8,
        requires:
          "fortune largeSum|amount secrecy|falseAssurance|freeEmailAddress|genericGreeting|@details",
      },
      { points: 6, requires: "fortune largeSum lawyer|bank|replyRequest|charity" },
      { points: 6, requires: "largeSum proposedSplit|upfrontFee" },
      { points: 12, requires: "deathTheme heirTheme largeSum" },
      { points: 9, requires: "heirTheme largeSum", unless: "scamWarning" },
      { points: 6, requires: "fortune largeSum" },
      { points: 0, requires: "fortune|deathTheme largeSum|heirTheme" },
    ],
    claim: "A stranger says that a large sum of money could be yours.",
    trick: "There is no money, only one fee after another.",
    reason: "Real fortunes are not offered to strangers.",
    steps: ["Don’t send any fee, ID or bank details"],
  },
  taskJob: {
    scamType: "job",
    combinations: [
      {
        points: 11,
        requires: "onlineTasks blockedWithdrawal|easyMoney|jobOffer|@payment|chatAppRequest",
      },
      { points: 8, requires: "jobOffer upfrontFee|forwardMoney|@unusualPayment" },
      { points: 7, requires: "jobOffer easyMoney" },
      { points: 6, requires: "jobOffer chatAppRequest" },
      { points: 5, requires: "easyMoney @route|replyRequest" },
      { points: 10, requires: "workTheme effortlessTheme amount" },
      { points: 10, requires: "workTheme chequeTheme surplusTheme|giveBackTheme" },
      { points: 7, requires: "workTheme @payment effortlessTheme|upfrontFee" },
      { points: 0, requires: "jobOffer|workTheme amount|effortlessTheme" },
    ],
    claim: "{This offers|They offer} easy work for good pay.",
    trick: "Jobs like this end with you paying in, and the wages never come.",
    reason: "A real employer interviews you and never asks you for money.",
    steps: ["Never pay to start work or to unlock your wages"],
  },
  investment: {
    scamType: "investment",
    combinations: [
      { points: 9, requires: "investment guaranteedReturn|blockedWithdrawal" },
      { points: 9, requires: "investment onlineAcquaintance|sweetheart investmentPitch|@payment" },
      {
        points: 6,
        requires: "investmentPitch @route|@payment|falseAssurance|urgency|replyRequest|amount",
      },
      {
        points: 5,
        requires:
          "investment falseAssurance|chatAppRequest|unexpectedContact|cryptoPayment amount|urgency",
      },
      { points: 3, requires: "guaranteedReturn|blockedWithdrawal" },
      {
        points: 10,
        requires:
          "investment gainTheme|investmentPitch exclusiveTheme|courtshipTheme|falseAssurance buyInTheme|upfrontFee|amount",
      },
      { points: 8, requires: "investment thirdPartyPayee" },
      { points: 0, requires: "investment gainTheme|exclusiveTheme|investmentPitch" },
    ],
    claim: "{This offers|They offer} a way to grow your money fast.",
    trick: "The profits are fake, and money that you put in won’t come back.",
    reason: "Honest firms don’t promise easy profits.",
    steps: [
      "Don’t put in any money, even a small amount",
      "Talk to your bank or an adviser that you chose yourself",
    ],
  },
  loan: {
    scamType: "loan",
    combinations: [
      { points: 11, requires: "loanOffer upfrontFee|@unusualPayment" },
      {
        points: 6,
        requires: "loanOffer noCreditCheck|keypadRequest|chatAppRequest|riskyLink|@details",
      },
      { points: 6, requires: "loanOffer urgency @route" },
      { points: 0, requires: "loanOffer" },
    ],
    claim: "{This offers|They offer} you a loan or help with debt.",
    trick: "They would take a fee or your details, and no help would come.",
    reason: "Real lenders check you first and don’t ask for money up front.",
    steps: ["Need a loan or debt help? Ask your own bank or a free debt advice service"],
  },
  marketplace: {
    scamType: "marketplace",
    combinations: [
      { points: 11, requires: "listing fakePaymentNotice|returnOverpayment|forwardMoney" },
      { points: 9, requires: "listing sightUnseen @payment|instantPayment|avoidsContact|@details" },
      {
        points: 5,
        requires: "listing avoidsContact|@unusualPayment|upfrontFee paymentRequest|instantPayment",
      },
      { points: 2, requires: "fakePaymentNotice" },
      {
        points: 11,
        requires:
          "listing|saleTheme paymentHoldTheme|chequeTheme surplusTheme|giveBackTheme|feeTheme",
      },
      {
        points: 10,
        requires:
          "listing distanceTheme|avoidsContact|sightUnseen reserveTheme|instantPayment moneyTheme",
      },
      { points: 10, requires: "paymentHoldTheme surplusTheme|giveBackTheme instantPayment" },
      { points: 8, requires: "listing paymentHoldTheme" },
      { points: 0, requires: "listing saleTheme|instantPayment|distanceTheme|reserveTheme" },
      { points: 4, requires: "listing unverifiedLink", unless: "promotion|senderNamedLink|amount" },
    ],
    claim: "Someone wants to buy, sell or rent without meeting you.",
    trick: "You would pay first, and then they would vanish.",
    reason: "In an honest deal, you can see the goods or the money first.",
    steps: [
      "Deal only in person, or pay through the site’s own checkout",
      "Selling? Trust only money that shows in your own bank account",
    ],
  },
  moneyMule: {
    scamType: "other",
    combinations: [{ points: 4, requires: "forwardMoney" }],
    claim: "Someone wants to send you money to pass on.",
    trick: "The money is fake or stolen, and you would be left to repay it.",
    reason: "That money is often fake or stolen, and you could be left to repay it.",
    steps: ["Don’t let anyone use your bank account", "{bankStep}"],
  },
  freeGift: {
    scamType: "fake_offer",
    combinations: [
      { points: 11, requires: "expiringPoints @wrongAddress" },
      { points: 6, requires: "expiringPoints @link" },
      { points: 7, requires: "freeGift @wrongAddress|upfrontFee|@details|keypadRequest" },
      { points: 5, requires: "freeGift unverifiedLink" },
      { points: 0, requires: "freeGift|expiringPoints" },
    ],
    claim: "{This says|They say} there is a gift or reward for you.",
    senderClaim: "{This uses|They use} the name {sender} to offer you a reward.",
    trick: "The reward is bait to get your card details.",
    reason: "Real rewards show up in your own account.",
    steps: ["Look for the offer in the company’s own app or shop"],
  },
  coldOffer: {
    scamType: "fake_offer",
    combinations: [
      {
        points: 7,
        requires:
          "coldOffer @details|unverifiedLink|keypadRequest|replyRequest|unexpectedContact|upfrontFee",
      },
      { points: 5, requires: "coldOffer urgency @phone|@payment" },
      { points: 5, requires: "premiumRate @phone|replyRequest" },
      { points: 0, requires: "coldOffer|premiumRate" },
    ],
    claim: "{This pushes|They push} a deal or a claim that you didn’t ask about.",
    trick: "The offer is bait to get your money or details.",
    reason: "Honest firms don’t sell this way.",
    steps: ["If you want it, go to a firm that you chose yourself"],
  },
} satisfies Record<string, ScamScript>;
