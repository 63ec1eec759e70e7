import type Decimal from "decimal.js";

import type { NewLedgerEntry } from "@/lib/api/generated";
import {
  createFailure,
  createSuccess,
  type Currency,
  type DateRange,
  findFieldError,
  type LedgerResult,
  splitByLargestRemainder,
  validatePositiveAmount,
  ZERO,
} from "@/lib/ledger";

import { splitIntoChunks } from "../bulk";
import { buildEntry } from "../entries/writes";
import type { Ledger } from "../ledger";
import { writeAsMerchant } from "../write-rules";
import { calculateMerchantPercent, listParties, type PartySummary } from "./list";

/** The server's limit for one mutation. */
const MAX_ENTRY_COUNT = 100;

export interface DistributionInput {
  period: DateRange;
  currency: Currency;
  /** The whole profit, the merchant's part included. */
  amount: Decimal;
}

export interface ProfitShare {
  /** Absent for the merchant, whose part is not recorded. */
  shareholder?: PartySummary;
  percent: Decimal;
  amount: Decimal;
}

/** The shareholders who have a share, then the merchant. The parts sum to `amount` exactly. */
export function splitProfit(
  shareholders: readonly PartySummary[],
  { amount, currency }: Omit<DistributionInput, "period">,
): ProfitShare[] {
  const shares = [
    ...shareholders.map((shareholder) => ({ shareholder, percent: shareholder.sharePercent })),
    { percent: calculateMerchantPercent(shareholders) },
  ].filter(({ percent }) => percent.gt(0));
  const percents = shares.map(({ percent }) => percent);
  const amounts = splitByLargestRemainder(amount, percents, currency);
  return shares.map((share, index) => ({ ...share, amount: amounts[index] ?? ZERO }));
}

/** The periods whose profit in `currency` has been distributed, oldest first. */
export function listDistributedPeriods({ db }: Ledger, currency: Currency): Promise<DateRange[]> {
  return db
    .selectFrom("ledger_entries")
    .select(["period_start as startDate", "period_end as endDate"])
    .distinct()
    .where("kind", "=", "profit_distribution")
    .where("currency", "=", currency)
    .where("voided_at", "is", null)
    .orderBy("period_end")
    .$narrowType<DateRange>()
    .execute();
}

/** Adds each shareholder's part to their balance. It moves no money. */
export function distributeProfit(
  ledger: Ledger,
  input: DistributionInput,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const error = findFieldError({ amount: validatePositiveAmount(input.amount, input.currency) });
    if (error) return createFailure(error);
    const shareholders = await listParties(writer, { kind: "shareholder" });
    const entries: NewLedgerEntry[] = [];
    for (const { shareholder, amount } of splitProfit(shareholders, input)) {
      if (!shareholder || amount.isZero()) continue;
      const fields = { ...input, amount, partyId: shareholder.id };
      const entry = await buildEntry(writer, { ...fields, kind: "profit_distribution" });
      if (!entry.ok) return entry;
      entries.push(entry.value);
    }
    if (entries.length === 0) return createFailure({ code: "invalid_amount", field: "amount" });
    for (const chunk of splitIntoChunks(entries, MAX_ENTRY_COUNT)) {
      await writer.enqueue({ type: "ledger_entry.create", payload: { entries: chunk } });
    }
    return createSuccess(undefined);
  });
}
