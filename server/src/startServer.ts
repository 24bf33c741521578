import type { Express } from "express";
import type { Knex } from "knex";
import type { Logger } from "winston";

import type { ServerConfig } from "./config";
import { migrateDatabase } from "./database";
import { type RunningServer, startHttpServer } from "./httpServer";
import { scheduleExpiredRowDeletion } from "./retention";
import { throwDatabaseStartupError } from "./startupError";

type ServerOptions = { app: Express; config: ServerConfig; database: Knex; logger: Logger };

/** Migrates the database and serves app. Stopping the server also closes database. */
export async function startServer({
  app,
  config,
  database,
  logger,
}: ServerOptions): Promise<RunningServer> {
  await migrateDatabase(config.databaseUrl, logger).catch(throwDatabaseStartupError);
  const deletionTimer = await scheduleExpiredRowDeletion(database, logger);
  const httpServer = await startHttpServer(app, config);

  return {
    port: httpServer.port,
    async stop() {
      logger.info("stopping");
      clearInterval(deletionTimer);
      await httpServer.stop();
      await database.destroy();
    },
  };
}

/** The listeners stay registered, so that a repeated signal cannot interrupt a running check. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ["SIGTERM", "SIGINT", "SIGHUP"]) {
      process.on(signal, () => resolve());
    }
  });
}
