import { updateCustomer } from "@/lib/db/customers";
import { getReceipt } from "@/lib/db/receipts";
import { getRepCollections } from "@/lib/db/reports";
import { getValueOrThrow } from "@/lib/ledger/result";
import { addEntry, toPlain } from "@/testing/ledger-scenario";
import { createPhone, signIn, verifyDestination } from "@/testing/sign-in";
import { enqueueMutations } from "@/testing/test-ledger";
import { waitUntil } from "@/testing/wait-until";

import {
  addCustomer,
  addPayment,
  addSale,
  getRemainingAmount,
  listRecords,
} from "./support/ledger-steps";
import { setUpServer, syncAll } from "./support/test-shop";

const fixture = setUpServer();

async function openShopWithRepresentative() {
  const { first: merchant } = await fixture.openShop();
  const rep = await fixture.addRepresentative(merchant);
  const customerId = await addCustomer(merchant, { repId: rep.id });
  const invoiceId = await addSale(merchant, customerId);
  await syncAll(merchant, rep.device);
  return { merchant, rep, customerId, invoiceId };
}

test("a payment reaches a second device with no refresh", async () => {
  const { first, second } = await fixture.openShop();
  const invoiceId = await addSale(first, await addCustomer(first));
  await syncAll(first, second);
  first.engine.start();
  second.engine.start();

  await addPayment(first, invoiceId, "110");

  await waitUntil("the second device has the payment", async () => {
    return (await listRecords(second, "receipt")).length === 1;
  });
  expect(await getRemainingAmount(second, invoiceId)).toBe("110");
});

test("a response that arrives after an account switch lands in its own account", async () => {
  const [inactiveShop, activeShop] = [await fixture.openShop(), await fixture.openShop()];
  let runBeforeResponse = async () => {};
  const inactiveDevice = await inactiveShop.addDevice({
    wrapApi: (api) => ({
      ...api,
      pullChanges: (cursor) => api.pullChanges(cursor).finally(runBeforeResponse),
    }),
  });
  await addCustomer(inactiveShop.first, { name: "Of the inactive account" });
  await inactiveShop.first.sync();
  runBeforeResponse = async () => {
    await addCustomer(activeShop.first, { name: "Of the active account" });
    await activeShop.first.sync();
  };

  await inactiveDevice.sync();

  expect(await listRecords(inactiveDevice, "customer")).toMatchObject([
    { name: "Of the inactive account" },
  ]);
  expect(await listRecords(activeShop.first, "customer")).toMatchObject([
    { name: "Of the active account" },
  ]);
});

test("a refused token keeps the outbox until the account signs in again", async () => {
  const { first, second, phone } = await fixture.openShop();
  first.api.setToken("refused");
  await addCustomer(first);
  await first.engine.syncNow();
  expect(first.engine.getStatus()).toMatchObject({ isTokenExpired: true, waitingCount: 1 });

  first.engine.setToken((await signIn(fixture.getServer().url, phone)).token);
  await syncAll(first, second);

  expect(first.accountEnd).toBeUndefined();
  expect(await listRecords(second, "customer")).toHaveLength(1);
});

test("the sale in the outbox of a remotely signed-out device reaches review", async () => {
  const { first, second } = await fixture.openShop();
  const customerId = await addCustomer(first);
  await syncAll(first, second);
  const invoiceId = await addSale(second, customerId);
  const sessions = getValueOrThrow(await first.api.listSessions());
  await first.api.revokeSession(sessions.find(({ isCurrent }) => !isCurrent).id);

  await second.sync();
  await first.sync();

  expect(second.accountEnd).toBe("session_revoked");
  expect(await listRecords(first, "invoice")).toEqual([]);
  const heldMutations = await listRecords(first, "held_mutation");
  expect(heldMutations).toMatchObject([
    { deviceCode: "B", mutation: { type: "invoice.create", payload: { id: invoiceId } } },
  ]);

  const payload = { id: heldMutations[0].id };
  await enqueueMutations(first.ledger, { type: "held_mutation.apply", payload });
  await first.sync();

  expect(await getRemainingAmount(first, invoiceId)).toBe("220");
});

test("a removed representative's queued payment reaches review", async () => {
  const { merchant, rep, invoiceId } = await openShopWithRepresentative();
  const id = await addPayment(rep.device, invoiceId, "110");
  await enqueueMutations(merchant.ledger, {
    type: "representative.remove",
    payload: { id: rep.id },
  });

  await syncAll(merchant, rep.device);

  expect(rep.device.accountEnd).toBe("session_revoked");
  expect(await listRecords(merchant, "rejected_payment")).toMatchObject([
    { id, amount: "110", repId: rep.id, rejection: { code: "session_revoked" } },
  ]);
  expect(toPlain(await getRepCollections(merchant.ledger, { repId: rep.id }))).toMatchObject({
    cashOnHand: { USD: "110" },
    cashUnderReview: { USD: "110" },
  });
});

test("reassigning a customer moves the history, and the old collector keeps receipts and cash", async () => {
  const { merchant, rep, customerId, invoiceId } = await openShopWithRepresentative();
  const newRep = await fixture.addRepresentative(merchant);
  const ownReceiptId = await addPayment(rep.device, invoiceId, "50");
  await syncAll(rep.device, merchant);
  await addPayment(merchant, invoiceId, "20");
  await addEntry(merchant.ledger, { kind: "handover", amount: "15", repId: rep.id });
  await updateCustomer(merchant.ledger, { id: customerId, repId: newRep.id });

  await syncAll(merchant, rep.device, newRep.device);

  expect(await getRemainingAmount(newRep.device, invoiceId)).toBe("150");
  expect(await listRecords(rep.device, "customer")).toEqual([]);
  expect(await listRecords(rep.device, "invoice")).toEqual([]);
  expect(await listRecords(rep.device, "receipt")).toMatchObject([{ id: ownReceiptId }]);
  expect(await listRecords(newRep.device, "receipt")).toHaveLength(2);
  expect(toPlain(await getReceipt(rep.device.ledger, ownReceiptId))).toMatchObject({
    amount: "50",
    balanceAfter: "170",
  });
  const oldCollections = await getRepCollections(rep.device.ledger, { repId: rep.id });
  const newCollections = await getRepCollections(newRep.device.ledger, { repId: newRep.id });
  expect(toPlain([oldCollections.cashOnHand, newCollections.cashOnHand])).toEqual([
    { USD: "35" },
    {},
  ]);
});

test("changing a customer's phone ends the old number's access", async () => {
  const { first } = await fixture.openShop();
  const phone = createPhone();
  const id = await addCustomer(first, { phone });
  await first.sync();
  const customerDevice = await fixture.signInDevice(phone);
  const newPhone = createPhone();

  await updateCustomer(first.ledger, { id, phone: newPhone });
  await syncAll(first, customerDevice);

  expect(customerDevice.accountEnd).toBe("account_deleted");
  expect((await verifyDestination(fixture.getServer().url, phone)).accounts).toEqual([]);
  expect(await listRecords(await fixture.signInDevice(newPhone), "customer")).toMatchObject([
    { id },
  ]);
});

test("deleting the shop tells its other devices to erase it", async () => {
  const { first, second } = await fixture.openShop();

  await first.api.deleteAccount();
  await second.sync();

  expect(second.accountEnd).toBe("account_deleted");
});
