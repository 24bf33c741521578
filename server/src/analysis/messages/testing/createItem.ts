import type { AnalysisItem } from "../../analysisItem";

export function createItem(text: string, overrides: Partial<AnalysisItem> = {}): AnalysisItem {
  return {
    inputType: "text",
    text,
    image: null,
    qrCodeContents: [],
    locale: "en-GB",
    ...overrides,
  };
}
