import { defineConfig } from "vitest/config";

import { getDatabaseUrl } from "./dev/server/src/database";

export default defineConfig({
  test: {
    include: ["{contract,server,dev/server}/**/*.test.ts"],
    provide: { databaseServerUrl: getDatabaseUrl() },
    // Keeps the connection pools of parallel files within PostgreSQL's default limit of 100.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
