/** What must hold once the network has no faults and every device has synced. */
import assert from "node:assert/strict";

import Decimal from "decimal.js";

import type { Currency, Notification } from "@/lib/api/generated";
import type { Ledger } from "@/lib/db/ledger";
import { readRecords } from "@/lib/db/records/read-records";
import { RECORD_TYPES } from "@/lib/db/records/record-types";

import {
  INSTANT,
  listPayments,
  listRecords,
  type ModelState,
  sumAmounts,
} from "./model/model-state";
import type { ReferenceLedger } from "./model/reference-ledger";
import { listVisibleRecords } from "./model/visible-records";
import type { SimulatedDevice } from "./simulated-device";

/** The model predicts whether the server rejects, not which of several codes it gives. */
const UNMODELED_FIELDS = ["rejection", "signedInAt"];

/** Under Jest, SQLite's rows have another realm's prototypes, which `deepEqual` would compare. */
function assertSameJson(actual: unknown, expected: unknown): void {
  assert.deepEqual(JSON.parse(JSON.stringify(actual)), JSON.parse(JSON.stringify(expected)));
}

function normalizeRecords(records: readonly { id: string }[]): unknown {
  const sortedRecords = [...records].sort((left, right) => left.id.localeCompare(right.id));
  const json = JSON.stringify(sortedRecords, (field, value) => {
    if (value === null || value === undefined || UNMODELED_FIELDS.includes(field)) return undefined;
    if (field === "resolution" && value.isRetried) return { ...value, date: INSTANT };
    return field.endsWith("At") ? INSTANT : value;
  });
  return JSON.parse(json);
}

async function checkRecords(state: ModelState, { db, account }: Ledger): Promise<void> {
  for (const type of RECORD_TYPES.filter((recordType) => recordType !== "notification")) {
    assertSameJson(
      { role: account.role, [type]: normalizeRecords(await readRecords(db, type)) },
      { role: account.role, [type]: normalizeRecords(listVisibleRecords(state, account, type)) },
    );
  }
}

function describeNotification({ content }: Notification): string[] {
  if (content.type === "reminder") return [];
  const subject = Object.entries(content.parameters).find(([field]) => field.endsWith("Id"));
  return [`${content.type} ${subject?.[1]}`];
}

async function checkNotifications(state: ModelState, { db, account }: Ledger): Promise<void> {
  const notifications = await readRecords(db, "notification");
  const expectedNotices = state.notices
    .filter(({ customerId }) => !account.repId && customerId === (account.customerId ?? null))
    .map(({ type, subjectId }) => `${type} ${subjectId}`);
  assertSameJson(notifications.flatMap(describeNotification).sort(), expectedNotices.sort());
  for (const { id, readAt } of notifications) {
    assert.equal(Boolean(readAt), state.readNotificationIds.has(id), `read state of ${id}`);
  }
}

function convertToUnits(amount: Decimal.Value, currency: Currency): number {
  return new Decimal(amount).times(currency === "JOD" ? 1_000 : 100).toNumber();
}

function listExpectedBalances(state: ModelState, { account }: Ledger) {
  const targets = [
    ...listVisibleRecords(state, account, "invoice").map((invoice) => ({
      ...invoice,
      isClosed: Boolean(invoice.cancellation),
    })),
    ...listVisibleRecords(state, account, "debt").map((debt) => ({
      ...debt,
      installments: [debt],
      isClosed: Boolean(debt.void),
    })),
  ];
  return targets.map(({ id, customerId, currency, installments, isClosed }) => {
    const paid = convertToUnits(sumAmounts(listPayments(state, id)), currency);
    assert.ok(paid <= convertToUnits(sumAmounts(installments), currency), `${id} is overpaid`);
    let credit = paid;
    const dues = installments.flatMap(({ amount, dueDate }) => {
      const unpaid = Math.max(convertToUnits(amount, currency) - credit, 0);
      credit -= convertToUnits(amount, currency) - unpaid;
      return unpaid > 0 && !isClosed ? [{ due_date: dueDate ?? null, unpaid_amount: unpaid }] : [];
    });
    const remaining = dues.reduce((sum, due) => sum + due.unpaid_amount, 0);
    return { id, customerId, currency, paid, remaining, dues };
  });
}

async function checkBalances(state: ModelState, ledger: Ledger): Promise<void> {
  const { db } = ledger;
  const expectedBalances = listExpectedBalances(state, ledger);
  const columns = ["id", "paid_total", "remaining_amount"] as const;
  const targetRows = await db
    .selectFrom("invoices")
    .select(columns)
    .unionAll(db.selectFrom("debts").select(columns))
    .execute();
  const dueRows = await db.selectFrom("dues").selectAll().orderBy("installment_index").execute();
  assert.equal(
    dueRows.length,
    expectedBalances.flatMap(({ dues }) => dues).length,
    "number of dues",
  );

  for (const { id, paid, remaining, dues } of expectedBalances) {
    const row = targetRows.find((candidate) => candidate.id === id);
    const actualDues = dueRows
      .filter((due) => due.target_id === id)
      .map(({ due_date, unpaid_amount }) => ({ due_date, unpaid_amount }));
    assertSameJson(
      { ...row, dues: actualDues },
      { id, paid_total: paid, remaining_amount: remaining, dues },
    );
  }
  for (const customer of await db.selectFrom("customers").selectAll().execute()) {
    const balances = expectedBalances.filter(({ customerId }) => customerId === customer.id);
    const sumRemaining = (currency: Currency) =>
      balances.reduce(
        (sum, target) => sum + (target.currency === currency ? target.remaining : 0),
        0,
      );
    const dueDates = balances.flatMap(({ dues }) => dues.flatMap((due) => due.due_date ?? []));
    assertSameJson(
      [customer.balance_jod, customer.balance_usd, customer.next_due_date],
      [sumRemaining("JOD"), sumRemaining("USD"), dueDates.sort()[0] ?? null],
    );
  }
}

/** Every saved write reached the server, and is confirmed or was shown as failed. */
async function checkOutbox(model: ReferenceLedger, device: SimulatedDevice): Promise<void> {
  const { db } = device.app.ledger;
  const rows = await db.selectFrom("outbox").select(["id", "status"]).execute();
  const statuses = new Map(rows.map(({ id, status }) => [id, status]));
  for (const id of device.savedMutationIds) {
    const outcome = model.outcomes.get(id)?.outcome;
    assert.ok(outcome, `Mutation ${id} never reached the server`);
    if (device.app.accountEnd) continue;
    const expectedStatuses = outcome === "accepted" ? ["confirmed"] : ["failed", "dismissed"];
    const status = statuses.get(id) ?? "missing";
    assert.ok(expectedStatuses.includes(status), `Mutation ${id} is ${outcome} but ${status}`);
  }
  if (device.app.accountEnd) return;
  assertSameJson(await db.selectFrom("confirmed_records").selectAll().execute(), []);
}

export async function checkDevice(model: ReferenceLedger, device: SimulatedDevice): Promise<void> {
  const { state } = model;
  const { ledger, accountEnd } = device.app;
  await checkOutbox(model, device);
  const removedRepIds = listRecords(state, "representative", (rep) => rep.removedAt).map(
    ({ id }) => id,
  );
  if (removedRepIds.includes(ledger.account.repId ?? ""))
    assert.equal(accountEnd, "session_revoked");
  if (accountEnd) return;
  await checkRecords(state, ledger);
  await checkNotifications(state, ledger);
  await checkBalances(state, ledger);
}
