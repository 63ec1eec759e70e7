import { addTrustReceipt, toPlain } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { getTrustTotals, returnTrustReceipt, voidTrustReceipt } from "./trust-receipts";

const RETURN = { method: "cash", date: "2026-03-15" };

it("counts neither returned nor void receipts as held", async () => {
  const ledger = await createTestLedger();
  await addTrustReceipt(ledger, { amount: "300" });
  const returnedId = await addTrustReceipt(ledger, { amount: "20", number: "A-0002" });
  const voidId = await addTrustReceipt(ledger, { amount: "1", number: "A-0003" });
  await returnTrustReceipt(ledger, { ...RETURN, id: returnedId });
  await voidTrustReceipt(ledger, { id: voidId, reason: "Typo" });
  expect(toPlain(await getTrustTotals(ledger))).toEqual({
    counts: { held: 1, returned: 1, all: 3 },
    heldAmounts: { USD: "300" },
  });
});

it("returns a receipt once", async () => {
  const ledger = await createTestLedger();
  const id = await addTrustReceipt(ledger, { amount: "300" });
  await returnTrustReceipt(ledger, { ...RETURN, id });
  expect((await returnTrustReceipt(ledger, { ...RETURN, id })).error.code).toBe("already_returned");
});

it("rejects a return before the deposit", async () => {
  const ledger = await createTestLedger();
  const id = await addTrustReceipt(ledger, { amount: "300" });
  const result = await returnTrustReceipt(ledger, { ...RETURN, id, date: "2026-03-14" });
  expect(result.error).toMatchObject({ code: "date_too_early", field: "date" });
});
