import type { Channel } from "@scamlight/contract";

import type { SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem } from "../analysisItem";

const DESCRIBED_CHANNELS: Partial<Record<SignalType, Channel>> = {
  byCall: "call",
  byEmail: "email",
  byLetter: "letter",
  byMessage: "message",
};

const EMAIL_HEADER = /^[> ]{0,4}(?:from|subject|re|fwd?):|<[\w.+-]{1,64}@/im;
/** The clock of a status bar, or the controls of a messaging app. */
const PHONE_SCREEN = /^\s{0,4}\d{1,2}:\d{2}\b|^(?:text message|imessage|type a message)/im;
/** Pasted text this long, in several lines, is more often an email than a text message. */
const MIN_EMAIL_LENGTH = 500;

/** A description names the first contact first: "I got a text, so I rang the number". */
function detectDescribedChannel(foundTypes: SignalType[]): Channel {
  if (foundTypes.includes("doorstepCaller")) {
    return "visit";
  }
  const [channel] = foundTypes.flatMap((type) => DESCRIBED_CHANNELS[type] ?? []);
  return channel ?? (foundTypes.includes("onlineAcquaintance") ? "message" : "call");
}

/** Returns how item reached the user. foundTypes must be in order of first occurrence. */
export function detectChannel(
  { inputType, text }: AnalysisItem,
  foundTypes: SignalType[],
): Channel {
  if (inputType === "link" || foundTypes.includes("bareLink")) {
    return "link";
  }
  if (inputType === "describe") {
    return detectDescribedChannel(foundTypes);
  }
  if (inputType === "photo" && !PHONE_SCREEN.test(text) && !foundTypes.includes("emailLayout")) {
    return "letter";
  }
  if (EMAIL_HEADER.test(text) || foundTypes.includes("emailLayout")) {
    return "email";
  }
  if (foundTypes.includes("spokenScript")) {
    return "call";
  }
  const isLong = inputType === "text" && text.length >= MIN_EMAIL_LENGTH && text.includes("\n");
  return isLong ? "email" : "message";
}
