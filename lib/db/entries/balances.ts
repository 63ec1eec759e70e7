import { type Book, type CurrencyTotals, listBookKinds } from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { getRepCollections } from "../reports/collections";
import { getDrawerBalances } from "../reports/daily";
import { getEntryTotals } from "./list";

export interface BookAccount {
  book: Book;
  /** The supplier or shareholder. */
  partyId?: string;
  /** The representative who hands cash over. */
  repId?: string;
}

/** The balances that a new entry in `book` changes. */
export async function getBookBalances(
  ledger: Ledger,
  { book, partyId, repId = "" }: BookAccount,
): Promise<CurrencyTotals> {
  if (book === "cash") return getDrawerBalances(ledger);
  if (book === "handover") return (await getRepCollections(ledger, { repId }))?.cashOnHand ?? {};
  return (await getEntryTotals(ledger, { kinds: listBookKinds(book), partyId })).balances;
}
