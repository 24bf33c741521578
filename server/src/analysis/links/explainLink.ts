import { MAX_LIST_ITEM_COUNT } from "@scamlight/contract";

import type { Brand, BrandCategory } from "../../data/brands";
import type { Assessment } from "../analysisItem";
import { describeLinkSignals, USER_CONTENT_CAUTIONS } from "./describeLinkSignals";
import { isFlagging, type LinkReport } from "./linkSignal";

const PAGE_NOT_SEEN = "We did not see the page itself.";

const CONTACT_STEPS: Partial<Record<BrandCategory, string>> = {
  bank: "Worried about your account? Call the number on your bank card",
  courier: "Expecting a parcel? Track it where you ordered it",
  government: "Think it could be real? Call the number on a letter you already have",
  toll: "Think you owe a toll? Check your toll account the way you always do",
  utility: "Worried about a bill? Call the number on an old bill",
  insurance: "Think it could be real? Call the number on your own papers",
};

/** Returns the complete rule-based result for a link that is checked on its own. */
export function explainLink(report: LinkReport): Assessment {
  const { verdict, confidence, summary } = report;
  const explain = { scam: explainScam, suspicious: explainSuspicious, legit: explainLegit }[
    verdict
  ];

  return {
    verdict,
    confidence,
    explanation: explain(report),
    redFlags: describeLinkSignals(report).slice(0, MAX_LIST_ITEM_COUNT),
    nextSteps: verdict === "legit" ? listLegitSteps(report) : listFlaggedSteps(report),
    scamType: verdict === "scam" || summary.status === "lookalike" ? "fake_website" : null,
    isEmergency: false,
  };
}

function explainScam({ summary: { brand }, signals }: LinkReport): string {
  const purpose = "Fake sites like this steal passwords and card details.";
  if (brand !== null) {
    return `This web address is made to look like ${brand.name}, but it is not one of theirs. ${purpose}`;
  }
  return signals[0]?.type === "governmentImitation"
    ? `This link pretends to go to a government site. It does not. ${purpose}`
    : `This web address is made to trick the eye. ${purpose}`;
}

function explainSuspicious({ summary: { brand, source, status }, signals }: LinkReport): string {
  const [strongestSignal] = signals;
  if (status === "shortened") {
    return "This is a short link, so we can't tell where it leads. Real firms use them, but so do scams.";
  }
  if (status === "lookalike" && source === "recognized_text") {
    return "This web address looks like a fake. But we read it from a picture, so we may have a letter wrong.";
  }
  if (brand !== null) {
    return `This link looks like it is from ${brand.name}. It is not a web address that we know they use. It may be a fake.`;
  }
  if (strongestSignal?.type === "userContent") {
    return `This link is on a real service. ${USER_CONTENT_CAUTIONS[strongestSignal.kind]}.`;
  }
  return "This web address has signs that we often see in scams. We did not see the page, so we can't be sure.";
}

function explainLegit({ summary: { brand, source, status }, signals }: LinkReport): string {
  if (status === "official") {
    return brand === null
      ? `This is a real government web address. We found no tricks in it. ${PAGE_NOT_SEEN}`
      : `This web address belongs to ${brand.name}. We found no tricks in it. ${PAGE_NOT_SEEN}`;
  }
  if (source === "recognized_text") {
    return `We found nothing wrong with this web address. We read it from a picture, so we may have a letter wrong. ${PAGE_NOT_SEEN}`;
  }

  const userContent = signals.find((signal) => signal.type === "userContent");
  const caution =
    userContent === undefined
      ? "We don't know who runs the site"
      : USER_CONTENT_CAUTIONS[userContent.kind];
  return `We found nothing wrong with this web address. ${caution}. ${PAGE_NOT_SEEN}`;
}

function listFlaggedSteps({ verdict, signals }: LinkReport): string[] {
  const brand = signals.find((signal) => isFlagging(signal) && signal.brand !== undefined)?.brand;
  return [
    verdict === "scam" ? "Don't open the link" : "Don't open the link until you know who sent it",
    getContactStep(brand),
    "Already typed a password? Change it now",
    "Already gave card or bank details? Call your bank",
  ];
}

function getContactStep(brand: Brand | undefined): string {
  if (brand === undefined) {
    return "Ask the sender about it, on a number you already have";
  }
  return (
    CONTACT_STEPS[brand.category] ??
    `Worried about your account? Open the ${brand.name} app or site yourself`
  );
}

function listLegitSteps({ summary }: LinkReport): string[] {
  const messageStep = "Did it come with a message that rushes you? Check the message too";
  return summary.status === "official"
    ? ["If you were expecting this link, you can open it", messageStep]
    : [
        "Open it only if you trust who sent it",
        "Stop if the page asks for a password or card details that you didn't plan to give",
        messageStep,
      ];
}
