import { z } from "zod";

import { inputTypeSchema } from "./analysisResult";

/** A BCP 47 language, with an optional script and an optional region. */
const LANGUAGE_TAG = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?$/i;

/** Validates field types. The content rules are findTextInputProblem and parseLinkInput. */
export const analysisRequestSchema = z.object({
  installId: z.string(),
  inputType: inputTypeSchema,
  text: z.string().nullable().default(null),
  imageBase64: z.string().nullable().default(null),
  locale: z.string().regex(LANGUAGE_TAG, "must be a language tag such as en-GB"),
});
export type AnalysisRequest = z.infer<typeof analysisRequestSchema>;
