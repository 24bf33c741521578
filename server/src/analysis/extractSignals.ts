import type { TextRange } from "@scamlight/contract";

import messageWeights from "../data/messages/messageWeights.json" with { type: "json" };
import { SIGNAL_RULES } from "../data/messages/signalRules";
import type { AnalysisItem } from "./analysisItem";
import { listRedFlags } from "./explanation/listRedFlags";
import type { LinkReport } from "./links/linkSignal";
import { detectChannel } from "./messages/detectChannel";
import { detectEmergency } from "./messages/detectEmergency";
import { findItemLinks, type ItemLink } from "./messages/findItemLinks";
import { findMessageSignals } from "./messages/findMessageSignals";
import { getMostSevereVerdict, getRiskScore } from "./messages/riskThresholds";
import { scoreSignals } from "./messages/scoreSignals";
import { scoreWording } from "./messages/scoreWording";
import type { SignalReport } from "./signalReport";

const MIN_SCAM_WORDING_POINTS = 7;

/** Keeps the first report for each host. */
function getDistinctLinks(itemLinks: ItemLink[]): LinkReport[] {
  const reportsByHost = new Map<string, LinkReport>();
  for (const { report } of itemLinks) {
    const { displayHost } = report.summary;
    reportsByHost.set(displayHost, reportsByHost.get(displayHost) ?? report);
  }
  return [...reportsByHost.values()];
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { start, end } of ranges.toSorted((a, b) => a.start - b.start)) {
    const previous = mergedRanges.at(-1);
    if (previous !== undefined && start <= previous.end) {
      previous.end = Math.max(previous.end, end);
    } else {
      mergedRanges.push({ start, end });
    }
  }
  return mergedRanges;
}

/** Applies the link and wording rules to item. It uses no network, clock or random numbers. */
export function extractSignals(item: AnalysisItem): SignalReport {
  const itemLinks = findItemLinks(item);
  const links = getDistinctLinks(itemLinks);
  const { signals, sender, wording } = findMessageSignals(item, itemLinks);
  const { foundTypes } = wording;
  const wordingPoints = scoreWording(wording, messageWeights);
  const { points, scriptName, warningTypes } = scoreSignals(foundTypes, wordingPoints);
  const channel = detectChannel(item, foundTypes);

  const warnings = warningTypes.flatMap(
    (type) => signals.find((signal) => signal.type === type) ?? [],
  );
  if (channel !== "link" && wordingPoints >= MIN_SCAM_WORDING_POINTS) {
    warnings.push({ type: "scamWording", range: null });
  }

  const findings = {
    signals: warnings,
    foundTypes,
    scriptName,
    senderName: sender?.name ?? null,
    links,
    riskScore: channel === "link" ? (links[0]?.riskScore ?? 0) : getRiskScore(points),
    minimumVerdict: getMostSevereVerdict([
      ...links.map(({ minimumVerdict }) => minimumVerdict),
      ...warningTypes.map((type) => SIGNAL_RULES[type].minimumVerdict),
    ]),
    isEmergency: detectEmergency(item.text, signals),
    channel,
  };
  const flaggedRanges = listRedFlags(item, findings).flatMap(({ range }) => range ?? []);
  return { ...findings, highlightRanges: mergeRanges(flaggedRanges) };
}
