import type { WordingRule } from "./wordingRule";

/** The parts of stories that frighten. See THEME_RULES in signalRules.ts. */
export const THREAT_THEMES = {
  moneyTheme: {
    points: 0,
    phrases: [
      "@amount|@money|@crypto|@giftCard|@paymentApp",
      "pay|paying|paid|payment|fee|fees|deposit|transfer|wire|wiring|cheque|bail|invoice|rent|price",
      "payments|transfers|super|pension|retirement",
    ],
  },
  contactTheme: {
    points: 0,
    phrases: [
      "rang|rung|rings|phoned|phones|called|calls|caller|calling|ringing|texted|emailed|messaged|wrote",
      "he|she|they|it|man|woman|lady|voice|message|text|email|letter says|said|told|tells|wants|want|wanted|needs|need|asked|asking|saying|telling",
      "hes|shes|theyre|is|are saying|telling|asking|wanting",
      "text|email|message|letter|call|voicemail|pop-up from|saying|came|about|that",
      "man|woman|lady|girl|guy|chap|fellow|fella|bloke|someone|somebody|gentleman from",
    ],
  },
  officialTheme: {
    points: 0,
    phrases: [
      "agent|officer|guard|investigator|official|case-handler|case-number|badge|authorities|regulator",
      "security|fraud|head|legal|compliance section|team|department|office|people|division|unit",
      "revenue|customs|bailiff*|ftc|fca|asic|rbi|mas|commissioner|enforcement",
    ],
  },
  theftTheme: {
    points: 0,
    redFlag: "{It says|They say} your money or account is in danger",
    phrases: [
      "crook*|hacker*|hacked|thief|thieves|criminal*|fraud|fraudulent|stolen|stealing|steal|cloned",
      "drain*|emptied|emptying|exposed|compromised|breach*|at-risk|in-danger|unsafe|tampered|targeted",
      "protect*|safeguard*|safe|secure|inside-job|counterfeit|forged|copy-of-my",
      "dud|under-review|suspicious|added-themselves|got-at",
      "is in my account",
      "suspect",
    ],
  },
  transferTheme: {
    points: 0,
    redFlag: "{It wants|They want} you to move or hand over money",
    phrases: [
      "move|moving|transfer|transferring|withdraw|withdrawing|shift|lift|wire|convert|liquidate",
      "take|draw|get ..2 out",
      "put|park|place|send|deposit|feed it|them|everything|@money|@amount ..1 in|into|to",
      "hand ..2 over",
      "send everything|it-all|the-lot",
      "transfers",
      "surrender",
      "sending the balance",
    ],
  },
  destinationTheme: {
    points: 0,
    phrases: [
      "new|different|another|other|replacement|separate|special|government|federal|their ..1 account|bsb|wallet|machine|locker",
      "courier|plain-clothes|kiosk|atm|gold|bullion|serial-numbers",
      "account|details|number he|she|they gave|give|sent|read",
      "audit|escrow|holding|reserve|protected|safe|secure account",
      "fresh|new one|account",
      "secure holding",
      "new vault",
      "deposit ..4 machine",
    ],
  },
  lawTheme: {
    points: 0,
    redFlag: "{It scares|They scare} you with talk of the law",
    phrases: [
      "arrest*|warrant*|jail|prison|custody|deport*|prosecute*|lawsuit|sued|summons|handcuffs|lien",
      "bailiff*|seize*|seizure|garnish*|laundering|trafficking|narcotics|illegal|underpaid|evasion",
      "levy your|my",
      "distraint",
      "audited",
      "be removed|deported",
    ],
  },
  todayTheme: {
    points: 0,
    phrases: [
      "today|tonight|now|quick|quickly|fast|hurry|rush|this-morning|this-afternoon|straight-away",
      "by|before|at noon|two|three|four|five|six|lunchtime|closing",
    ],
  },
  deviceTheme: {
    points: 0,
    phrases: [
      "computer|pc|laptop|ipad|tablet|router|modem|internet|broadband|wifi|ip|printer|pop-up|popup|mac",
    ],
  },
  faultTheme: {
    points: 0,
    redFlag: "{It claims|They claim} something is wrong with your device or internet",
    phrases: [
      "virus|viruses|hack*|hacker*|infect*|malware|spyware|trojan|firewall|errors|compromised|breach*",
      "beeping|siren|alarm|froze|frozen|locked|blocked|slow|foreign|other-people|illegal|warning|expired",
    ],
  },
  controlTheme: {
    points: 0,
    redFlag: "{It wants|They want} you to follow their steps on your device",
    phrases: [
      "type|typed|typing|download*|install*|remote|remotely|log-in|logged-in|log-on|talk-me-through",
      "go|get|sit|turn|switch to|on|onto|into|at the|my computer|laptop|pc",
      "put an|the|this app|program",
      "showed me",
    ],
  },
  cutOffTheme: {
    points: 0,
    redFlag: "{It threatens|They threaten} to cut you off",
    phrases: [
      "cut|cutting|disconnect*|disconnection|shutoff|shut-off|terminate*|switch*-off|turn*-off|go-off",
      "pull|remove|take ..1 meter",
      "lose|without ..1 power|service|supply|heat|number|line",
      "supply|power|service ..4 stops|stop|ends",
      "keep it on",
      "cap the gas",
      "goes off",
      "truck|technician|crew ..4 minutes away",
    ],
  },
  chargeTheme: {
    points: 0,
    phrases: [
      "invoice|receipt|order|ordered|purchase*|renew*|renewal|subscription|membership|charge*|debit*",
      "you sent|paid",
      "prime|term|billed|transaction",
    ],
  },
  objectionTheme: {
    points: 0,
    redFlag: "You are told to get in touch to stop a charge",
    phrases: [
      "cancel|cancelling|canceling|cancellation|dispute|refund|stop-it|stop-this|reverse|unauthorized|resolution",
      "dont|not|didnt recognize|authorize|order|want",
      "changed your mind",
      "reversal",
      "not|didnt approve",
    ],
  },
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
    ],
  },
  arrivalTheme: {
    points: 0,
    phrases: [
      "text|message|sms|code|it|one ..2 come|comes|came|coming|arrive*|pop*",
      "get|got|receive|send|sent|sending ..2 text|message|sms|code",
      "had|have|get|got ..6 by text|sms",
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
