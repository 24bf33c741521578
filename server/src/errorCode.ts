/** Returns the code of a system error (ECONNREFUSED) or of a PostgreSQL error (28P01). */
export function readCodeProperty(error: Error): string | undefined {
  return "code" in error && typeof error.code === "string" ? error.code : undefined;
}
