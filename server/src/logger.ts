import type { Writable } from "node:stream";

import winston, { type Logger } from "winston";

import { readCodeProperty } from "./errorCode";

type ErrorSummary = { errorName: string; code?: string; stackFrames?: string[] };

/** Returns a logger that writes one JSON object per line to stream. */
export function createJsonLogger(stream: Writable): Logger {
  return winston.createLogger({
    format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
    transports: [new winston.transports.Stream({ stream })],
  });
}

/** Returns the parts of error that are safe to log. Its message is omitted: it can quote content. */
export function summarizeError(error: unknown): ErrorSummary {
  if (!(error instanceof Error)) {
    return { errorName: typeof error };
  }

  const messageLineCount = error.message.split("\n").length;
  const stackLines = (error.stack ?? "").split("\n").slice(messageLineCount);
  return {
    errorName: error.constructor.name,
    code: readCodeProperty(error),
    stackFrames: stackLines.map((line) => line.trim()).filter((line) => line.startsWith("at ")),
  };
}
