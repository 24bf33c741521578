import { randomUUID } from "node:crypto";

import request from "supertest";
import { describe, expect, it } from "vitest";

import { getFreeChecksUsed, getQuota, postCheck } from "../testing/apiRequests";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { databaseUrl } = await setUpTestDatabase();

describe.each([
  ["post", "/analyze"],
  ["get", "/quota/not-a-uuid"],
  ["post", "/entitlement"],
  ["post", "/events"],
] as const)("%s %s", (method, path) => {
  it("answers 401 without X-Install-Id", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await request(url)[method](path);

    expect(response.status).toBe(401);
    expect(response.body.errorCode).toBe("invalid_install_id");
  });

  it("answers 401 when X-Install-Id is not a UUID", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await request(url)[method](path).set("X-Install-Id", "not-a-uuid");

    expect(response.status).toBe(401);
  });
});

describe.each([
  { location: "body", sendRequest: postCheck },
  { location: "path", sendRequest: getQuota },
])("an install id repeated in the $location", ({ sendRequest }) => {
  it("gives 401 when it differs from the header", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await sendRequest(url, randomUUID()).set("X-Install-Id", randomUUID());

    expect(response.status).toBe(401);
  });

  it("matches the header in another letter case", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();

    const response = await sendRequest(url, installId.toUpperCase()).set("X-Install-Id", installId);

    expect(response.status).toBe(200);
  });
});

describe("a check whose body has no install id", () => {
  it("gives 401", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await postCheck(url, randomUUID(), { installId: undefined });

    expect(response.status).toBe(401);
  });
});

describe("an install id in upper case", () => {
  it("shares the quota of its lower-case form", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();

    await postCheck(url, installId.toUpperCase());

    expect(await getFreeChecksUsed(url, installId)).toBe(1);
  });
});
