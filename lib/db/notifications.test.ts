import { addPayment } from "@/testing/ledger-scenario";
import { createCustomerScenario } from "@/testing/role-scenario";
import { receiveRecords, TEST_NOW } from "@/testing/test-ledger";

import { listNotifications } from "./notifications";

it("orders the notifications of one sync by their events, and names the item", async () => {
  const { merchantLedger, ledger, invoiceId } = await createCustomerScenario();
  const firstId = await addPayment(merchantLedger, invoiceId, 100);
  const secondId = await addPayment(merchantLedger, invoiceId, 50);
  const events = [
    ["c", "payment_recorded", firstId],
    ["a", "payment_recorded", secondId],
    ["b", "payment_voided", secondId],
  ];
  await receiveRecords(
    ledger,
    events.map(([id, type, receiptId]) => ({
      type: "notification",
      data: { id, createdAt: TEST_NOW, content: { type, parameters: { receiptId } } },
    })),
  );

  expect(await listNotifications(ledger)).toMatchObject(
    ["b", "a", "c"].map((id) => ({ id, subject: "Samsung fridge" })),
  );
});
