import type { Verdict } from "@scamlight/contract";

import type { Check } from "./check";
import { isSameDay } from "./formatting";

export type HistoryFilter = { query: string; verdict: Verdict | "all" };

export const EMPTY_FILTER: HistoryFilter = { query: "", verdict: "all" };

/** A string is the key of a section heading. */
export type HistoryListItem = "today" | "earlier" | Check;

/** Keeps the checks with the given verdict whose snippet or explanation holds every query word. */
export function filterChecks(checks: Check[], { query, verdict }: HistoryFilter): Check[] {
  const queryWords = normalizeForSearch(query).split(/\s+/).filter(Boolean);

  return checks
    .filter((check) => verdict === "all" || (check.status === "done" && check.verdict === verdict))
    .filter((check) => queryWords.length === 0 || hasEveryWord(check, queryWords));
}

/** Inserts the section headings. checks must be sorted newest first. */
export function buildHistoryList(checks: Check[], now: Date): HistoryListItem[] {
  const items: HistoryListItem[] = [];
  let previousSection: HistoryListItem | null = null;

  for (const check of checks) {
    const section = isSameDay(new Date(check.createdAt), now) ? "today" : "earlier";
    if (section !== previousSection) {
      items.push(section);
      previousSection = section;
    }
    items.push(check);
  }
  return items;
}

function hasEveryWord(check: Check, words: string[]): boolean {
  const explanation = check.status === "done" ? check.explanation : "";
  const searchText = normalizeForSearch(`${check.snippet} ${explanation}`);
  return words.every((word) => searchText.includes(word));
}

/** Removes letter case, accents and apostrophes, which a phone keyboard types in several forms. */
function normalizeForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036F'‘’]/g, "")
    .toLowerCase();
}
