import { PassThrough } from "node:stream";

import { onTestFinished } from "vitest";

import { type AppDependencies, createApp } from "../app";
import { connectToDatabase } from "../database";
import { createJsonLogger } from "../logger";
import { startLoopbackServer } from "./loopbackServer";
import { createStubModel } from "./stubModel";

type TestServer = { url: string; logEntries: Record<string, unknown>[] };

/** Serves the API on loopback, with a connection pool of its own, until the current test ends. */
export async function startTestServer(
  databaseUrl: string,
  overrides: Partial<AppDependencies> = {},
): Promise<TestServer> {
  const logEntries: Record<string, unknown>[] = [];
  const logStream = new PassThrough().on("data", (line) => logEntries.push(JSON.parse(line)));
  const logger = createJsonLogger(logStream);
  const database = connectToDatabase(databaseUrl, logger);
  onTestFinished(() => database.destroy());

  const app = createApp({
    config: { trustedProxyCount: 1, freeChecksPerIpPerHour: 10_000 },
    database,
    logger,
    model: createStubModel(),
    storeVerifiers: { apple: null, google: null },
    ...overrides,
  });
  return { url: await startLoopbackServer(app), logEntries };
}
