import type { WordingRule } from "./wordingRule";

/** The parts of stories about people. See THEME_RULES in signalRules.ts. */
export const PERSONAL_THEMES = {
  shameTheme: {
    points: 0,
    redFlag: "{It claims|They claim} to know or hold something private",
    phrases: [
      "pervert|porn|webcam|nude|nudes|naked|intimate|explicit|affair|cheating|escort*|my-girls|dirty",
      "clip|footage|recording|recorded|video|videos|photos|pictures|pics|screenshots|copies|evidence",
      "hiding|secret|secrets|browsing-history|spyware",
      "video call|chat",

      "filmed|naughty|your-camera|hacker",
      "remember this password",
      "my old password",
      "photos|pictures i shouldnt",
    ],
  },
  audienceTheme: {
    points: 0,
    phrases: [
      "your|my ..1 wife|husband|family|friends|contacts|coworkers|colleagues|boss|employer|work|cousins|followers|relatives|church|house|address",
      "the neighbors|internet|newspapers",
      "youtube|whole-school|everyone|social-media",
    ],
  },
  ultimatumTheme: {
    points: 0,
    redFlag: "{It demands|They demand} money to leave you alone",
    phrases: [
      "or they|she|he|i|ill|hell|theyll|my|everyone|it|else ..3 get|gets|see|sees|send|post|share|come|goes|know|knows|find|tell|show",
      "otherwise|or-else|silence|keep-quiet|stay-quiet|disappear*|go-public|go-viral|consequences",
      "i|ill|hell|we will? delete|destroy|erase|leak|expose|publish",
      "unless i|you pay|send",
      "pay ..6 delete",
      "uploading",
      "police unless",
      "or we|i ..1 visit",
    ],
  },
  distressTheme: {
    points: 0,
    redFlag: "{It says|They say} someone you love is in sudden trouble",
    phrases: [
      "crying|sobbing|screaming|tears|hysterical|messed-up|in-trouble|accident|crash*|rear-ended|dui",
      "arrested|caught|jail|custody|cell|police-station|bail|bondsman|get-him-out|get-her-out|kidnap*",
      "smash|hospital|bond|judge|lawyer|attorney|robbed|mugged",
      "prison|knocked-down|shouting|help-me|gag-order",
      "locked-up",
    ],
  },
  phoneTroubleTheme: {
    points: 0,
    redFlag: "It doesn’t come from their usual phone",
    phrases: [
      "on|using|use|from this one|for-now|number|phone",
      "old|other one|phone|number|sim",
      "new|replacement|temporary|spare ..1 phone|number|sim|one",
      "phone|phones|mobile went|fell|got|is|has|wont|isnt",
      "phone|apple|repair shop|store",
    ],
  },
  busyTheme: {
    points: 0,
    redFlag: "There is an excuse for not talking",
    phrases: [
      "tied-up|stuck-in|back-to-back|no-calls|laryngitis|travelling|traveling|boarding|in-surgery",
      "cant|cannot|unable-to phone|talk|call|speak|get-away|get-out|step-out|do-it-myself",
      "email|text is best",
      "in a|an ..1 meeting|conference|session",
      "about to go into|in",
      "going into a",
      "only texts",
      "in meeting",
    ],
  },
  errandTheme: {
    points: 0,
    redFlag: "It asks you to buy or sort out something for them",
    phrases: [
      "favor|errand|quick-request|sorry-to-bother|are-you-free|are-you-around|are-you-available|got-a-minute|have-a-moment",
      "need someone|you to",
      "would you mind",
      "how close|near|far are you",
      "got a sec|second|moment|min",
      "need something ..1 handled|done|sorted",
      "confidential matter",
    ],
  },
  cardCodeTheme: {
    points: 0,
    redFlag: "{It wants|They want} gift cards or the numbers on them",
    phrases: [
      "@giftCard|e-card*|ecard*|steam|scratch*|peel",
      "get|buy|bought|got some|the|more? cards",
      "photo*|picture*|pics of each|them|the-back|the-backs",
      "#number x @amount",
      "photograph ..3 codes",
    ],
  },
  repaymentTheme: {
    points: 0,
    redFlag: "You are asked to pay now and be paid back later",
    phrases: [
      "pay|get|give|send you|it ..1 back",
      "settle|square up",
      "reimburse*|reimbursement|expense|repay|refund-you",
    ],
  },
  discretionTheme: {
    points: 0,
    phrases: [
      "quietly|discreet|discreetly|discretion|surprise|confidential|confidentially|private|privately",
    ],
  },
  codeTheme: {
    points: 0,
    phrases: [
      "@code|the-numbers|those-numbers|the-digits|digit|verification|pin",
      "read him|her|them the number",
      "number to my|your phone|mobile|cell",
    ],
  },
  arrivalTheme: {
    points: 0,
    phrases: [
      "text|message|sms|code|it|one ..2 come|comes|came|coming|arrive*|pop*",
      "get|got|receive|send|sent|sending ..2 text|message|sms|code",
      "had|have|get|got ..6 by text|sms",
      "sent|send|sending a number",
    ],
  },
  passOnTheme: {
    points: 0,
    redFlag: "{It asks|They ask} you to pass on a code or number",
    phrases: [
      "send|forward|read|tell|give|share|pass me|him|her|them|back|out|fast|quickly|over",
      "say|read|repeat|send|forward|want*|need* the|those|that ..2 numbers|digits|code",
      "let me|us have|know it",
      "asking|asked|wants|wanted ..2 to tell|read|share|give|send",
      "send the codes",
      "call out the",
      "photograph|photo ..3 codes",
      "fire|ping|shoot|flick it|them over|back|across",
    ],
  },
  tradeTheme: {
    points: 0,
    redFlag: "They turned up and found work that you didn’t ask for",
    phrases: [
      "noticed|spotted|passing|pulled-up|next-door|next-doors|in-your-area|in-the-area|left-over|leftover",
      "free survey|inspection|check|assessment",
      "lads|fellas|fella|blokes|two-men|some-men|roof-men|van|truck",
    ],
  },
  hardSellTheme: {
    points: 0,
    redFlag: "They want money before you have had time to think",
    phrases: [
      "cash|deposit|up-front|upfront|half|materials|today-only|right-now|cooling-off|gone-up|now-its",
      "to the bank",
    ],
  },
} satisfies Record<string, WordingRule>;
