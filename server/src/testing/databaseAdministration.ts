import { randomBytes } from "node:crypto";

import { Client, escapeIdentifier } from "pg";

/** Returns the address of a database with a new name, on the server that serverUrl names. */
export function generateDatabaseUrl(serverUrl: string, namePrefix: string): string {
  return replaceDatabaseName(serverUrl, `${namePrefix}_${randomBytes(6).toString("hex")}`);
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)} WITH (FORCE)`;
  await runOnServer(databaseUrl, statement);
}

/** Runs statement in the maintenance database of the server that databaseUrl names. */
async function runOnServer(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: replaceDatabaseName(databaseUrl, "postgres") });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
