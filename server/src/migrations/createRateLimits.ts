import type { Knex } from "knex";

/** rate-limiter-flexible requires these columns, in this order. */
export const createRateLimits: Knex.Migration = {
  async up(database) {
    await database.schema.createTable("rate_limits", (table) => {
      table.string("key").primary();
      table.integer("points").notNullable().defaultTo(0);
      table.bigInteger("expire").comment("End of the window, in milliseconds since the epoch");
    });
  },

  async down(database) {
    await database.schema.dropTable("rate_limits");
  },
};
