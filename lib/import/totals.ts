import type Decimal from "decimal.js";

import { type CurrencyTotals, sumByCurrency } from "@/lib/ledger";

import type { Contract } from "./parse-contract";

export interface ImportTotals {
  total: CurrencyTotals;
  paid: CurrencyTotals;
  remaining: CurrencyTotals;
}

export function sumImportTotals(contracts: readonly Contract[]): ImportTotals {
  const sumField = (getAmount: (contract: Contract) => Decimal): CurrencyTotals =>
    sumByCurrency(
      contracts.map((contract) => ({
        currency: contract.terms.currency,
        amount: getAmount(contract),
      })),
    );
  return {
    total: sumField((contract) => contract.schedule.totalAmount),
    paid: sumField((contract) => contract.paidAmount),
    remaining: sumField((contract) => contract.remainingAmount),
  };
}
