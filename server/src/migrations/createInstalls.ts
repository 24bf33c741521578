import type { Knex } from "knex";

export const createInstalls: Knex.Migration = {
  async up(database) {
    await database.schema.createTable("installs", (table) => {
      table.text("install_id_hash").primary();
      table.integer("free_checks_used").notNullable();
    });

    await database.schema.createTable("charged_checks", (table) => {
      table.text("install_id_hash").notNullable();
      table.text("digest").notNullable();
      table.integer("replay_count").notNullable().defaultTo(0);
      table.timestamp("created_at").notNullable().defaultTo(database.fn.now()).index();
      table.primary(["install_id_hash", "digest"]);
    });
  },

  async down(database) {
    await database.schema.dropTable("charged_checks").dropTable("installs");
  },
};
