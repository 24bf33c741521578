import { detectBrandInHost } from "./brandInHost";
import { detectBrandInPath } from "./brandInPath";
import { detectDigitsInWord, detectMixedAlphabets } from "./disguisedWords";
import { getHostKind, type HostKind } from "./hostKind";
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
import { detectUserContent } from "./userContent";

type Detector = (link: LinkParts) => LinkSignal | LinkSignal[] | null;

/** Among signals of equal strength, this order is the order of the red flags. */
const DETECTORS: Record<HostKind, Detector[]> = {
  official: [detectUrlUserinfo],
  countrySite: [detectUrlUserinfo, detectProgramDownload, detectSystemDirectory],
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

/** Runs the rules that apply to link. Returns at most one signal of each type. */
export function detectLinkSignals(link: LinkParts): LinkSignal[] {
  return DETECTORS[getHostKind(link)]
    .flatMap((detect) => detect(link) ?? [])
    .filter(
      ({ type }, index, signals) => signals.findIndex((signal) => signal.type === type) === index,
    );
}
