import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { describeListenError } from "./startupError";

/** The app abandons a request after this time. */
const CLIENT_TIMEOUT_MS = 30_000;
/** Longer than the usual 60 s idle timeout of a load balancer, which must close first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type ListenAddress = { host: string; port: number };

export type RunningServer = {
  /** The port in use, which the system chooses when the requested port is 0. */
  port: number;
  /** Refuses new connections, and resolves when every running request has finished. */
  stop: () => Promise<void>;
};

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: ListenAddress,
): Promise<RunningServer> {
  const server = createServer(
    { requestTimeout: CLIENT_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    listener,
  );

  // server.close() ends only the keep-alive connections that are idle at that moment.
  server.on("request", (_request, response) => {
    response.once("close", () => {
      if (!server.listening) {
        server.closeIdleConnections();
      }
    });
  });

  await once(server.listen({ host, port }), "listening").catch((error: Error) => {
    throw new Error(describeListenError(error, port, "PORT"), { cause: error });
  });
  return { port: (server.address() as AddressInfo).port, stop: () => stopHttpServer(server) };
}

async function stopHttpServer(server: Server): Promise<void> {
  const deadline = setTimeout(() => server.closeAllConnections(), CLIENT_TIMEOUT_MS);
  await once(server.close(), "close");
  clearTimeout(deadline);
}
