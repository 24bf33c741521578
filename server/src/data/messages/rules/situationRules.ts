import type { WordingRule } from "./wordingRule";

/** What has already happened to the reader? These select the next steps. */
export const EXPOSURE_RULES = {
  alreadyPaid: {
    points: 0,
    phrases: [
      "i|ive|we|weve|id have|had? already|just|then|stupidly? paid|sent|transferred|wired|moved|deposited|invested|put-in|lent|mailed|posted|gave|given|handed|lost ..5 @amount|@money|@crypto|@giftCard|fee|deposit|everything",
      "i|ive|we|weve have|had? already|just? paid it|them|him|her|that|twice|by|with",
      "i|ive|we|weve have|had? already paid|sent|transferred|put-in|deposited|invested",
      "i|ive|we|weve have|had? already|just? bought|got ..5 @giftCard|gold|@crypto|the-cards",
      "i|ive|we|weve have? sent it|them|him|her ..5 times",
      "i|we did pay|send|transfer",
      "i|ive|we|weve made|done|did the payment|transfer",
      "money|savings|everything ..2 gone|disappeared|vanished",
      "they|he|she|theyve|hes took|taken|emptied|cleaned-out|drained|stole|stolen ..3 @amount|@money|account|everything",
      "i|ive|we|weve have? sent|given|paid him|her|them all|everything|nearly|over|about",
      "i|ive|we|weve have? sent|paid one|two|three|the-first",
      "i|we did|made two|three|several|a transfers|payments|transfer",
      "had|took|taken|got @amount|#number|forty|twenty|ten|thirty|fifty thousand? off|from me|us",
      "and|so paid|sent|transferred|wired|put-in ..3 @amount|the-money",
    ],
  },
  reportedLoss: {
    points: 0,
    redFlag: "You say that you were tricked or lost money",
    phrases: [
      "i|ive|we|weve have|think-ive|think-i? been|got|was|were just? scammed|conned|defrauded|swindled|tricked",
      "i|ive|we|weve have? lost ..4 to|in a|the? scam|@fraudster",
    ],
  },
  gaveCardDetails: {
    points: 0,
    phrases: [
      "i|ive|we|weve|and have|had? already|just? gave|given|told|entered|typed|put|read|filled ..5 @cardDetails|my-card|my-pin",
      "i|and|then put|typed|entered|filled in? the|my card|bank|details",
      "filled everything|it-all|it in",
    ],
  },
  gaveSignInDetails: {
    points: 0,
    phrases: [
      "i|ive|we|weve have|had? already|just? gave|given|told|entered|typed|put|read|sent|shared|forwarded ..5 @code|@secret",
      "and gave|entered|typed|put ..2 my @secret",
      "i read him|her|them|it|out ..1 number|numbers|out",
    ],
  },
  gaveDeviceAccess: {
    points: 0,
    phrases: [
      "i|ive|we let|allowed|gave him|her|them ..3 into|onto|on|access|control|connect|in",
      "i|ive|we have? installed|downloaded ..4 app|program|software|anydesk|any-desk|teamviewer|team-viewer|it|thing",
      "he|she|they was|were|got|is|are on|in|into|onto my|the computer|laptop|pc|ipad|tablet",
      "mouse|cursor|pointer|arrow ..2 moving|moved",
      "i|ive|we let|allowed a|the|this|some ..4 into|onto|on|access my|our|the computer|laptop|pc|ipad|tablet|phone",
    ],
  },
  paidEarlierInChat: {
    points: 0,
    phrases: [
      "i|ive have? already put-in|deposited|invested|topped-up",
      "i|ive have? already paid|sent you? @amount|twice|everything",
    ],
  },
  /** Pasted text in which the reader tells what happened. */
  retelling: {
    points: 0,
    phrases: [
      "man|woman|lady|guy|someone|somebody|caller|they|bank ..4 rang|phoned|called|texted|emailed me? and-said|saying|claiming|and-asked|and-told",
      "i got|had|received a|an ..1 call|text|email|letter|voicemail from|saying|today|this|yesterday",
    ],
  },
  callInProgress: {
    points: 0,
    phrases: [
      "still|is|are|hes|shes|theyre ..1 on the|my other? phone|line",
      "is|are|hes|shes|theyre ..1 on hold|waiting-on-the-line",
      "im|am not allowed to hang-up",
      "wont let me hang-up",
    ],
  },
} satisfies Record<string, WordingRule>;

/** How did the item reach the reader? */
export const CHANNEL_RULES = {
  byCall: {
    points: 0,
    phrases: [
      "rang|rung|phoned|called|caller|voicemail|hang-up|hung-up|on-hold|on-the-phone|on-the-line|ringing|calling|recording",
      "a|the|this phone|video? call",
      "phone went",
    ],
  },
  byEmail: { points: 0, phrases: ["email*|e-mail*|inbox|mailbox"] },
  byLetter: {
    points: 0,
    phrases: [
      "letter|letters|envelope|envelopes|leaflet|postcard|flyer|postman|in-the-mail|in-the-post",
      "brown-envelope|card-through|written",
    ],
  },
  byMessage: {
    points: 0,
    phrases: [
      "text*|sms|imessage|whatsapp|messenger|messaged|messaging|facebook|instagram|telegram|pop-up|popup|popped-up|screen",
    ],
  },
  spokenScript: {
    points: 0,
    phrases: [
      "this phone? call is",
      "this is ..4 calling",
      "this is an|a automated|recorded|courtesy call",
      "press 1|2|one|two to|for|now|and",
      "please press 1|2|one|two",
    ],
  },
  emailLayout: {
    points: 0,
    phrases: ["from ..6 #email", "reply-all|this-email|this-mailbox"],
  },
} satisfies Record<string, WordingRule>;
