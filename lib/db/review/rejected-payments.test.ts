import Decimal from "decimal.js";

import { addCustomer, addPayment, addSale, toPlain } from "@/testing/ledger-scenario";
import { createReviewScenario, listQueuedMutations, REP_ID } from "@/testing/review-scenario";

import { getInvoice } from "../invoices";
import { recordPayment } from "../receipts";
import { listPaymentReviews, resolveRejectedPayment } from "./rejected-payments";

const RETURNED_BY_REP = { type: "returned", method: "cash", byRepId: REP_ID };

function resolvePayment(
  { ledger, paymentId },
  targetIds,
  recordedAmount,
  excess = RETURNED_BY_REP,
) {
  return resolveRejectedPayment(ledger, {
    id: paymentId,
    targetIds,
    recordedAmount: new Decimal(recordedAmount),
    excess,
  });
}

test("records what fits with the original date and collector, and returns the rest", async () => {
  const scenario = await createReviewScenario();

  await resolvePayment(scenario, [scenario.fridgeId], 50);

  expect(await listQueuedMutations(scenario.ledger)).toMatchObject([
    {
      type: "rejected_payment.resolve",
      payload: {
        date: "2026-03-15",
        returnedAmount: "60",
        returnedByRepId: REP_ID,
        duplicateAmount: "0",
        receipts: [
          {
            date: "2026-03-01",
            repId: REP_ID,
            note: "B-0077",
            payments: [{ targetId: scenario.fridgeId, amount: "50", balanceAfter: "0" }],
          },
        ],
      },
    },
  ]);
  expect(await listPaymentReviews(scenario.ledger)).toEqual([]);
});

test("fills the original invoice before moving the excess to another", async () => {
  const scenario = await createReviewScenario();
  const { ledger, fridgeId, ovenId } = scenario;

  await resolvePayment(scenario, [ovenId, fridgeId], 110);

  expect(toPlain(await getInvoice(ledger, fridgeId))).toMatchObject({ remainingAmount: "0" });
  expect(toPlain(await getInvoice(ledger, ovenId))).toMatchObject({ remainingAmount: "270" });
});

test("moves the excess to another customer under a receipt of their own", async () => {
  const { ledger, paymentId, fridgeId } = await createReviewScenario();
  const otherCustomerId = await addCustomer(ledger);
  const invoiceId = await addSale(ledger, otherCustomerId);

  await resolveRejectedPayment(ledger, {
    id: paymentId,
    targetIds: [fridgeId, invoiceId],
    otherCustomerId,
    recordedAmount: new Decimal(110),
    excess: RETURNED_BY_REP,
  });

  expect((await listQueuedMutations(ledger)).at(-1).payload).toMatchObject({
    returnedAmount: "0",
    receipts: [
      { payments: [{ targetId: fridgeId, amount: "50" }] },
      {
        customerId: otherCustomerId,
        payments: [{ targetId: invoiceId, amount: "60", balanceAfter: "1040" }],
      },
    ],
  });
});

test("does not take a rejected payment's paper receipt again, in review or resolved", async () => {
  const scenario = await createReviewScenario();
  const enterPaperReceipt = () =>
    recordPayment(scenario.ledger, {
      target: { type: "invoice", id: scenario.ovenId },
      amount: new Decimal(110),
      originalNumber: "B-0077",
    });
  const expected = { error: { code: "duplicate_number", field: "originalNumber" } };

  expect(await enterPaperReceipt()).toMatchObject(expected);
  await resolvePayment(scenario, [scenario.ovenId], 110);
  expect(await enterPaperReceipt()).toMatchObject(expected);
});

test("records and returns nothing for a duplicate", async () => {
  const scenario = await createReviewScenario();

  await resolvePayment(scenario, [], 0, { type: "duplicate" });

  expect(await listQueuedMutations(scenario.ledger)).toMatchObject([
    { payload: { receipts: [], returnedAmount: "0", duplicateAmount: "110" } },
  ]);
});

test("rejects a resolution whose balance changed after the merchant saw it", async () => {
  const scenario = await createReviewScenario();
  await addPayment(scenario.ledger, scenario.fridgeId, 20);

  expect(await resolvePayment(scenario, [scenario.fridgeId], 50)).toEqual({
    ok: false,
    error: { code: "invoice_changed" },
  });
});

test("rejects a second resolution", async () => {
  const scenario = await createReviewScenario();
  await resolvePayment(scenario, [], 0);

  expect(await resolvePayment(scenario, [], 0)).toEqual({
    ok: false,
    error: { code: "already_resolved" },
  });
});

test("rejects a representative's resolution", async () => {
  const scenario = await createReviewScenario({}, { account: { role: "rep", repId: REP_ID } });

  expect(await resolvePayment(scenario, [], 0)).toEqual({
    ok: false,
    error: { code: "forbidden" },
  });
});
