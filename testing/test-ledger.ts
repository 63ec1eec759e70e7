import { v7 as createUuidV7 } from "uuid";

import type { AccountSummary, MerchantRecord, Mutation, Shop } from "@/lib/api/generated";
import { type Ledger, openLedger, updateDeviceState } from "@/lib/db/ledger";
import { applyPage } from "@/lib/db/replication/apply-page";
import type { SqlConnection } from "@/lib/db/sql-connection";
import { writeLedger } from "@/lib/db/write-ledger";
import { createSuccess } from "@/lib/ledger/result";

import { openMemoryConnection } from "./sqlite-connection";

/** 12:00 in Amman. */
export const TEST_NOW = "2026-03-15T09:00:00.000Z";

export interface TestLedger extends Ledger {
  setNow(instant: string): void;
}

export interface TestLedgerOptions {
  /** An instant; `TEST_NOW` by default. The clock advances 1 ms per reading. */
  now?: string;
  account?: Partial<AccountSummary>;
  shop?: Partial<Shop>;
  /** Records that the server already has. */
  records?: MerchantRecord[];
  connection?: SqlConnection;
}

/** Stores `records` as if a pull had brought them. */
export async function receiveRecords(ledger: Ledger, records: MerchantRecord[]): Promise<void> {
  await applyPage(ledger, {
    records,
    tombstones: [],
    cursor: "test",
    hasMore: false,
    isReset: false,
  });
}

/** Writes `mutations` without the validation of the resource's write functions. */
export async function enqueueMutations(ledger: Ledger, ...mutations: Mutation[]): Promise<void> {
  await writeLedger(ledger, async (writer) => createSuccess(await writer.enqueue(mutations)));
}

/** A merchant's ledger in memory, with the device code `A` and its initial sync complete. */
export async function createTestLedger(options: TestLedgerOptions = {}): Promise<TestLedger> {
  let time = Date.parse(options.now ?? TEST_NOW);
  const account: AccountSummary = {
    id: createUuidV7(),
    role: "merchant",
    shopId: options.shop?.id ?? createUuidV7(),
    shopName: options.shop?.name ?? "Test Shop",
    displayName: "Test Owner",
    ...options.account,
  };
  const shop: Shop = {
    id: account.shopId,
    name: account.shopName,
    ownerName: account.displayName,
    defaultCurrency: "JOD",
    timeZone: "Asia/Amman",
    reminderDays: 3,
    ...options.shop,
  };
  const ledger = await openLedger({
    connection: options.connection ?? openMemoryConnection(),
    account,
    createId: () => createUuidV7(),
    getDeviceTime: () => time++,
  });
  await updateDeviceState(ledger, { device_code: "A" });
  await receiveRecords(ledger, [{ type: "shop", data: shop }, ...(options.records ?? [])]);
  return { ...ledger, setNow: (instant) => void (time = Date.parse(instant)) };
}
