import type { AnalysisItem } from "../analysisItem";
import type { SignalReport } from "../signalReport";

export type VerdictInput = { item: AnalysisItem; report: SignalReport };

export type VerdictModel = {
  /**
   * Resolves with the raw JSON text of the verdict, or null for a refusal or truncated output.
   * Rejects with an HttpError when the provider fails, and with the reason when abortSignal aborts.
   */
  requestVerdict(input: VerdictInput, abortSignal: AbortSignal): Promise<string | null>;
};
