import { SCAM_SCRIPTS, type ScamScriptName } from "../../data/messages/scripts";
import { type Combination, WRONG_ADDRESS } from "../../data/messages/scripts/scamScript";
import { SIGNAL_RULES, type SignalType, STORY_RULES } from "../../data/messages/signalRules";

type Score = {
  points: number;
  scriptName: ScamScriptName | null;
  /** The types that count against the item, strongest first. */
  warningTypes: SignalType[];
};

type ScriptMatch = { scriptName: ScamScriptName; points: number; types: SignalType[] };

/** Scammers copy reassuring wording, so it counts for nothing beside a signal this strong. */
const DECISIVE_POINTS = 7;
const MAX_REASSURANCE_POINTS = 10;

function getPoints(type: SignalType): number {
  return SIGNAL_RULES[type].points;
}

function sumPoints(types: SignalType[]): number {
  return types.reduce((sum, type) => sum + getPoints(type), 0);
}

function isSatisfied({ requires, unless = [] }: Combination, foundTypes: Set<SignalType>): boolean {
  const isFound = (type: SignalType): boolean => foundTypes.has(type);
  return (
    requires.every((entry) => (Array.isArray(entry) ? entry.some(isFound) : isFound(entry))) &&
    !unless.some(isFound)
  );
}

function matchScripts(foundTypes: Set<SignalType>): ScriptMatch[] {
  return Object.entries(SCAM_SCRIPTS).flatMap(([scriptName, { combinations }]) => {
    const satisfied = combinations.filter((combination) => isSatisfied(combination, foundTypes));
    if (satisfied.length === 0) {
      return [];
    }
    return {
      scriptName: scriptName as ScamScriptName,
      points: Math.max(...satisfied.map(({ points }) => points)),
      types: satisfied.flatMap(({ requires }) => requires.flat()),
    };
  });
}

function getReassurancePoints(foundTypes: SignalType[], warningTypes: SignalType[]): number {
  if (
    warningTypes.some((type) => getPoints(type) >= DECISIVE_POINTS || WRONG_ADDRESS.includes(type))
  ) {
    return 0;
  }
  const points = -sumPoints(foundTypes.filter((type) => getPoints(type) < 0));
  return Math.min(points, MAX_REASSURANCE_POINTS);
}

/** Adds the points of the signals to those of the best-matching script, less any reassurance. */
export function scoreSignals(foundTypes: SignalType[]): Score {
  const matches = matchScripts(new Set(foundTypes));
  const [bestMatch] = matches.toSorted((a, b) => b.points - a.points);
  const scriptedTypes = new Set(matches.flatMap(({ types }) => types));

  const warningTypes = foundTypes
    .filter((type) =>
      getPoints(type) === 0
        ? bestMatch?.types.includes(type)
        : getPoints(type) > 0 && (scriptedTypes.has(type) || !(type in STORY_RULES)),
    )
    .toSorted((a, b) => getPoints(b) - getPoints(a));
  const warningPoints = sumPoints(warningTypes) + (bestMatch?.points ?? 0);

  return {
    points: warningPoints - getReassurancePoints(foundTypes, warningTypes),
    scriptName: bestMatch?.scriptName ?? null,
    warningTypes,
  };
}
