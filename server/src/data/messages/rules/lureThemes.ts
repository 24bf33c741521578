import type { WordingRule } from "./wordingRule";

/** The parts of stories that tempt. See THEME_RULES in signalRules.ts. */
export const LURE_THEMES = {
  feeTheme: {
    points: 0,
    redFlag: "There is something to pay before you get anything",
    phrases: [
      "@fee|commission|stamp-duty|certificate|for-release|money-order|wiring",
      "paid|pay|send first",
    ],
  },
  winTheme: {
    points: 0,
    redFlag: "{It says|They say} you have won or been picked for something",
    phrases: [
      "won|winner|winners|winning|winnings|prize|prizes|award|awarded|jackpot|lottery|lotto|loteria|sweepstake*|giveaway",
      "mega-millions|powerball|euromillions|clearing-house|lucky-draw|drawing",
      "the-grant|a-grant|empowerment-grant|government-grant|your-name-on-the-list",
      "awards|prize-patrol",
    ],
  },
  claimTheme: {
    points: 0,
    phrases: [
      "claim*|release*|register|return-with|collect|disbursement|vault|claims-agent|recipient",
      "lucky-numbers|your-agent|participants",
      "grant",
    ],
  },
  deathTheme: {
    points: 0,
    phrases: [
      "died|deceased|passed-away|the-late|my-late|death|demise|widow|cancer|terminal|dying|killed",
      "estate|inheritance|inherit*|without-a-will|legacy",
    ],
  },
  heirTheme: {
    points: 0,
    redFlag: "A stranger offers you a share of a fortune",
    phrases: [
      "heir*|kin|beneficiary|relative|surname|last-name|entrust|unclaimed|comes-forward|your-consent",
      "take|get|keep half",
      "god-fearing|partnership|cooperation|orphans|less-privileged|split",
      "diplomat|compensation-unit|compensation-fund|atm-card|successor",
      "adding|add your name",
      "locate|trace ..1 family|relatives",
    ],
  },
  gainTheme: {
    points: 0,
    redFlag: "{It talks|They talk} up big or quick profits",
    phrases: [
      "profit*|returns|gains|yield|doubled|tripled|payout*|millionaire|financial-freedom|passive",
      "fixed|secured|green|corporate ..1 bond|bonds|income",
      "screen|app|dashboard|account|balance says|shows|showing",
      "picks|signal|signals|tip|tips|when-to-buy|our-future|grown|gone-up",
      "#number in #number days",
      "ten-times|cash-back",
      "made @amount last|this|in",
      "pays ..4 @amount a|per day|week|month",
      "i cleared|made|earned|withdrew @amount",
    ],
  },
  exclusiveTheme: {
    points: 0,
    redFlag: "{It offers|They offer} a special deal through a personal contact",
    phrases: [
      "vip|allocation|quota|institutional|pre-ipo|insider|exclusive|invitation|reserved|members",
      "account-manager|mentor|prof|professor|coach|uncle|aunt|taught|teach|show-you|analyst|assistant",
      "uncles|aunts",
      "kept|set|put ..2 aside for you",
    ],
  },
  buyInTheme: {
    points: 0,
    redFlag: "{It wants|They want} you to put money in",
    phrases: [
      "put|putting|pay|paid in|more",
      "start|started|begin with",
      "deposit|funded|min|minimum|top-up|recharge|prepaid|funds-go",
    ],
  },
  workTheme: {
    points: 0,
    phrases: [
      "job|jobs|hired|hiring|staffing|recruiter|recruit*|position|role|vacancy|employer|salary",
      "data-entry|task|tasks|mission|missions|earn*|part-time|side-hustle|wages",
      "get paid",
    ],
  },
  effortlessTheme: {
    points: 0,
    redFlag: "{It promises|They promise} pay for very little work",
    phrases: [
      "from your|my phone|home",
      "#number min|minutes|hour|hours a|per day",
      "paid|pay|settled same-day|daily|instantly",
      "5|five star|stars",
      "ranking*|ratings|merchants|likes|no-video|no-interview|simple|spare-time|just-by-chatting",
      "without an interview",
    ],
  },
  chequeTheme: {
    points: 0,
    redFlag: "They send a cheque, and want part of it spent or passed on",
    phrases: [
      "sent|send|sending|emailed|mailed|mail|enclosed|cashiers|certified ..2 check|cheque",
      "check|cheque ..2 print|deposit",
      "deposit ..2 check|cheque",
    ],
  },
  surplusTheme: {
    points: 0,
    redFlag: "{It says|They say} you got too much money",
    phrases: [
      "by-mistake|by-accident|accidentally|too-much|overpaid|the-extra|the-difference|the-rest|instead-of",
      "more than i|we|you|the|he|she",
      "i typed|entered|put",
      "had to add",
      "their|his|her|our supplier|vendor|mover*|shipper|agent|transport",
      "the remainder|balance",
      "sent #number|@amount more|extra",
      "wrong person",
      "meant to refund|send|pay",
    ],
  },
  giveBackTheme: {
    points: 0,
    redFlag: "{It wants|They want} you to send money back or pass it on",
    phrases: [
      "give|send|pay|transfer|wire|zelle|mail ..2 back|over|on",
      "please return",
      "make|put it right",
      "refund me|him|her|them|us",
    ],
  },
  saleTheme: {
    points: 0,
    phrases: [
      "grab|collect|pick|take|buy it|them|her|him",
      "courier|pet-taxi|shipping|postage|pickup",
    ],
  },
  paymentHoldTheme: {
    points: 0,
    redFlag: "{It says|They say} their payment is stuck until you act",
    phrases: [
      "check your junk|spam|email",
      "account ..2 limit|limited",
      "then ..3 clears|released|goes-through",
      "business account",
      "business user",
      "says pending",
      "link ..7 to receive",
    ],
  },
  distanceTheme: {
    points: 0,
    redFlag: "There is a reason why you can’t meet",
    phrases: [
      "moved|relocated|posted|stationed|transferred|working|deployed to|in|away|overseas|abroad",
      "overseas|abroad|out-here|out-there|offshore|airport|visa|customs|command|mission|the-base",
      "viewing|viewings ..1 tricky|difficult|impossible|not|isnt|arent",
      "deploy*|army|navy|military",
    ],
  },
  reserveTheme: {
    points: 0,
    redFlag: "You are pushed to pay before someone else does",
    phrases: [
      "secure*|hold|holds|reserve* it|her|him|them|the|your",
      "another|other|lots-of family|families|people|buyer*|couple|interest|applicants",
      "first and last",
      "holding deposit|fee",
      "first to send|pay",
    ],
  },
  courtshipTheme: {
    points: 0,
    redFlag: "You seem to know this person only from afar",
    phrases: [
      "been|weve writing|talking|chatting|messaging|texting|talked|chatted|spoken ..7 months|weeks|year|every-day|every-night|since",
      "handsome|gorgeous|beautiful|widower|our-future|our-life-together|sweetie|dating",
    ],
  },
  lossTheme: {
    points: 0,
    phrases: [
      "lost|scammed|conned|defrauded|swindled|stolen|got-done|taken-from-you|victim*|losses|ripped-off",
      "fraud|scam ..2 restitution|compensation|refund",
      "funds|money you sent|paid|invested",
      "took my money",
      "in liquidation",
      "took|stole my|your savings|money|pension",
    ],
  },
  recoveryTheme: {
    points: 0,
    redFlag: "{It offers|They offer} to get back money that you lost",
    phrases: [
      "recover*|recovery|restitution|retrieve*|traced|tracing|forensic*|chargeback|payout|compensation",
      "get|have|bring|getting it|@money|my-money|your-money|them ..1 back",
      "found|caught|located|frozen it|them|the-money|my-money|your-money",
      "got ..2 money|funds back",
      "repatriate",
      "class-action|set-aside|claims-bureau",
      "arrested|caught the people|gang|men",
    ],
  },
  apologyTheme: {
    points: 0,
    phrases: [
      "sorry|apologies|apologize|embarrassing|oops|pardon|forgive|my-mistake|disturb*|bother*",
      "oh no",
    ],
  },
  mixUpTheme: {
    points: 0,
    redFlag: "A stranger writes as if by mistake",
    phrases: [
      "wrong number|person|digit|contact",
      "written|wrote|saved|typed|stored|copied|gave ..4 wrong|incorrectly",
      "thought this|you was|were",
      "who is this",
      "have|got it wrong",
      "still your number",
      "text*|messaged me by accident|mistake",
    ],
  },
  flatteryTheme: {
    points: 0,
    redFlag: "A stranger flatters you and keeps the chat going",
    phrases: [
      "youre|you-are|you-seem|you-sound|being|such-a ..2 kind|nice|polite|gracious|friendly|sweet|understanding|gentleman",
      "do you live",
      "and|about you",
      "supposed|meant to meet",
    ],
  },
  bankChangeTheme: {
    points: 0,
    redFlag: "{It gives|They give} new bank details to pay into",
    phrases: [
      "new|different|another|changed|switched|updated ..1 bank|banks|account",
      "saved|old|previous|usual|existing payee|details",
      "bank|banks|details|account has|have? changed",
    ],
  },
  causeTheme: {
    points: 0,
    phrases: [
      "collecting|raising|collection|appeal ..1 for",
      "veterans|firemen|firefighters|orphans|pledge",
      "earthquake|bushfire|wildfire|hurricane|flood-victims",
    ],
  },
  ownDetailsTheme: {
    points: 0,
    redFlag: "{It wants|They want} your card or personal details",
    phrases: [
      "@cardDetails|@identityDetails|@secret",
      "my|a card|bank-card|debit-card|credit-card",
      "check|confirm|read|verify ..2 number|details",
      "online banking",
    ],
  },
} satisfies Record<string, WordingRule>;
