import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { hashInstallId } from "../middleware/installId";
import { getQuota } from "../testing/apiRequests";
import { insertInstall, insertSubscription } from "../testing/installFixtures";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

describe("GET /quota/:installId", () => {
  it("returns an unused quota for an unknown install", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await getQuota(url, randomUUID());

    expect(response.body).toEqual({
      freeChecksUsed: 0,
      entitlement: { plan: "none", state: "none", periodEnd: null, trialUsed: false },
    });
  });

  it("creates no row for an unknown install", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();

    await getQuota(url, installId).expect(200);

    const rows = await database("installs").where({ install_id_hash: hashInstallId(installId) });
    expect(rows).toEqual([]);
  });

  it("returns the stored quota of a subscriber", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = await insertInstall(database, 3);
    await insertSubscription(database, installId, { plan: "annual" });

    const response = await getQuota(url, installId);

    expect(response.body).toMatchObject({
      freeChecksUsed: 3,
      entitlement: { plan: "annual", state: "active" },
    });
  });

  it("forbids caching of the response", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await getQuota(url, randomUUID());

    expect(response.get("Cache-Control")).toBe("no-store");
  });
});
