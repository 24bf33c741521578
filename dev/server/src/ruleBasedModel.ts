import { buildRuleBasedResult } from "../../../server/src/analysis/explanation/buildRuleBasedResult";
import type { VerdictModel } from "../../../server/src/analysis/model/verdictModel";

export function createRuleBasedModel(): VerdictModel {
  return {
    async requestVerdict({ item, report }) {
      const isReadable = item.text.trim() !== "" || item.qrCodeContents.length > 0;
      return JSON.stringify({ ...buildRuleBasedResult(item, report), isReadable });
    },
  };
}
