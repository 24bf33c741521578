import type { ScamScriptName } from "../../data/messages/scripts";
import { GENERAL_SCRIPTS } from "../../data/messages/scripts/generalScripts";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import { SIGNAL_RULES, type SignalType, STORY_RULES } from "../../data/messages/signalRules";
import { matchScripts } from "./matchScripts";

type Score = {
  points: number;
  scriptName: ScamScriptName | null;
  /** The types that count against the item, strongest first. */
  warningTypes: SignalType[];
};

/** Scammers copy reassuring wording, so it counts for nothing beside a signal this strong. */
const DECISIVE_POINTS = 7;
const MAX_REASSURANCE_POINTS = 14;
/** A signal that is part of the item's script is listed before a stray one of similar strength. */
const SCRIPT_RANK_POINTS = 2;
const WRONG_ADDRESS_TYPES = new Set<SignalType>(SIGNAL_GROUPS.wrongAddress);

function getPoints(type: SignalType): number {
  return SIGNAL_RULES[type].points;
}

function sumPoints(types: SignalType[]): number {
  return types.reduce((sum, type) => sum + getPoints(type), 0);
}

function getReassurancePoints(foundTypes: SignalType[], countedTypes: SignalType[]): number {
  const isDecided = countedTypes.some(
    (type) => getPoints(type) >= DECISIVE_POINTS || WRONG_ADDRESS_TYPES.has(type),
  );
  const points = -sumPoints(foundTypes.filter((type) => getPoints(type) < 0));
  return isDecided ? 0 : Math.min(points, MAX_REASSURANCE_POINTS);
}

/** Adds the points of the signals to those of the strongest script, less any reassurance. */
export function scoreSignals(foundTypes: SignalType[]): Score {
  const matches = matchScripts(foundTypes);
  const scriptedTypes = matches.filter(({ points }) => points > 0).flatMap(({ types }) => types);
  const countedTypes = foundTypes.filter(
    (type) => getPoints(type) > 0 && (scriptedTypes.includes(type) || !(type in STORY_RULES)),
  );
  const warningPoints =
    sumPoints(countedTypes) + Math.max(0, ...matches.map(({ points }) => points));

  // A particular script explains an item better than a general one, even with fewer points.
  const script = matches.find(({ scriptName }) => !(scriptName in GENERAL_SCRIPTS)) ?? matches[0];
  const scriptTypes = script?.types ?? [];
  const getRank = (type: SignalType): number =>
    getPoints(type) + (scriptTypes.includes(type) ? SCRIPT_RANK_POINTS : 0);
  const warningTypes = foundTypes
    .filter((type) => scriptTypes.includes(type) || (getPoints(type) > 0 && !(type in STORY_RULES)))
    .filter((type) => SIGNAL_RULES[type].redFlag !== undefined);

  return {
    points: warningPoints - getReassurancePoints(foundTypes, countedTypes),
    scriptName: script?.scriptName ?? null,
    warningTypes: warningTypes.sort((a, b) => getRank(b) - getRank(a)),
  };
}
