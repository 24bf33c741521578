import request, { type Response } from "supertest";
import { describe, expect, it } from "vitest";

import { createSolidImage } from "./analysis/images/testing/createImage";
import { HttpError } from "./httpError";
import { hashInstallId } from "./middleware/installId";
import { buildEvent, getQuota, postCheck, postEvents } from "./testing/apiRequests";
import { insertInstall } from "./testing/installFixtures";
import { createStubModel } from "./testing/stubModel";
import { STUB_VERDICT } from "./testing/stubVerdict";
import { setUpTestDatabase } from "./testing/testDatabase";
import { startTestServer } from "./testing/testServer";

const { database, databaseUrl } = await setUpTestDatabase();

const CONTENT = "zucchini";
const IMAGE_BASE64 = await createSolidImage("white");
const CLIENT_ADDRESS = "203.0.113.77";
const IDEMPOTENCY_KEY = "7c9e6679-7425-40de-944b-e07fc1f90ae7";
const PRIVATE_VALUES = [CONTENT, IMAGE_BASE64.slice(0, 16), CLIENT_ADDRESS, IDEMPOTENCY_KEY];

const QUOTING_VERDICT = { ...JSON.parse(STUB_VERDICT), explanation: `It mentions ${CONTENT}.` };

/** Sends private values in requests that end in success and in every kind of error. */
async function sendEveryOutcome() {
  const model = createStubModel();
  const { url, logEntries } = await startTestServer(databaseUrl, { model });
  const installId = await insertInstall(database, 4);
  const responses: Response[] = [];

  async function sendRequest(
    expectedStatus: number,
    test = postCheck(url, installId, { text: CONTENT }),
  ) {
    const headers = { "X-Forwarded-For": CLIENT_ADDRESS, "Idempotency-Key": IDEMPOTENCY_KEY };
    responses.push(await test.set(headers).expect(expectedStatus));
  }

  await sendRequest(
    400,
    request(url)
      .post("/analyze")
      .set("X-Install-Id", installId)
      .type("json")
      .send(`{"text":${CONTENT}}`),
  );
  await sendRequest(400, postCheck(url, installId, { inputType: CONTENT, locale: CONTENT }));
  await sendRequest(
    400,
    postEvents(url, installId, { events: [{ ...buildEvent(), ...{ [CONTENT]: 1 } }] }),
  );
  await sendRequest(401, postCheck(url, installId, { installId: CONTENT }));
  await sendRequest(404, request(url).get(`/${CONTENT}/${installId}`));
  await sendRequest(413, postCheck(url, installId, { text: CONTENT.repeat(400_000) }));

  model.requestVerdict.mockResolvedValue(JSON.stringify({ ...QUOTING_VERDICT, isReadable: false }));
  await sendRequest(
    422,
    postCheck(url, installId, { inputType: "photo", text: null, imageBase64: IMAGE_BASE64 }),
  );
  model.requestVerdict.mockResolvedValue(CONTENT);
  await sendRequest(502);
  model.requestVerdict.mockRejectedValue(new Error(`Cannot parse ${CONTENT}\n    at ${CONTENT}`));
  await sendRequest(503);
  model.requestVerdict.mockRejectedValue(new HttpError(504, "model_timeout", "Timed out."));
  await sendRequest(504);

  model.requestVerdict.mockResolvedValue(JSON.stringify(QUOTING_VERDICT));
  await sendRequest(200);
  await sendRequest(200, getQuota(url, installId));
  await sendRequest(204, postEvents(url, installId));
  await sendRequest(402, postCheck(url, installId, { text: `More ${CONTENT}` }));
  await database("rate_limits").update({ points: 30 });
  await sendRequest(429);

  await expect.poll(() => logEntries.at(-1)?.errorCode).toBe("rate_limited");
  return { installId, logEntries, responses };
}

function findPrivateValues(data: unknown, installId: string): string[] {
  const json = JSON.stringify(data);
  return [...PRIVATE_VALUES, installId].filter((value) => json.includes(value));
}

async function selectAllRows(): Promise<unknown[]> {
  const tableNames = await database("pg_tables").where({ schemaname: "public" }).pluck("tablename");
  return Promise.all(tableNames.map((tableName) => database(tableName)));
}

describe("after every outcome of a request", () => {
  it("the logs hold no private value", async () => {
    const { installId, logEntries } = await sendEveryOutcome();

    expect(findPrivateValues(logEntries, installId)).toEqual([]);
  });

  it("the database holds no private value", async () => {
    const { installId } = await sendEveryOutcome();

    const rows = await selectAllRows();

    expect(JSON.stringify(rows)).toContain(hashInstallId(installId));
    expect(findPrivateValues(rows, installId)).toEqual([]);
  });

  it("no error response quotes a private value", async () => {
    const { installId, responses } = await sendEveryOutcome();

    const errorBodies = responses.filter(({ ok }) => !ok).map(({ text }) => text);

    expect(findPrivateValues(errorBodies, installId)).toEqual([]);
  });
});
