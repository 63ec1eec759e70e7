import Decimal from "decimal.js";

import type { Installment as ApiInstallment, ReplacedSchedule } from "@/lib/api/generated";
import { type Installment, serializeDecimal } from "@/lib/ledger";

import { decodeInstallments } from "../records/columns";
import type { Row } from "../schema";

export interface PreviousSchedule {
  installments: Installment[];
  replacedAt: string;
  reason?: string;
}

function parseInstallment({ amount, dueDate }: ApiInstallment): Installment {
  return { amount: new Decimal(amount), dueDate };
}

export function serializeInstallment({ amount, dueDate }: Installment): ApiInstallment {
  return { amount: serializeDecimal(amount), dueDate };
}

export function readInstallments(
  row: Pick<Row<"invoices">, "installments" | "currency">,
): Installment[] {
  return decodeInstallments(row.installments, row.currency).map(parseInstallment);
}

/** Oldest first, so a schedule's index is its version. */
export function readScheduleHistory(
  row: Pick<Row<"invoices">, "schedule_history">,
): PreviousSchedule[] {
  const history: ReplacedSchedule[] = JSON.parse(row.schedule_history);
  return history.map(({ installments, replacedAt, reason }) => ({
    installments: installments.map(parseInstallment),
    replacedAt,
    reason: reason ?? undefined,
  }));
}
