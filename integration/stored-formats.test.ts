import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import Database from "better-sqlite3-multiple-ciphers";

import { TEST_LOGINS } from "@/dev/demo/test-logins";
import { startDevServer } from "@/testing/dev-server";
import { signIn } from "@/testing/sign-in";
import { createSqlConnection } from "@/testing/sqlite-connection";
import {
  computeMigrationChecksums,
  FORMAT_FILE_NAMES,
  FORMATS_DIRECTORY,
  readAllRecords,
  readReleasedChecksums,
} from "@/testing/stored-formats";
import { createDatabase, createDatabaseUrl, queryDatabase } from "@/testing/test-database";
import { openDevice, openSyncedDevice } from "@/testing/test-device";

import { listRecords } from "./support/ledger-steps";

test("no released migration is edited or removed", () => {
  expect(computeMigrationChecksums()).toMatchObject(readReleasedChecksums());
});

describe.each(readdirSync(FORMATS_DIRECTORY))("format %s", (formatName) => {
  const readFixture = (fileName) =>
    gunzipSync(readFileSync(path.join(FORMATS_DIRECTORY, formatName, fileName)));
  const expected = JSON.parse(readFixture(FORMAT_FILE_NAMES.expectedContent).toString());
  let server;
  let newDevice;
  let oldDevice;

  beforeAll(async () => {
    const databaseUrl = createDatabaseUrl();
    await createDatabase(databaseUrl);
    await queryDatabase(databaseUrl, readFixture(FORMAT_FILE_NAMES.serverDump).toString());
    server = await startDevServer({ databaseUrl });
    const session = await signIn(server.url, TEST_LOGINS.merchant.phone);
    newDevice = await openSyncedDevice(server.url, session);
    const connection = createSqlConnection(
      new Database(readFixture(FORMAT_FILE_NAMES.appDatabase)),
    );
    oldDevice = await openDevice(server.url, session, { connection });
  });

  afterAll(async () => {
    await Promise.all([newDevice?.close(), oldDevice?.close()]);
    await server?.stop();
  });

  test("the server migrates its dump and serves every record", async () => {
    expect(await readAllRecords(newDevice.ledger)).toMatchObject(expected.serverRecords);
  });

  test("the app migrates its database and reads every record", async () => {
    expect(await readAllRecords(oldDevice.ledger)).toMatchObject(expected.appRecords);
  });

  test("the app sends the write that its outbox held", async () => {
    await oldDevice.sync();
    await newDevice.sync();

    expect(await listRecords(newDevice, "customer")).toContainEqual(
      expect.objectContaining({ name: "Queued customer" }),
    );
  });
});
