/** The reference model shares no logic with the app or the server: plain records and loops. */
import Decimal from "decimal.js";

import type { NotificationContent, Payment, Receipt, RecordType } from "@/lib/api/generated";
import type { RecordData } from "@/lib/db/records/record-types";

/** Stands for every instant, whose exact value the checks do not compare. */
export const INSTANT = "<instant>";

export interface ModelState {
  records: { [Type in RecordType]: Map<string, RecordData[Type]> };
  shopId: string;
  /** The time of the winning write of each `<record id>.<field>`. */
  fieldTimes: Map<string, number>;
  /** Of customers, chat messages and held mutations. */
  creationTimes: Map<string, number>;
  receiptDeviceCodes: Map<string, string>;
  clearanceCount: number;
  readNotificationIds: Set<string>;
  /** A `customerId` of null is the merchant. */
  notices: { customerId: string | null; type: NotificationContent["type"]; subjectId: string }[];
}

export interface Author {
  deviceCode: string;
  repId: string | undefined;
  /** The mutation's time as the server corrects it, in epoch milliseconds. */
  time: number;
}

export class RuleViolation extends Error {}

/** Every rule of a mutation is checked before its first effect, so a violation changes nothing. */
export function requireRule(condition: unknown, rule: string): asserts condition {
  if (!condition) throw new RuleViolation(rule);
}

export function requireRecord<Type extends RecordType>(
  state: ModelState,
  type: Type,
  id: string,
): RecordData[Type] {
  const record = state.records[type].get(id);
  requireRule(record, `the ${type} exists`);
  return record;
}

export function listRecords<Type extends RecordType>(
  state: ModelState,
  type: Type,
  isIncluded: (record: RecordData[Type]) => unknown = () => true,
): RecordData[Type][] {
  return [...state.records[type].values()].filter(isIncluded);
}

export function addRecord<Type extends RecordType>(
  state: ModelState,
  type: Type,
  fields: Omit<RecordData[Type], "createdAt"> & { id: string },
): void {
  requireRule(!state.records[type].has(fields.id), `the ${type} is new`);
  state.records[type].set(fields.id, { ...fields, createdAt: INSTANT } as RecordData[Type]);
}

export function deleteRecords<Type extends RecordType>(
  state: ModelState,
  type: Type,
  isDeleted: (record: RecordData[Type]) => unknown,
): void {
  for (const { id } of listRecords(state, type, isDeleted)) state.records[type].delete(id);
}

/** Writes the fields of `update` that no later mutation has written, if `checkResult` agrees. */
export function mergeFields<Data extends { id: string }>(
  state: ModelState,
  record: Data,
  update: object,
  { time }: Author,
  checkResult?: (merged: Data) => void,
): void {
  const winningFields = Object.entries(update).filter(
    ([field]) => field !== "id" && (state.fieldTimes.get(`${record.id}.${field}`) ?? 0) <= time,
  );
  checkResult?.({ ...record, ...Object.fromEntries(winningFields) });
  for (const [field] of winningFields) state.fieldTimes.set(`${record.id}.${field}`, time);
  Object.assign(record, Object.fromEntries(winningFields));
}

export function sumAmounts(items: readonly { amount: string }[]): Decimal {
  return Decimal.sum(0, ...items.map(({ amount }) => amount));
}

/** The payments on an invoice or debt that are not void. */
export function listPayments(
  state: ModelState,
  targetId: string,
): (Payment & { receipt: Receipt })[] {
  return listRecords(state, "receipt", (receipt) => !receipt.void).flatMap((receipt) =>
    receipt.payments
      .filter((line) => line.targetId === targetId)
      .map((line) => ({ ...line, receipt })),
  );
}

export function isCustomerInScope(
  state: ModelState,
  customerId: string | null | undefined,
  repId: string | undefined,
): boolean {
  return !repId || state.records.customer.get(customerId ?? "")?.repId === repId;
}
