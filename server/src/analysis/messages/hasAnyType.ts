import type { SignalType } from "../../data/messages/signalRules";

export function hasAnyType(
  { foundTypes }: { foundTypes: SignalType[] },
  types: SignalType[],
): boolean {
  return types.some((type) => foundTypes.includes(type));
}
