import { randomUUID } from "node:crypto";
import type { ServerResponse } from "node:http";
import { fileURLToPath } from "node:url";

import { beforeAll, describe, expect, it } from "vitest";

import { postCheck } from "./testing/apiRequests";
import { startNodeProcess } from "./testing/childProcess";
import { generateDatabaseUrl } from "./testing/databaseAdministration";
import { startDatabaseProxy } from "./testing/databaseProxy";
import { startLoopbackServer } from "./testing/loopbackServer";
import { STUB_COMPLETION } from "./testing/stubVerdict";
import { setUpTestDatabase } from "./testing/testDatabase";

const { databaseUrl } = await setUpTestDatabase();

const BUNDLE_PATH = fileURLToPath(new URL("../dist/main.js", import.meta.url));

// Plain Node rejects some imports that Vitest accepts, so these tests run the built file.
beforeAll(async () => {
  await import("../scripts/build");
});

/** Starts the built server with a model endpoint that leaves its responses open. */
async function startMain(variables: NodeJS.ProcessEnv = {}) {
  const modelResponses: ServerResponse[] = [];
  const server = startNodeProcess([BUNDLE_PATH], {
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
    MODEL_BASE_URL: await startLoopbackServer((_request, response) =>
      modelResponses.push(response),
    ),
    MODEL_NAME: "stub",
    MODEL_API_KEY: "",
    ...variables,
  });
  return { server, modelResponses };
}

describe("the production server", () => {
  it("finishes a running check before it exits on SIGTERM", async () => {
    const { server, modelResponses } = await startMain();
    const url = `http://127.0.0.1:${await server.waitForOutput(/"port":(\d+)/)}`;
    const responseBody = postCheck(url, randomUUID()).then(({ body }) => body);
    await expect.poll(() => modelResponses.length).toBe(1);

    server.sendSignal("SIGTERM");
    await server.waitForOutput(/stopping/);
    modelResponses[0]?.setHeader("Content-Type", "application/json").end(STUB_COMPLETION);

    expect(await responseBody).toMatchObject({ verdict: "scam", freeChecksUsed: 1 });
    expect(await server.waitForExit()).toBe(0);
  });

  it("refuses to start without a model", async () => {
    const { server } = await startMain({ MODEL_BASE_URL: "" });

    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toMatch(/^MODEL_BASE_URL must be set .*\n$/);
  });

  it("reports an unreachable database in one line", async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.stop();

    const { server } = await startMain({ DATABASE_URL: proxy.databaseUrl });

    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toMatch(/^PostgreSQL is not reachable .*DATABASE_URL.*\n$/);
  });

  it("reports a missing database in one line", async () => {
    const { server } = await startMain({
      DATABASE_URL: generateDatabaseUrl(databaseUrl, "missing"),
    });

    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toMatch(/^PostgreSQL refused: .*DATABASE_URL.*\n$/);
  });

  it("reports a busy port in one line", async () => {
    const { port } = new URL(await startLoopbackServer((_request, response) => response.end()));

    const { server } = await startMain({ PORT: port });

    expect(await server.waitForExit()).toBe(1);
    expect(server.getOutput()).toMatch(/^Port \d+ is in use\. .* PORT .*\n$/);
  });
});
