import type { Channel } from "@scamlight/contract";

import type { SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem } from "../analysisItem";
import { hasAnyType } from "./hasAnyType";

const DESCRIBED_CHANNELS: Partial<Record<SignalType, Channel>> = {
  doorstepCaller: "visit",
  byCall: "call",
  byEmail: "email",
  byLetter: "letter",
  byMessage: "message",
  onlineAcquaintance: "message",
  courtshipTheme: "message",
};

const EMAIL_HEADER = /^[> ]{0,4}(?:subject|re|fwd?):|<[\w.+-]{1,64}@/im;
/** The clock of a status bar, or the controls of a messaging app or a dialog. */
const SCREEN_TEXT = /^\s{0,4}\d{1,2}:\d{2}\b|^(?:text message|imessage|type a message|type here)/im;
/** Pasted text this long, in several lines, is more often an email than a text message. */
const MIN_EMAIL_LENGTH = 500;

/** A description names the first contact first: "I got a text, so I rang the number". */
function detectDescribedChannel(foundTypes: SignalType[]): Channel {
  const [channel] = foundTypes.flatMap((type) => DESCRIBED_CHANNELS[type] ?? []);
  if (channel !== undefined) {
    return channel;
  }
  if (hasAnyType({ foundTypes }, ["homeRepair", "tradeTheme"])) {
    return "visit";
  }
  return hasAnyType({ foundTypes }, ["contactTheme", "officialTheme", "police"])
    ? "call"
    : "message";
}

/** Returns how item reached the user. foundTypes must be in order of first occurrence. */
export function detectChannel(
  { inputType, text }: AnalysisItem,
  foundTypes: SignalType[],
): Channel {
  if (inputType === "link" || foundTypes.includes("bareLink")) {
    return "link";
  }
  if (inputType === "describe" || (inputType === "text" && foundTypes.includes("retelling"))) {
    return detectDescribedChannel(foundTypes);
  }
  if (foundTypes.includes("emailLayout")) {
    return "email";
  }
  if (inputType === "photo" && !SCREEN_TEXT.test(text) && !foundTypes.includes("deviceProblem")) {
    return "letter";
  }
  if (foundTypes.includes("spokenScript")) {
    return "call";
  }

  const isLong = inputType === "text" && text.length >= MIN_EMAIL_LENGTH && text.includes("\n");
  return isLong || EMAIL_HEADER.test(text) ? "email" : "message";
}
