import { randomUUID } from "node:crypto";

import { beforeEach, describe, expect, it } from "vitest";

import { postCheck, repeatRequest } from "../testing/apiRequests";
import { insertInstall, insertSubscription } from "../testing/installFixtures";
import { createStubModel } from "../testing/stubModel";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

beforeEach(async () => {
  await database("rate_limits").delete();
});

async function insertSubscriber(): Promise<string> {
  const installId = randomUUID();
  await insertSubscription(database, installId);
  return installId;
}

describe("the hourly limit per install", () => {
  it("refuses the 31st check across two servers", async () => {
    const firstServer = await startTestServer(databaseUrl);
    const secondServer = await startTestServer(databaseUrl);
    const installId = await insertSubscriber();
    await repeatRequest(15, () => postCheck(firstServer.url, installId).expect(200));
    await repeatRequest(15, () => postCheck(secondServer.url, installId).expect(200));

    const response = await postCheck(firstServer.url, installId);

    expect(response.status).toBe(429);
    expect(response.body.errorCode).toBe("rate_limited");
  });

  it("gives the rest of the hour in Retry-After", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = await insertSubscriber();
    await repeatRequest(30, () => postCheck(url, installId));
    await database("rate_limits").update({ expire: Date.now() + 600_000 });

    const response = await postCheck(url, installId);

    const retryAfterSeconds = Number(response.get("Retry-After"));
    expect(retryAfterSeconds).toBeGreaterThan(500);
    expect(retryAfterSeconds).toBeLessThanOrEqual(600);
  });

  it("counts failed checks", async () => {
    const { url } = await startTestServer(databaseUrl, {
      model: createStubModel(async () => null),
    });
    const installId = randomUUID();

    const statusCodes = await repeatRequest(31, () => postCheck(url, installId));

    expect(statusCodes).toEqual([...Array(30).fill(502), 429]);
  });

  it("does not count invalid requests", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();
    await repeatRequest(30, () => postCheck(url, installId, { text: " " }).expect(400));

    const response = await postCheck(url, installId);

    expect(response.status).toBe(200);
  });

  it("allows checks again after the hour", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = await insertSubscriber();
    await repeatRequest(31, () => postCheck(url, installId));
    await database("rate_limits").update({ expire: Date.now() - 1 });

    const response = await postCheck(url, installId);

    expect(response.status).toBe(200);
  });
});

describe("the hourly limit on free checks per IP address", () => {
  const config = { trustedProxyCount: 1, freeChecksPerIpPerHour: 1 };

  it.each([
    ["203.0.113.7", "203.0.113.7", 429],
    ["203.0.113.7", "203.0.113.8", 200],
    ["203.0.113.7", "::ffff:203.0.113.7", 429],
    ["::ffff:203.0.113.7", "::ffff:203.0.113.8", 200],
    ["2001:db8:0:1::1", "2001:db8:0:1:ffff::2", 429],
    ["2001:db8:0:1::1", "2001:db8:0:2::1", 200],
    ["203.0.113.7", "198.51.100.1, 203.0.113.7", 429],
  ])(
    "after a check from %s, answers one from %s with %i",
    async (firstAddress, secondAddress, expectedStatus) => {
      const { url } = await startTestServer(databaseUrl, { config });
      await postCheck(url, randomUUID()).set("X-Forwarded-For", firstAddress);

      const response = await postCheck(url, randomUUID()).set("X-Forwarded-For", secondAddress);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("ignores X-Forwarded-For when no proxy is trusted", async () => {
    const { url } = await startTestServer(databaseUrl, {
      config: { ...config, trustedProxyCount: 0 },
    });
    await postCheck(url, randomUUID()).set("X-Forwarded-For", "203.0.113.7");

    const response = await postCheck(url, randomUUID()).set("X-Forwarded-For", "203.0.113.8");

    expect(response.status).toBe(429);
  });

  it("does not apply to a subscriber", async () => {
    const { url } = await startTestServer(databaseUrl, { config });
    await postCheck(url, randomUUID());

    const response = await postCheck(url, await insertSubscriber());

    expect(response.status).toBe(200);
  });

  it("does not count a check that the quota refuses", async () => {
    const { url } = await startTestServer(databaseUrl, { config });
    await postCheck(url, await insertInstall(database, 5)).expect(402);

    const response = await postCheck(url, randomUUID());

    expect(response.status).toBe(200);
  });
});
