import { readFileSync } from "node:fs";
import type { ZodType } from "zod";

/** Reads a file with one JSON value per line. Throws if a line does not match rowSchema. */
export function readJsonLines<Row>(path: string | URL, rowSchema: ZodType<Row>): Row[] {
  return readFileSync(path, "utf8")
    .trim()
    .split("\n")
    .map((line) => rowSchema.parse(JSON.parse(line)));
}
