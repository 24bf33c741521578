import { randomUUID } from "node:crypto";

import { describe, expect, it, onTestFinished, vi } from "vitest";

import { createJsonLogger } from "./logger";
import { scheduleExpiredRowDeletion } from "./retention";
import { getDateInDays } from "./testing/dates";
import { setUpTestDatabase } from "./testing/testDatabase";

const { database } = await setUpTestDatabase();

async function startDeletion(): Promise<void> {
  const timer = await scheduleExpiredRowDeletion(database, createJsonLogger(process.stderr));
  onTestFinished(() => clearInterval(timer));
}

async function insertEvent(name: string, occurredAt: Date): Promise<void> {
  await database("events").insert({
    id: randomUUID(),
    analytics_id: randomUUID(),
    name,
    occurred_at: occurredAt,
  });
}

describe("scheduleExpiredRowDeletion", () => {
  it("deletes rate limits whose hour has ended", async () => {
    await database("rate_limits").insert([
      { key: "expired", expire: Date.now() - 1 },
      { key: "current", expire: Date.now() + 3_600_000 },
    ]);

    await startDeletion();

    expect(await database("rate_limits").pluck("key")).toEqual(["current"]);
  });

  it("deletes digests after seven days", async () => {
    await database("charged_checks").insert([
      { install_id_hash: "hash", digest: "expired", created_at: getDateInDays(-7.1) },
      { install_id_hash: "hash", digest: "current", created_at: getDateInDays(-6.9) },
    ]);

    await startDeletion();

    expect(await database("charged_checks").pluck("digest")).toEqual(["current"]);
  });

  it("deletes events after 180 days", async () => {
    await insertEvent("expired", getDateInDays(-181));
    await insertEvent("current", getDateInDays(-179));

    await startDeletion();

    expect(await database("events").pluck("name")).toEqual(["current"]);
  });

  it("runs again after five minutes", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    onTestFinished(() => void vi.useRealTimers());
    await startDeletion();
    await insertEvent("later", getDateInDays(-181));

    vi.advanceTimersByTime(5 * 60 * 1000);

    await expect.poll(() => database("events").where({ name: "later" })).toEqual([]);
  });
});
