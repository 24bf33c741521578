import { fileURLToPath } from "node:url";

import { describe, expect, it, onTestFinished } from "vitest";

import { startHttpServer } from "../../../server/src/httpServer";
import { startNodeProcess } from "../../../server/src/testing/childProcess";
import { startLoopbackServer } from "../../../server/src/testing/loopbackServer";
import { dropDatabase, generateTemporaryDatabaseUrl, getDatabaseUrl } from "./database";

const ENTRY_PATH = fileURLToPath(new URL("startDevelopment.ts", import.meta.url));

async function findFreePort(): Promise<number> {
  const server = await startHttpServer(() => undefined, { host: "127.0.0.1", port: 0 });
  await server.stop();
  return server.port;
}

/** Runs the entry point of `npm run dev` on free ports, with a database that does not exist yet. */
async function startDevelopment(variables: NodeJS.ProcessEnv = {}) {
  const databaseUrl = generateTemporaryDatabaseUrl("scamlight_test");
  onTestFinished(() => dropDatabase(databaseUrl));

  const metroPort = await findFreePort();
  const development = startNodeProcess(["--import", "tsx", ENTRY_PATH], {
    DATABASE_URL: databaseUrl,
    HOST: "127.0.0.1",
    PORT: "0",
    METRO_PORT: String(metroPort),
    MODEL_BASE_URL: "",
    MODEL_NAME: "",
    ...variables,
  });
  return { development, metroStatusUrl: `http://127.0.0.1:${metroPort}/status` };
}

describe("npm run dev", () => {
  it("serves the API from a database that it creates", async () => {
    const { development } = await startDevelopment();
    const apiPort = await development.waitForOutput(/API +http:\/\/localhost:(\d+)/);

    const response = await fetch(`http://127.0.0.1:${apiPort}/dev/quota/reset`, { method: "POST" });

    expect(response.status).toBe(204);
  });

  it("stops Metro on SIGTERM", async () => {
    const { development, metroStatusUrl } = await startDevelopment();
    await expect.poll(() => fetch(metroStatusUrl)).toHaveProperty("status", 200);

    development.sendSignal("SIGTERM");

    expect(await development.waitForExit()).toBe(0);
    await expect(fetch(metroStatusUrl)).rejects.toThrow("fetch failed");
  });

  it.each(["PORT", "METRO_PORT"])("reports a busy %s in one line", async (variableName) => {
    const { port } = new URL(await startLoopbackServer((_request, response) => response.end()));

    const { development } = await startDevelopment({ [variableName]: port });

    expect(await development.waitForExit()).toBe(1);
    expect(development.getOutput()).toBe(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.\n`,
    );
  });

  it("reports a refused login in one line", async () => {
    const databaseUrl = new URL(getDatabaseUrl());
    databaseUrl.searchParams.set("user", "scamlight_unknown_user");

    const { development } = await startDevelopment({ DATABASE_URL: databaseUrl.href });

    expect(await development.waitForExit()).toBe(1);
    expect(development.getOutput()).toMatch(/^PostgreSQL refused: .*DATABASE_URL.*\n$/);
  });
});
