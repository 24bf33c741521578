import type { Brand } from "../../data/brands/index";
import type { SignalType } from "../../data/messages/signalRules";
import type { LinkReport } from "../links/linkSignal";
import type { Signal } from "../signalReport";
import type { ItemLink } from "./findItemLinks";
import { analyzeHost, isAbbreviatedName, isFullName, listPossibleNames } from "./hostOwnership";
import type { Token } from "./tokenizeText";

/** Scams borrow these names so often that an unlisted address never passes as their short link. */
const HIGH_RISK_CATEGORIES: Brand["category"][] = [
  "bank",
  "payment",
  "crypto",
  "courier",
  "government",
  "toll",
];

/** A card alert names the shop after the amount: "$20.00 at SHOP.COM". */
const SHOP_PREFIX = /\d\s(?:at|to)\s$/i;
const SHOP_NAME = /^[A-Z\d]+(?:\.[A-Z]+){1,2}$/;

function isShopName(text: string, { report, range }: ItemLink): boolean {
  return (
    range !== null &&
    report.verdict === "legit" &&
    SHOP_NAME.test(text.slice(range.start, range.end)) &&
    SHOP_PREFIX.test(text.slice(Math.max(0, range.start - 5), range.start))
  );
}

/** Text recognition can turn a lookalike into an official address, so this counts neither way. */
function readsAsOfficial({ summary, signals }: LinkReport): boolean {
  return (
    summary.source === "recognized_text" &&
    signals.length === 0 &&
    analyzeHost(summary.displayHost)?.summary.status === "official"
  );
}

function getRiskType({ verdict, summary, signals }: LinkReport): SignalType | null {
  if (verdict !== "suspicious") {
    return verdict === "scam" ? "deceptiveLink" : null;
  }
  if (summary.status === "shortened") {
    return "shortenedLink";
  }
  // The short links of honest firms also look odd to the link classifier.
  return signals[0]?.type === "learnedPattern" ? "unusualLink" : "riskyLink";
}

function getSignalTypes(report: LinkReport, sender: Brand | null, names: string[]): SignalType[] {
  if (report.summary.status === "official" || readsAsOfficial(report)) {
    return [];
  }

  const domain = report.summary.domain ?? "";
  const breaksNoRule = report.signals.every(({ type }) => type === "learnedPattern");
  if (breaksNoRule && sender === null && isFullName(domain, names)) {
    return ["senderNamedLink"];
  }
  const isHighRisk = sender !== null && HIGH_RISK_CATEGORIES.includes(sender.category);
  if (breaksNoRule && !isHighRisk && isAbbreviatedName(domain, names)) {
    return ["senderNamedLink", "unverifiedLink"];
  }

  const riskType = getRiskType(report);
  const isMismatch = sender !== null && (isHighRisk || riskType !== "shortenedLink");
  const types = [riskType, isMismatch ? "senderLinkMismatch" : null, "unverifiedLink"] as const;
  return types.filter((type) => type !== null);
}

/** Returns what links show about the sender that text claims. */
export function findLinkSignals(
  text: string,
  tokens: Token[],
  links: ItemLink[],
  sender: Brand | null,
): Signal[] {
  if (links.length === 0) {
    return [];
  }
  if (links.every(({ report }) => report.summary.status === "official")) {
    return [{ type: "officialLinksOnly", range: null }];
  }

  const names = listPossibleNames(text, tokens);
  return links
    .filter((link) => sender?.category !== "bank" || !isShopName(text, link))
    .flatMap(({ report, range }) => {
      const detail = report.summary.domain ?? report.summary.displayHost;
      return getSignalTypes(report, sender, names).map((type) => ({ type, range, detail }));
    });
}
