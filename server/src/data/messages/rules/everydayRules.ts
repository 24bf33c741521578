import type { WordingRule } from "./wordingRule";

/** Kinds of everyday content. They also select the explanation of a Legit verdict. */
export const EVERYDAY_RULES = {
  scamWarning: {
    points: -4,
    phrases: [
      "!a|any|the scam|scams|fraud|safety warning|awareness|tip|tips|advice|reminder",
      "scam|scams alert|going-round|going-around|doing-the-rounds|circulating",
      "spot|recognize|avoid|report ..2 scam|scams",
      "would|could|can you spot",
      "messages|texts|calls|emails|scams|letters like this|these",
      "@fraudster are|may|will|often|can|might|sometimes|have-been|pretend|pose|use|try|love|want",
      "beware|wary|aware|warning|warned|warn|warns|reports ..5 scam|scams|@fraudster|fake|bogus|fraudulent|rogue|phishing",
      "protect yourself|yourselves from|against",
      "!think|thinks|if|whether|says|said|sure|worried|know|maybe|reckon|reckons|suspect|hope its|it-is|thats|this-is|these-are|they-are always? a? scam|scams !but|or",
      "talk|leaflet|poster|article|program|newsletter|piece|radio|news|presentation ..8 about|on ..3 scam|scams|fraud|@fraudster",
      "scamwatch|take-five|neighborhood-watch|trading-standards|action-fraud|scamshield",
      "reports of ..3 claiming|pretending|posing|impersonating",
      "telling|told|warned|warning|showing us|people|residents ..1 how|about ..2 they|scams|@fraudster",
      "text|email|message|call|one going about|round|around",
      "callers|people|someone|messages|texts|emails ..1 posing|pretending|impersonating",
      "!the|from police say|said",
      "police warn|warned",
      "police|banks|bank|we|officials|they will|would never do|ask ..1 this|that",
      "caution*|warn*|urge*|remind* the? public|residents|customers|people|seniors",
      "courier|romance|doorstep|impersonation|investment fraud|scam|scams",
      "heads-up|watch-out|beware|be-careful|psa|fyi ..4 got|had|received|getting a|an|this ..1 call|text|email|letter",
      "warn your|others|everyone",
      "dont let them in",
      "if anyone|someone calls|rings|phones|texts",
    ],
  },
  codeDelivery: {
    points: -2,
    phrases: [
      "code|otp|passcode|pin|password ..6 is #number",
      "code|otp|passcode #number",
      "#number is your|the ..5 code|otp|passcode|password|pin",
      "use|enter #number to|as|for",
    ],
  },
  transactionCheck: {
    points: -2,
    phrases: [
      "reply|text ..1 yes|y|1 ..8 no|n|2",
      "was it|this|that you",
      "if it|this was you",
      "did you make|attempt|try|authorize|just|use",
    ],
  },
  securityNotice: {
    points: -2,
    phrases: [
      "password ..4 changed|reset|updated",
      "reset|forgot|forgotten your|my? password",
      "new sign-in|login",
      "two-step|two-factor|passkey",
      "sign-in|login activity|attempt",
      "signed|logged you out",
    ],
  },
  appointment: {
    points: -2,
    phrases: [
      "appointment*|appt|check-up|checkup|reservation",
      "youre|you-are booked|due",
      "prescription ..4 ready",
      "visit|technician|engineer ..3 booked|tomorrow",
      "you have a|an mri|scan|x-ray|ultrasound|test|booking",
      "your ..1 shot|jab|vaccination|scan|procedure|visit is",
    ],
  },
  receipt: {
    points: -2,
    phrases: [
      "payment|order|refund|transfer|recharge|transaction ..8 received|confirmed|successful|successfully|processed|issued",
      "thanks|thank-you for your payment|order|purchase|donation",
      "credited|debited|receipt",
      "@amount spent",
    ],
  },
  bill: {
    points: 0,
    phrases: ["bill|invoice|statement|overdue|past-due|amount-due|balance-due|direct-debit"],
  },
  promotion: {
    points: -2,
    phrases: [
      "#number|#money|percent off",
      "sale|discount|coupon|promo|cashback|deals|offers|special-offer",
      "shop|order|buy|recharge|book now",
      "offer expires|ends",
      "stand a chance",
    ],
  },
  recipe: {
    points: -4,
    phrases: [
      "tbsp|tsp|tablespoon*|teaspoon*|preheat|ingredients|recipe|simmer|bake-for|bake-at",
      "cup|cups|ounces|grams of flour|sugar|butter|milk",
    ],
  },
} satisfies Record<string, WordingRule>;
