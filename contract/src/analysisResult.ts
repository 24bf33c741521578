import { z } from "zod";

export const inputTypeSchema = z.enum(["screenshot", "photo", "text", "link", "describe"]);
export type InputType = z.infer<typeof inputTypeSchema>;

export type ImageInputType = Extract<InputType, "screenshot" | "photo">;

export function isImageInputType(inputType: InputType): inputType is ImageInputType {
  return inputType === "screenshot" || inputType === "photo";
}

export const verdictSchema = z.enum(["scam", "suspicious", "legit"]);
export type Verdict = z.infer<typeof verdictSchema>;

export const scamTypeSchema = z.enum([
  "delivery_fee",
  "toll_or_fine",
  "bank_impersonation",
  "account_phishing",
  "code_theft",
  "government_impersonation",
  "tech_support",
  "fake_invoice",
  "payment_redirection",
  "refund",
  "utility_disconnection",
  "family_impersonation",
  "boss_impersonation",
  "romance",
  "wrong_number",
  "investment",
  "job",
  "loan",
  "prize",
  "advance_fee",
  "marketplace",
  "fake_offer",
  "charity",
  "blackmail",
  "doorstep",
  "money_recovery",
  "fake_website",
  "other",
]);
export type ScamType = z.infer<typeof scamTypeSchema>;

/** UTF-16 offsets; end is exclusive. */
const textRangeSchema = z.object({ start: z.int(), end: z.int() });
export type TextRange = z.infer<typeof textRangeSchema>;

const linkSummarySchema = z.object({
  /** Registrable domain of the destination, in ASCII. Null for an IP address or a public suffix. */
  domain: z.string().nullable(),
  /** Hostname of the destination as a reader sees it, in Unicode. */
  displayHost: z.string(),
  /** Characters of displayHost that imitate other characters or another name. */
  deceptiveRanges: z.array(textRangeSchema),
  status: z.enum(["official", "lookalike", "shortened", "risky", "unknown"]),
  /** The organisation that owns an official link, or that any other link imitates. */
  brand: z.object({ name: z.string(), domain: z.string() }).nullable(),
  source: z.enum(["text", "recognized_text", "qr_code"]),
});
export type LinkSummary = z.infer<typeof linkSummarySchema>;

export const analysisResultSchema = z.object({
  verdict: verdictSchema,
  confidence: z.int().min(0).max(100),
  explanation: z.string(),
  redFlags: z.array(z.string()),
  nextSteps: z.array(z.string()),
  /** An installed app reads a type that a later server adds as "other". */
  scamType: scamTypeSchema.catch("other").nullable(),
  isEmergency: z.boolean(),
  /** Offsets into the request's text: sorted, without overlaps. */
  highlightRanges: z.array(textRangeSchema),
  links: z.array(linkSummarySchema),
  /** How the item reached the user, as far as its content shows. Selects the reporting route. */
  channel: z.enum(["message", "email", "call", "letter", "visit", "link"]),
});
export type AnalysisResult = z.infer<typeof analysisResultSchema>;
export type Channel = AnalysisResult["channel"];

export const analysisResponseSchema = analysisResultSchema.extend({ freeChecksUsed: z.int() });
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;
