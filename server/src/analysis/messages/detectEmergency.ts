import { EMERGENCY_RULES, EMERGENCY_THEMES } from "../../data/messages/rules/emergencyRules";
import type { Signal } from "../signalReport";

const MIN_THEME_MATCH_COUNT = 2;

/** Returns true if signals, which hold every match in text, suggest that someone is in danger. */
export function detectEmergency(text: string, signals: Signal[]): boolean {
  const countDistinctMatches = (theme: string): number => {
    const ranges = signals.flatMap(({ type, range }) => (type === theme ? (range ?? []) : []));
    return new Set(ranges.map(({ start, end }) => text.slice(start, end).toLowerCase())).size;
  };

  return (
    signals.some(({ type }) => type in EMERGENCY_RULES) ||
    Object.keys(EMERGENCY_THEMES).some(
      (theme) => countDistinctMatches(theme) >= MIN_THEME_MATCH_COUNT,
    )
  );
}
