import type Decimal from "decimal.js";
import { sql } from "kysely";

import { convertFromMinorUnits, type Currency, getDaysOverdue } from "@/lib/ledger";

import { selectRows } from "../bulk";
import type { PromiseDates } from "../contact-notes";
import { selectTargetLabel } from "../labels";
import type { Ledger } from "../ledger";
import type { PaymentTarget } from "../receipts/payable";
import { type DueGroup, getDueGroupKey } from "./due-groups";

/** What one customer, or the person behind one free debt, has due in one currency. */
export interface CollectionItem {
  key: string;
  /** What Collect pays: the one invoice or debt that is due, or else the customer. */
  target: PaymentTarget;
  customerId?: string;
  name: string;
  phone?: string;
  repId?: string;
  isBlocked: boolean;
  /** The item or the debt's note, when only one invoice or debt is due. */
  label?: string;
  currency: Currency;
  amount: Decimal;
  installmentCount: number;
  /** The oldest due date; absent for a promise to pay a debt that has none. */
  dueDate?: string;
  daysOverdue: number;
  /** The date of an open promise to pay, which may be past or future. */
  promiseDate?: string;
}

/** Adds names and labels, which only the rows that are shown need. */
export async function describeDueGroups(
  ledger: Ledger,
  groups: DueGroup[],
  promiseDates: PromiseDates,
): Promise<CollectionItem[]> {
  const ids = groups.map((group) => [
    group.customer_id,
    group.has_one_target ? group.target_id : null,
  ]);
  const query = ledger.db
    .selectFrom(sql<{ key: number }>`json_each(${JSON.stringify(ids)})`.as("ids"))
    .leftJoin("customers", (join) => join.on("customers.id", "=", sql`value ->> 0`))
    .leftJoin("debts", (join) => join.on("debts.id", "=", sql`value ->> 1`))
    .select((eb) => [
      eb.fn.coalesce("name", "party_name").as("name"),
      eb.fn.coalesce("phone", "party_phone").as("phone"),
      selectTargetLabel(sql`ids.value ->> 1`).as("label"),
      "rep_id",
      "is_blocked",
    ])
    .orderBy("key");
  const descriptions = await selectRows(ledger.db, query);
  const today = ledger.getToday();

  return groups.map((group, index) => {
    const { currency, customer_id: customerId } = group;
    const description = descriptions[index];
    return {
      key: getDueGroupKey(group),
      target:
        customerId && !group.has_one_target
          ? { type: "customer", id: customerId, currency }
          : { type: group.target_type, id: group.target_id },
      customerId: customerId ?? undefined,
      name: description?.name ?? "",
      phone: description?.phone ?? undefined,
      repId: description?.rep_id ?? undefined,
      isBlocked: description?.is_blocked === 1,
      label: description?.label ?? undefined,
      currency,
      amount: convertFromMinorUnits(group.amount, currency),
      installmentCount: group.installment_count,
      dueDate: group.due_date ?? undefined,
      daysOverdue: getDaysOverdue(group.due_date, today),
      promiseDate: promiseDates.get(customerId),
    };
  });
}
