import type { WordingRule } from "./wordingRule";

/** Who does it claim to be? A claim is harmless alone, and counts through the scam scripts. */
export const SENDER_RULES = {
  bank: {
    points: 0,
    phrases: [
      "bank|banks|banking|netbanking|netbank|chase|barclays|natwest|lloyds|hsbc|santander|westpac|anz|commbank|revolut|credit-union|building-society|mastercard|federal-reserve",
      "fraud team|department|dept|squad|unit|prevention|desk|people|officer|specialist|alert|center",
      "debit|credit|atm|visa card",
      "checking|savings|current account",
    ],
  },
  taxOffice: {
    points: 0,
    phrases: [
      "irs|hmrc|ato|cra|iras|ird|sars|taxman|taxpayer|tax-payer|incometax|inland-revenue",
      "tax|taxation|revenue office|department|agency|authority|service|people|man|commissioners",
      "income|back|unpaid|outstanding|overdue|overpaid|owe|owed|council tax|taxes",
      "tax refund|rebate|return|debt|bill|fraud|evasion|arrears|credit|repayment",
      "from the revenue|tax",
      "tax resolution|enforcement|processing",
      "revenue canada",
      "tax board",
    ],
  },
  government: {
    points: 0,
    phrases: [
      "government|govt|gov|federal|ministry|embassy|consulate|immigration|home-office|treasury",
      "social-security|medicare|medicaid|centrelink|mygov|dwp|dvla|dmv|nhs|hse|singpass|cpf|trai",
      "service-canada|services-australia|social-welfare|tv-licensing|tv-license|border-force|nzta",
      "department of|for",
      "border protection|services|agency",
      "pension|pensions|benefits|passport office|service|department",
    ],
  },
  police: {
    points: 0,
    phrases: [
      "police|policeman|policewoman|sheriff*|deputy|detective|sergeant|constable|inspector|marshal*",
      "fbi|dea|cbi|interpol|europol|rcmp|garda|gardai|guards|scotland-yard|homeland-security|narcotics",
      "crime|cyber|cybercrime|enforcement agency|branch|office|unit|cell|bureau|directorate|division",
      "court|courthouse|magistrate|prosecutor|law-enforcement|jury|customs-officer",
    ],
  },
  techCompany: {
    points: 0,
    phrases: [
      "microsoft|windows|norton|mcafee|geek-squad|geeksquad|antivirus|anti-virus|lifelock|icloud",
      "tech|technical|apple|computer|it support|department|helpdesk|help-desk|security",
      "internet|broadband|phone provider|company|people",
      "openreach|nbn|bt|telstra|spark|eir|comcast|xfinity|singtel|talktalk|virgin-media",
      "apple|google called|rang|phoned",
    ],
  },
  utility: {
    points: 0,
    phrases: [
      "electric|electricity|hydro|utility|utilities|energy|landline|broadband|meter",
      "power|gas|water company|supply|service|bill|board|account|connection|will",
      "your|my|our|the power|gas|water",
      "water|gas|power|electric people|man|men|crowd",
      "your light|lights ..3 cut|off",
      "con-ed",
      "supply to your",
    ],
  },
  relative: {
    points: 0,
    phrases: [
      "@parent",
      "its|this-is|it-was|he-was|she-was your|my ..1 @youngRelative|child|eldest|youngest|oldest",
      "its me",
      "guess who",
      "my|our|your @youngRelative",
      "its your @youngRelative",
    ],
  },
  employer: {
    points: 0,
    phrases: [
      "boss|ceo|cfo|md|director|principal|headteacher|pastor|vicar|priest|reverend|rabbi|chairman",
      "my|our manager|supervisor|minister",
      "in|into ..2 meeting|meetings|conference|session|webinar",
      "reimburse*|expense-it|payroll",
      "the|our|a staff|team|employees|client|clients",
      "rev|diocese|parishioners|congregation|head-teacher|dean|president",
      "staff recognition|appreciation|rewards",
      "for expenses",
    ],
  },
  lawyer: {
    points: 0,
    phrases: ["lawyer|attorney|solicitor*|barrister*|law-firm|public-defender|esq|notary|chambers"],
  },
  charity: {
    points: 0,
    phrases: [
      "charity|donate|donation*|fundraiser|fundraising|orphan*|orphanage|relief-fund|appeal-fund",
      "earthquake|flood|hurricane|wildfire|bushfire|war|disaster victims|relief|appeal|survivors",
    ],
  },
  sweetheart: {
    points: 0,
    phrases: [
      "sweetheart|darling|honey|babe|baby|soulmate|beloved|dearest|fiance|fiancee",
      "my love|queen|king|angel|heart|dear",
      "love you|me",
      "loves me",
      "be together",
      "marry me|you",
    ],
  },
  onlineAcquaintance: {
    points: 3,
    redFlag: "You have not met this person face to face",
    phrases: [
      "met|know|talking|chatting|writing|messaging|speaking|seeing|friend|friends|matched ..6 online|on-facebook|on-instagram|on-the-internet|on-tinder|on-match|on-hinge|on-bumble|words-with-friends",
      "dating site|app|website|profile",
      "never|havent|not actually|yet|even? met",
      "finally|at-last meet|be-together|hold-you|see-you|be-with-you",
      "meet|together|hold-you ..2 at-last|first-time",
      "oil-rig|the-rig|offshore-platform|peacekeeping|deployed-in|deployed-to|on-deployment|commanding-officer|leave-papers|leave-request",
      "surgeon|doctor|soldier|engineer|general|colonel|captain ..4 syria|yemen|afghanistan|iraq|overseas|abroad|un|united-nations|ship",
      "fly|flight|ticket|visa ..3 see-you|see-me|to-you|visit-me|be-with-you|be-with-me",
      "want ..3 come to you",
      "online|internet girlfriend|boyfriend|friend|partner|fiance",
      "the rigs",
    ],
  },
  doorstepCaller: {
    points: 0,
    phrases: [
      "man|men|woman|lady|lad|lads|fellow|fellows|fella|chap|guy|guys|bloke*|someone|somebody|people|they|he|girl ..6 at|to|on the|my|our front? door|doorstep|house|gate",
      "knocked-on|knocked-at|knocked-and|knocked-saying|knocking-on|door-to-door|rang-the-bell|rang-the-doorbell|cold-caller",
      "turned-up|showed-up|pulled-up|came-round|came-by|stopped ..4 van|truck|ute|pickup|ladder*",
      "men|man|lads|guys|fellow* in|with a ..1 van|truck|ute|pickup",
      "working|passing|job ..2 in-the-area|in-your-area|down-the-road|up-the-road|down-the-street|in-the-neighborhood",
      "man|men|woman|lady|someone|somebody|people ..3 on the|my porch|step",
      "came-by|came-round|came-around|called-round|called-in|stopped-by|turned-up ..2 offering|saying|selling|asking|and-said",
      "in your neighborhood|area|street today|this-week",
      "selling ..3 from a van|truck",
      "came ..1 to read|check|inspect|fix|repair|fit|install ..3 meter|boiler|roof|drains|alarm",
    ],
  },
  unexpectedContact: {
    points: 2,
    redFlag: "They got in touch out of the blue",
    phrases: [
      "out-of-the-blue|out-of-nowhere|cold-call*|robocall",
      "said|says|saying|claim*|told-me he|she|they|it was|were|is|are calling|ringing? from|with",
      "said|says|saying|claim* hes|shes|theyre|its calling|ringing? from|with",
      "claim* to be",
      "recorded|automated|robot|computer voice|call",
      "a recording|recorded-message",
      "number|someone|somebody|man|woman i dont|didnt|do-not know|recognize",
      "unknown|withheld|strange|foreign number|caller|sender",
      "not in your contacts|contact-list",
      "not a contact",
    ],
  },
  genericGreeting: {
    points: 1,
    redFlag: "It doesn’t use your name",
    isQuoted: true,
    phrases: [
      "dear|attention|hello|attn valued|esteemed|lucky|email|mail|account|webmail? customer|user|member|client|holder|owner|beneficiary|winner|friend|sir|subscriber|taxpayer|candidate|consumer|beloved",
    ],
  },
} satisfies Record<string, WordingRule>;
