import type { Brand } from "../../data/brands/index";
import type { SignalType } from "../../data/messages/signalRules";
import type { LinkReport } from "../links/linkSignal";
import type { Signal } from "../signalReport";
import type { ItemLink } from "./findItemLinks";
import { analyzeHost, isNamedInText } from "./hostOwnership";
import type { Token } from "./tokenizeText";

/** Text recognition can turn a lookalike into an official address, so such a link counts neither way. */
function readsAsOfficial({ summary, signals }: LinkReport): boolean {
  return (
    summary.source === "recognized_text" &&
    signals.length === 0 &&
    analyzeHost(summary.displayHost)?.summary.status === "official"
  );
}

function getRiskTypes({ verdict, summary }: LinkReport): SignalType[] {
  if (verdict === "scam") {
    return ["deceptiveLink"];
  }
  if (summary.status === "shortened") {
    return ["shortenedLink"];
  }
  return verdict === "suspicious" ? ["riskyLink"] : [];
}

function getSignalTypes(report: LinkReport, sender: Brand | null, tokens: Token[]): SignalType[] {
  const { status, domain } = report.summary;
  if (status === "official" || readsAsOfficial(report)) {
    return [];
  }
  if (sender === null && status === "unknown" && isNamedInText(domain ?? "", tokens)) {
    return [];
  }

  const isMismatch = sender !== null && status !== "shortened";
  return [
    ...getRiskTypes(report),
    ...(isMismatch ? ["senderLinkMismatch" as const] : []),
    "unverifiedLink",
  ];
}

/** Returns what links show about the item's claimed sender. */
export function findLinkSignals(
  links: ItemLink[],
  sender: Brand | null,
  tokens: Token[],
): Signal[] {
  if (links.length > 0 && links.every(({ report }) => report.summary.status === "official")) {
    return [{ type: "officialLinksOnly", range: null }];
  }

  return links.flatMap(({ report, range }) => {
    const detail = report.summary.domain ?? report.summary.displayHost;
    return getSignalTypes(report, sender, tokens).map((type) => ({ type, range, detail }));
  });
}
