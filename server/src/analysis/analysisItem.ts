import type { AnalysisResult, InputType } from "@scamlight/contract";

export type AnalysisImage = { base64: string; mimeType: string };

/** The validated content of one check. */
export type AnalysisItem = {
  inputType: InputType;
  /** The request's text, unchanged, so that offsets into it hold. Empty for an image without text. */
  text: string;
  image: AnalysisImage | null;
  /** The decoded content of each QR code in image. */
  qrCodeContents: string[];
  locale: string;
};

/** The fields of a result that a model or the rules write. */
export type Assessment = Pick<
  AnalysisResult,
  "verdict" | "confidence" | "explanation" | "redFlags" | "nextSteps" | "scamType" | "isEmergency"
>;
