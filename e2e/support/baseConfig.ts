import { fileURLToPath } from "node:url";

import type { PlaywrightTestConfig } from "@playwright/test";
import which from "which";

import { PREVIEW_URL } from "./addresses";

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

function findChromium(): string {
  const path = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  if (path === null) {
    throw new Error("chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  }
  return path;
}

export const baseConfig: PlaywrightTestConfig = {
  outputDir: `${REPOSITORY_DIRECTORY}/test-results`,
  reporter: "list",
  fullyParallel: true,
  workers: "75%",
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 30_000,
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
    locale: "en-GB",
    permissions: ["clipboard-read", "clipboard-write"],
    viewport: { width: 390, height: 844 },
  },
  webServer: {
    command: "node --import tsx e2e/support/startServers.ts",
    cwd: REPOSITORY_DIRECTORY,
    url: PREVIEW_URL,
    timeout: 600_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 40_000 },
  },
};
