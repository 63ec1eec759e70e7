import { readDevCode } from "@/dev/dev-sign-in";
import { listCustomers } from "@/lib/db/customers";
import { listDebts } from "@/lib/db/debts";
import { listInvoices } from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import { listNews } from "@/lib/db/news";
import { listParties } from "@/lib/db/parties";
import { listReceipts } from "@/lib/db/receipts";
import { listRepresentatives } from "@/lib/db/representatives";
import { listTrustReceipts } from "@/lib/db/trust-receipts";
import { getValueOrThrow } from "@/lib/ledger";
import { createPhone } from "@/testing/sign-in";

import { LOGINS, SHARED_PHONE } from "./logins";

/** The demo customer's invoice, the one with long text, or else any. */
const INVOICE_SEARCHES = ["Samsung fridge", "refrigerator", ""];

/** Reads the value of each `:name` in a target, at the time that a step needs it. */
export type Placeholders = Record<string, () => Promise<string | undefined>>;

async function getFirstId(rows: Promise<{ id: string }[]>): Promise<string | undefined> {
  return (await rows)[0]?.id;
}

export function createRecordPlaceholders(ledger: Ledger): Placeholders {
  const findInvoiceId = (search: string): Promise<string | undefined> =>
    getFirstId(listInvoices(ledger, { search }));
  const findCustomerId = (search: string): Promise<string | undefined> =>
    getFirstId(listCustomers(ledger, { search }));
  const findInvoice = async (): Promise<{ id: string; customerId: string } | undefined> => {
    for (const search of INVOICE_SEARCHES) {
      const [invoice] = await listInvoices(ledger, { search });
      if (invoice) return invoice;
    }
    return undefined;
  };
  return {
    invoiceId: async () => (await findInvoice())?.id,
    customerId: async () => (await findInvoice())?.customerId,
    settledInvoiceId: () => findInvoiceId("Television"),
    multiInvoiceCustomerId: () => findCustomerId("محمد الزعبي"),
    receiptId: () => getFirstId(listReceipts(ledger, {})),
    writtenOffCustomerId: () => findCustomerId("ليث العدوان"),
    blockedCustomerId: () => findCustomerId("Khaled Nasser"),
    cancelledInvoiceId: () => findInvoiceId("مكنسة دايسون"),
    debtId: () => getFirstId(listDebts(ledger, {})),
    attachedDebtId: () => getFirstId(listDebts(ledger, { search: "سلفة" })),
    supplierId: () => getFirstId(listParties(ledger, { kind: "supplier" })),
    shareholderId: () => getFirstId(listParties(ledger, { kind: "shareholder" })),
    trustReceiptId: () => getFirstId(listTrustReceipts(ledger, {})),
    repId: async () =>
      (await listRepresentatives(ledger)).find(({ name }) => name !== LOGINS.idleRep.name)?.id,
    newsId: () => getFirstId(listNews(ledger, {})),
  };
}

export function createSignInPlaceholders(serverUrl: string): Placeholders {
  const newPhone = createPhone();
  const readCode = async (phone: string): Promise<string> =>
    getValueOrThrow(await readDevCode(serverUrl, phone)).code;
  return {
    newPhone: async () => newPhone,
    newPhoneCode: () => readCode(newPhone),
    sharedPhone: async () => SHARED_PHONE,
    sharedPhoneCode: () => readCode(SHARED_PHONE),
  };
}

export async function fillPlaceholders(text: string, placeholders: Placeholders): Promise<string> {
  let filledText = text;
  for (const [placeholder, name = ""] of text.matchAll(/:([a-z]\w+)/g)) {
    const value = await placeholders[name]?.();
    if (value === undefined) throw new Error(`Placeholder ${placeholder} has no value`);
    filledText = filledText.replace(placeholder, value);
  }
  return filledText;
}
