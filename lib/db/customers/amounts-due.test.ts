import { addCustomer, addDebt, addSale, toPlain } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { getAmountsDue } from "./amounts-due";

async function readAmountsDue(prepare) {
  const ledger = await createTestLedger();
  const customerId = await addCustomer(ledger);
  await prepare(ledger, customerId);
  return toPlain(await getAmountsDue(ledger, customerId));
}

it("sums everything due by today, per currency", async () => {
  const amounts = await readAmountsDue(async (ledger, customerId) => {
    await addSale(ledger, customerId);
    await addDebt(ledger, { customerId, currency: "JOD", amount: "20", dueDate: "2026-03-15" });
    await addDebt(ledger, { customerId, currency: "JOD", amount: "7" });
  });
  expect(amounts).toEqual({ JOD: "20", USD: "220" });
});

it("gives the next installment when nothing is due yet", async () => {
  const amounts = await readAmountsDue((ledger, customerId) =>
    addSale(ledger, customerId, { firstDueDate: "2026-04-01" }),
  );
  expect(amounts).toEqual({ USD: "110" });
});

it("gives an undated debt when there is nothing dated", async () => {
  expect(await readAmountsDue((ledger, customerId) => addDebt(ledger, { customerId }))).toEqual({
    USD: "50",
  });
});
