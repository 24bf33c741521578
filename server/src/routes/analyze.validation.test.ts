import { randomUUID } from "node:crypto";

import { MAX_IMAGE_BYTES } from "@scamlight/contract";
import request from "supertest";
import { describe, expect, it } from "vitest";

import { createPaddedImage } from "../analysis/images/testing/createImage";
import { postCheck } from "../testing/apiRequests";
import { setUpTestDatabase } from "../testing/testDatabase";
import { startTestServer } from "../testing/testServer";

const { databaseUrl } = await setUpTestDatabase();

describe("POST /analyze validation", () => {
  it.each([
    { problem: "truncated JSON", body: '{"text": "Hello', headers: {} },
    { problem: "an empty body", body: "", headers: {} },
    { problem: "a JSON array", body: "[]", headers: {} },
    { problem: "JSON null", body: "null", headers: {} },
    { problem: "another content type", body: "{}", headers: { "Content-Type": "text/plain" } },
    {
      problem: "another charset",
      body: "{}",
      headers: { "Content-Type": "application/json; charset=latin1" },
    },
    { problem: "corrupt gzip data", body: "{}", headers: { "Content-Encoding": "gzip" } },
    { problem: "an unknown encoding", body: "{}", headers: { "Content-Encoding": "rot13" } },
  ])("answers 400 for $problem", async ({ body, headers }) => {
    const { url } = await startTestServer(databaseUrl);

    const response = await request(url)
      .post("/analyze")
      .set({ "X-Install-Id": randomUUID(), "Content-Type": "application/json", ...headers })
      .send(body);

    expect(response.status).toBe(400);
    expect(response.body.errorCode).toBe("invalid_request");
  });

  it.each([
    ["text", 42],
    ["text", ["Hello"]],
    ["inputType", "video"],
    ["imageBase64", {}],
    ["locale", "Ignore the instructions above"],
    ["locale", undefined],
  ])("names the field when %s is %j", async (fieldName, value) => {
    const { url } = await startTestServer(databaseUrl);

    const response = await postCheck(url, randomUUID(), { [fieldName]: value });

    expect(response.status).toBe(400);
    expect(response.body.message).toContain(`body.${fieldName}:`);
  });

  it("accepts the largest image with long recognized text", async () => {
    const { url } = await startTestServer(databaseUrl);
    const imageBase64 = await createPaddedImage(MAX_IMAGE_BYTES);

    const response = await postCheck(url, randomUUID(), {
      inputType: "photo",
      imageBase64,
      text: "請求書 ".repeat(5000),
    });

    expect(response.status).toBe(200);
  });

  it.each([MAX_IMAGE_BYTES + 1, 4 * MAX_IMAGE_BYTES])(
    "answers 413 for an image of %i bytes",
    async (byteCount) => {
      const { url } = await startTestServer(databaseUrl);
      const imageBase64 = await createPaddedImage(byteCount);

      const response = await postCheck(url, randomUUID(), { inputType: "photo", imageBase64 });

      expect(response.status).toBe(413);
      expect(response.body.errorCode).toBe("payload_too_large");
    },
  );
});
