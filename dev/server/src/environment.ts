import { config as loadDotenv } from "dotenv";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/scamlight_dev";

type DevelopmentEnvironment = NodeJS.ProcessEnv & { DATABASE_URL: string };

/** Returns the process's variables, completed from the repository's .env file, then defaults. */
export function loadDevelopmentEnvironment(): DevelopmentEnvironment {
  const environment = { ...process.env };
  loadDotenv({
    path: new URL("../../../.env", import.meta.url),
    processEnv: environment,
    quiet: true,
  });
  return { ...environment, DATABASE_URL: environment.DATABASE_URL || DEFAULT_DATABASE_URL };
}
