import { v7 as createUuidV7 } from "uuid";

import { updateCustomer } from "@/lib/db/customers";
import { retryFailedItem } from "@/lib/db/outbox/failed-items";
import { listFailedItems } from "@/lib/db/outbox/outbox-items";
import { buildInvoice } from "@/testing/payloads";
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

const MINUTE_MS = 60_000;

const fixture = setUpServer();

async function openShopWithCustomer() {
  const shop = await fixture.openShop();
  const id = await addCustomer(shop.first);
  await syncAll(shop.first, shop.second);
  return { ...shop, id };
}

test("an edit made 30 minutes later wins over that of a device an hour fast", async () => {
  const { addDevice, id } = await openShopWithCustomer();
  let elapsedMs = 0;
  const fastDevice = await addDevice({ getDeviceTime: () => Date.now() + 60 * MINUTE_MS });
  const otherDevice = await addDevice({ getDeviceTime: () => Date.now() + elapsedMs });
  await updateCustomer(fastDevice.ledger, { id, notes: "Earlier edit" });
  elapsedMs = 30 * MINUTE_MS;
  await updateCustomer(otherDevice.ledger, { id, notes: "Later edit" });

  await syncAll(otherDevice, fastDevice);

  for (const device of [fastDevice, otherDevice]) {
    expect(await listRecords(device, "customer")).toMatchObject([{ notes: "Later edit" }]);
  }
});

test("edits of different fields on two devices both survive", async () => {
  const { first, second, id } = await openShopWithCustomer();
  await updateCustomer(first.ledger, { id, notes: "Pays on Thursdays" });
  await updateCustomer(second.ledger, { id, address: "Zarqa" });

  await syncAll(first, second);

  for (const device of [first, second]) {
    expect(await listRecords(device, "customer")).toMatchObject([
      { notes: "Pays on Thursdays", address: "Zarqa" },
    ]);
  }
});

describe("an offline sale to a customer blocked meanwhile", () => {
  async function sellToBlockedCustomer() {
    const shop = await openShopWithCustomer();
    await updateCustomer(shop.first.ledger, { id: shop.id, isBlocked: true });
    const invoiceId = await addSale(shop.second, shop.id, { downPayment: "30" });
    await addPayment(shop.second, invoiceId, "110");
    await syncAll(shop.first, shop.second);
    return { ...shop, invoiceId };
  }

  test("is rejected along with its payment", async () => {
    const { second } = await sellToBlockedCustomer();

    expect(await listFailedItems(second.ledger)).toMatchObject([
      {
        rejection: { code: "customer_blocked" },
        subject: { customerName: "Sami K.", label: "Refrigerator", number: "B-0001" },
        dependents: [{ mutation: { type: "receipt.create" }, rejection: { code: "not_found" } }],
      },
    ]);
    expect(await listRecords(second, "invoice")).toEqual([]);
    expect(await listRecords(second, "receipt")).toEqual([]);
    expect(await listRecords(second, "rejected_payment")).toMatchObject([
      { source: "down_payment", amount: "30" },
      { source: "receipt", amount: "110" },
    ]);
  });

  test("goes through with its payment on a retry after unblocking", async () => {
    const { first, second, id, invoiceId } = await sellToBlockedCustomer();
    await updateCustomer(first.ledger, { id, isBlocked: false });
    const [item] = await listFailedItems(second.ledger);

    await retryFailedItem(second.ledger, item.id);
    await syncAll(first, second);

    expect(await listFailureCodes(second)).toEqual([]);
    expect(await getRemainingAmount(first, invoiceId)).toBe("110");
    expect(await listRecords(first, "rejected_payment")).toMatchObject([
      { resolution: { isRetried: true } },
      { resolution: { isRetried: true } },
    ]);
  });
});

test("a contract that two devices import is kept once, with no failed item", async () => {
  const { first, second, id } = await openShopWithCustomer();
  const fields = { isExistingContract: true, importKey: createUuidV7() };
  const keptInvoice = buildInvoice(id, { ...fields, number: "A-0001" });
  const droppedInvoice = buildInvoice(id, { ...fields, number: "B-0001" });
  await enqueueMutations(first.ledger, { type: "invoice.create", payload: keptInvoice });
  await enqueueMutations(second.ledger, { type: "invoice.create", payload: droppedInvoice });

  await syncAll(first, second);

  expect(await listRecords(second, "invoice")).toMatchObject([{ id: keptInvoice.id }]);
  expect(second.engine.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 0 });
});

test("a malformed mutation fails alone", async () => {
  const { first, second, id } = await openShopWithCustomer();
  await enqueueMutations(
    first.ledger,
    { type: "customer.update", payload: { id, phone: "not a phone" } },
    { type: "customer.update", payload: { id, notes: "Kept" } },
  );

  await syncAll(first, second);

  expect(await listFailureCodes(first)).toEqual(["invalid_payload"]);
  expect(await listRecords(first, "customer")).toMatchObject([{ phone: null, notes: "Kept" }]);
});
