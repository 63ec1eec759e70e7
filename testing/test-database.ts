import { randomBytes } from "node:crypto";

import { Client, escapeIdentifier } from "pg";

const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@127.0.0.1:5432/wafi_dev";

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return new URL(databaseUrl).pathname.slice(1);
}

/** The URL of a database that does not exist yet, beside the one in `baseUrl`. */
export function createDatabaseUrl(
  baseUrl = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
): string {
  const name = `${getDatabaseName(baseUrl)}_test_${randomBytes(6).toString("hex")}`;
  return replaceDatabaseName(baseUrl, name);
}

export async function queryDatabase<ResultRow extends object>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<ResultRow[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<ResultRow>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, "postgres");
  await queryDatabase(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

/** Replaces the database at `targetUrl`. Nothing may be connected to the one at `sourceUrl`. */
export async function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  await dropDatabase(targetUrl);
  const sourceName = escapeIdentifier(getDatabaseName(sourceUrl));
  const targetName = escapeIdentifier(getDatabaseName(targetUrl));
  const maintenanceUrl = replaceDatabaseName(targetUrl, "postgres");
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${targetName} TEMPLATE ${sourceName}`);
}

export async function createDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryDatabase(replaceDatabaseName(databaseUrl, "postgres"), `CREATE DATABASE ${name}`);
}
