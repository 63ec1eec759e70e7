import type { UseQueryResult } from "@tanstack/react-query";

import {
  cancelInvoice,
  type CancellationInput,
  type ClearanceSummary,
  type CostSource,
  createInvoice,
  deleteInvoice,
  getInvoice,
  getInvoiceTotals,
  type InvoiceChanges,
  type InvoiceDetail,
  type InvoiceFilter,
  type InvoiceListOptions,
  type InvoiceListTotals,
  type InvoiceScope,
  type InvoiceSummary,
  issueClearance,
  listClearances,
  listCostSources,
  listInvoices,
  type RescheduleInput,
  rescheduleInvoice,
  type SaleCost,
  type SaleInput,
  updateInvoice,
} from "@/lib/db/invoices";

import { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
import { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";

export function useInvoices(options: InvoiceListOptions = {}): UseQueryResult<InvoiceSummary[]> {
  return useLedgerQuery(
    ["invoices", options],
    (ledger) => listInvoices(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useInvoiceTotals(
  options: InvoiceScope & { filter?: InvoiceFilter } = {},
): UseQueryResult<InvoiceListTotals> {
  return useLedgerQuery(
    ["invoiceTotals", options],
    (ledger) => getInvoiceTotals(ledger, options),
    LIST_QUERY_OPTIONS,
  );
}

export function useInvoice(id: string | undefined): UseQueryResult<InvoiceDetail | null> {
  return useLedgerQuery(["invoice", id], (ledger) => getInvoice(ledger, id ?? ""), {
    isEnabled: id !== undefined,
  });
}

export function useCostSources(
  options: Pick<SaleCost, "currency" | "invoiceId">,
): UseQueryResult<CostSource[]> {
  return useLedgerQuery(["costSources", options], (ledger) => listCostSources(ledger, options));
}

export function useClearances(
  options: { invoiceId?: string } = {},
): UseQueryResult<ClearanceSummary[]> {
  return useLedgerQuery(["clearances", options], (ledger) => listClearances(ledger, options));
}

export function useCreateInvoice(): LedgerWrite<SaleInput, { id: string; number: string }> {
  return useLedgerWrite(createInvoice);
}

export function useUpdateInvoice(): LedgerWrite<InvoiceChanges> {
  return useLedgerWrite(updateInvoice);
}

export function useRescheduleInvoice(): LedgerWrite<RescheduleInput> {
  return useLedgerWrite(rescheduleInvoice);
}

export function useCancelInvoice(): LedgerWrite<CancellationInput> {
  return useLedgerWrite(cancelInvoice);
}

export function useDeleteInvoice(): LedgerWrite<string> {
  return useLedgerWrite(deleteInvoice);
}

export function useIssueClearance(): LedgerWrite<string, { id: string }> {
  return useLedgerWrite(issueClearance);
}
