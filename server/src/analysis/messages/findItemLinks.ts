import { isImageInputType, type TextRange } from "@scamlight/contract";

import type { AnalysisItem } from "../analysisItem";
import { analyzeLink } from "../links/analyzeLink";
import { findLinks } from "../links/findLinks";
import type { LinkReport } from "../links/linkSignal";
import { parseLink } from "../links/parseLink";

/** range is null for a link in a QR code. */
export type ItemLink = { report: LinkReport; range: TextRange | null };

function findTextLinks(item: AnalysisItem): { url: URL; range: TextRange }[] {
  if (item.inputType !== "link") {
    return findLinks(item.text);
  }

  const url = parseLink(item.text);
  const range = { start: item.text.search(/\S/), end: item.text.trimEnd().length };
  return url === null ? [] : [{ url, range }];
}

/** Returns every link in the text and the QR codes of item, riskiest first. */
export function findItemLinks(item: AnalysisItem): ItemLink[] {
  const source = isImageInputType(item.inputType) ? "recognized_text" : "text";
  const textLinks = findTextLinks(item).map(({ url, range }) => ({
    report: analyzeLink(url, source),
    range,
  }));
  const qrCodeLinks = item.qrCodeContents
    .flatMap(findLinks)
    .map(({ url }) => ({ report: analyzeLink(url, "qr_code"), range: null }));

  return [...textLinks, ...qrCodeLinks].toSorted((a, b) => b.report.riskScore - a.report.riskScore);
}
