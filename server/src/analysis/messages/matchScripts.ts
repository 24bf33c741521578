import { SCAM_SCRIPTS, type ScamScriptName } from "../../data/messages/scripts";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import { SIGNAL_RULES, type SignalType } from "../../data/messages/signalRules";

type ScriptMatch = {
  scriptName: ScamScriptName;
  /** The points of the script's strongest satisfied combination. */
  points: number;
  /** The found types that its satisfied combinations use. */
  types: SignalType[];
  /** How well the script explains the item, compared with other scripts. */
  fit: number;
};

const TYPES_BY_NAME = new Map<string, SignalType[]>([
  ...Object.keys(SIGNAL_RULES).map((type): [string, SignalType[]] => [type, [type as SignalType]]),
  ...Object.entries(SIGNAL_GROUPS).map(([name, types]): [string, SignalType[]] => [
    `@${name}`,
    types,
  ]),
]);

function parseAlternatives(alternatives: string): SignalType[] {
  return alternatives.split("|").flatMap((name) => {
    const types = TYPES_BY_NAME.get(name);
    if (types === undefined) {
      throw new Error(`A combination must name signal types or groups; received "${name}".`);
    }
    return types;
  });
}

const PARSED_SCRIPTS = Object.entries(SCAM_SCRIPTS).map(([scriptName, { combinations }]) => ({
  scriptName: scriptName as ScamScriptName,
  combinations: combinations.map(({ points, requires, unless }) => ({
    points,
    requiredTypes: requires.split(" ").map(parseAlternatives),
    excludedTypes: unless === undefined ? [] : parseAlternatives(unless),
  })),
}));

/** A type adds this many points to the fit, shared among the scripts that use it. */
const FIT_POINTS_PER_TYPE = 6;

const SCRIPT_NAMES_BY_TYPE = new Map<SignalType, Set<ScamScriptName>>();
for (const { scriptName, combinations } of PARSED_SCRIPTS) {
  for (const type of combinations.flatMap(({ requiredTypes }) => requiredTypes.flat())) {
    SCRIPT_NAMES_BY_TYPE.set(type, new Set(SCRIPT_NAMES_BY_TYPE.get(type)).add(scriptName));
  }
}

function sumFitPoints(scriptName: ScamScriptName, foundTypes: SignalType[]): number {
  return foundTypes
    .flatMap((type) => SCRIPT_NAMES_BY_TYPE.get(type) ?? [])
    .filter((scriptNames) => scriptNames.has(scriptName))
    .reduce((sum, scriptNames) => sum + FIT_POINTS_PER_TYPE / scriptNames.size, 0);
}

/** Returns the scripts that foundTypes satisfy, best fit first. */
export function matchScripts(foundTypes: SignalType[]): ScriptMatch[] {
  const foundTypeSet = new Set(foundTypes);
  const hasAny = (types: SignalType[]): boolean => types.some((type) => foundTypeSet.has(type));

  return PARSED_SCRIPTS.flatMap(({ scriptName, combinations }) => {
    const satisfied = combinations.filter(
      ({ requiredTypes, excludedTypes }) => requiredTypes.every(hasAny) && !hasAny(excludedTypes),
    );
    if (satisfied.length === 0) {
      return [];
    }

    const usedTypes = satisfied.flatMap(({ requiredTypes }) => requiredTypes.flat());
    const points = Math.max(...satisfied.map((combination) => combination.points));
    return {
      scriptName,
      points,
      fit: points + sumFitPoints(scriptName, foundTypes),
      types: foundTypes.filter((type) => usedTypes.includes(type)),
    };
  }).toSorted((a, b) => b.fit - a.fit);
}
