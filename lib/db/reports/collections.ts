import { type CurrencyTotals, type DateRange, sumMinorUnitsByCurrency } from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { listRepresentatives, type RepresentativeSummary } from "../representatives";
import { countMovements, getRepCashWeight, type GetWeight, selectType } from "./figures";
import { ALL_DATES, type MovementSum, sumMovements } from "./movements";

export interface RepCollections extends RepresentativeSummary {
  /** Accepted payments in the range, cash and transfer. */
  collected: CurrencyTotals;
  paymentCount: number;
  /**
   * Now, whatever the range: cash collections and cash under review, less handovers and what the
   * representative returned.
   */
  cashOnHand: CurrencyTotals;
  /** The part of `cashOnHand` from unresolved rejected payments, which no receipt accounts for. */
  cashUnderReview: CurrencyTotals;
}

function sumWeightedTotals(sums: MovementSum[], getWeight: GetWeight): CurrencyTotals {
  return sumMinorUnitsByCurrency(
    sums
      .filter((sum) => getWeight(sum) !== 0)
      .map((sum) => ({ currency: sum.currency, amount: sum.amount * getWeight(sum) })),
  );
}

/** Every representative, removed ones included. A representative's device has only their own. */
export async function listRepCollections(
  ledger: Ledger,
  range: DateRange = ALL_DATES,
): Promise<RepCollections[]> {
  const [representatives, rangeSums, allSums, rejectedPayments] = await Promise.all([
    listRepresentatives(ledger, { includeRemoved: true }),
    sumMovements(ledger.db, range),
    sumMovements(ledger.db, ALL_DATES),
    ledger.db
      .selectFrom("rejected_payments")
      .select(["rep_id", "currency", "amount"])
      .where("resolved_at", "is", null)
      .where("method", "=", "cash")
      .execute(),
  ]);

  return representatives.map((representative) => {
    const isOwn = (row: { rep_id: string | null }): boolean => row.rep_id === representative.id;
    const sums = rangeSums.filter(isOwn);
    return {
      ...representative,
      collected: sumWeightedTotals(sums, selectType("payment")),
      paymentCount: countMovements(sums, "payment"),
      cashOnHand: sumWeightedTotals(allSums.filter(isOwn), getRepCashWeight),
      cashUnderReview: sumMinorUnitsByCurrency(rejectedPayments.filter(isOwn)),
    };
  });
}

export async function getRepCollections(
  ledger: Ledger,
  { repId, range }: { repId: string; range?: DateRange },
): Promise<RepCollections | null> {
  const collections = await listRepCollections(ledger, range);
  return collections.find(({ id }) => id === repId) ?? null;
}
