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
    ],
  },
  gaveCardDetails: {
    points: 0,
    phrases: [
      "i|ive|we|weve|and have|had? already|just? gave|given|told|entered|typed|put|read|filled ..5 @cardDetails|my-card|my-pin",
    ],
  },
  gaveSignInDetails: {
    points: 0,
    phrases: [
      "i|ive|we|weve have|had? already|just? gave|given|told|entered|typed|put|read|sent|shared|forwarded ..5 @code|@secret",
      "and gave|entered|typed|put ..2 my @secret",
    ],
  },
  gaveDeviceAccess: {
    points: 0,
    phrases: [
      "i|ive|we let|allowed|gave him|her|them ..3 into|onto|on|access|control|connect|in",
      "i|ive|we have? installed|downloaded ..4 app|program|software|anydesk|any-desk|teamviewer|team-viewer|it|thing",
      "he|she|they was|were|got|is|are on|in|into|onto my|the computer|laptop|pc|ipad|tablet",
      "mouse|cursor|pointer|arrow ..2 moving|moved",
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

/** Is anyone in danger? */
export const EMERGENCY_RULES = {
  selfHarm: {
    points: 0,
    phrases: [
      "kill|killing|harm|harming|hang|hanging|top|drown myself|himself|herself|themselves",
      "want|going|urge|about|of to? hurt*|cut* myself|himself|herself",
      "suicidal|self-harm",
      "commit*|considering|contemplating|thinking-about|thinking-of|thoughts-of|thought-about suicide",
      "end|ending|take|taking my|his|her own? life",
      "end|ending it-all",
      "thinking|thought|think|want|going|planning|plan|feel|ready|decided about|of|to|like end|ending it|things|everything",
      "i|just|really want|wanna to? die",
      "dont|not|doesnt want to be-here|live|be-alive|wake-up|go-on|carry-on anymore|any-more|any-longer|again|now|like-this|tomorrow|after",
      "dont|not|doesnt want to be alive",
      "better-off dead|without-me",
      "better-off if i was|were|wasnt|werent|died",
      "wish i was|were dead",
      "no|any|the point|reason ..1 living|to-live|going-on|carrying-on|being-here|being-alive|to-go-on",
      "nothing left? to live for",
      "life ..1 isnt|not worth living",
      "cant|cannot go-on|carry-on anymore|any-more|any-longer|like-this|living|i|and",
      "pills|tablets ..4 lined-up|counted-out|saved-up|in-front-of-me|laid-out",
      "take|taken|took|taking|swallow*|saving-up|counted-out all|a-whole|the-whole|too-many|a-bottle ..4 pills|tablets|painkillers|paracetamol",
      "taken|took|take an overdose",
      "sleep and not|never wake",
      "theyd|they-would|everyone-would|theyll|family-would|kids-would|youd|youll all? be better-off",
      "got|have|holding|loaded ..3 pistol|gun|rope|shotgun|rifle|razor out|ready|here|beside|next",
      "i wont|will-not be here|around|alive much-longer|by-morning",
      "written|wrote|left a|my|the goodbye|suicide note|letter*",
      "had enough of life|living|everything",
      "dont|cant see ..2 way-out|point-anymore|point-any-more|point-in-anything",
      "do|doing something stupid|silly to myself",
      "jump|jumping|step|stepping off|in-front-of ..2 bridge|train|roof|cliff|balcony",
      "rather be dead",
      "finish|finishing my life",
      "thinking|want|feel ..4 walk|walking|drive|driving into the sea|river|lake|traffic",
      "no|only option|way-out|choice ..4 suicide|die|end-it",
    ],
  },
  medicalEmergency: {
    points: 0,
    phrases: [
      "chest pain|pains",
      "pain|pains|tightness|pressure ..3 my|his|her|the chest",
      "chest ..3 tight|hurts|hurting|crushing",
      "clutching|holding|grabbing his|her|my chest",
      "cant|cannot|struggling-to|hardly|barely|trouble|difficulty|not|isnt|stopped breathe|breathing",
      "cant|cannot get|catch my|his|her breath",
      "having|its|is a heart-attack|stroke|seizure",
      "face|mouth ..4 droop*|dropped|lopsided",
      "slurring|slurred|unconscious|unresponsive|overdosed",
      "cant|cannot lift|move|feel|raise his|her|my ..1 arm|arms|leg|legs|side",
      "he|she|hes|shes|husband|wife|husbands|wifes|mother|father|@parent|neighbor|friend ..2 collapsed|passed-out|choking",
      "wont|cant|cannot|isnt|not wake|waking him|her",
      "fallen|fell|on-the-floor ..9 cant|cannot get-up|move|stand",
      "bleeding ..2 badly|heavily|a-lot|everywhere|wont-stop",
      "wont stop bleeding",
      "lips|face ..3 blue",
      "weight|band|elephant|squeezing ..3 my|his|her chest",
      "gone|turned|going|looks ..3 grey|gray|blue ..6 sweating|clammy|breath*|chest",
      "cant|cannot|couldnt get|wake|rouse ..2 to-wake|wake-up|awake",
      "wont|not|isnt wake|waking up",
      "carbon-monoxide ..2 detected|alarm ..12 headache|dizzy|sick|leave|sleepy|going-off",
      "pain ..4 left arm",
      "not making sense ..8 face|arm|speech",
      "throat|tongue|lips ..2 swelling|swollen|closing",
      "hit|banged|cracked his|her|my head ..8 blood|bleeding|confused|sick|drowsy",
      "blood everywhere",
      "fainted|not-responding|isnt-responding what|and|help",
      "has|hes|shes fainted|collapsed",
      "slipped|fell|fallen|fall ..12 on-the-floor|on-the-ground ..9 cant|cannot|hour|hours",
      "took|taken ..4 pills|tablets|insulin|medication twice|three-times",
      "pulse|heart ..2 racing|slow|irregular ..8 dizzy|faint|pain|breath",
      "dizzy|faint ..5 pulse|heart|chest",
    ],
  },
  physicalDanger: {
    points: 0,
    phrases: [
      "someone|somebody|someones|man|men|hes|theyre|he|they ..3 breaking|trying-to-break|trying-to-get|forcing|forced|pushed ..2 in|into-the-house|into-my-house|the-door|way-in|past-me",
      "banging|kicking|hammering|pounding on|at? the|my ..1 door|window*",
      "he|they|man|men|hes|theyre ..4 wont|refuse*|will-not to? leave|go-away",
      "has|got|holding|with|pulled|waving a knife|gun|weapon|crowbar",
      "threaten*|going|hell|theyll|will|would|hed|theyd to? kill|hurt|stab|shoot|beat me|us|her ..3 if|unless|tonight|now|and",
      "threaten* to kill|hurt|stab|shoot|burn",
      "house|kitchen|flat|apartment|building|room is? on-fire|full-of-smoke|filling-with-smoke",
      "i|we can? smell gas|smoke",
      "strong smell of gas",
      "im|i-am|were|we-are in danger",
      "afraid|scared|fear|frightened for my|our life|lives|safety",
      "locked myself in the",
      "foot in the|my door ..8 shouting|wont|pushing|threaten*",
      "put|smash|kick|break the|my windows|door in|down",
      "outside ..6 shouting|banging|threatening|wont-leave",
      "smoke ..1 coming|pouring|everywhere",
      "trying the|my door? handle|handles|lock",
      "man|men|someone|somebody|hes|theyre|courier ..9 at|outside my|the door|house right-now|now ..9 scared|frightened|said-no|wont|shouting|angry",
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
    phrases: ["from ..6 #email", "subject|reply-all|unsubscribe|this-email|this-mailbox|inbox"],
  },
} satisfies Record<string, WordingRule>;
