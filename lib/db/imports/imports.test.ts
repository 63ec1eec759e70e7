import { parseContractRows, parseImportFile, readImportSample } from "@/testing/import-files";
import { getValueOrThrow } from "@/lib/ledger";
import {
  addCustomer,
  addDebt,
  addPayment,
  addRepresentative,
  toPlain,
} from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { getCustomer, listCustomers, updateCustomer } from "../customers";
import { getInvoice, listInvoices } from "../invoices";
import type { Ledger } from "../ledger";
import { ALL_DATES, getPeriodFigures } from "../reports";
import { listImports, planImport, saveImport, undoImport } from ".";

type Rows = Record<string, unknown>[];

const createLedger = () => createTestLedger({ now: "2027-01-10T09:00:00Z" });

async function importRows(ledger: Ledger, contracts: Rows) {
  const rows = getValueOrThrow(await parseContractRows(contracts));
  return getValueOrThrow(await saveImport(ledger, { rows }));
}

async function listCustomerNames(ledger: Ledger) {
  return (await listCustomers(ledger)).map(({ name }) => name);
}

async function findInvoiceId(ledger: Ledger, item: string) {
  return (await listInvoices(ledger)).find((invoice) => invoice.item === item)?.id ?? "";
}

describe("saveImport", () => {
  it("writes the sample's balances and adds nothing to sales, cash or profit", async () => {
    const ledger = await createLedger();
    const rows = getValueOrThrow(await parseImportFile(readImportSample("clean.csv"), "a.csv"));

    const outcome = getValueOrThrow(await saveImport(ledger, { rows }));

    expect(outcome).toMatchObject({ customerCount: 3, invoiceCount: 4 });
    expect(toPlain(await listImports(ledger))).toMatchObject([
      { invoiceCount: 4, remainingAmounts: { JOD: "640.375", USD: "770" } },
    ]);
    const figures = await getPeriodFigures(ledger, ALL_DATES);
    expect([...figures.JOD.lines, ...figures.USD.lines]).toEqual([]);
  });

  it("stores the optional columns", async () => {
    const ledger = await createLedger();
    await importRows(ledger, [
      { Cost: "900", "Contract number": "77", Notes: "Red", Guarantor: "Ali", "National ID": "٩٩" },
    ]);

    const invoice = await getInvoice(ledger, await findInvoiceId(ledger, "Oven"));
    expect(toPlain(invoice)).toMatchObject({ cost: "900", contractNumber: "77", notes: "Red" });
    expect(await getCustomer(ledger, invoice?.customerId ?? "")).toMatchObject({
      guarantorName: "Ali",
      nationalId: "99",
    });
  });

  it("adds only the new rows of a file, an identical contract included", async () => {
    const ledger = await createLedger();
    await importRows(ledger, [{}]);

    const outcome = await importRows(ledger, [{ "Paid so far": "100" }, {}, { Item: "Fan" }]);

    expect(outcome).toMatchObject({ customerCount: 0, invoiceCount: 2 });
    expect(await listInvoices(ledger)).toHaveLength(3);
  });

  it("matches a customer only when both phone and name agree", async () => {
    const ledger = await createLedger();
    await addCustomer(ledger, { name: "أحمد", phone: "0790000117" });

    const outcome = await importRows(ledger, [
      { Customer: "احمد" },
      { Customer: "Huda" },
      { Customer: "أحمد", Phone: "0790000118" },
    ]);

    expect(outcome).toMatchObject({ customerCount: 2, invoiceCount: 3 });
  });

  it("gives new rows to a customer who was renamed after an earlier import", async () => {
    const ledger = await createLedger();
    const id = await addCustomer(ledger, { name: "Sami K.", phone: "0790000117" });
    await importRows(ledger, [{}]);
    await updateCustomer(ledger, { id, name: "Sami Khalil" });

    await importRows(ledger, [{}, { Item: "Fan" }]);

    expect(await listCustomerNames(ledger)).toEqual(["Sami Khalil"]);
    expect((await getCustomer(ledger, id))?.invoices).toHaveLength(2);
  });

  it("imports a customer who has no contract", async () => {
    const ledger = await createLedger();
    await importRows(ledger, [
      {},
      { Customer: "Huda", Item: "", Price: "", Months: "", "Sale date": "" },
    ]);
    expect(await listCustomerNames(ledger)).toEqual(["Huda", "Sami K."]);
  });

  it("saves nothing when it fails after the first chunk", async () => {
    const ledger = await createLedger();
    const contracts = Array.from({ length: 501 }, () => ({}));
    const rows = getValueOrThrow(await parseContractRows(contracts));
    const onProgress = () => {
      throw new Error("interrupted");
    };

    await expect(saveImport(ledger, { rows, onProgress })).rejects.toThrow("interrupted");

    expect(await listCustomers(ledger)).toEqual([]);
    expect(await ledger.db.selectFrom("outbox").selectAll().execute()).toEqual([]);
  });

  it("is forbidden to a representative", async () => {
    const ledger = await createTestLedger({ account: { role: "rep" } });
    const rows = getValueOrThrow(await parseContractRows([{}]));
    expect(await saveImport(ledger, { rows })).toEqual({ ok: false, error: { code: "forbidden" } });
  });
});

it("assigns a representative by name, and reports unknown and shared names", async () => {
  const ledger = await createLedger();
  const repId = await addRepresentative(ledger, "Ahmad", "0790000102");
  await addRepresentative(ledger, "Omar", "0790000103");
  await addRepresentative(ledger, "Omar", "0790000104");
  const rows = await parseContractRows(
    ["AHMAD", "Omar", "Zaid"].map((name) => ({ Customer: `Of ${name}`, Representative: name })),
  );

  const plan = await planImport(ledger, getValueOrThrow(rows));

  expect(plan.newCustomers.map((customer) => customer.repId)).toEqual([
    repId,
    undefined,
    undefined,
  ]);
  expect(plan.unmatchedRepNames).toEqual(["Omar", "Zaid"]);
});

describe("undoImport", () => {
  it("keeps the invoices that were paid on since, and their customers", async () => {
    const ledger = await createLedger();
    const { importId } = await importRows(ledger, [
      { Item: "Paid on" },
      { Item: "Fan" },
      { Customer: "Huda", "Paid so far": "100" },
    ]);
    await addPayment(ledger, await findInvoiceId(ledger, "Paid on"), 10);

    const outcome = getValueOrThrow(await undoImport(ledger, { id: importId }));

    expect(outcome).toEqual({ invoiceCount: 2, customerCount: 1 });
    expect(await listCustomerNames(ledger)).toEqual(["Sami K."]);
    expect(await listImports(ledger)).toMatchObject([{ invoiceCount: 1, deletableCount: 0 }]);
  });

  it("keeps customers from before the import and customers with other records", async () => {
    const ledger = await createLedger();
    await addCustomer(ledger, { name: "Sami K.", phone: "0790000117" });
    const { importId } = await importRows(ledger, [{}, { Customer: "Huda" }]);
    await addDebt(ledger, { customerId: (await listCustomers(ledger))[0]?.id });

    await undoImport(ledger, { id: importId });

    expect(await listInvoices(ledger)).toEqual([]);
    expect(await listCustomerNames(ledger)).toEqual(["Huda", "Sami K."]);
  });

  it("leaves other imports alone", async () => {
    const ledger = await createLedger();
    const first = await importRows(ledger, [{}]);
    const second = await importRows(ledger, [{}, { Item: "Fan" }]);

    await undoImport(ledger, { id: second.importId });

    expect(await listImports(ledger)).toMatchObject([{ id: first.importId, invoiceCount: 1 }]);
  });
});
