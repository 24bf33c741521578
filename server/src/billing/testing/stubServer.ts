import express, { type Router } from "express";
import { afterAll, afterEach } from "vitest";

import { startHttpServer } from "../../httpServer";

export type StubServer = {
  /** Sends a request for https://host/path to /host/path on the loopback server. */
  fetchUrl: typeof fetch;
  /** Until the test ends, fails each request whose path contains pathFragment. */
  failRequests(pathFragment: string, failure: number | "disconnect"): void;
};

/** Serves router until the last test of the file. Await it at the top level. */
export async function startStubServer(router: Router): Promise<StubServer> {
  const failures = new Map<string, number | "disconnect">();
  const app = express();
  app.use((request, response, next) => {
    const failure = [...failures].find(([fragment]) => request.path.includes(fragment))?.[1];
    if (failure === undefined) {
      next();
    } else if (failure === "disconnect") {
      request.socket.destroy();
    } else {
      response.status(failure).json({});
    }
  });
  app.use(router);

  const { port, stop } = await startHttpServer(app, { host: "127.0.0.1", port: 0 });
  afterEach(() => failures.clear());
  afterAll(stop);

  return {
    fetchUrl(input, init) {
      const { host, pathname } = new URL(String(input));
      return fetch(`http://127.0.0.1:${port}/${host}${pathname}`, init);
    },
    failRequests(pathFragment, failure) {
      failures.set(pathFragment, failure);
    },
  };
}
