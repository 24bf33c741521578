import type { z } from "zod";

import { HttpError } from "../httpError";

const MAX_REPORTED_ISSUE_COUNT = 3;

/** Returns input as parsed by schema. Throws HttpError 400, naming the field below inputName. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName = "body",
): Output {
  const result = schema.safeParse(input, { error: describeUnrecognizedKeys });
  if (result.success) {
    return result.data;
  }

  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ path, message }) => `${[inputName, ...path].join(".")}: ${message}.`);
  throw new HttpError(400, "invalid_request", problems.join(" "));
}

/** Replaces the one default message of zod that quotes its input. */
function describeUnrecognizedKeys(issue: z.core.$ZodRawIssue): string | undefined {
  return issue.code === "unrecognized_keys" ? "has an unrecognized key" : undefined;
}
