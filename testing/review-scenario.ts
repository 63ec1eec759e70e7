import type { MerchantRecord, Mutation, RejectedPayment, Rejection } from "@/lib/api/generated";
import type { Ledger } from "@/lib/db/ledger";
import { listWaitingItems } from "@/lib/db/outbox/outbox-items";

import { buildCustomer, buildInvoice, buildReceipt } from "./payloads";
import { createTestLedger, TEST_NOW, type TestLedgerOptions } from "./test-ledger";

export const REP_ID = "01900000-0000-7000-8000-000000000001";

export interface ReviewScenario {
  ledger: Ledger;
  paymentId: string;
  fridgeId: string;
  ovenId: string;
}

/**
 * Ahmad collected 110 USD from Tariq for a fridge on which only 50 was left. Tariq also owes 330 on
 * an oven.
 */
export async function createReviewScenario(
  fields: Partial<RejectedPayment> = {},
  options: TestLedgerOptions = {},
): Promise<ReviewScenario> {
  const createdAt = TEST_NOW;
  const customer = buildCustomer({ name: "Tariq", repId: REP_ID });
  const fridge = buildInvoice(customer.id, { item: "Fridge" });
  const oven = buildInvoice(customer.id, { item: "Oven", number: "A-0002" });
  const rejectedReceipt = buildReceipt(fridge, "110", { number: "B-0077", repId: REP_ID });
  const rejection: Rejection = {
    code: "overpayment",
    amount: "50",
    currency: "USD",
    targetId: fridge.id,
  };
  const records: MerchantRecord[] = [
    {
      type: "representative",
      data: { id: REP_ID, name: "Ahmad", phone: "+962790000102", createdAt },
    },
    { type: "customer", data: { ...customer, isBlocked: false, isPhoneHolder: false, createdAt } },
    { type: "invoice", data: { ...fridge, scheduleHistory: [], createdAt } },
    { type: "invoice", data: { ...oven, scheduleHistory: [], createdAt } },
    { type: "receipt", data: { ...buildReceipt(fridge, "280", { number: "C-0001" }), createdAt } },
    {
      type: "rejected_payment",
      data: {
        ...rejectedReceipt,
        source: "receipt",
        amount: "110",
        rejection,
        createdAt,
        ...fields,
      },
    },
  ];
  const ledger = await createTestLedger({ ...options, records });
  return { ledger, paymentId: rejectedReceipt.id, fridgeId: fridge.id, ovenId: oven.id };
}

/** The mutations that wait for the server, oldest first. */
export async function listQueuedMutations(ledger: Ledger): Promise<Mutation[]> {
  return (await listWaitingItems(ledger)).map(({ mutation }) => mutation);
}
