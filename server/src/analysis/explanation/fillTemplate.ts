import type { SignalReport } from "../signalReport";
import { truncateAddress } from "../truncateText";

const WRITTEN_OR_SPOKEN = /\{([^{}|]*)\|([^{}|]*)\}/g;

/** Fills the placeholders that SignalRule describes. */
export function fillTemplate(
  template: string,
  { channel, senderName }: Pick<SignalReport, "channel" | "senderName">,
  detail = "",
): string {
  const isSpoken = channel === "call" || channel === "visit";

  return template
    .replace(WRITTEN_OR_SPOKEN, isSpoken ? "$2" : "$1")
    .replaceAll("{sender}", () => senderName ?? "the sender")
    .replaceAll("{detail}", () => truncateAddress(detail));
}
