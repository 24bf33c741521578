import { describe, expect, it } from "vitest";

import { setUpTestDatabase } from "../testing/testDatabase";
import { createInstallRepository } from "./installRepository";

const { database } = await setUpTestDatabase();
const repository = createInstallRepository(database);

describe("chargeCheck", () => {
  it("rolls back when the signal aborts during the transaction", async () => {
    const check = { installIdHash: "aborted", digest: "digest" };
    const controller = new AbortController();

    const charge = repository.chargeCheck(check, controller.signal);
    controller.abort(new Error("Disconnected."));

    await expect(charge).rejects.toThrow("Disconnected.");
    expect(await repository.getFreeChecksUsed("aborted")).toBe(0);
    expect(await repository.canReplayCheck(check)).toBe(false);
  });

  it("charges five of ten concurrent checks of an install that has no row yet", async () => {
    const { signal } = new AbortController();

    const results = await Promise.allSettled(
      Array.from({ length: 10 }, () =>
        repository.chargeCheck({ installIdHash: "new", digest: null }, signal),
      ),
    );

    expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(5);
  });
});
