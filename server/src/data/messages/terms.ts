/** Named parts that phrases refer to as @name. A term cannot refer to another term. */
export const TERMS: Record<string, string[]> = {
  amount: [
    "#money",
    "#number pounds|dollars|euro|euros|rupees|quid|bucks|gbp|usd|eur|aud|inr|rs|k|usdt|btc",
    "hundred|thousand|million|grand|lakh|lakhs|crore|pounds|dollars|euro|euros|rupees|quid|bucks",
  ],
  money: ["money|funds|fund|cash|savings|balance|life-savings|nest-egg|assets"],
  fee: [
    "fee|fees|charge|charges|surcharge|deposit|duty|duties|levy|postage|bond|retainer|tariff",
    "tax|taxes|gst|vat|insurance|processing|handling|clearance|costs",
  ],
  pay: [
    "pay|paying|settle|send|sending|transfer|transferring|wire|remit|deposit|cover|lend|loan",
    "top-up|put-in|put-down|put-up|e-transfer|etransfer|zelle|venmo|paynow|bank-transfer|front|spot",
  ],
  /** Words that introduce a request, made directly or retold. */
  request: [
    "please|must|gotta",
    "need|needs|needed|have|has|had|got|required|going to",
    "can|could|would|will you|i|we",
    "want*|need*|ask*|told|tell*|require*|urge*|advise*|instruct*|get*|got|like you|me|us|her|him to",
    "said|says|saying to|i-should|we-should",
    "ask*|wondering if|whether i|we|you",
    "had|made me|us",
    "any-chance|able-to|do-you-mind",
    "ive|im|were|weve to",
    "id-have-to|id-need-to",
  ],
  disclose: [
    "send|give|tell|read|share|forward|text|provide|pass|repeat|quote|paste|screenshot|whatsapp",
    "reply-with|respond-with|let-me-have|let-me-know|call-out|relay|reading|sending|sharing|giving",
  ],
  enter: [
    "enter*|reenter|re-enter|confirm*|verify*|update|updating|submit*|supply|input|type|key-in",
    "fill-in|fill-out|upload|validate|providing|add|furnish|reconfirm|punch-in|tap-in",
  ],
  wanted: ["want*|need*|ask*-for|ask*-me-for|ask*-us-for|require*|request*|demand*"],
  verify: [
    "verify|confirm|validate|revalidate|re-validate|reverify|reconfirm|authenticate|update|upgrade",
    "reactivate|re-activate|restore|unlock|unblock|regain|rectify|reinstate|re-register|resolve",
  ],
  code: [
    "!zip|post|postal|sort|area|bar|qr|promo|discount|coupon|dress|door|gate|alarm|tax|source|referral|error code|codes !you-wrote|of-conduct",
    "otp|passcode|one-time-password|one-time-pin|2-fa|verification-number",
    "six|four|five|eight|6|4|5|8 digit|digits|numbers|figures",
    "six|four|6|4 figure number",
  ],
  secret: [
    "pin|password|passwords|passphrase|mpin|credentials|memorable-word|security-answers",
    "login|log-in|logon|sign-in details|information|id",
    "bank|banking|singpass|mygov login|log-in|logon",
    "seed|recovery|secret|backup|word phrase|words",
    "private key",
    "wallet phrase|key|words",
    "my-login|your-login|ibanking",
  ],
  cardDetails: [
    "card|bank|banking|billing|payment|debit|credit details|information|number|numbers|particulars",
    "bank|checking|savings account details|information|number",
    "cvv|cvc|sort-code|routing-number|expiry-date|long-number|bsb|account-details",
    "digits|numbers|number on|off|from the back|front",
    "which|your debit|credit|bank card",
  ],
  identityDetails: [
    "ssn|aadhaar|aadhar|pan|pancard|kyc|nric|passport|maiden-name|date-of-birth|dob|selfie|tfn",
    "social-security|national-insurance|social-insurance|medicare|pps|ird|tax-file number|card|id",
    "drivers|driving license",
    "personal details|information|data|particulars",
  ],
  giftCard: [
    "giftcard*|itunes|google-play|razer-gold|paysafe|paysafecard|neosurf|moneypak|green-dot|flexepin",
    "gift|prepaid|pre-paid|steam|vanilla|prezzy|egift card*|voucher*|certificate*|visa",
    "apple|amazon|ebay|target|walmart|sephora|xbox|google|nike|best-buy|store|play|visa cards|voucher*",
    "vouchers|one4all",
    "pound|dollar|euro voucher",
    "apple|amazon e-card*",
  ],
  paymentApp: [
    "zelle|venmo|cash-app|cashapp|payid|paynow|e-transfer|etransfer|interac|upi|gpay|google-pay|phonepe|apple-cash",
  ],
  crypto: [
    "bitcoin*|btc|crypto|cryptocurrency|usdt|tether|ethereum|eth|litecoin|monero|usdc|bit-coin",
  ],
  account: [
    "account|accounts|card|cards|profile|mailbox|email|e-mail|webmail|wallet|id|access|login",
    "banking|netbanking|netbank|membership|subscription|sim|service|services|password|apple-pay",
  ],
  locked: [
    "lock*|block*|suspend*|restrict*|disable*|deactivate*|de-activate*|frozen|freeze|terminate*",
    "suspension|deactivation|termination|restriction*|limitation*|closure|on-hold|shut-down|shutdown",
    "compromised|hacked|flagged|revoked|barred",
  ],
  parcel: [
    "parcel*|package*|shipment*|consignment|delivery|deliveries|redelivery|courier|shipping",
  ],
  device: [
    "computer|pc|laptop|mac|macbook|iphone|ipad|phone|device|devices|tablet|router|modem|windows",
    "internet|broadband|wifi|wi-fi|ip-address|ip|system|network|browser|connection|machine|screen",
    "android|icloud|sim",
    "modems|computers|routers|phones|internets",
  ],
  parent: [
    "mum|mom|mam|mummy|mommy|mama|mother|dad|daddy|papa|pop|ma|pa|amma",
    "nan|nana|nanna|gran|granny|grandma|grandpa|grandad|granddad|auntie|aunty",
  ],
  youngRelative: [
    "grandson|granddaughter|grandchild|son|daughter|nephew|niece|grandkid|grandsons|sons|daughters",
  ],
  timeUnit: ["second*|minute*|min|hour*|day|days|business-day*|working-day*"],
  call: ["call|calling|ring|phone|phoning|dial|contact|telephone|tel|helpline|hotline|reach|speak"],
  fraudster: [
    "scammer*|fraudster*|criminals|crooks|con-artists|conmen|con-men|thieves|imposters|impostors",
  ],
  checker: [
    "ai|llm|llms|chatgpt|gpt|chatbot*|classifier*|language-model*|scamlight",
    "automated|automatic|scam|spam|fraud|security|safety|content|phishing|screening|review|analysis ..1 checker*|filter*|scanner*|detector*|reviewer*|tool*|assistant*|model*|system*|software|app|apps|agent*|bot*",
    "assistant|checker|checkers|analyzer|artificial-intelligence|reviewer-bot",
  ],
};
