import { detectBrandInHost } from "./brandInHost";
import { detectBrandInPath } from "./brandInPath";
import { detectDigitsInWord, detectMixedAlphabets } from "./disguisedWords";
import { detectFalseSuffix, detectGovernmentImitation } from "./imitatedSuffixes";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import {
  detectHighAbuseSuffix,
  detectIpHost,
  detectProgramDownload,
  detectSharedHost,
  detectShortener,
  detectSystemDirectory,
  detectUnusualPort,
  detectUrlUserinfo,
} from "./linkStructure";
import { detectLureWords } from "./lureWords";
import { detectUserContent, getUserContentKind } from "./userContent";

/** "platform" is a known service that carries other people's content or forwards to it. */
type HostKind = "official" | "platform" | "unlisted";
type Detector = (link: LinkParts) => LinkSignal | LinkSignal[] | null;

/** Among signals of equal strength, this order is the order of the red flags. */
const DETECTORS: Record<HostKind, Detector[]> = {
  official: [detectUrlUserinfo],
  platform: [
    detectUrlUserinfo,
    detectBrandInPath,
    detectProgramDownload,
    detectShortener,
    detectUserContent,
  ],
  unlisted: [
    detectUrlUserinfo,
    detectBrandInHost,
    detectMixedAlphabets,
    detectDigitsInWord,
    detectGovernmentImitation,
    detectFalseSuffix,
    detectIpHost,
    detectBrandInPath,
    detectProgramDownload,
    detectSystemDirectory,
    detectLureWords,
    detectSharedHost,
    detectHighAbuseSuffix,
    detectUnusualPort,
  ],
};

export function getHostKind(link: LinkParts): HostKind {
  if (getUserContentKind(link) !== null || detectShortener(link) !== null) {
    return "platform";
  }
  return link.owner !== null || link.isGovernment ? "official" : "unlisted";
}

/** Runs the rules that apply to link. Returns at most one signal of each type. */
export function detectLinkSignals(link: LinkParts): LinkSignal[] {
  return DETECTORS[getHostKind(link)]
    .flatMap((detect) => detect(link) ?? [])
    .filter(
      ({ type }, index, signals) => signals.findIndex((signal) => signal.type === type) === index,
    );
}
