import { SCAM_SCRIPTS, type ScamScriptName } from "../../data/messages/scripts";
import { SIGNAL_GROUPS } from "../../data/messages/signalGroups";
import { SIGNAL_RULES, type SignalType } from "../../data/messages/signalRules";

export type ScriptMatch = {
  scriptName: ScamScriptName;
  /** The points of the script's strongest satisfied combination. */
  points: number;
  /** The found types that its satisfied combinations use. */
  types: SignalType[];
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

/** Returns the scripts that foundTypes satisfy. The one that explains the most comes first. */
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
    return {
      scriptName,
      points: Math.max(...satisfied.map(({ points }) => points)),
      types: foundTypes.filter((type) => usedTypes.includes(type)),
    };
  }).toSorted((a, b) => b.points - a.points || b.types.length - a.types.length);
}
