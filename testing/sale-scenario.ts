import type { AccountSummary, MerchantRecord } from "@/lib/api/generated";
import type { SaleInput } from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import { readRecords } from "@/lib/db/records/read-records";

import { addCustomer, addSale } from "./ledger-scenario";
import { createTestLedger } from "./test-ledger";

export interface SaleScenario {
  ledger: Ledger;
  customerId: string;
  invoiceId: string;
}

/** Sami K. with ten installments of 110 USD, of which February's and March's are overdue. */
export async function createSaleScenario(
  fields: Partial<Omit<SaleInput, "monthlyAmount">> = {},
): Promise<SaleScenario> {
  const ledger = await createTestLedger({ shop: { defaultCurrency: "USD" } });
  const customerId = await addCustomer(ledger, { phone: "0790000117" });
  return { ledger, customerId, invoiceId: await addSale(ledger, customerId, fields) };
}

/** Another account's ledger with the same records, as if they had synced with nothing withheld. */
export async function copyLedger(
  { db }: Ledger,
  account: Partial<AccountSummary>,
): Promise<Ledger> {
  const idQueries = {
    representative: db.selectFrom("representatives").select("id"),
    customer: db.selectFrom("customers").select("id"),
    invoice: db.selectFrom("invoices").select("id"),
    receipt: db.selectFrom("payments").select("receipt_id as id").distinct(),
  };
  const records = [];
  for (const type of ["representative", "customer", "invoice", "receipt"] as const) {
    const ids = (await idQueries[type].execute()).map(({ id }) => id);
    for (const data of await readRecords(db, type, ids)) records.push({ type, data });
  }
  return createTestLedger({ account, records: records as MerchantRecord[] });
}
