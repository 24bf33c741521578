import { join } from "node:path";
import { z } from "zod";

import { readJsonLines } from "../readJsonLines";

const corpusLinkSchema = z.object({
  id: z.string(),
  source: z.string(),
  label: z.enum(["scam", "legit"]),
  url: z.string(),
});
export type CorpusLink = z.infer<typeof corpusLinkSchema>;

/** The rows include real scam addresses. Never open or resolve one. */
export function readLinkCorpus(
  corpusDirectory: string,
  split: "train" | "validation",
): CorpusLink[] {
  return readJsonLines(join(corpusDirectory, "links", `${split}.jsonl`), corpusLinkSchema);
}
