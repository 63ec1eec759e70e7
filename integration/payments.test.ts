import Decimal from "decimal.js";

import { deleteCustomer } from "@/lib/db/customers";
import { deleteInvoice } from "@/lib/db/invoices";
import { discardFailedItem, retryFailedItem } from "@/lib/db/outbox/failed-items";
import { listFailedItems } from "@/lib/db/outbox/outbox-items";
import { getReceipt, voidReceipt } from "@/lib/db/receipts";
import { resolveRejectedPayment } from "@/lib/db/review";
import { enqueueMutations } from "@/testing/test-ledger";

import {
  addCustomer,
  addPayment,
  addSale,
  getRemainingAmount,
  listFailureCodes,
  listRecords,
} from "./support/ledger-steps";
import { setUpServer, syncAll } from "./support/test-shop";

const fixture = setUpServer();

/** An invoice of 220 with `paidAmount` paid, known to both devices. */
async function openShopWithInvoice(paidAmount?: string) {
  const shop = await fixture.openShop();
  const invoiceId = await addSale(shop.first, await addCustomer(shop.first));
  const firstReceiptId = paidAmount && (await addPayment(shop.first, invoiceId, paidAmount));
  await syncAll(shop.first, shop.second);
  return { ...shop, invoiceId, firstReceiptId };
}

async function openShopWithRejectedPayment() {
  const shop = await openShopWithInvoice("110");
  const acceptedId = await addPayment(shop.first, shop.invoiceId, "110");
  const rejectedId = await addPayment(shop.second, shop.invoiceId, "110");
  await syncAll(shop.first, shop.second);
  return { ...shop, acceptedId, rejectedId };
}

function buildReturn(device, id) {
  const date = device.ledger.getToday();
  const parts = { receipts: [], returnedAmount: "110", returnMethod: "cash", duplicateAmount: "0" };
  return { type: "rejected_payment.resolve", payload: { id, date, ...parts } };
}

test("a payment is only on this phone until the server accepts it", async () => {
  const { first, invoiceId } = await openShopWithInvoice();
  const receiptId = await addPayment(first, invoiceId, "110");
  expect((await getReceipt(first.ledger, receiptId)).isPending).toBe(true);

  await first.sync();

  expect((await getReceipt(first.ledger, receiptId)).isPending).toBe(false);
  expect(first.engine.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 0 });
});

test("of two offline collections of the last 110, one is accepted and one is in review", async () => {
  const { first, second, invoiceId, firstReceiptId, acceptedId, rejectedId } =
    await openShopWithRejectedPayment();

  for (const device of [first, second]) {
    expect(await getRemainingAmount(device, invoiceId)).toBe("0");
    expect(await listRecords(device, "receipt")).toMatchObject([
      { id: firstReceiptId },
      { id: acceptedId },
    ]);
    expect(await listRecords(device, "rejected_payment")).toMatchObject([
      { id: rejectedId, amount: "110", resolution: null },
    ]);
  }
  expect(await listFailureCodes(second)).toEqual(["overpayment"]);
});

test("a final payment whose response is lost is accepted once", async () => {
  const { first, second, invoiceId } = await openShopWithInvoice();
  await addPayment(first, invoiceId, "220");
  first.loseNextPushResponse();
  await expect(first.sync()).rejects.toThrow("timeout");
  expect(first.engine.getStatus().waitingCount).toBe(1);

  await syncAll(first, second);

  expect(first.engine.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 0 });
  expect(await listRecords(second, "receipt")).toHaveLength(1);
  expect(await listRecords(second, "rejected_payment")).toEqual([]);
  expect(await getRemainingAmount(second, invoiceId)).toBe("0");
});

test("a payment whose response was lost stays voided after another device voids it", async () => {
  const { first, second, invoiceId } = await openShopWithInvoice();
  const id = await addPayment(first, invoiceId, "110");
  first.loseNextPushResponse();
  await expect(first.sync()).rejects.toThrow("timeout");
  await second.sync();
  await voidReceipt(second.ledger, { id, reason: "Wrong customer" });

  await syncAll(second, first);

  for (const device of [first, second]) {
    expect(await listRecords(device, "receipt")).toMatchObject([
      { id, void: { reason: "Wrong customer" } },
    ]);
    expect(await getRemainingAmount(device, invoiceId)).toBe("220");
  }
});

test("the second entry of the same collection is in review", async () => {
  const { first, second, invoiceId } = await openShopWithInvoice();
  await addPayment(first, invoiceId, "50");
  const duplicateId = await addPayment(second, invoiceId, "50");

  await syncAll(first, second);

  expect(await getRemainingAmount(second, invoiceId)).toBe("170");
  expect(await listRecords(first, "rejected_payment")).toMatchObject([
    { id: duplicateId, rejection: { code: "possible_duplicate" } },
  ]);
});

test("a payment whose invoice and customer were deleted moves to another customer", async () => {
  const { first, second, invoiceId } = await openShopWithInvoice();
  const [deletedCustomer] = await listRecords(first, "customer");
  await deleteInvoice(first.ledger, invoiceId);
  await deleteCustomer(first.ledger, deletedCustomer.id);
  const otherCustomerId = await addCustomer(first);
  const otherInvoiceId = await addSale(first, otherCustomerId);
  const id = await addPayment(second, invoiceId, "110");
  await syncAll(first, second);
  expect(await listRecords(first, "rejected_payment")).toMatchObject([
    { id, rejection: { code: "not_found", field: "payments" } },
  ]);

  await resolveRejectedPayment(first.ledger, {
    id,
    targetIds: [otherInvoiceId],
    otherCustomerId,
    recordedAmount: new Decimal(110),
    excess: { type: "returned", method: "cash" },
  });
  await syncAll(first, second);

  expect(await getRemainingAmount(second, otherInvoiceId)).toBe("110");
  expect(await listFailureCodes(first)).toEqual([]);
  expect(await listFailureCodes(second)).toEqual([]);
});

describe("a rejected payment that one device resolves and another retries", () => {
  async function resolveAndRetry() {
    const shop = await openShopWithRejectedPayment();
    await voidReceipt(shop.first.ledger, { id: shop.acceptedId, reason: "Entered by mistake" });
    await syncAll(shop.first, shop.second);
    await enqueueMutations(shop.first.ledger, buildReturn(shop.first, shop.rejectedId));
    const [item] = await listFailedItems(shop.second.ledger);
    await retryFailedItem(shop.second.ledger, item.id);
    return shop;
  }

  test("counts as returned when the resolution arrives first", async () => {
    const { first, second, invoiceId } = await resolveAndRetry();

    await syncAll(first, second);

    expect(await getRemainingAmount(second, invoiceId)).toBe("110");
    expect(await listRecords(second, "rejected_payment")).toMatchObject([
      { resolution: { isRetried: false, returnedAmount: "110" } },
    ]);
    expect(await listFailureCodes(second)).toEqual([]);
  });

  test("counts as paid when the retry arrives first", async () => {
    const { first, second, invoiceId } = await resolveAndRetry();

    await syncAll(second, first);

    expect(await getRemainingAmount(first, invoiceId)).toBe("0");
    expect(await listRecords(first, "rejected_payment")).toMatchObject([
      { resolution: { isRetried: true, returnedAmount: "0" } },
    ]);
    expect(await listFailureCodes(first)).toEqual(["already_resolved"]);
  });
});

test("a failed payment disappears once the merchant has resolved it elsewhere", async () => {
  const { first, second, rejectedId } = await openShopWithRejectedPayment();
  await enqueueMutations(first.ledger, buildReturn(first, rejectedId));

  await syncAll(first, second);

  expect(second.engine.getStatus().failedCount).toBe(0);
});

test("a discarded payment stays in review", async () => {
  const { second, rejectedId } = await openShopWithRejectedPayment();
  const [item] = await listFailedItems(second.ledger);

  await discardFailedItem(second.ledger, item.id);
  await second.sync();

  expect(await listFailureCodes(second)).toEqual([]);
  expect(await listRecords(second, "rejected_payment")).toMatchObject([
    { id: rejectedId, resolution: null },
  ]);
});

test("a reinstall that keeps the token repeats no receipt number", async () => {
  const { first, invoiceId } = await openShopWithInvoice("10");
  const reinstalled = await fixture.openDevice(first.session);

  await addPayment(reinstalled, invoiceId, "20");
  await reinstalled.sync();

  const receipts = await listRecords(reinstalled, "receipt");
  expect(receipts.map(({ number }) => number)).toEqual(["A-0001", "C-0001"]);
  expect(await listFailureCodes(reinstalled)).toEqual([]);
});
