import { randomUUID } from "node:crypto";
import { PassThrough } from "node:stream";

import { describe, expect, it } from "vitest";

import { createJsonLogger } from "../../../server/src/logger";
import {
  getFreeChecksUsed,
  postCheck,
  repeatRequest,
} from "../../../server/src/testing/apiRequests";
import { insertInstall } from "../../../server/src/testing/installFixtures";
import { startLoopbackServer } from "../../../server/src/testing/loopbackServer";
import { setUpTestDatabase } from "../../../server/src/testing/testDatabase";
import { createDevApp } from "./devApp";
import { createRuleBasedModel } from "./ruleBasedModel";

const { database } = await setUpTestDatabase();

const RECIPE = { text: "Whisk two eggs with the flour, then bake for twenty minutes." };

async function startDevApp(): Promise<string> {
  const dependencies = {
    config: { trustedProxyCount: 0, freeChecksPerIpPerHour: 300 },
    database,
    logger: createJsonLogger(new PassThrough().resume()),
    model: createRuleBasedModel(),
    storeVerifiers: { apple: null, google: null },
  };
  return startLoopbackServer(await createDevApp(dependencies, "rule-based"));
}

function putJson(url: string, body: object): Promise<Response> {
  const headers = { "Content-Type": "application/json" };
  return fetch(url, { method: "PUT", headers, body: JSON.stringify(body) });
}

describe("PUT /dev/scenario", () => {
  it.each([
    ["none", { verdict: "legit" }],
    ["scam", { verdict: "scam", confidence: 94 }],
    ["suspicious", { verdict: "suspicious", confidence: 68 }],
    ["legit", { verdict: "legit", confidence: 88 }],
    ["delay", { verdict: "legit" }],
    ["rate_limited", { errorCode: "rate_limited" }],
    ["invalid_json_once", { verdict: "legit" }],
    ["invalid_json_twice", { errorCode: "bad_response" }],
    ["server_error", { errorCode: "service_unavailable" }],
  ])("with %s makes a recipe give %j", async (scenario, expectedBody) => {
    const url = await startDevApp();
    await putJson(`${url}/dev/scenario`, { scenario });

    const response = await postCheck(url, randomUUID(), RECIPE);

    expect(response.body).toMatchObject(expectedBody);
  });

  it("stays in force for later checks", async () => {
    const url = await startDevApp();
    await putJson(`${url}/dev/scenario`, { scenario: "invalid_json_twice" });

    const statusCodes = await repeatRequest(2, () => postCheck(url, randomUUID()));

    expect(statusCodes).toEqual([502, 502]);
  });

  it("rejects an unknown scenario", async () => {
    const url = await startDevApp();

    const response = await putJson(`${url}/dev/scenario`, { scenario: "unknown" });

    expect(await response.json()).toMatchObject({ errorCode: "invalid_request" });
  });
});

describe("PUT /dev/quota", () => {
  it("sets the count of a new install", async () => {
    const url = await startDevApp();
    const installId = randomUUID();

    await putJson(`${url}/dev/quota`, { installId, freeChecksUsed: 5 });

    expect(await getFreeChecksUsed(url, installId)).toBe(5);
  });

  it("sets the count of every stored install when none is named", async () => {
    const url = await startDevApp();
    const installId = await insertInstall(database, 1);

    await putJson(`${url}/dev/quota`, { freeChecksUsed: 4 });

    expect(await getFreeChecksUsed(url, installId)).toBe(4);
  });
});

describe("POST /dev/quota/reset", () => {
  it("lets an install that exceeded every limit check again", async () => {
    const url = await startDevApp();
    const installId = await insertInstall(database, 5);
    await repeatRequest(31, () => postCheck(url, installId));

    await fetch(`${url}/dev/quota/reset`, { method: "POST" });

    expect((await postCheck(url, installId)).body.freeChecksUsed).toBe(1);
  });
});

describe("createDevApp", () => {
  it("serves the control page", async () => {
    const response = await fetch(`${await startDevApp()}/dev`);

    expect(await response.text()).toContain("<h1>Scamlight development controls</h1>");
  });

  it("allows requests from the browser preview's origin", async () => {
    const url = await startDevApp();

    const response = await postCheck(url, randomUUID()).set("Origin", "http://localhost:8081");

    expect(response.get("Access-Control-Allow-Origin")).toBe("*");
  });
});
