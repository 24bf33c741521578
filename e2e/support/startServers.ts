// Builds the browser preview, and serves it beside a dev API that has a temporary database.
import { execFileSync } from "node:child_process";

import express from "express";

import { dropDatabase, generateTemporaryDatabaseUrl } from "../../dev/server/src/database";
import { startDevServer } from "../../dev/server/src/devServer";
import { waitForStopSignal } from "../../server/src/startServer";
import { exitWithStartupError } from "../../server/src/startupError";
import { API_PORT, PREVIEW_PORT } from "./addresses";

execFileSync("npx", ["expo", "export", "dev/app", "--platform", "web"], {
  env: {
    ...process.env,
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    EXPO_PUBLIC_API_PORT: String(API_PORT),
  },
});

// No MODEL_* variable is passed on, so the rule-based model answers.
const databaseUrl = generateTemporaryDatabaseUrl("scamlight_e2e");
const apiServer = await startDevServer({
  DATABASE_URL: databaseUrl,
  FREE_CHECKS_PER_IP_PER_HOUR: "100000",
  HOST: "127.0.0.1",
  PORT: String(API_PORT),
}).catch(exitWithStartupError);
express().use(express.static("dev/app/dist")).listen(PREVIEW_PORT, "127.0.0.1");

await waitForStopSignal();
await apiServer.stop();
await dropDatabase(databaseUrl);
process.exit(0);
