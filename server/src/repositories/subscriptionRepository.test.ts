import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import type { StoreSubscription } from "../billing/storeVerifier";
import { getDateInDays } from "../testing/dates";
import { buildSubscription } from "../testing/installFixtures";
import { setUpTestDatabase } from "../testing/testDatabase";
import { createSubscriptionRepository } from "./subscriptionRepository";

const { database } = await setUpTestDatabase();
const repository = createSubscriptionRepository(database);

async function saveSubscription(overrides?: Partial<StoreSubscription>, verifiedAt = new Date()) {
  const subscription = buildSubscription(overrides);
  const id = await repository.saveSubscription("google", subscription, verifiedAt);
  return { id, storeSubscriptionId: subscription.storeSubscriptionId };
}

async function attachNewInstall(subscriptionId: number): Promise<string> {
  const installIdHash = randomUUID();
  await repository.attachInstall(subscriptionId, installIdHash);
  return installIdHash;
}

async function attachNewInstalls(subscriptionId: number, installCount: number): Promise<string[]> {
  const installIdHashes = [];
  for (let index = 0; index < installCount; index += 1) {
    installIdHashes.push(await attachNewInstall(subscriptionId));
  }
  return installIdHashes;
}

async function isAttached(installIdHash: string): Promise<boolean> {
  return (await repository.listEntitlements(installIdHash)).length > 0;
}

describe("saveSubscription", () => {
  it("ignores a state that was read before the stored one", async () => {
    const { id, storeSubscriptionId } = await saveSubscription({ state: "expired" });
    const installIdHash = await attachNewInstall(id);

    await saveSubscription({ storeSubscriptionId, state: "active" }, getDateInDays(-1));

    expect(await repository.listEntitlements(installIdHash)).toMatchObject([{ state: "expired" }]);
  });

  it("keeps trialUsed after the trial converts", async () => {
    const { id, storeSubscriptionId } = await saveSubscription({ isTrial: true });
    const installIdHash = await attachNewInstall(id);

    await saveSubscription({ storeSubscriptionId, isTrial: false });

    expect(await repository.listEntitlements(installIdHash)).toMatchObject([{ trialUsed: true }]);
  });

  it("moves access from a replaced subscription to its successor", async () => {
    const { id, storeSubscriptionId } = await saveSubscription();
    const installIdHash = await attachNewInstall(id);

    await saveSubscription({ plan: "annual", replacedStoreSubscriptionId: storeSubscriptionId });

    const entitlements = await repository.listEntitlements(installIdHash);
    const statesByPlan = Object.fromEntries(entitlements.map(({ plan, state }) => [plan, state]));
    expect(statesByPlan).toEqual({ monthly: "expired", annual: "active" });
  });

  it("expires a replaced subscription that is saved after its successor", async () => {
    const storeSubscriptionId = randomUUID();
    await saveSubscription({ replacedStoreSubscriptionId: storeSubscriptionId });

    const { id } = await saveSubscription({ storeSubscriptionId, state: "active" });

    const entitlements = await repository.listEntitlements(await attachNewInstall(id));
    expect(entitlements).toMatchObject([{ state: "expired" }]);
  });
});

describe("attachInstall", () => {
  it("keeps the five latest installs", async () => {
    const { id } = await saveSubscription();

    const installIdHashes = await attachNewInstalls(id, 6);

    const attachments = await Promise.all(installIdHashes.map(isAttached));
    expect(attachments).toEqual([false, true, true, true, true, true]);
  });

  it("counts a repeated install as the latest", async () => {
    const { id } = await saveSubscription();
    const installIdHash = await attachNewInstall(id);
    await attachNewInstalls(id, 4);

    await repository.attachInstall(id, installIdHash);
    await attachNewInstalls(id, 4);

    expect(await isAttached(installIdHash)).toBe(true);
  });

  it("keeps five installs under concurrent calls", async () => {
    const { id } = await saveSubscription();

    const installIdHashes = await Promise.all(
      Array.from({ length: 9 }, () => attachNewInstall(id)),
    );

    const attachments = await Promise.all(installIdHashes.map(isAttached));
    expect(attachments.filter(Boolean)).toHaveLength(5);
  });
});
