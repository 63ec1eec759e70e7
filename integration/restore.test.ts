import { updateCustomer } from "@/lib/db/customers";
import { voidReceipt } from "@/lib/db/receipts";
import { signIn } from "@/testing/sign-in";
import { copyDatabase, createDatabaseUrl, dropDatabase } from "@/testing/test-database";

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
const backupUrl = createDatabaseUrl();
afterAll(() => dropDatabase(backupUrl));

async function takeBackup() {
  const server = fixture.getServer();
  await server.kill();
  await copyDatabase(server.databaseUrl, backupUrl);
  await server.start();
}

async function restoreBackup() {
  const server = fixture.getServer();
  await server.kill();
  await copyDatabase(backupUrl, server.databaseUrl);
  await server.runCommand("mark-restored");
  await server.start();
}

test.each([
  ["first", "second"],
  ["second", "first"],
])("devices bring back every payment and void when the %s reconnects first", async (...order) => {
  const shop = await fixture.openShop();
  const { first, second } = shop;
  const customerId = await addCustomer(first);
  const oldInvoiceId = await addSale(first, customerId);
  const oldReceiptId = await addPayment(first, oldInvoiceId, "220");
  await syncAll(first, second);
  await takeBackup();

  // Each step needs the other device's previous one.
  await voidReceipt(second.ledger, { id: oldReceiptId, reason: "Bounced" });
  await syncAll(second, first);
  await addPayment(first, oldInvoiceId, "200");
  const newInvoiceId = await addSale(first, customerId);
  await syncAll(first, second);
  const mistakenReceiptId = await addPayment(second, newInvoiceId, "220");
  await syncAll(second, first);
  await voidReceipt(first.ledger, { id: mistakenReceiptId, reason: "Wrong amount" });
  await addPayment(first, newInvoiceId, "110");
  await syncAll(first, second);
  const expectedReceipts = await listRecords(first, "receipt");
  await restoreBackup();

  const devices = order.map((name) => shop[name]);
  await syncAll(...devices, ...devices);

  for (const device of [first, second, await shop.addDevice()]) {
    expect(await listRecords(device, "receipt")).toMatchObject(
      expectedReceipts.map(({ id, number, payments, void: mark }) => ({
        id,
        number,
        payments,
        void: mark && { reason: mark.reason },
      })),
    );
    expect(await getRemainingAmount(device, oldInvoiceId)).toBe("20");
    expect(await getRemainingAmount(device, newInvoiceId)).toBe("110");
    expect(device.engine.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 0 });
  }
});

test("a payment whose invoice is not back yet waits without blocking later writes", async () => {
  const { first, second, addDevice } = await fixture.openShop();
  await takeBackup();
  const invoiceId = await addSale(first, await addCustomer(first));
  await syncAll(first, second);
  const acceptedId = await addPayment(second, invoiceId, "50");
  await second.sync();
  const queuedId = await addPayment(second, invoiceId, "60");
  await restoreBackup();

  await second.sync();
  await addCustomer(second, { name: "Written after the restore" });
  await second.sync();

  expect(second.engine.getStatus()).toMatchObject({ waitingCount: 2, failedCount: 0 });
  expect(await listRecords(second, "receipt")).toMatchObject([
    { id: acceptedId },
    { id: queuedId },
  ]);
  expect(await listRecords(await addDevice(), "customer")).toMatchObject([
    { name: "Written after the restore" },
  ]);

  await syncAll(first, second);

  expect(await getRemainingAmount(first, invoiceId)).toBe("110");
});

test("a rejected payment comes back to review, also when its device reconnects first", async () => {
  const { first, second } = await fixture.openShop();
  const invoiceId = await addSale(first, await addCustomer(first));
  await syncAll(first, second);
  await takeBackup();
  const acceptedId = await addPayment(first, invoiceId, "220");
  const rejectedId = await addPayment(second, invoiceId, "200");
  await syncAll(first, second);
  await restoreBackup();

  await syncAll(second, first);

  expect(await listRecords(first, "receipt")).toMatchObject([{ id: acceptedId }]);
  expect(await listRecords(first, "rejected_payment")).toMatchObject([
    { id: rejectedId, amount: "200", resolution: null },
  ]);
});

test("a device whose session the restore forgot brings its writes back after signing in", async () => {
  const { first, addDevice, phone } = await fixture.openShop();
  await takeBackup();
  const lateDevice = await addDevice();
  const invoiceId = await addSale(lateDevice, await addCustomer(lateDevice));
  await addPayment(lateDevice, invoiceId, "110");
  await lateDevice.sync();
  await restoreBackup();
  await expect(lateDevice.sync()).rejects.toThrow("token_expired");

  lateDevice.engine.setToken((await signIn(fixture.getServer().url, phone)).token);
  await syncAll(lateDevice, first);

  expect(await getRemainingAmount(first, invoiceId)).toBe("110");
});

test("a sale that was only queued at the restore is refused for a blocked customer", async () => {
  const { first, second } = await fixture.openShop();
  const customerId = await addCustomer(first);
  await syncAll(first, second);
  await updateCustomer(first.ledger, { id: customerId, isBlocked: true });
  await first.sync();
  await takeBackup();
  await addSale(second, customerId);
  await restoreBackup();

  await second.sync();

  expect(await listFailureCodes(second)).toEqual(["customer_blocked"]);
});

test("a representative added since the backup brings back a reassigned customer's payment", async () => {
  const { first: merchant } = await fixture.openShop();
  await takeBackup();
  const rep = await fixture.addRepresentative(merchant);
  const customerId = await addCustomer(merchant, { repId: rep.id });
  const invoiceId = await addSale(merchant, customerId);
  await syncAll(merchant, rep.device);
  await addPayment(rep.device, invoiceId, "50");
  await rep.device.sync();
  await updateCustomer(merchant.ledger, { id: customerId, repId: null });
  await merchant.sync();
  await restoreBackup();
  await merchant.sync();

  const session = await signIn(fixture.getServer().url, rep.phone);
  rep.device.engine.setToken(session.token);
  await syncAll(rep.device, merchant);

  expect(session.account.id).toBe(rep.device.ledger.account.id);
  expect(await getRemainingAmount(merchant, invoiceId)).toBe("170");
  expect(await listRecords(merchant, "customer")).toMatchObject([{ repId: null }]);
});
