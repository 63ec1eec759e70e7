import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import Database from "better-sqlite3-multiple-ciphers";
import { sql } from "kysely";

import { CURRENCIES } from "@/lib/ledger";
import { buildReferenceModel } from "@/testing/reference-model";
import { createSqlConnection } from "@/testing/sqlite-connection";
import { FORMAT_FILE_NAMES, FORMATS_DIRECTORY } from "@/testing/stored-formats";
import { createTestLedger } from "@/testing/test-ledger";

import { openLedger } from "../ledger";
import { ALL_DATES, getDrawerBalances, getPeriodFigures } from "../reports";

async function listSchema({ db }) {
  return (await sql`SELECT name, sql FROM sqlite_schema ORDER BY name`.execute(db)).rows;
}

describe.each(readdirSync(FORMATS_DIRECTORY))("a migrated database of format %s", (formatName) => {
  function openStoredLedger() {
    const filePath = path.join(FORMATS_DIRECTORY, formatName, FORMAT_FILE_NAMES.appDatabase);
    const connection = createSqlConnection(new Database(gunzipSync(readFileSync(filePath))));
    return openLedger({ connection, account: { role: "merchant" } });
  }

  test("has the tables and indexes of a new one", async () => {
    expect(await listSchema(await openStoredLedger())).toEqual(
      await listSchema(await createTestLedger()),
    );
  });

  test.each(CURRENCIES)("reports the plain sums of its %s records", async (currency) => {
    const ledger = await openStoredLedger();
    const model = await buildReferenceModel(ledger);
    const { startDate, endDate } = ALL_DATES;
    const flows = model.sumFlows(currency, startDate, endDate);

    expect(flows.collections.gt(0)).toBe(true);
    expect((await getPeriodFigures(ledger, ALL_DATES))[currency]).toMatchObject(flows);
    expect((await getDrawerBalances(ledger))[currency]).toEqual(
      model.sumCash(currency, "drawer", endDate),
    );
  });
});
