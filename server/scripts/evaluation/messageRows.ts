import { join } from "node:path";

import { inputTypeSchema, MAX_TEXT_LENGTH } from "@scamlight/contract";
import { z } from "zod";

import type { AnalysisItem } from "../../src/analysis/analysisItem";
import { readJsonLines } from "../readJsonLines";

const rowSchema = z.object({
  id: z.string(),
  label: z.enum(["scam", "legit"]),
  text: z.string().transform((text) => text.slice(0, MAX_TEXT_LENGTH)),
  inputType: inputTypeSchema.default("text"),
  locale: z.string().default("en"),
  emergency: z.boolean().default(false),
  source: z.string().default("cases"),
  channel: z.string().optional(),
});

export type MessageRow = z.infer<typeof rowSchema>;

/** Rules are tuned and classifiers trained on "messages", and never on "messagesHeldOut". */
export function readMessageCases(name: "messages" | "messagesHeldOut"): MessageRow[] {
  return readJsonLines(new URL(`../../cases/${name}.jsonl`, import.meta.url), rowSchema);
}

export function readMessageCorpus(
  corpusDirectory: string,
  split: "train" | "validation",
): MessageRow[] {
  return readJsonLines(join(corpusDirectory, "messages", `${split}.jsonl`), rowSchema);
}

/** A screenshot or photo row holds the recognised text alone, so its item has no image. */
export function createRowItem({ inputType, text, locale }: MessageRow): AnalysisItem {
  return { inputType, text, locale, image: null, qrCodeContents: [] };
}
