import type { Chat } from "./drawChat";
import type { Letter } from "./drawLetter";

// The people and street addresses are invented. The phone numbers are reserved for fiction.

export const PARCEL_FEE_CHAT: Chat = {
  colorScheme: "light",
  sender: "+44 7700 900418",
  timestamp: "Today 09:12",
  messages: [
    {
      width: 296,
      lines: [
        "Royal Mail: Your parcel is being",
        "held at our depot because of an",
        "unpaid £1.99 shipping fee.",
      ],
    },
    {
      width: 296,
      lines: [
        "Pay within 12 hours or it will be",
        "returned to the sender:",
        "https://royalmail-fees.top/pay",
      ],
    },
  ],
};

export const NEW_NUMBER_CHAT: Chat = {
  colorScheme: "dark",
  sender: "+44 7700 900652",
  timestamp: "Today 09:27",
  messages: [
    {
      width: 296,
      lines: [
        "Hi Mum, I dropped my phone in",
        "the sink. This is my new number,",
        "please save it",
      ],
    },
    { width: 226, isOutgoing: true, lines: ["Oh no! Are you all right?"] },
    {
      width: 296,
      lines: [
        "Yes, but I can't get into my bank",
        "and my rent is due today. Can",
        "you send me £850 right away?",
      ],
    },
    { width: 282, lines: ["I can't talk, the mic is broken.", "Please don't tell Dad"] },
  ],
};

export const APPOINTMENT_CHAT: Chat = {
  colorScheme: "light",
  sender: "Elm Road Dental",
  timestamp: "Today 08:30",
  messages: [
    {
      width: 300,
      lines: [
        "Hello Margaret, this is a reminder",
        "of your check-up with Dr Shah on",
        "Tuesday 19 January at 10:40.",
      ],
    },
    {
      width: 300,
      lines: [
        "If you can't make it, please ring",
        "the surgery on the usual number.",
        "See you soon!",
      ],
    },
    { width: 240, isOutgoing: true, lines: ["Thank you, I will be there"] },
  ],
};

const RECIPIENT_LINES = ["Mrs M Ellison", "14 Orchard Close", "Harrogate"];

export const PRIZE_LETTER: Letter = {
  sender: "Crown International Lottery",
  senderAddress: "Prize Claims Department, 88 Regent House, London",
  brandColor: "#1F3A75",
  recipientLines: RECIPIENT_LINES,
  heading: "Final notice of unclaimed prize",
  bodyLines: [
    "Dear Winner,",
    "",
    "Congratulations! You have won £485,000 in our winter",
    "draw. Your name was chosen at random, so no ticket",
    "was needed.",
    "",
    "To release your prize you must pay a processing fee of",
    "£295 by bank transfer within 7 days. Call your claims",
    "agent today on 020 7946 0831.",
    "",
    "Do not tell anyone about your win until it has been paid.",
    "",
    "Yours sincerely,",
    "",
    "Richard Hale",
    "Director of Claims",
  ],
  tiltDegrees: -4,
};

/** The wording is ordinary. Only REDELIVERY_LINK, in its QR code, shows that it is a scam. */
export const REDELIVERY_LETTER: Letter = {
  sender: "Royal Mail",
  senderAddress: "Harrogate Delivery Office",
  brandColor: "#B81D24",
  recipientLines: RECIPIENT_LINES,
  heading: "Sorry we missed you",
  bodyLines: [
    "Dear Mrs Ellison,",
    "",
    "We called on Thursday with a parcel that was too large",
    "for your letterbox. It is now back at the delivery office.",
    "",
    "Scan the code below with your phone to choose a day",
    "that suits you.",
  ],
  tiltDegrees: 1.5,
};

export const REDELIVERY_LINK = "https://roya1mail.com/redelivery";
