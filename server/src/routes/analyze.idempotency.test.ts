import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { createSolidImage } from "../analysis/images/testing/createImage";
import { getFreeChecksUsed, postCheck, repeatRequest } from "../testing/apiRequests";
import { insertInstall } from "../testing/installFixtures";
import { createPausedModel, createStubModel } from "../testing/stubModel";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

const IDEMPOTENCY_KEY = "7c9e6679-7425-40de-944b-e07fc1f90ae7";

function postKeyedCheck(serverUrl: string, installId: string, bodyOverrides: object = {}) {
  return postCheck(serverUrl, installId, bodyOverrides).set("Idempotency-Key", IDEMPOTENCY_KEY);
}

describe("POST /analyze with an Idempotency-Key", () => {
  it("does not charge a retry that reaches another server", async () => {
    const firstServer = await startTestServer(databaseUrl);
    const secondServer = await startTestServer(databaseUrl);
    const installId = randomUUID();
    await postKeyedCheck(firstServer.url, installId);

    const response = await postKeyedCheck(secondServer.url, installId);

    expect(response.body).toMatchObject({ verdict: "scam", freeChecksUsed: 1 });
  });

  it("allows three retries of the fifth check", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = await insertInstall(database, 4);
    await postKeyedCheck(url, installId);

    const statusCodes = await repeatRequest(4, () => postKeyedCheck(url, installId));

    expect(statusCodes).toEqual([200, 200, 200, 402]);
  });

  it("charges a fourth retry as a new check", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();
    await postKeyedCheck(url, installId);

    await repeatRequest(4, () => postKeyedCheck(url, installId));

    expect(await getFreeChecksUsed(url, installId)).toBe(2);
  });

  it("does not count a retry that fails", async () => {
    const { url } = await startTestServer(databaseUrl);
    const failingServer = await startTestServer(databaseUrl, {
      model: createStubModel(async () => null),
    });
    const installId = await insertInstall(database, 4);
    await postKeyedCheck(url, installId);
    await repeatRequest(3, () => postKeyedCheck(failingServer.url, installId).expect(502));

    const response = await postKeyedCheck(url, installId);

    expect(response.status).toBe(200);
  });

  it("applies the retry limit to concurrent copies of the fifth check", async () => {
    const model = createPausedModel();
    const { url } = await startTestServer(databaseUrl, { model });
    const installId = await insertInstall(database, 4);

    const responses = Promise.all(Array.from({ length: 6 }, () => postKeyedCheck(url, installId)));
    await model.waitForCalls(6);
    model.resume();

    const statusCodes = (await responses).map(({ status }) => status).sort();
    expect(statusCodes).toEqual([200, 200, 200, 200, 402, 402]);
  });

  it.each([
    { difference: "text", bodyOverrides: { text: "See you at six." } },
    { difference: "input type", bodyOverrides: { inputType: "describe" } },
  ])("charges the same key with another $difference", async ({ bodyOverrides }) => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();
    await postKeyedCheck(url, installId);

    const response = await postKeyedCheck(url, installId, bodyOverrides);

    expect(response.body.freeChecksUsed).toBe(2);
  });

  it("charges the same key with another image", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();
    const whitePhoto = { inputType: "photo", imageBase64: await createSolidImage("white") };
    const blackPhoto = { inputType: "photo", imageBase64: await createSolidImage("black") };
    await postKeyedCheck(url, installId, whitePhoto);

    const response = await postKeyedCheck(url, installId, blackPhoto);

    expect(response.body.freeChecksUsed).toBe(2);
  });

  it("charges the same content with another key", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();
    await postKeyedCheck(url, installId);

    const response = await postCheck(url, installId).set("Idempotency-Key", randomUUID());

    expect(response.body.freeChecksUsed).toBe(2);
  });

  it("does not let another install retry the check", async () => {
    const { url } = await startTestServer(databaseUrl);
    await postKeyedCheck(url, randomUUID());

    const response = await postKeyedCheck(url, await insertInstall(database, 5));

    expect(response.status).toBe(402);
  });

  it("rejects a key that is not a UUID", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await postCheck(url, randomUUID()).set("Idempotency-Key", "1");

    expect(response.body).toEqual({
      errorCode: "invalid_request",
      message: "Idempotency-Key: Invalid UUID.",
    });
  });
});
