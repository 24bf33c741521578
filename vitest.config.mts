import { defineConfig } from "vitest/config";

import { loadDevelopmentEnvironment } from "./dev/server/src/environment.ts";

export default defineConfig({
  test: {
    include: ["{contract,server,dev/server}/**/*.test.ts"],
    provide: { databaseServerUrl: loadDevelopmentEnvironment().DATABASE_URL },
    // Keeps the connection pools of parallel files within PostgreSQL's default limit of 100.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
