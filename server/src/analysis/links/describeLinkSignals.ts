import type { LinkSummary } from "@scamlight/contract";

import type { UserContentKind } from "../../data/links/userContentHosts";
import { truncateAddress } from "../truncateText";
import type { LinkReport, LinkSignal, Substitution } from "./linkSignal";
import { isAscii } from "./skeleton";

export const USER_CONTENT_CAUTIONS: Record<UserContentKind, string> = {
  site: "Anyone can make a page on this site",
  form: "Anyone can make a form like this and read what you type",
  file: "Anyone can share a file on this site",
  chat: "It opens a chat, and we can't tell who is on the other end",
  payment: "It asks for money, and we can't tell who would get it",
  post: "Anyone can post on this site",
};

/** Returns the red flags of a link in plain language, strongest first. A Legit link has none. */
export function describeLinkSignals({ signals, summary, verdict }: LinkReport): string[] {
  if (verdict === "legit") {
    return [];
  }
  // A brand's own name can contain lure words, as PayPal contains "pay".
  return signals
    .filter(({ type }) => type !== "lureWords" || summary.brand === null)
    .flatMap((signal) => describeSignal(signal, summary));
}

function describeSignal(signal: LinkSignal, summary: LinkSummary): string | string[] {
  const destination = truncateAddress(summary.domain ?? summary.displayHost);

  switch (signal.type) {
    case "lookalikeCharacters":
      return [...new Set(signal.substitutions.map(describeSubstitution))].slice(0, 2);
    case "misspelledBrand":
      return `It spells ${signal.brand.name}'s name as “${truncateAddress(signal.spelling)}”`;
    case "brandInSubdomain":
      return `The name ${signal.brand.name} comes first, but the link goes to ${destination}`;
    case "brandWithWords":
      return `Extra words or letters are added to the name ${signal.brand.name}`;
    case "brandWithOtherSuffix":
      return `The address we know for ${signal.brand.name} is ${signal.brand.domains[0]}, not ${destination}`;
    case "brandOnSharedHost":
      return `It uses the name ${signal.brand.name} on a site that someone else could have made`;
    case "brandInPath":
      return `The page is named after ${signal.brand.name}, but it is not their own page`;
    case "urlUserinfo":
      return `The part before the @ sign means nothing. The link goes to ${destination}`;
    case "governmentImitation":
      return "It is made to look like a government address, but anyone could buy it";
    case "falseSuffix":
      return `The address seems to end early, but the link goes to ${destination}`;
    case "ipHost":
      return "It uses a string of numbers in place of a name";
    case "shortener":
      return "The short link hides where it leads";
    case "userContent":
      return USER_CONTENT_CAUTIONS[signal.kind];
    case "programDownload":
      return "It downloads a program, which could take over your phone or computer";
    case "systemDirectory":
      return "The page is tucked away in a part of the site where hackers hide fake pages";
    case "lureWords":
      return `The name uses wording that scams rely on: “${signal.words.slice(0, 3).join("”, “")}”`;
    case "sharedHost":
      return "It is on a service where anyone can set up a site in minutes";
    case "highAbuseSuffix":
      return `It ends in .${signal.suffix}, a cheap ending that scams often use`;
    case "unusualPort":
      return "It has a number after the name, which most real sites don't need";
    case "learnedPattern":
      return "The web address is built like ones used in past scams";
  }
}

function describeSubstitution({ found, expected }: Substitution): string {
  const target = `the ${expected.length > 1 ? "letters" : "letter"} ${expected.toUpperCase()}`;
  if (/\d/.test(expected)) {
    return `A letter stands in for the number ${expected}`;
  }
  if (/^\d$/.test(found)) {
    return `The number ${found} stands in for ${target}`;
  }
  if (!isAscii(found)) {
    return `A look-alike letter from another language stands in for ${target}`;
  }
  return found.length > 1
    ? `The letters ${Array.from(found.toUpperCase()).join(" and ")} stand in for ${target}`
    : `The letter ${found.toUpperCase()} stands in for ${target}`;
}
