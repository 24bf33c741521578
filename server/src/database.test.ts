import { randomUUID } from "node:crypto";

import request from "supertest";
import { describe, expect, it } from "vitest";

import { migrateDatabase } from "./database";
import { createJsonLogger } from "./logger";
import { migrationSource } from "./migrations/migrationSource";
import { getFreeChecksUsed, getQuota, postCheck, postEvents } from "./testing/apiRequests";
import { startDatabaseProxy } from "./testing/databaseProxy";
import { createPausedModel } from "./testing/stubModel";
import { setUpTestDatabase } from "./testing/testDatabase";
import { startTestServer } from "./testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

/** Returns a server that has one open database connection, through a proxy. */
async function startProxiedServer() {
  const proxy = await startDatabaseProxy(databaseUrl);
  const { url } = await startTestServer(proxy.databaseUrl);
  await request(url).get("/health").expect(200);
  return { proxy, url };
}

describe("a database outage", () => {
  it.each([
    { route: "GET /health", sendRequest: (url: string) => request(url).get("/health") },
    { route: "POST /analyze", sendRequest: postCheck },
    { route: "GET /quota", sendRequest: getQuota },
    { route: "POST /events", sendRequest: postEvents },
  ])("makes $route answer 503", async ({ sendRequest }) => {
    const { proxy, url } = await startProxiedServer();
    proxy.stop();

    const response = await sendRequest(url, randomUUID());

    expect(response.status).toBe(503);
    expect(response.body.errorCode).toBe("service_unavailable");
  });

  it("ends without a server restart", async () => {
    const { proxy, url } = await startProxiedServer();
    proxy.stop();
    await Promise.all(Array.from({ length: 20 }, () => postCheck(url, randomUUID()).expect(503)));
    await proxy.restart();

    const response = await postCheck(url, randomUUID());

    expect(response.status).toBe(200);
  });

  it("does not charge a check whose model call it interrupts", async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    const model = createPausedModel();
    const { url } = await startTestServer(proxy.databaseUrl, { model });
    const installId = randomUUID();
    const statusCode = postCheck(url, installId).then(({ status }) => status);
    await model.waitForCalls(1);

    proxy.stop();
    model.resume();

    expect(await statusCode).toBe(503);
    await proxy.restart();
    expect(await getFreeChecksUsed(url, installId)).toBe(0);
  });
});

describe("a connection that stops responding", () => {
  it("is replaced after one 503", async () => {
    const { proxy, url } = await startProxiedServer();
    proxy.stallConnections();
    await postCheck(url, randomUUID()).expect(503);

    const response = await postCheck(url, randomUUID());

    expect(response.status).toBe(200);
  });
});

describe("migrateDatabase", () => {
  const logger = createJsonLogger(process.stderr);

  it("lets several processes migrate an empty database at once", async () => {
    await database.raw("DROP SCHEMA public CASCADE; CREATE SCHEMA public");

    await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl, logger)));

    expect(await database("installs")).toEqual([]);
  });

  it("applies the migrations again after a rollback", async () => {
    await database.migrate.rollback({ migrationSource }, true);

    await migrateDatabase(databaseUrl, logger);

    expect(await database("installs")).toEqual([]);
  });
});
