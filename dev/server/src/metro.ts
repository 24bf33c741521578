import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";
import { fileURLToPath } from "node:url";

import { z } from "zod";

import { describeListenError } from "../../../server/src/startupError";

const DEFAULT_METRO_PORT = 8081;
const APP_DIRECTORY = fileURLToPath(new URL("../../app", import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Without a terminal, Expo must neither prompt nor wait for the network. */
const HEADLESS_VARIABLES = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

type MetroProcess = { exitCode: Promise<number>; stop: () => void };

/** Returns METRO_PORT. Throws if it is in use, because Expo would offer another port instead. */
export async function requireFreeMetroPort(environment: NodeJS.ProcessEnv): Promise<number> {
  const portSchema = z.coerce.number().int().min(1).max(65_535);
  const port = portSchema.safeParse(environment.METRO_PORT || DEFAULT_METRO_PORT).data;
  if (port === undefined) {
    throw new Error("METRO_PORT must be an integer from 1 to 65535.");
  }

  const probe = createServer().listen(port);
  await once(probe, "listening").catch((error: Error) => {
    throw new Error(describeListenError(error, port, "METRO_PORT"), { cause: error });
  });
  await once(probe.close(), "close");
  return port;
}

export function startMetro(metroPort: number, apiPort: number): MetroProcess {
  const child = spawn(
    process.execPath,
    [EXPO_CLI_PATH, "start", APP_DIRECTORY, "--port", String(metroPort)],
    {
      stdio: "inherit",
      env: {
        ...(process.stdout.isTTY ? {} : HEADLESS_VARIABLES),
        ...process.env,
        EXPO_PUBLIC_API_PORT: String(apiPort),
      },
    },
  );
  // Covers a crash of this process.
  process.once("exit", () => child.kill());

  return {
    exitCode: once(child, "exit").then(() => child.exitCode ?? 1),
    stop: () => child.kill(),
  };
}
