import { once } from "node:events";
import type { AddressInfo } from "node:net";

import express, { type Request, type Response } from "express";
import { onTestFinished } from "vitest";

type StubProvider = { baseUrl: string; requests: Request[] };

/** Serves chat completions on a loopback port until the current test finishes. */
export async function startStubProvider(
  sendResponse: (response: Response) => void,
): Promise<StubProvider> {
  const requests: Request[] = [];
  const server = express()
    .post("/v1/chat/completions", express.json(), (request, response) => {
      requests.push(request);
      sendResponse(response);
    })
    .listen(0, "127.0.0.1");
  onTestFinished(() => {
    server.close().closeAllConnections();
  });

  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return { baseUrl: `http://127.0.0.1:${port}/v1`, requests };
}
