import type { Mutation, NewInvoice } from "@/lib/api/generated";
import {
  type ImportTotals,
  type ParsedRows,
  type ProgressListener,
  reportProgress,
  sumImportTotals,
} from "@/lib/import";
import { createSuccess, type LedgerResult, normalizeDigits, serializeDecimal } from "@/lib/ledger";

import { splitIntoChunks } from "../bulk";
import { buildInvoiceFields } from "../invoices";
import type { Ledger } from "../ledger";
import type { LedgerWriter } from "../write-ledger";
import { writeAsMerchant } from "../write-rules";
import { planImport, type PlannedCustomer, type PlannedInvoice } from "./plan";

export interface ImportOutcome {
  importId: string;
  customerCount: number;
  invoiceCount: number;
  totals: ImportTotals;
}

/** Records written between two progress reports. */
export const PROGRESS_CHUNK_SIZE = 500;

function buildCustomerMutation(customer: PlannedCustomer): Mutation {
  const { key, representativeName, nationalId, ...fields } = customer;
  return {
    type: "customer.create",
    payload: { ...fields, nationalId: nationalId && normalizeDigits(nationalId) },
  };
}

async function buildInvoiceMutations(
  writer: LedgerWriter,
  importId: string,
  invoices: readonly PlannedInvoice[],
): Promise<Mutation[]> {
  const paidInvoices = invoices.filter(({ paidAmount }) => paidAmount.gt(0));
  const takeInvoiceNumber = await writer.reserveNumbers("invoice", invoices.length);
  const takeReceiptNumber = await writer.reserveNumbers("receipt", paidInvoices.length);
  return invoices.map(({ terms, schedule, importKey, ...contract }) => {
    const { saleDate, paidAmount, remainingAmount } = contract;
    const payload: NewInvoice = {
      ...buildInvoiceFields(
        { ...contract, ...terms, isExistingContract: true },
        { ...schedule, saleDate, openingBalance: paidAmount, remainingAmount },
      ),
      id: writer.createId(),
      number: takeInvoiceNumber(),
      importId,
      importKey,
    };
    if (paidAmount.gt(0)) {
      payload.openingBalance = {
        receiptId: writer.createId(),
        number: takeReceiptNumber(),
        amount: serializeDecimal(paidAmount),
      };
    }
    return { type: "invoice.create", payload };
  });
}

/**
 * Adds the rows that the ledger does not have, all or nothing. It plans again inside the
 * transaction, since a sync may have brought some of them after the preview.
 */
export function saveImport(
  ledger: Ledger,
  { rows, onProgress }: { rows: ParsedRows; onProgress?: ProgressListener },
): Promise<LedgerResult<ImportOutcome>> {
  return writeAsMerchant(ledger, async (writer) => {
    const { newCustomers, newInvoices } = await planImport(writer, rows);
    const importId = writer.createId();
    const unsavedCustomers = new Map(newCustomers.map((customer) => [customer.id, customer]));
    const totalCount = newCustomers.length + newInvoices.length;
    let completedCount = 0;

    async function enqueueChunk(mutations: Mutation[]): Promise<void> {
      await writer.enqueue(mutations);
      completedCount += mutations.length;
      await reportProgress(onProgress, { phase: "saving", completedCount, totalCount });
    }

    // A customer shares one enqueue, and so one timestamp, with their first contract.
    // `undoImport` identifies the customers of an import by that.
    for (const invoices of splitIntoChunks(newInvoices, PROGRESS_CHUNK_SIZE)) {
      const customers = invoices.flatMap(({ customerId }) => {
        const customer = unsavedCustomers.get(customerId);
        unsavedCustomers.delete(customerId);
        return customer ?? [];
      });
      await enqueueChunk([
        ...customers.map(buildCustomerMutation),
        ...(await buildInvoiceMutations(writer, importId, invoices)),
      ]);
    }
    for (const customers of splitIntoChunks([...unsavedCustomers.values()], PROGRESS_CHUNK_SIZE)) {
      await enqueueChunk(customers.map(buildCustomerMutation));
    }

    return createSuccess({
      importId,
      customerCount: newCustomers.length,
      invoiceCount: newInvoices.length,
      totals: sumImportTotals(newInvoices),
    });
  });
}
