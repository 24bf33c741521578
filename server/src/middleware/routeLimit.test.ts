import { randomUUID } from "node:crypto";

import request from "supertest";
import { beforeEach, describe, expect, it } from "vitest";

import { postCheck, repeatRequest } from "../testing/apiRequests";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

beforeEach(async () => {
  await database("rate_limits").delete();
});

describe.each([
  { path: "/events", perInstall: 120, perAddress: 3000 },
  { path: "/entitlement", perInstall: 60, perAddress: 600 },
])("the hourly limits of $path", ({ path, perInstall, perAddress }) => {
  function postEmptyBody(serverUrl: string, installId: string) {
    return request(serverUrl).post(path).set("X-Install-Id", installId).send({});
  }

  it(`allow ${perInstall} requests per install`, async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();

    const statusCodes = await repeatRequest(perInstall + 1, () => postEmptyBody(url, installId));

    expect(statusCodes.indexOf(429)).toBe(perInstall);
  });

  it(`allow ${perAddress} requests per IP address`, async () => {
    const { url } = await startTestServer(databaseUrl);
    await postEmptyBody(url, randomUUID());
    await database("rate_limits").update({ points: perAddress - 1 });

    const statusCodes = await repeatRequest(2, () => postEmptyBody(url, randomUUID()));

    expect(statusCodes).toEqual([400, 429]);
  });

  it("do not affect checks", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();
    await repeatRequest(perInstall + 1, () => postEmptyBody(url, installId));

    const response = await postCheck(url, installId);

    expect(response.status).toBe(200);
  });
});
