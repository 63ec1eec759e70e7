import { MAX_ATTACHMENT_BYTE_COUNT } from "@/constants/limits";
import {
  addAttachment,
  deleteAttachment,
  listAttachments,
  retryAttachmentUpload,
} from "@/lib/db/attachments";
import { deleteCustomer } from "@/lib/db/customers";
import { getUnsyncedCounts } from "@/lib/db/outbox/outbox-items";
import { createFailure, getValueOrThrow } from "@/lib/ledger";
import { loadAttachmentBytes, uploadAttachments } from "@/lib/sync/attachment-transfer";
import { addCustomer, addDebt, addPayment, addSale } from "@/testing/ledger-scenario";
import { MISLABELED_FILE, PDF_FILE, PNG_FILE } from "@/testing/sample-files";

import { setUpServer, syncAll } from "./support/test-shop";

const fixture = setUpServer();

async function openShopWithFile(file = PNG_FILE) {
  const shop = await fixture.openShop();
  const { ledger } = shop.first;
  const owner = { type: "debt", id: await addDebt(ledger, { partyName: "Ali" }) };
  const { id } = getValueOrThrow(await addAttachment(ledger, { owner, file }));
  return { ...shop, ledger, api: shop.first.api, owner, id };
}

async function listStatuses(ledger, owner) {
  return (await listAttachments(ledger, owner.id)).map(({ status }) => status);
}

function createPdf(byteCount) {
  const bytes = new Uint8Array(byteCount);
  bytes.set(PDF_FILE.bytes);
  return { ...PDF_FILE, bytes };
}

it("delivers a file of the largest size to another device and drops the local copy", async () => {
  const file = createPdf(MAX_ATTACHMENT_BYTE_COUNT);
  const { first, second, ledger, api, owner, id } = await openShopWithFile(file);
  await syncAll(first, second);
  expect(await listStatuses(second.ledger, owner)).toEqual(["incomplete"]);
  await uploadAttachments(ledger, api);
  await syncAll(first, second);

  expect(await listStatuses(second.ledger, owner)).toEqual(["uploaded"]);
  const bytes = getValueOrThrow(await loadAttachmentBytes(second.ledger, second.api, id));
  expect(Buffer.compare(bytes, file.bytes)).toBe(0);
  expect((await getUnsyncedCounts(ledger)).uploadCount).toBe(0);
});

it("rejects a mislabeled or oversize file before queueing it", async () => {
  const { ledger, owner } = await openShopWithFile();
  const oversizeFile = createPdf(MAX_ATTACHMENT_BYTE_COUNT + 1);
  const mislabeled = await addAttachment(ledger, { owner, file: MISLABELED_FILE });
  const oversize = await addAttachment(ledger, { owner, file: oversizeFile });
  expect([mislabeled.error.code, oversize.error.code]).toEqual([
    "unsupported_file_type",
    "file_too_large",
  ]);
  expect((await getUnsyncedCounts(ledger)).uploadCount).toBe(1);
});

it("keeps a file waiting until the server has accepted its record", async () => {
  const { ledger, api, owner } = await openShopWithFile();
  await uploadAttachments(ledger, api);
  expect(await listStatuses(ledger, owner)).toEqual(["waiting"]);
});

it("keeps a file through a failure that is worth a retry", async () => {
  const { first, ledger, owner } = await openShopWithFile();
  await first.sync();
  const failure = createFailure({ code: "file_store_unavailable" });
  expect(await uploadAttachments(ledger, { uploadAttachment: async () => failure })).toBe(failure);
  expect(await listStatuses(ledger, owner)).toEqual(["waiting"]);
});

it("sends a refused file again only when the user asks", async () => {
  const { first, ledger, api, owner, id } = await openShopWithFile();
  await first.sync();
  await uploadAttachments(ledger, {
    uploadAttachment: () => api.uploadAttachment(id, MISLABELED_FILE.bytes),
  });
  await uploadAttachments(ledger, api);
  expect(await listAttachments(ledger)).toMatchObject([
    { status: "refused", errorCode: "unsupported_file_type" },
  ]);
  expect((await getUnsyncedCounts(ledger)).uploadCount).toBe(1);

  await retryAttachmentUpload(ledger, id);
  await uploadAttachments(ledger, api);
  await first.sync();
  expect(await listStatuses(ledger, owner)).toEqual(["uploaded"]);
});

it("drops the bytes of a file that another device deleted", async () => {
  const { first, second, ledger, api, id } = await openShopWithFile();
  await syncAll(first, second);
  await deleteAttachment(second.ledger, id);
  await syncAll(second, first);
  await uploadAttachments(ledger, api);
  expect((await getUnsyncedCounts(ledger)).uploadCount).toBe(0);
});

it("drops a waiting ID photo with its customer", async () => {
  const { first } = await fixture.openShop();
  const owner = { type: "customer", id: await addCustomer(first.ledger) };
  await addAttachment(first.ledger, { owner, file: PNG_FILE });
  await deleteCustomer(first.ledger, owner.id);
  await first.sync();
  await uploadAttachments(first.ledger, first.api);
  expect(await getUnsyncedCounts(first.ledger)).toMatchObject({ uploadCount: 0, failedCount: 0 });
});

it("uploads the file of a payment that the server rejected", async () => {
  const { first, second } = await fixture.openShop();
  const invoiceId = await addSale(first.ledger, await addCustomer(first.ledger));
  await syncAll(first, second);
  await addPayment(first.ledger, invoiceId, 1100);
  const owner = { type: "receipt", id: await addPayment(second.ledger, invoiceId, 50) };
  await addAttachment(second.ledger, { owner, file: PNG_FILE });
  await syncAll(first, second);
  await uploadAttachments(second.ledger, second.api);
  await first.sync();
  expect(await listStatuses(first.ledger, owner)).toEqual(["uploaded"]);
});
