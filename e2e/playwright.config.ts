import { defineConfig } from "@playwright/test";

import { baseConfig } from "./support/baseConfig";

export default defineConfig(baseConfig, {
  projects: [
    // A scenario applies to the whole dev server, so these tests run first and alone.
    { name: "scenarios", testMatch: "scenarios.spec.ts", workers: 1 },
    { name: "flows", testDir: "flows", dependencies: ["scenarios"] },
    { name: "accessibility", testMatch: "accessibility.spec.ts", dependencies: ["scenarios"] },
  ],
});
