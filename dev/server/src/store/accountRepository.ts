import type { Knex } from "knex";

import { NEW_ACCOUNT, type StoreAccount } from "./storeAccount";

const TABLE_NAME = "dev_store_accounts";

/** The row that a new account copies, so that a setting for all accounts reaches later ones. */
const TEMPLATE_ACCOUNT_ID = "*";

type AccountRow = { id: string; account: StoreAccount };

/** In every method, a storeAccountId of undefined selects all accounts. */
export type AccountRepository = {
  getAccount(storeAccountId: string): Promise<StoreAccount>;
  findAccountBySubscription(subscriptionId: string): Promise<StoreAccount | null>;
  /** Applies update to each selected account in one transaction, and returns the results. */
  updateAccounts(
    storeAccountId: string | undefined,
    update: (account: StoreAccount) => StoreAccount,
  ): Promise<StoreAccount[]>;
  /** Also deletes the API's record of each account's subscription. */
  deleteAccounts(storeAccountId: string | undefined): Promise<void>;
};

/** Accounts are kept in the dev database, so they last as long as the entitlements they granted. */
export async function createAccountRepository(database: Knex): Promise<AccountRepository> {
  await database.transaction(async (transaction) => {
    await transaction.raw("SELECT pg_advisory_xact_lock(hashtext(?))", TABLE_NAME);
    await transaction.raw(
      "CREATE TABLE IF NOT EXISTS ?? (id text PRIMARY KEY, account jsonb NOT NULL)",
      TABLE_NAME,
    );
  });

  async function getAccount(storeAccountId: string): Promise<StoreAccount> {
    const rows = await database<AccountRow>(TABLE_NAME).whereIn("id", [
      storeAccountId,
      TEMPLATE_ACCOUNT_ID,
    ]);
    const row = rows.find(({ id }) => id === storeAccountId) ?? rows[0];
    return row?.account ?? NEW_ACCOUNT;
  }

  return {
    getAccount,

    async findAccountBySubscription(subscriptionId) {
      const row = await database<AccountRow>(TABLE_NAME)
        .whereJsonSupersetOf("account", { subscription: { id: subscriptionId } })
        .first();
      return row?.account ?? null;
    },

    async updateAccounts(storeAccountId, update) {
      const id = storeAccountId ?? TEMPLATE_ACCOUNT_ID;
      await database(TABLE_NAME)
        .insert({ id, account: await getAccount(id) })
        .onConflict()
        .ignore();

      return database.transaction(async (transaction) => {
        const rows: AccountRow[] = await queryAccounts(transaction, storeAccountId).forUpdate();
        const updatedRows = rows.map((row) => ({ id: row.id, account: update(row.account) }));
        await transaction(TABLE_NAME).insert(updatedRows).onConflict("id").merge();
        return updatedRows.map((row) => row.account);
      });
    },

    deleteAccounts(storeAccountId) {
      return database.transaction(async (transaction) => {
        const rows: AccountRow[] = await queryAccounts(transaction, storeAccountId).delete("*");
        const subscriptionIds = rows.flatMap(({ account }) => account.subscription?.id ?? []);
        await transaction("subscriptions")
          .whereIn("store_subscription_id", subscriptionIds)
          .delete();
      });
    },
  };
}

function queryAccounts(transaction: Knex.Transaction, id: string | undefined): Knex.QueryBuilder {
  return transaction(TABLE_NAME).where(id === undefined ? {} : { id });
}
