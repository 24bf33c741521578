import type { AnalysisItem } from "./analysisItem";
import { analyzeLink } from "./links/analyzeLink";
import { findLinks } from "./links/findLinks";
import type { SignalReport } from "./signalReport";

export function extractSignals(item: AnalysisItem): SignalReport {
  const source = item.image === null ? "text" : "recognized_text";
  const matches = findLinks(item.text).map(({ url, range }) => ({
    range,
    report: analyzeLink(url, source),
  }));
  const links = matches.map(({ report }) => report).sort((a, b) => b.riskScore - a.riskScore);
  const ranges = matches.filter(({ report }) => report.verdict !== "legit").map((m) => m.range);

  return {
    signals: ranges.map((range) => ({ type: "riskyLink", range })),
    links,
    riskScore: links[0]?.riskScore ?? 0,
    minimumVerdict: links[0]?.minimumVerdict ?? "legit",
    isEmergency: false,
    channel: item.inputType === "link" ? "link" : "message",
    highlightRanges: ranges,
  };
}
