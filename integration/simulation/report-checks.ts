/** The reports on each device against plain sums over the merchant's records. */
import assert from "node:assert/strict";

import type Decimal from "decimal.js";

import type { Ledger } from "@/lib/db/ledger";
import { readRecords } from "@/lib/db/records/read-records";
import { getCustomerStatement, getPeriodReport, listRepCollections } from "@/lib/db/reports";
import { addDays, CURRENCIES } from "@/lib/ledger";
import { buildReferenceModel, type ReferenceModel } from "@/testing/reference-model";

function checkAmount(
  name: string,
  actual: Decimal | undefined,
  expected: Decimal | undefined,
): void {
  assert.deepEqual({ [name]: actual?.toFixed() ?? "0" }, { [name]: expected?.toFixed() });
}

async function checkPeriodReport(
  model: ReferenceModel,
  ledger: Ledger,
  endDate: string,
): Promise<void> {
  const startDate = addDays(endDate, -120);
  const report = await getPeriodReport(ledger, { startDate, endDate });
  for (const currency of CURRENCIES) {
    const figures = report.currencies.find((entry) => entry.currency === currency);
    const flows = model.sumFlows(currency, startDate, endDate);
    for (const name of ["sales", "collections", "moneyIn", "moneyOut", "netProfit"] as const) {
      checkAmount(name, figures?.[name], flows[name]);
    }
  }
}

async function checkStatements(model: ReferenceModel, ledger: Ledger): Promise<void> {
  for (const { id: customerId } of await readRecords(ledger.db, "customer")) {
    const statement = await getCustomerStatement(ledger, { customerId });
    for (const currency of CURRENCIES) {
      const section = statement?.currencies.find((entry) => entry.currency === currency);
      const owedAmount = model.sumUnpaid(currency, (due) => due.customerId === customerId);
      checkAmount("closingBalance", section?.closingBalance, owedAmount);
    }
  }
}

export async function checkReports(merchantLedger: Ledger, otherLedgers: Ledger[]): Promise<void> {
  const model = await buildReferenceModel(merchantLedger);
  // A device whose clock runs fast can date a record tomorrow.
  const endDate = addDays(merchantLedger.getToday(), 1);
  await checkPeriodReport(model, merchantLedger, endDate);
  for (const ledger of [merchantLedger, ...otherLedgers]) {
    await checkStatements(model, ledger);
    for (const { id, cashOnHand } of await listRepCollections(ledger)) {
      for (const currency of CURRENCIES) {
        checkAmount("cashOnHand", cashOnHand[currency], model.sumCash(currency, id, endDate));
      }
    }
  }
}
