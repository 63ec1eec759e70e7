import { type RawBuilder, sql, type SqlBool } from "kysely";

import type { Mutation } from "@/lib/api/generated";

import type { Flag } from "../schema";

/** The second term lets the status index return the rows in sequence order. */
export const IS_QUEUED = sql<SqlBool>`(status = 'queued' AND answered_at IS NULL)`;

/** What the server does not have: unanswered mutations, and those that a restore may have undone. */
export const WAITING_SEQUENCES = sql`(
  SELECT sequence FROM outbox WHERE status = 'queued'
  UNION ALL
  SELECT sequence FROM outbox
  WHERE resend_since IS NOT NULL AND +status IN ('accepted', 'confirmed')
)`;

export const IS_WAITING = sql<SqlBool>`outbox.sequence IN ${WAITING_SEQUENCES}`;

/** Once rejected, such a mutation leaves a rejected payment on the server, under its record's id. */
export const CARRIES_MONEY = sql<SqlBool>`(
  (type = 'receipt.create' AND payload ->> 'kind' = 'payment')
  OR (type = 'invoice.create' AND payload ->> 'downPaymentReceiptNumber' IS NOT NULL)
)`;

/** A failed payment needs no attention once the merchant has resolved its rejected payment. */
export const IS_FAILED = sql<SqlBool>`(status = 'failed' AND NOT (
  ${CARRIES_MONEY} AND EXISTS (
    SELECT 1 FROM rejected_payments
    WHERE rejected_payments.id = outbox.record_id AND resolved_at IS NOT NULL
  )
))`;

/** Whether the server has yet to answer a mutation of `type` on the record in `idColumn`. */
export function buildPendingCondition(type: Mutation["type"], idColumn: string): RawBuilder<Flag> {
  return sql`${sql.ref(idColumn)} IN (SELECT record_id FROM outbox WHERE status = 'queued' AND type = ${type})`;
}
