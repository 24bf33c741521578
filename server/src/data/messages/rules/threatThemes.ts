import type { WordingRule } from "./wordingRule";

/** The parts of stories about firms and officials. See THEME_RULES in signalRules.ts. */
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
      "fraud side|desk|line",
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
      "pop|stick ..3 in|into|across",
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
      "interim|shelter|temporary account",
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
      "raid",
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
} satisfies Record<string, WordingRule>;
