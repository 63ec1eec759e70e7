import type { AccountSummary, NotificationContent } from "@/lib/api/generated";
import { updateCustomer } from "@/lib/db/customers";
import { listInvoices } from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";

import { addCollectionScenario, type CollectionScenario } from "./collection-scenario";
import { addCustomer, addEntry, addPayment, addRepresentative, addSale } from "./ledger-scenario";
import { createTestLedger, receiveRecords } from "./test-ledger";

interface RoleScenario {
  merchantLedger: Ledger;
  /** The same database under the other role's account. */
  ledger: Ledger;
  invoiceId: string;
}

function replaceAccount(ledger: Ledger, account: Partial<AccountSummary>): Ledger {
  return {
    ...ledger,
    account: { ...ledger.account, ...account },
    runTransaction: (source, work) =>
      ledger.runTransaction(source, (inner) => work(replaceAccount(inner, account))),
  };
}

/**
 * Ahmad is assigned Sami K. and Hala Saleh. From Sami he collected 20 USD in February, 30 on 2 March
 * and 40 today, and he handed over 25 today, which leaves him 65. The merchant took another 5.
 */
export async function createRepresentativeScenario(): Promise<
  RoleScenario & CollectionScenario & { repId: string }
> {
  const merchantLedger = await createTestLedger();
  const customers = await addCollectionScenario(merchantLedger);
  const repId = await addRepresentative(merchantLedger);
  for (const id of [customers.samiId, customers.halaId]) {
    await updateCustomer(merchantLedger, { id, repId });
  }
  const [invoice] = await listInvoices(merchantLedger, { customerId: customers.samiId });
  if (!invoice) throw new Error("addCollectionScenario added no invoice for samiId");
  await addPayment(merchantLedger, invoice.id, 20, { repId, date: "2026-02-20" });
  await addPayment(merchantLedger, invoice.id, 30, { repId, date: "2026-03-02" });
  await addPayment(merchantLedger, invoice.id, 40, { repId });
  await addPayment(merchantLedger, invoice.id, 5);
  await addEntry(merchantLedger, { kind: "handover", amount: "25", repId });
  const ledger = replaceAccount(merchantLedger, { role: "rep", repId });
  return { ...customers, merchantLedger, ledger, repId, invoiceId: invoice.id };
}

/** Sami K. alone, with ten installments of 110 USD from 10 February. Today is 15 March. */
export async function createCustomerScenario(): Promise<RoleScenario & { customerId: string }> {
  const merchantLedger = await createTestLedger({ shop: { phone: "+962790000101" } });
  const customerId = await addCustomer(merchantLedger);
  const invoiceId = await addSale(merchantLedger, customerId);
  const ledger = replaceAccount(merchantLedger, { role: "customer", customerId });
  return { merchantLedger, ledger, customerId, invoiceId };
}

export async function receiveNotification(
  ledger: Ledger,
  content: NotificationContent,
  id = ledger.createId(),
): Promise<string> {
  const createdAt = ledger.getNow().toISOString();
  await receiveRecords(ledger, [{ type: "notification", data: { id, content, createdAt } }]);
  return id;
}

export async function receiveNews(ledger: Ledger, title: string, body: string): Promise<string> {
  const id = ledger.createId();
  const createdAt = ledger.getNow().toISOString();
  await receiveRecords(ledger, [{ type: "news", data: { id, title, body, createdAt } }]);
  return id;
}
