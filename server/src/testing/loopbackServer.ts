import type { RequestListener } from "node:http";

import { onTestFinished } from "vitest";

import { startHttpServer } from "../httpServer";

/** Serves listener on a free loopback port until the current test ends, and returns its URL. */
export async function startLoopbackServer(listener: RequestListener): Promise<string> {
  const server = await startHttpServer(listener, { host: "127.0.0.1", port: 0 });
  onTestFinished(server.stop);
  return `http://127.0.0.1:${server.port}`;
}
