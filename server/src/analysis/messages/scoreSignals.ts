import type { ScamScriptName } from "../../data/messages/scripts";
import { GENERAL_SCRIPTS } from "../../data/messages/scripts/generalScripts";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import { SIGNAL_RULES, type SignalType, STORY_RULES } from "../../data/messages/signalRules";
import { matchScripts } from "./matchScripts";
import { MAX_SUSPICIOUS_POINTS } from "./riskThresholds";

type Score = {
  points: number;
  scriptName: ScamScriptName | null;
  /** The types that count against the item, strongest first. */
  warningTypes: SignalType[];
};

/** Scammers copy reassuring wording, so it counts for nothing beside a signal this strong. */
const DECISIVE_POINTS = 7;
const MAX_REASSURANCE_POINTS = 14;
const MIXED_EVIDENCE_POINTS = 3;
/** A signal that is part of the item's script is listed before a stray one of similar strength. */
const SCRIPT_RANK_POINTS = 2;
const WRONG_ADDRESS_TYPES = new Set<SignalType>(SIGNAL_GROUPS.wrongAddress);

function getPoints(type: SignalType): number {
  return SIGNAL_RULES[type].points;
}

function sumPoints(types: SignalType[]): number {
  return types.reduce((sum, type) => sum + getPoints(type), 0);
}

function isDecisive(type: SignalType): boolean {
  return getPoints(type) >= DECISIVE_POINTS || WRONG_ADDRESS_TYPES.has(type);
}

/** Returns true if type counts against an item whichever script the item follows. */
function isGeneralWarning(type: SignalType): boolean {
  return getPoints(type) > 0 && !(type in STORY_RULES);
}

function listWarningTypes(foundTypes: SignalType[], scriptTypes: SignalType[]): SignalType[] {
  const getRank = (type: SignalType): number =>
    getPoints(type) + (scriptTypes.includes(type) ? SCRIPT_RANK_POINTS : 0);

  return foundTypes
    .filter((type) => scriptTypes.includes(type) || isGeneralWarning(type))
    .filter((type) => SIGNAL_RULES[type].redFlag !== undefined)
    .sort((a, b) => getRank(b) - getRank(a));
}

/** Adds the points of the signals, the strongest script and the wording, less any reassurance. */
export function scoreSignals(foundTypes: SignalType[], wordingPoints: number): Score {
  const matches = matchScripts(foundTypes);
  const scriptedTypes = matches.flatMap(({ types }) => types);
  const countedTypes = foundTypes.filter(
    (type) => isGeneralWarning(type) || (type in STORY_RULES && scriptedTypes.includes(type)),
  );
  const hasDecisiveType = countedTypes.some(isDecisive);
  const reassuringTypes = foundTypes.filter((type) => getPoints(type) < 0 && !hasDecisiveType);
  const points =
    sumPoints(countedTypes) +
    Math.max(0, ...matches.map((match) => match.points)) +
    Math.max(sumPoints(reassuringTypes), -MAX_REASSURANCE_POINTS) +
    wordingPoints;

  // A particular script explains an item better than a general one, even with fewer points.
  const particularScript = matches.find(({ scriptName }) => !(scriptName in GENERAL_SCRIPTS));
  const script = particularScript ?? matches[0];
  // Mixed or vague evidence stops at Suspicious.
  const canBeScam =
    hasDecisiveType ||
    (particularScript !== undefined && sumPoints(reassuringTypes) > -MIXED_EVIDENCE_POINTS);

  return {
    points: canBeScam ? points : Math.min(points, MAX_SUSPICIOUS_POINTS),
    scriptName: script?.scriptName ?? null,
    warningTypes: listWarningTypes(foundTypes, script?.types ?? []),
  };
}
