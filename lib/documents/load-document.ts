import type { i18n as I18n } from "i18next";
import { getCustomer } from "@/lib/db/customers";
import { getInvoice } from "@/lib/db/invoices";
import type { Ledger } from "@/lib/db/ledger";
import { getPartyStatement } from "@/lib/db/party-statement";
import { getReceipt } from "@/lib/db/receipts";
import { readRecord } from "@/lib/db/records/read-records";
import { getCustomerStatement } from "@/lib/db/reports";
import type { DateRange } from "@/lib/ledger";
import { createFailure, createSuccess, type Result } from "@/lib/ledger/result";
import { buildClearanceDocument } from "./builders/clearance";
import { buildInvoiceDocument } from "./builders/invoice";
import { buildDownPaymentDocument, buildReceiptDocument } from "./builders/receipt";
import { buildCustomerStatementDocument, buildPartyStatementDocument } from "./builders/statement";
import { buildTrustReceiptDocument } from "./builders/trust-receipt";
import type { DocumentContent } from "./content";
import { loadDocumentContext, type DocumentContext } from "./context";

type InvoiceDocumentType = "invoice" | "downPayment" | "clearance";

/** A record's document. For `downPayment` and `clearance`, `id` is the invoice's. */
export interface RecordSource {
  type: InvoiceDocumentType | "receipt" | "trustReceipt" | "customerStatement" | "partyStatement";
  id: string;
  /** Limits a customer statement, which otherwise has the whole history. */
  range?: DateRange;
}

/** Any other document, such as a report. `build` runs only when the document is needed. */
export interface CustomSource {
  type: "custom";
  build(context: DocumentContext, ledger: Ledger): DocumentContent | Promise<DocumentContent>;
}

export type DocumentSource = RecordSource | CustomSource;

export type DocumentResult = Result<DocumentContent, { code: "not_found" | "clearance_pending" }>;

const NOT_FOUND = createFailure({ code: "not_found" });

async function loadInvoiceDocument(
  ledger: Ledger,
  context: DocumentContext,
  type: InvoiceDocumentType,
  invoiceId: string,
): Promise<DocumentResult> {
  const invoice = await getInvoice(ledger, invoiceId);
  if (!invoice) return NOT_FOUND;
  if (type === "downPayment") {
    // An existing contract's down payment has no receipt.
    return invoice.downPaymentReceiptNumber
      ? createSuccess(buildDownPaymentDocument(context, invoice))
      : NOT_FOUND;
  }

  const customer = (await getCustomer(ledger, invoice.customerId)) ?? {};
  if (type === "invoice") return createSuccess(buildInvoiceDocument(context, invoice, customer));

  if (!invoice.clearance) return NOT_FOUND;
  const { number } = invoice.clearance;
  if (number === undefined) return createFailure({ code: "clearance_pending" });
  return createSuccess(
    buildClearanceDocument(context, { ...invoice.clearance, number }, invoice, customer),
  );
}

/** Reads a document from the local database, in the current language of `i18n`. */
export async function loadDocument(
  ledger: Ledger,
  i18n: I18n,
  source: DocumentSource,
): Promise<DocumentResult> {
  const context = await loadDocumentContext(ledger, i18n);

  function buildIfFound<Data>(
    data: Data | null | undefined,
    build: (context: DocumentContext, data: Data) => DocumentContent,
  ): DocumentResult {
    return data ? createSuccess(build(context, data)) : NOT_FOUND;
  }

  switch (source.type) {
    case "custom":
      return createSuccess(await source.build(context, ledger));
    case "receipt":
      return buildIfFound(await getReceipt(ledger, source.id), buildReceiptDocument);
    case "trustReceipt":
      return buildIfFound(
        await readRecord(ledger.db, "trust_receipt", source.id),
        buildTrustReceiptDocument,
      );
    case "customerStatement":
      return buildIfFound(
        await getCustomerStatement(ledger, { customerId: source.id, range: source.range }),
        buildCustomerStatementDocument,
      );
    case "partyStatement":
      return buildIfFound(await getPartyStatement(ledger, source.id), buildPartyStatementDocument);
    default:
      return loadInvoiceDocument(ledger, context, source.type, source.id);
  }
}
