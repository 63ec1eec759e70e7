import { type CurrencyTotals, normalizeSearchText, sumByCurrency } from "@/lib/ledger";

import { type DebtSummary, listDebts } from "../debts/list";
import { listInvoices } from "../invoices/list";
import type { InvoiceSummary } from "../invoices/summary";
import type { Ledger } from "../ledger";
import { type CustomerSummary, mapCustomerSummary } from "./list";

export interface CustomerDetail extends CustomerSummary {
  notes?: string;
  address?: string;
  nationalId?: string;
  guarantorName?: string;
  guarantorPhone?: string;
  repName?: string;
  /** Whether `phone` signs in to this customer and not to another who shares it. */
  isPhoneHolder: boolean;
  signedInAt?: string;
  createdAt: string;
  overdueAmounts: CurrencyTotals;
  /** Active ones first, then newest first. */
  invoices: InvoiceSummary[];
  /** Open ones first, without the void ones. */
  debts: DebtSummary[];
  canDelete: boolean;
}

export interface SimilarCustomer {
  id: string;
  name: string;
  phone?: string;
  hasSamePhone: boolean;
  hasSameName: boolean;
  isPhoneHolder: boolean;
}

export interface SimilarCustomerQuery {
  name?: string;
  /** E.164. */
  phone?: string;
  /** The customer being edited. */
  excludedId?: string;
}

export async function getCustomer(ledger: Ledger, id: string): Promise<CustomerDetail | null> {
  const query = ledger.db
    .selectFrom("customers")
    .leftJoin("representatives", "representatives.id", "customers.rep_id")
    .selectAll("customers")
    .select("representatives.name as rep_name")
    .where("customers.id", "=", id);
  const [row, invoices, allDebts] = await Promise.all([
    query.executeTakeFirst(),
    listInvoices(ledger, { customerId: id, sort: "active_first" }),
    listDebts(ledger, { customerId: id }),
  ]);
  if (!row) return null;

  const today = ledger.getToday();
  const debts = allDebts.filter(({ status }) => status !== "void");
  const hasWriteOff = [...invoices, ...debts].some(({ status }) => status === "written_off");
  return {
    ...mapCustomerSummary(row, today, hasWriteOff),
    notes: row.notes ?? undefined,
    address: row.address ?? undefined,
    nationalId: row.national_id ?? undefined,
    guarantorName: row.guarantor_name ?? undefined,
    guarantorPhone: row.guarantor_phone ?? undefined,
    repName: row.rep_name ?? undefined,
    isPhoneHolder: row.is_phone_holder === 1,
    signedInAt: row.signed_in_at ?? undefined,
    createdAt: row.created_at,
    overdueAmounts: sumByCurrency([
      ...invoices
        .filter(({ status }) => status === "overdue")
        .map(({ currency, overdueAmount }) => ({ currency, amount: overdueAmount })),
      ...debts
        .filter(({ status }) => status === "overdue")
        .map(({ currency, remainingAmount }) => ({ currency, amount: remainingAmount })),
    ]),
    invoices,
    debts,
    canDelete: invoices.length === 0 && allDebts.length === 0,
  };
}

/** The other customers with this phone or, spelling variants aside, this name. */
export async function listSimilarCustomers(
  ledger: Ledger,
  { name = "", phone = "", excludedId = "" }: SimilarCustomerQuery,
): Promise<SimilarCustomer[]> {
  const sortName = normalizeSearchText(name);
  const rows = await ledger.db
    .selectFrom("customers")
    .select(["id", "name", "phone", "sort_name", "is_phone_holder"])
    .where((eb) => eb.or([eb("sort_name", "=", sortName), eb("phone", "=", phone)]))
    .where("id", "!=", excludedId)
    .orderBy("created_at")
    .execute();
  return rows.map((row) => ({
    id: row.id,
    name: row.name,
    phone: row.phone ?? undefined,
    hasSamePhone: row.phone === phone,
    hasSameName: row.sort_name === sortName,
    isPhoneHolder: row.is_phone_holder === 1,
  }));
}
