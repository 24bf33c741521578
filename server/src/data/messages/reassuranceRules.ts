import type { WordingRule } from "./wordingRule";

/** What honest senders do and scammers avoid, because it would let the reader check. */
export const REASSURANCE_RULES = {
  independentContact: {
    points: -6,
    reason: "{It points|They point} you to a way of checking that you already trust.",
    phrases: [
      "call*|ring*|rang|phone*|use|using|contact ..6 number ..3 back of ..3 card",
      "number ..2 on your|my|the ..1 card|statement|bill",
      "open|check|use|in|via|through|using|from|into the|your|our|my ..3 app",
      "visit|into|at|to|in ..2 your|any|a|the|my|nearest|local branch",
      "the way you normally|usually do|would",
      "as you normally|usually do|would",
      "type|typing ..4 into your browser",
      "call|ring|dial|rang 159",
      "ring|call|phone|facetime me if|when|whenever|anytime|later|tonight|on-the-landline",
    ],
  },
  nothingAsked: {
    points: -6,
    phrases: [
      "didnt|doesnt|never|not|hasnt|wasnt|dont ..1 ask*|want*|need* ..3 anything|money|details|payment|information|penny",
      "no further? action|payment is? needed|required|necessary|due",
      "nothing more|else|further? to pay|do|press|click|sign",
      "dont|do-not need|have to do|pay anything",
      "nobody|nobodys|no-one|no-ones has? contacted|rung|called|asked",
      "no charge|fee|cost",
      "can safely? ignore|disregard this",
    ],
  },
  readerStartedIt: {
    points: -6,
    reason: "You started this yourself, or you were expecting it.",
    phrases: [
      "i|we|id|wed|ive had|did|have? just|already? ordered|order|booked|requested|applied|arranged|reported|asked-for|asked-them|dropped",
      "i|we was|were|am|are expecting",
      "im expecting",
      "i pressed|clicked|tapped|chose|used ..1 forgot|forgotten|reset",
      "i|we rang|called|phoned|contacted ..4 myself|ourselves|first|own-number|usual-number",
      "i|we went into|to|in the|my branch",
      "returning|returned my call",
      "as you? requested|arranged|agreed|discussed",
      "you asked|requested us|to|a|this",
    ],
  },
  paysInPerson: {
    points: -5,
    reason: "Any payment is made in person or in the usual way.",
    phrases: [
      "pay|payable|paid|settle ..6 at|in ..2 counter|post-office|desk|reception|till|branch|person|office|surgery|pharmacy",
      "pay|payment|settle|invoice|bill ..5 when|after|once|on ..3 collect*|collection|done|finished|completion|complete|arrive|arrival|the-day|pick*",
      "usual|same|normal account|way|amount|details",
      "details|account ..3 not|havent|hasnt|never changed|change",
      "pay me back? whenever",
      "give|bring me? the? cash at|on|when",
    ],
  },
  knownPerson: {
    points: -4,
    phrases: [
      "my|our usual|regular|own ..1 one|postman|plumber|garage|doctor|dentist|gp|pharmacy|pharmacist|mechanic|cleaner|gardener|man|driver|branch|adviser|advisor|accountant",
      "where|who|that i|we always go|use|see",
      "known|used|been-with|going-there|been-going ..4 for ..2 years",
      "his|her|their usual|own|normal number|phone|mobile",
      "see you at|on|tomorrow|tonight|sunday|saturday|monday|tuesday|wednesday|thursday|friday|then|later|next|this",
      "good|lovely|great|nice seeing|to-see you",
      "thanks|thank-you for having|dinner|lunch|coming|yesterday|today|last-night|looking-after",
    ],
  },
  noPressure: {
    points: -4,
    reason: "{It gives|They give} you time and ways to get help.",
    phrases: [
      "no rush|hurry|pressure|obligation",
      "take your|my time",
      "think it over",
      "right-to|may|can dispute|appeal|challenge",
      "if you think|believe ..3 wrong|mistake|incorrect",
      "if you disagree",
      "struggling|trouble|difficulty|difficulties|cant-afford ..2 pay|paying",
      "moneys|money-is tight",
      "payment|installment|instalment|repayment plan|plans|arrangement*",
      "set-up a plan",
      "free ..2 debt advice",
      "stepchange|citizens-advice|installments|instalments|energy-assistance|financial-hardship",
      "ignore|disregard ..3 if ..3 paid",
      "if ..3 already paid",
    ],
  },
  accountReference: {
    points: -3,
    phrases: [
      "card|account|visa|mastercard ..1 ending|ends in|with? #number",
      "card|account no|number? #masked",
    ],
  },
  securityAdvice: {
    points: -3,
    phrases: [
      "never|dont|not ..1 share|disclose|give|tell|reveal|forward ..4 @code|@secret|it|this",
      "will|would|well never|not ask|call|request",
      "never|wont ask",
      "keep it|this|this-code private|secret|safe",
    ],
  },
  smallPrint: {
    points: -2,
    phrases: [
      "t-c|t-cs|tnc|tncs|ts-cs|terms|conditions|exclusions|rates may? apply",
      "capital|investments ..2 at-risk|go-down",
      "go down as well as up",
    ],
  },
} satisfies Record<string, WordingRule>;
