import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { postCheck, postEvents } from "../testing/apiRequests";
import { createStubModel } from "../testing/stubModel";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { databaseUrl } = await setUpTestDatabase();

describe("the request log", () => {
  it("holds five fields for a check", async () => {
    const { url, logEntries } = await startTestServer(databaseUrl);

    await postCheck(url, "0f8fad5b-d9cb-469f-a165-70867728950e");

    await expect.poll(() => logEntries).toHaveLength(1);
    const { level, message, timestamp, ...fields } = logEntries[0] ?? {};
    expect(fields).toEqual({
      installIdHash: "c812e1edb64417d6090dcfbaf16c21cd8e8665c04396e1edb472fecfb2797c6a",
      inputType: "text",
      verdict: "scam",
      latencyMs: expect.any(Number),
      errorCode: null,
    });
  });

  it("holds the error code of a failed check", async () => {
    const model = createStubModel(async () => null);
    const { url, logEntries } = await startTestServer(databaseUrl, { model });

    await postCheck(url, randomUUID());

    await expect
      .poll(() => logEntries)
      .toMatchObject([{ verdict: null, errorCode: "bad_response" }]);
  });

  it("omits an accepted event batch, whose time would link it to the install", async () => {
    const { url, logEntries } = await startTestServer(databaseUrl);

    await postEvents(url, randomUUID()).expect(204);
    await postCheck(url, randomUUID());

    await expect.poll(() => logEntries).toMatchObject([{ inputType: "text" }]);
  });

  it("is preceded by the stack frames of an unexpected error", async () => {
    const model = createStubModel(() => Promise.reject(new RangeError("Failed.")));
    const { url, logEntries } = await startTestServer(databaseUrl, { model });

    await postCheck(url, randomUUID());

    expect(logEntries[0]).toMatchObject({
      level: "error",
      errorName: "RangeError",
      stackFrames: expect.arrayContaining([expect.stringContaining("requestLog.test.ts")]),
    });
  });
});
