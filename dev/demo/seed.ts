import Decimal from "decimal.js";

import { createAccountApi } from "@/lib/api/account-api";
import type { Session } from "@/lib/api/generated";
import { listInvoices } from "@/lib/db/invoices";
import { getUnsyncedCounts } from "@/lib/db/outbox/outbox-items";
import { recordPayment } from "@/lib/db/receipts";
import { getValueOrThrow } from "@/lib/ledger";
import { uploadAttachments } from "@/lib/sync/attachment-transfer";
import { openShop, signIn, verifyDestination } from "@/testing/sign-in";
import { openSyncedDevice, type TestDevice } from "@/testing/test-device";

import { REVIEW_SALE_ITEM } from "./customers";
import { populateApplianceShop, populateFurnitureShop } from "./shops";
import { TEST_LOGINS, type TestLogin } from "./test-logins";
import { createDemoClock, createTimeline, type Timeline } from "./timeline";

type Populate = (timeline: Timeline, device: TestDevice) => Promise<void>;

const REVIEW_AMOUNT = new Decimal(110);
const MERCHANT_AMOUNT = new Decimal(60);

async function syncAll(device: TestDevice): Promise<void> {
  await device.sync();
  getValueOrThrow(await uploadAttachments(device.ledger, device.api));
  const { waitingCount, failedCount } = await getUnsyncedCounts(device.ledger);
  if (waitingCount + failedCount > 0) {
    throw new Error(`Demo seed left waitingCount ${waitingCount}, failedCount ${failedCount}`);
  }
}

async function closeSession(device: TestDevice): Promise<void> {
  await device.close();
  await device.api.signOut();
}

/** The representative collects a whole installment offline, after the shop took part of it. */
async function causeRejectedPayment(serverUrl: string, merchant: TestDevice): Promise<void> {
  const rep = await openSyncedDevice(serverUrl, await signIn(serverUrl, TEST_LOGINS.rep.phone));
  const [invoice] = await listInvoices(merchant.ledger, { search: REVIEW_SALE_ITEM });
  const target = { type: "invoice", id: invoice?.id ?? "" } as const;
  getValueOrThrow(await recordPayment(merchant.ledger, { target, amount: MERCHANT_AMOUNT }));
  getValueOrThrow(await recordPayment(rep.ledger, { target, amount: REVIEW_AMOUNT }));
  await syncAll(merchant);
  await rep.sync();
  await closeSession(rep);
}

async function hasShop(serverUrl: string, login: TestLogin): Promise<boolean> {
  const { token, accounts } = await verifyDestination(serverUrl, login.phone);
  if (token) await createAccountApi(serverUrl, token).signOut();
  return accounts.some(({ role }) => role === "merchant");
}

async function populateShop(
  serverUrl: string,
  session: Session,
  populate: Populate,
): Promise<void> {
  const clock = createDemoClock();
  const device = await openSyncedDevice(serverUrl, session, { getDeviceTime: clock.getTime });
  try {
    await populate(createTimeline(device.ledger, clock), device);
    await syncAll(device);
  } catch (error) {
    // The next run would take a half-filled shop for a finished one.
    await device.api.deleteAccount();
    throw error;
  } finally {
    await closeSession(device);
  }
}

export async function seedShop(
  serverUrl: string,
  login: TestLogin,
  populate: Populate,
): Promise<void> {
  if (await hasShop(serverUrl, login)) return;
  const fields = { name: login.shopName, ownerName: login.name };
  await populateShop(serverUrl, await openShop(serverUrl, login.phone, fields), populate);
}

/** Creates each demo shop that the dev server at `serverUrl` does not have yet. */
export async function seedDemoShops(serverUrl: string): Promise<void> {
  await seedShop(serverUrl, TEST_LOGINS.merchant, async (timeline, device) => {
    await populateApplianceShop(timeline);
    await syncAll(device);
    await causeRejectedPayment(serverUrl, device);
  });
  await seedShop(serverUrl, TEST_LOGINS.secondMerchant, populateFurnitureShop);
}
