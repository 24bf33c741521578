import { randomUUID } from "node:crypto";

import { analysisResponseSchema } from "@scamlight/contract";
import { describe, expect, it, vi } from "vitest";

import { HttpError } from "../httpError";
import { getFreeChecksUsed, postCheck, repeatRequest } from "../testing/apiRequests";
import { getDateInDays } from "../testing/dates";
import { insertInstall, insertSubscription } from "../testing/installFixtures";
import { createPausedModel, createStubModel } from "../testing/stubModel";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

describe("POST /analyze without a plan", () => {
  it("returns the result with the new count", async () => {
    const { url } = await startTestServer(databaseUrl);

    const response = await postCheck(url, randomUUID());

    expect(analysisResponseSchema.parse(response.body)).toMatchObject({
      verdict: "scam",
      freeChecksUsed: 1,
    });
  });

  it("allows five checks", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = randomUUID();

    const statusCodes = await repeatRequest(6, () => postCheck(url, installId));

    expect(statusCodes).toEqual([200, 200, 200, 200, 200, 402]);
  });

  it("does not call the model when no free check is left", async () => {
    const model = createStubModel();
    const { url } = await startTestServer(databaseUrl, { model });

    const response = await postCheck(url, await insertInstall(database, 5));

    expect(response.body.errorCode).toBe("quota_exceeded");
    expect(model.requestVerdict).not.toHaveBeenCalled();
  });

  it("gives the last free check to one of twenty concurrent requests on two servers", async () => {
    const model = createPausedModel();
    const servers = [
      await startTestServer(databaseUrl, { model }),
      await startTestServer(databaseUrl, { model }),
    ];
    const installId = await insertInstall(database, 4);

    const responses = Promise.all(
      servers.flatMap(({ url }) =>
        Array.from({ length: 10 }, () =>
          postCheck(url, installId).set("Idempotency-Key", randomUUID()),
        ),
      ),
    );
    await model.waitForCalls(20);
    model.resume();

    const statusCodes = (await responses).map(({ status }) => status).sort();
    expect(statusCodes).toEqual([200, ...Array(19).fill(402)]);
  });

  it("holds no database connection during the model call", async () => {
    const model = createPausedModel();
    const { url } = await startTestServer(databaseUrl, { model });
    const checkCount = 40;

    const responses = Promise.all(
      Array.from({ length: checkCount }, () => postCheck(url, randomUUID())),
    );
    await model.waitForCalls(checkCount);
    model.resume();

    expect((await responses).map(({ status }) => status)).toEqual(Array(checkCount).fill(200));
  });

  it.each([
    { failure: "invalid output", statusCode: 502, requestVerdict: async () => "not JSON" },
    { failure: "a refusal", statusCode: 502, requestVerdict: async () => null },
    {
      failure: "an unexpected error",
      statusCode: 503,
      requestVerdict: () => Promise.reject(new TypeError("Failed.")),
    },
    {
      failure: "a timeout",
      statusCode: 504,
      requestVerdict: () => Promise.reject(new HttpError(504, "model_timeout", "Timed out.")),
    },
  ])("does not charge a check that ends in $failure", async ({ statusCode, requestVerdict }) => {
    const { url } = await startTestServer(databaseUrl, { model: { requestVerdict } });
    const installId = randomUUID();

    await postCheck(url, installId).expect(statusCode);

    expect(await getFreeChecksUsed(url, installId)).toBe(0);
  });
});

describe("POST /analyze with a plan", () => {
  it("does not count a paid check as a free one", async () => {
    const { url } = await startTestServer(databaseUrl);
    const installId = await insertInstall(database, 2);
    await insertSubscription(database, installId);

    const response = await postCheck(url, installId);

    expect(response.body.freeChecksUsed).toBe(2);
    expect(await getFreeChecksUsed(url, installId)).toBe(2);
  });

  it.each([
    { state: "trialing", daysLeft: 7, expectedStatus: 200 },
    { state: "active", daysLeft: 30, expectedStatus: 200 },
    { state: "canceled", daysLeft: 1, expectedStatus: 200 },
    { state: "canceled", daysLeft: -1, expectedStatus: 402 },
    { state: "past_due", daysLeft: -2, expectedStatus: 200 },
    { state: "past_due", daysLeft: -4, expectedStatus: 402 },
  ] as const)(
    "answers $expectedStatus for state $state with $daysLeft days left",
    async ({ state, daysLeft, expectedStatus }) => {
      const { url } = await startTestServer(databaseUrl);
      const installId = await insertInstall(database, 5);
      await insertSubscription(database, installId, { state, periodEnd: getDateInDays(daysLeft) });

      const response = await postCheck(url, installId);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("allows a check after a renewal whose notification was missed", async () => {
    const installId = await insertInstall(database, 5);
    const subscription = await insertSubscription(database, installId, {
      periodEnd: getDateInDays(-1),
    });
    const apple = {
      getSubscription: async () => ({ ...subscription, periodEnd: getDateInDays(29) }),
      verifyReceipt: vi.fn(),
      verifyNotification: vi.fn(),
    };
    const { url } = await startTestServer(databaseUrl, { storeVerifiers: { apple, google: null } });

    const response = await postCheck(url, installId);

    expect(response.status).toBe(200);
  });
});
