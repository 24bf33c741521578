import { DatabaseError } from "pg";

import { readCodeProperty } from "./errorCode";

/** Rethrows a failure to reach or prepare the database as one line that says what to set. */
export function throwDatabaseStartupError(error: Error): never {
  const message =
    error instanceof DatabaseError
      ? `PostgreSQL refused: ${error.message}. Check the user, password and database in DATABASE_URL.`
      : `PostgreSQL is not reachable (${readCodeProperty(error) ?? error.message}). Start it, or set DATABASE_URL to a running server.`;
  throw new Error(message, { cause: error });
}

/** Returns one line that says why port cannot be opened, naming the variable to set. */
export function describeListenError(error: Error, port: number, portVariable: string): string {
  return readCodeProperty(error) === "EADDRINUSE"
    ? `Port ${port} is in use. Stop the program that uses it, or set ${portVariable} to a free port.`
    : `Cannot listen (${error.message}). Set HOST and ${portVariable} to an address of this machine.`;
}

/** Prints error without a stack trace, because its message tells the operator what to change. */
export function exitWithStartupError(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
