import type { BillingProvider, Entitlement, PaidPlan } from "@scamlight/contract";
import type { Knex } from "knex";

import type {
  StoreSubscription,
  SubscriptionReference,
  SubscriptionState,
} from "../billing/storeVerifier";

const MAX_INSTALLS_PER_SUBSCRIPTION = 5;

type SubscriptionRow = {
  id: number;
  billing_provider: BillingProvider;
  store_subscription_id: string;
  is_sandbox: boolean;
  plan: PaidPlan;
  state: SubscriptionState;
  period_end: Date;
  trial_used: boolean;
};

type RefreshClaim = SubscriptionReference & { billingProvider: BillingProvider };

export type SubscriptionRepository = {
  /** Returns one entitlement per subscription of the install, with the state as last stored. */
  listEntitlements(installIdHash: string): Promise<Entitlement[]>;
  /**
   * Inserts or updates subscription and returns its id. verifiedAt is the time at which the store
   * request started; a row with a later verifiedAt keeps its state.
   */
  saveSubscription(
    billingProvider: BillingProvider,
    subscription: StoreSubscription,
    verifiedAt: Date,
  ): Promise<number>;
  /** Keeps the MAX_INSTALLS_PER_SUBSCRIPTION most recently attached installs. */
  attachInstall(subscriptionId: number, installIdHash: string): Promise<void>;
  /** Returns the install's subscriptions that no process has claimed in the last intervalMs. */
  claimRefresh(installIdHash: string, intervalMs: number): Promise<RefreshClaim[]>;
};

export function createSubscriptionRepository(database: Knex): SubscriptionRepository {
  function querySubscriptions(installIdHash: string): Knex.QueryBuilder {
    const subscriptionIds = database("subscription_installs")
      .where({ install_id_hash: installIdHash })
      .select("subscription_id");
    return database("subscriptions").whereIn("id", subscriptionIds);
  }

  return {
    async listEntitlements(installIdHash) {
      const rows: SubscriptionRow[] = await querySubscriptions(installIdHash);
      return rows.map((row) => ({
        plan: row.plan,
        state: row.state,
        periodEnd: row.period_end.toISOString(),
        trialUsed: row.trial_used,
      }));
    },

    saveSubscription(billingProvider, subscription, verifiedAt) {
      return database.transaction(async (transaction) => {
        const id = await upsertSubscription(transaction, billingProvider, subscription, verifiedAt);
        await expireReplacedSubscriptions(transaction, billingProvider, subscription);
        if (subscription.replacedStoreSubscriptionId !== null) {
          await inheritInstalls(transaction, id);
        }
        return id;
      });
    },

    attachInstall(subscriptionId, installIdHash) {
      return database.transaction(async (transaction) => {
        // The row lock serializes concurrent attachments, which could otherwise exceed the limit.
        await transaction("subscriptions").where({ id: subscriptionId }).forUpdate();
        await transaction("subscription_installs")
          .insert({
            install_id_hash: installIdHash,
            subscription_id: subscriptionId,
            attached_at: transaction.raw("clock_timestamp()"),
          })
          .onConflict(["install_id_hash", "subscription_id"])
          .merge(["attached_at"]);
        await detachOldestInstalls(transaction, subscriptionId);
      });
    },

    async claimRefresh(installIdHash, intervalMs) {
      const now = new Date();
      const rows: SubscriptionRow[] = await querySubscriptions(installIdHash)
        .where((query) =>
          query
            .whereNull("refresh_attempted_at")
            .orWhere("refresh_attempted_at", "<=", new Date(now.getTime() - intervalMs)),
        )
        .update({ refresh_attempted_at: now }, "*");
      return rows.map((row) => ({
        billingProvider: row.billing_provider,
        storeSubscriptionId: row.store_subscription_id,
        isSandbox: row.is_sandbox,
      }));
    },
  };
}

async function upsertSubscription(
  transaction: Knex.Transaction,
  billingProvider: BillingProvider,
  subscription: StoreSubscription,
  verifiedAt: Date,
): Promise<number> {
  const stateColumns = {
    plan: subscription.plan,
    state: subscription.state,
    period_end: subscription.periodEnd,
    verified_at: verifiedAt,
  };

  const [{ id }] = await transaction("subscriptions")
    .insert({
      ...stateColumns,
      billing_provider: billingProvider,
      store_subscription_id: subscription.storeSubscriptionId,
      replaced_store_subscription_id: subscription.replacedStoreSubscriptionId,
      is_sandbox: subscription.isSandbox,
      trial_used: subscription.isTrial,
    })
    .onConflict(["billing_provider", "store_subscription_id"])
    .merge({ trial_used: transaction.raw("subscriptions.trial_used OR excluded.trial_used") })
    .returning("id");

  await transaction("subscriptions")
    .where({ id })
    .where("verified_at", "<=", verifiedAt)
    .update(stateColumns);
  return id;
}

/**
 * Expires the subscription that subscription replaces, and subscription itself if another has
 * replaced it. Google can still report a replaced purchase token as active.
 */
async function expireReplacedSubscriptions(
  transaction: Knex.Transaction,
  billingProvider: BillingProvider,
  { storeSubscriptionId, replacedStoreSubscriptionId }: StoreSubscription,
): Promise<void> {
  await transaction.raw(
    `UPDATE subscriptions AS replaced SET state = 'expired'
     FROM subscriptions AS successor
     WHERE replaced.billing_provider = :billingProvider
       AND replaced.store_subscription_id IN (:storeSubscriptionId, :replacedStoreSubscriptionId)
       AND successor.billing_provider = replaced.billing_provider
       AND successor.replaced_store_subscription_id = replaced.store_subscription_id`,
    { billingProvider, storeSubscriptionId, replacedStoreSubscriptionId },
  );
}

/** Attaches the installs of the subscription that subscriptionId replaces. */
async function inheritInstalls(
  transaction: Knex.Transaction,
  subscriptionId: number,
): Promise<void> {
  await transaction.raw(
    `INSERT INTO subscription_installs (install_id_hash, subscription_id, attached_at)
     SELECT installs.install_id_hash, successor.id, installs.attached_at
     FROM subscriptions AS successor
     JOIN subscriptions AS replaced
       ON replaced.billing_provider = successor.billing_provider
       AND replaced.store_subscription_id = successor.replaced_store_subscription_id
     JOIN subscription_installs AS installs ON installs.subscription_id = replaced.id
     WHERE successor.id = :subscriptionId
     ON CONFLICT DO NOTHING`,
    { subscriptionId },
  );
  await detachOldestInstalls(transaction, subscriptionId);
}

async function detachOldestInstalls(
  transaction: Knex.Transaction,
  subscriptionId: number,
): Promise<void> {
  const installs = transaction("subscription_installs").where({ subscription_id: subscriptionId });
  const oldestInstalls = installs
    .clone()
    .select("install_id_hash")
    .orderBy("attached_at", "desc")
    .offset(MAX_INSTALLS_PER_SUBSCRIPTION);
  await installs.whereIn("install_id_hash", oldestInstalls).delete();
}
