import type { LinkSummary, Verdict } from "@scamlight/contract";

import { detectLinkSignals, getHostKind } from "./detectLinkSignals";
import { splitLink, type LinkParts } from "./linkParts";
import type { LinkReport, LinkSignal, SignalStrength } from "./linkSignal";
import { discountRecognitionErrors } from "./recognitionErrors";
import { summarizeLink } from "./summarizeLink";
import { listQueryLinks, unwrapLink } from "./unwrapLink";

const STRENGTH_ORDER: SignalStrength[] = ["conclusive", "warning", "hint"];
const VERDICTS: Record<SignalStrength, Verdict> = {
  conclusive: "scam",
  warning: "suspicious",
  hint: "legit",
};

/** Judges url from its text alone. It makes no network request. */
export function analyzeLink(url: URL, source: LinkSummary["source"]): LinkReport {
  const link = findDestination(url);
  const detectedSignals = detectLinkSignals(link);
  const signals = (
    source === "recognized_text"
      ? discountRecognitionErrors(detectedSignals, link)
      : detectedSignals
  ).toSorted((a, b) => STRENGTH_ORDER.indexOf(a.strength) - STRENGTH_ORDER.indexOf(b.strength));
  const verdict = VERDICTS[signals[0]?.strength ?? "hint"];
  const summary = summarizeLink(link, signals, source);
  const isOfficial = summary.status === "official";

  return {
    summary,
    signals,
    verdict,
    riskScore: isOfficial ? 0 : { scam: 0.95, suspicious: 0.6, legit: 0.2 }[verdict],
    confidence: isOfficial ? 95 : { scam: 95, suspicious: 70, legit: 65 }[verdict],
    minimumVerdict: verdict === "scam" ? "scam" : "legit",
  };
}

function findDestination(url: URL): LinkParts {
  const link = splitLink(unwrapLink(url));
  const forwardedLink = listQueryLinks(link.url)
    .map(splitLink)
    .find(
      (candidate) =>
        getHostKind(candidate) === "unlisted" &&
        detectLinkSignals(candidate).some(({ strength }) => strength !== "hint"),
    );
  return forwardedLink ?? link;
}
