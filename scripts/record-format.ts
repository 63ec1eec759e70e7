/**
 * Stores the demo shop as the current app and server keep it, and marks the current migrations as
 * released. Needs `pg_dump`.
 */
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";

import Database from "better-sqlite3-multiple-ciphers";

import { seedDemoShops } from "@/dev/demo/seed";
import { TEST_LOGINS } from "@/dev/demo/test-logins";
import { createCustomer } from "@/lib/db/customers";
import { getValueOrThrow } from "@/lib/ledger/result";
import { type DevServer, startDevServer } from "@/testing/dev-server";
import { signIn } from "@/testing/sign-in";
import { createSqlConnection } from "@/testing/sqlite-connection";
import {
  CHECKSUMS_PATH,
  computeMigrationChecksums,
  FORMAT_FILE_NAMES,
  FORMATS_DIRECTORY,
  getCurrentFormatName,
  readAllRecords,
  readReleasedChecksums,
} from "@/testing/stored-formats";
import { openSyncedDevice } from "@/testing/test-device";

const MAX_DUMP_BYTE_COUNT = 100 * 1024 * 1024;

function writeFixture(fileName: string, content: string | Buffer): void {
  const directory = path.join(FORMATS_DIRECTORY, getCurrentFormatName());
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, fileName), gzipSync(content));
}

/** Plain SQL, without the `\restrict` commands that only psql understands. */
function dumpDatabase(databaseUrl: string): string {
  const options = ["--no-owner", "--no-privileges", "--rows-per-insert=1000"];
  return execFileSync("pg_dump", [...options, databaseUrl], {
    encoding: "utf8",
    maxBuffer: MAX_DUMP_BYTE_COUNT,
  }).replace(/^\\(un)?restrict .*$/gm, "");
}

async function recordFormat(server: DevServer): Promise<void> {
  await seedDemoShops(server.url);
  const database = new Database(":memory:");
  const session = await signIn(server.url, TEST_LOGINS.merchant.phone);
  const device = await openSyncedDevice(server.url, session, {
    connection: createSqlConnection(database),
  });
  const serverRecords = await readAllRecords(device.ledger);
  getValueOrThrow(await createCustomer(device.ledger, { name: "Queued customer" }));
  const appRecords = await readAllRecords(device.ledger);

  writeFixture(FORMAT_FILE_NAMES.appDatabase, database.serialize());
  writeFixture(FORMAT_FILE_NAMES.serverDump, dumpDatabase(server.databaseUrl));
  writeFixture(FORMAT_FILE_NAMES.expectedContent, JSON.stringify({ serverRecords, appRecords }));
  await device.close();
}

async function main(): Promise<void> {
  const server = await startDevServer();
  await recordFormat(server).finally(() => server.stop());
  // A released checksum is never replaced, so this cannot hide an edit.
  const checksums = { ...computeMigrationChecksums(), ...readReleasedChecksums() };
  writeFileSync(CHECKSUMS_PATH, `${JSON.stringify(checksums, null, 2)}\n`);
  console.log(`Recorded ${getCurrentFormatName()}`);
}

void main();
