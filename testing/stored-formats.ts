/** The fixtures that pin what released versions have stored. */
import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import type { RecordType } from "@/lib/api/generated";
import type { Ledger } from "@/lib/db/ledger";
import { readRecords } from "@/lib/db/records/read-records";
import { RECORD_STORES } from "@/lib/db/records/record-types";
import { MIGRATIONS } from "@/lib/db/schema/migrations";

const ROOT_DIRECTORY = path.join(__dirname, "..");
const SERVER_MIGRATION_DIRECTORY = path.join(ROOT_DIRECTORY, "server", "migrations");

/** Holds one directory per format. */
export const FORMATS_DIRECTORY = path.join(ROOT_DIRECTORY, "fixtures", "formats");
export const CHECKSUMS_PATH = path.join(ROOT_DIRECTORY, "fixtures", "migration-checksums.json");

export const FORMAT_FILE_NAMES = {
  appDatabase: "app.sqlite.gz",
  serverDump: "server.sql.gz",
  expectedContent: "expected.json.gz",
};

function computeChecksum(content: string): string {
  return createHash("sha256").update(content).digest("hex");
}

export function getCurrentFormatName(): string {
  return `app-${MIGRATIONS.length}-server-${readdirSync(SERVER_MIGRATION_DIRECTORY).length}`;
}

export function computeMigrationChecksums(): Record<string, string> {
  const readServerMigration = (fileName: string) =>
    readFileSync(path.join(SERVER_MIGRATION_DIRECTORY, fileName), "utf8");
  return Object.fromEntries([
    ...MIGRATIONS.map((statements, index) => [
      `app/${index + 1}`,
      computeChecksum(statements.join(";\n")),
    ]),
    ...readdirSync(SERVER_MIGRATION_DIRECTORY).map((fileName) => [
      `server/${fileName}`,
      computeChecksum(readServerMigration(fileName)),
    ]),
  ]);
}

export function readReleasedChecksums(): Record<string, string> {
  return JSON.parse(readFileSync(CHECKSUMS_PATH, "utf8"));
}

/** Every record of the ledger, by type. */
export async function readAllRecords({ db }: Ledger): Promise<Record<string, unknown[]>> {
  const types = Object.keys(RECORD_STORES) as RecordType[];
  return Object.fromEntries(
    await Promise.all(types.map(async (type) => [type, await readRecords(db, type)])),
  );
}
