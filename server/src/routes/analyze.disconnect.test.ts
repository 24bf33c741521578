import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { postCheck } from "../testing/apiRequests";
import { createPausedModel } from "../testing/stubModel";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { databaseUrl } = await setUpTestDatabase();

/** Starts a check, closes its connection during the model call, and waits for its log entry. */
async function cancelCheck(installId: string) {
  const model = createPausedModel();
  const { url, logEntries } = await startTestServer(databaseUrl, { model });

  const check = postCheck(url, installId);
  check.end(() => undefined);
  await model.waitForCalls(1);
  check.abort();
  await expect.poll(() => logEntries).toHaveLength(1);
  model.resume();

  return { model, url, logEntries };
}

describe("POST /analyze when the client disconnects", () => {
  it("aborts the model call", async () => {
    const { model } = await cancelCheck(randomUUID());

    const abortSignal = model.requestVerdict.mock.lastCall?.[1];
    expect(abortSignal?.aborted).toBe(true);
  });

  it("does not charge the check, even if the model still answers", async () => {
    const installId = randomUUID();
    const { url } = await cancelCheck(installId);

    const nextResponse = await postCheck(url, installId);

    expect(nextResponse.body.freeChecksUsed).toBe(1);
  });

  it("logs a disconnect instead of an unexpected error", async () => {
    const { url, logEntries } = await cancelCheck(randomUUID());

    await postCheck(url, randomUUID());

    await expect
      .poll(() => logEntries)
      .toMatchObject([{ errorCode: "client_disconnected" }, { errorCode: null }]);
  });
});
