import type { Knex } from "knex";

export const createEvents: Knex.Migration = {
  async up(database) {
    await database.schema.createTable("events", (table) => {
      table.uuid("id").primary();
      table.uuid("analytics_id").notNullable();
      table.text("name").notNullable();
      table.timestamp("occurred_at").notNullable().index();
      table.text("input_type");
      table.text("verdict");
      table.text("plan");
      table.text("campaign_source");
      table.text("campaign_medium");
      table.text("campaign_name");
    });
  },

  async down(database) {
    await database.schema.dropTable("events");
  },
};
