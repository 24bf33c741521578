import type { Knex } from "knex";

export const createSubscriptions: Knex.Migration = {
  async up(database) {
    await database.schema.createTable("subscriptions", (table) => {
      table.increments("id");
      table.text("billing_provider").notNullable();
      table.text("store_subscription_id").notNullable();
      table.text("replaced_store_subscription_id").index();
      table.boolean("is_sandbox").notNullable();
      table.text("plan").notNullable();
      table.text("state").notNullable();
      table.timestamp("period_end").notNullable();
      table.boolean("trial_used").notNullable();
      table.timestamp("verified_at").notNullable();
      table.timestamp("refresh_attempted_at");
      table.unique(["billing_provider", "store_subscription_id"]);
    });

    await database.schema.createTable("subscription_installs", (table) => {
      table.text("install_id_hash").notNullable();
      table.integer("subscription_id").notNullable().index();
      table.timestamp("attached_at").notNullable();
      table.primary(["install_id_hash", "subscription_id"]);
      table.foreign("subscription_id").references("subscriptions.id").onDelete("CASCADE");
    });
  },

  async down(database) {
    await database.schema.dropTable("subscription_installs");
    await database.schema.dropTable("subscriptions");
  },
};
