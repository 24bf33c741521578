function createWordSet(words: string): Set<string> {
  return new Set(words.split(" "));
}

export const NEGATORS = createWordSet(
  "not never no dont doesnt didnt wont wouldnt isnt wasnt arent hasnt havent shouldnt mustnt without nor",
);

/** Words that can stand between a negator and what it negates: "no need to pay". */
export const NEGATION_FILLERS = createWordSet(
  "a an any the to be been being ever even actually need have has want require required",
);

/** A negator shortly after one of these states a condition: "if you do not pay" demands payment. */
export const CONDITION_WORDS = createWordSet("if unless why should");

/** Each of these words ends a mention: "we never ask for a PIN but you must move your money". */
export const MENTION_END_WORDS = createWordSet("but however instead except only just so although");

/** In dictated text, "and" before one of these words starts a new sentence, which ends a mention. */
export const SENTENCE_START_WORDS = createWordSet("he she hes shes now then");

/** After one of these phrases, the rest of the sentence talks about a request without making it. */
export const MENTION_PHRASES = [
  "never|wont|not|dont|doesnt|didnt|wouldnt|hasnt|havent|wasnt ever|even|be|once? ask*|request|requests for|you|me|us|customers|members|that|your|my|payment|anyone|about|to",
  "never|wont|will-not|do-not|dont|does-not|doesnt ever? call|calls|ring|phone|text|texts|email|contact|message|send|initiate ..7 ask*|demand*|threaten*|request*|telling",
  "never|wont|will-not|does-not|doesnt ever? demand*|threaten*|pressure|accept|accepts|tell-you-to|send-someone|send-a-courier",
  "nobody|no-one ..4 ask*",
  "no real|genuine|legitimate|bank ..4 ask*|tell*|demand*",
  "if anyone|anybody|someone|somebody|a-caller|a-stranger|a-message|a-text ..6 ask*|tell*|say*|claim*|request*|demand*|want*|offer*|pressur*",
  "anyone|anybody|whoever who? asks|asking|tells|telling|claiming|demands|demanding",
  "if you|youre are|get|were? ever? asked|told|pressured",
  "@fraudster ..3 ask*|tell*|say*|claim*|pretend*|pose*|impersonate*|send*|call*|phone*|text*|offer*|trick*|use*|want*|love|often|may|might|sometimes",
  "beware|wary|suspicious|aware of",
  "watch-out|look-out|on-the-lookout|on-alert for",
  "dont|never|do-not fall for",
  "no agency|official|officer|company ..9 ask*|tell*|demand*",
  "@fraudster are ..4 offering|targeting|knocking|calling|posing",
];

/** In a warning about scams, these phrases also start a mention. */
export const REPORTED_SPEECH_PHRASES = [
  "they|he|she|caller*|texts|messages|emails|calls|letters|men|people|someone|it|these|which|that|who|some ..2 ask*|tell*|told|say*|said|claim*|pretend*|pose*|offer*|demand*|threaten*|want*|promise*|urge*|warn*",
  "victim*|resident*|customers|people|members|pensioner*|seniors|she|he|you are|is|were|was|have-been|may-be ..2 told|asked|tricked|persuaded|contacted|targeted|receiving|getting",
  "reports|rise|wave|spate|increase|signs of|in",
  "fake|bogus|scam|fraudulent|phishing|rogue|hoax ..2 text*|message*|email*|call*|caller*|letter*|website*|trader*|officer*|police",
  "scam|scams|one ..2 where|going-round|going-around|doing-the-rounds",
  "texts|messages|emails|calls|letters about",
  "how they|people|these",
  "men|people|someone|callers ..6 are|is knocking|calling|ringing|phoning|going-round",
];

/** After one of these phrases, a danger is only supposed: "if you have chest pain, call us". */
export const HYPOTHETICAL_PHRASES = [
  "if|should you|youre|anyone|someone|they ever? have|has|get|feel|feeling|experience|notice|develop|smell|are|is|think",
  "symptoms|signs|side-effects include|of|such-as|may|can|are",
  "in case|the-event of",
];
