/** What was owed and overdue on an earlier date, rebuilt from schedules and payment dates. */
import type Decimal from "decimal.js";
import { sql } from "kysely";

import type { ReplacedSchedule } from "@/lib/api/generated";
import {
  convertFromMinorUnits,
  convertToMinorUnits,
  type Currency,
  getDateAtOffset,
} from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { decodeInstallments } from "../records/columns";

export interface PastDues {
  owedAmount: Decimal;
  overdueAmount: Decimal;
}

interface DueRow {
  currency: Currency;
  owed_amount: number;
  overdue_amount: number;
  paid_amount: number;
  installments: string;
  schedule_history: string;
}

/** A rescheduled invoice is judged by the schedule that it had on `date`. */
function getOverdueAmount(ledger: Ledger, row: DueRow, date: string): number {
  const offsetMinutes = ledger.getDeviceState().utc_offset_minutes;
  const history: ReplacedSchedule[] = JSON.parse(row.schedule_history);
  if (history.length === 0) return row.overdue_amount;
  const schedule = history.find(
    ({ replacedAt }) => getDateAtOffset(Date.parse(replacedAt), offsetMinutes) > date,
  );
  const dueAmount = (schedule?.installments ?? decodeInstallments(row.installments, row.currency))
    .filter(({ dueDate }) => dueDate < date)
    .reduce((sum, { amount }) => sum + convertToMinorUnits(amount, row.currency), 0);
  return Math.max(dueAmount - row.paid_amount, 0);
}

export async function getPastDues(
  ledger: Ledger,
  currency: Currency,
  date: string,
): Promise<PastDues> {
  // Rescheduled invoices get a row each; everything else is summed into one. An original schedule is
  // in date order, so the running total before its first later row is what was due.
  const { rows } = await sql<DueRow>`
    WITH later_payments AS MATERIALIZED (
      SELECT target_id AS id, sum(amount) AS later_amount FROM payments
      WHERE date > ${date} AND currency = ${currency} AND voided_at IS NULL GROUP BY +target_id
    ),
    targets AS (
      SELECT id, currency, installments, schedule_history, total_amount,
        paid_total - coalesce(later_amount, 0) AS paid_amount,
        coalesce((SELECT (value ->> 2) - (value ->> 1) FROM json_each(installments)
          WHERE value ->> 0 >= ${date} LIMIT 1), total_amount) AS due_amount
      FROM invoices LEFT JOIN later_payments USING (id)
      WHERE invoices.rowid IN (
        SELECT rowid FROM invoices WHERE status = 'active' AND currency = ${currency}
        UNION ALL SELECT rowid FROM invoices WHERE id IN (SELECT id FROM later_payments)
        UNION ALL SELECT rowid FROM invoices WHERE cancellation_date > ${date}
      ) AND sale_date <= ${date} AND (cancellation_date IS NULL OR cancellation_date > ${date})
      UNION ALL
      SELECT id, currency, '[]', '[]', amount, paid_total - coalesce(later_amount, 0),
        iif(due_date < ${date}, amount, 0)
      FROM debts LEFT JOIN later_payments USING (id) WHERE date <= ${date} AND voided_at IS NULL
    )
    SELECT currency, installments, schedule_history, paid_amount,
      sum(total_amount - paid_amount) AS owed_amount,
      sum(max(due_amount - paid_amount, 0)) AS overdue_amount
    FROM targets WHERE currency = ${currency} AND paid_amount < total_amount
    GROUP BY iif(schedule_history = '[]', NULL, id)
  `.execute(ledger.db);
  const sumRows = (getAmount: (row: DueRow) => number): Decimal =>
    convertFromMinorUnits(
      rows.reduce((sum, row) => sum + getAmount(row), 0),
      currency,
    );
  return {
    owedAmount: sumRows((row) => row.owed_amount),
    overdueAmount: sumRows((row) => getOverdueAmount(ledger, row, date)),
  };
}
