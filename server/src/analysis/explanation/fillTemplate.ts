import type { SignalReport } from "../signalReport";

const WRITTEN_OR_SPOKEN = /\{([^{}|]*)\|([^{}|]*)\}/g;
const MAX_DETAIL_LENGTH = 60;

/** Fills the placeholders that SignalRule describes. A long detail keeps its end, like a domain. */
export function fillTemplate(
  template: string,
  { channel, senderName }: Pick<SignalReport, "channel" | "senderName">,
  detail = "",
): string {
  const isSpoken = channel === "call" || channel === "visit";
  const shortDetail =
    detail.length > MAX_DETAIL_LENGTH ? `…${detail.slice(-MAX_DETAIL_LENGTH)}` : detail;

  return template
    .replace(WRITTEN_OR_SPOKEN, isSpoken ? "$2" : "$1")
    .replaceAll("{sender}", () => senderName ?? "the sender")
    .replaceAll("{detail}", () => shortDetail);
}
