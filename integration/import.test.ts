import { listCustomers } from "@/lib/db/customers";
import { listImports, saveImport, undoImport } from "@/lib/db/imports";
import { listInvoices } from "@/lib/db/invoices";
import { getValueOrThrow } from "@/lib/ledger";
import { parseContractRows } from "@/testing/import-files";
import type { TestDevice } from "@/testing/test-device";

import { setUpServer, syncAll } from "./support/test-shop";

const { openShop } = setUpServer();

const FIRST_ROWS = [
  { Item: "Oven", "Paid so far": "200" },
  { Customer: "Huda", Phone: "0790000118", Item: "Fan" },
];
const ALL_ROWS = [
  ...FIRST_ROWS,
  { Item: "Heater", "Paid so far": "100" },
  { Customer: "Zaid", Phone: "", Item: "Mixer" },
];
const FULL_LEDGER = {
  customers: ["Huda", "Sami K.", "Zaid"],
  invoices: ["Fan 1200", "Heater 1100", "Mixer 1200", "Oven 1000"],
  waitingCount: 0,
  failedCount: 0,
};

async function importRows({ ledger }: TestDevice, contracts: Record<string, string>[]) {
  const datedContracts = contracts.map((contract) => ({ ...contract, "Sale date": "2025-09-05" }));
  const rows = getValueOrThrow(await parseContractRows(datedContracts));
  return getValueOrThrow(await saveImport(ledger, { rows }));
}

async function describeDevice({ ledger, engine }: TestDevice) {
  const { waitingCount, failedCount } = engine.getStatus();
  const invoices = await listInvoices(ledger);
  return {
    customers: (await listCustomers(ledger)).map(({ name }) => name),
    invoices: invoices.map(({ item, remainingAmount }) => `${item} ${remainingAmount}`).sort(),
    waitingCount,
    failedCount,
  };
}

test.each(["first", "second"] as const)(
  "the file with rows added, on the %s device after a sync, adds only those rows",
  async (deviceName) => {
    const shop = await openShop();
    await importRows(shop.first, FIRST_ROWS);
    await syncAll(shop.first, shop.second);

    const outcome = await importRows(shop[deviceName], ALL_ROWS);
    await syncAll(shop.first, shop.second);

    expect(outcome).toMatchObject({ customerCount: 1, invoiceCount: 2 });
    expect(await describeDevice(shop.first)).toEqual(FULL_LEDGER);
    expect(await describeDevice(shop.second)).toEqual(FULL_LEDGER);
  },
);

test.each([
  ["first", "second"],
  ["second", "first"],
] as const)(
  "the file with rows added, on an offline device, adds only those rows when the %s syncs first",
  async (earlierName, laterName) => {
    const shop = await openShop();
    await importRows(shop.first, FIRST_ROWS);
    await importRows(shop.second, ALL_ROWS);

    await syncAll(shop[earlierName], shop[laterName]);

    expect(await describeDevice(shop.first)).toEqual(FULL_LEDGER);
    expect(await describeDevice(shop.second)).toEqual(FULL_LEDGER);
  },
);

test("another device undoes an import, after which the file imports again", async () => {
  const { first, second } = await openShop();
  const { importId } = await importRows(first, ALL_ROWS);
  await syncAll(first, second);

  getValueOrThrow(await undoImport(second.ledger, { id: importId }));
  await syncAll(second, first);
  expect(await describeDevice(first)).toMatchObject({ customers: [], invoices: [] });
  expect(await listImports(first.ledger)).toEqual([]);

  await importRows(first, ALL_ROWS);
  await syncAll(first, second);
  expect(await describeDevice(second)).toEqual(FULL_LEDGER);
});

test("an import that is undone and repeated offline reaches the server once", async () => {
  const { first, second } = await openShop();
  const { importId } = await importRows(first, ALL_ROWS);
  getValueOrThrow(await undoImport(first.ledger, { id: importId }));
  await importRows(first, ALL_ROWS);

  await syncAll(first, second);

  expect(await describeDevice(first)).toEqual(FULL_LEDGER);
  expect(await describeDevice(second)).toEqual(FULL_LEDGER);
});
