import type { SignalRule } from "./wordingRule";

/** Do its link, email address and number belong to the sender? Code finds these, not phrases. */
export const CONTACT_RULES = {
  namedSender: { points: 0 },
  /** The item is a link or a QR code with no words, so the link’s own verdict applies. */
  bareLink: { points: 0 },
  /** The user tells what happened, in place of showing the item. */
  described: { points: 0 },
  /** A screenshot shows a number where the name of a saved contact would be. */
  unsavedNumber: { points: 0, redFlag: "It comes from a number that isn’t in your contacts" },
  phoneNumber: {
    points: 0,
    redFlag: "{It gives|They give} you a number to call that we can’t confirm",
  },
  /** The link's own report words the red flags of the next three in more detail. */
  deceptiveLink: {
    points: 21,
    redFlag: "The link is made to look like a real one",
    reason: "The link goes to a fake website.",
  },
  riskyLink: { points: 7, redFlag: "The link has signs that we often see in scams" },
  shortenedLink: { points: 2, redFlag: "The short link hides where it leads" },
  unusualLink: {
    points: 3,
    redFlag: "The link goes to {detail}, an odd address that we can’t confirm",
  },
  unverifiedLink: {
    points: 0,
    redFlag: "The link goes to {detail}, a site that we can’t confirm",
  },
  hiddenLink: { points: 0, redFlag: "{It sends|They send} you to a link that we can’t see" },
  senderLinkMismatch: {
    points: 4,
    redFlag: "It uses the name {sender}, but the link goes to {detail}",
    reason: "The link is not one that we know {sender} uses.",
  },
  officialLinksOnly: { points: -8 },
  /** The link spells or abbreviates the name that the item gives. */
  senderNamedLink: { points: -6 },
  senderEmailMismatch: {
    points: 5,
    redFlag: "It uses the name {sender}, but the email address ends in {detail}",
    reason: "The email address is not one that we know {sender} uses.",
  },
  deceptiveEmailAddress: {
    points: 9,
    redFlag: "The email address ends in {detail}, which only looks official",
    reason: "The email address is made to look real, but it is not.",
  },
  freeEmailAddress: {
    points: 0,
    redFlag: "It uses a free {detail} address that anyone can set up",
  },
  foreignNumber: { points: 2, redFlag: "The phone number is from another country" },
  /** The wording classifiers give its points; see scoreWording.ts. */
  scamWording: { points: 0, redFlag: "{Its wording|The story} is very like scams that we know" },
  premiumNumber: { points: 8, redFlag: "The phone number charges a high rate to call" },
  paymentQrCode: { points: 6, redFlag: "The QR code sends money to someone we can’t confirm" },
  disguisedWord: {
    points: 4,
    redFlag: "It spells words oddly to slip past spam filters",
    isQuoted: true,
  },
} satisfies Record<string, SignalRule>;
