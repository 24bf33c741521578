import type { LinkSummary } from "@scamlight/contract";

import { analyzeLink } from "../analyzeLink";
import type { LinkReport } from "../linkSignal";
import { parseLink } from "../parseLink";

export function analyzeInput(input: string, source: LinkSummary["source"] = "text"): LinkReport {
  const url = parseLink(input);
  if (url === null) {
    throw new Error(`input must be a link; received ${input}.`);
  }
  return analyzeLink(url, source);
}
