import { loadText } from "@/testing/document-scenario";
import { addTrustReceipt } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

let ledger;

beforeEach(async () => {
  ledger = await createTestLedger();
});

test("names the depositor and the purpose", async () => {
  const id = await addTrustReceipt(ledger, { amount: "5.25", currency: "JOD" });
  expect(await loadText(ledger, "trustReceipt", id)).toContain(
    "5.250 JOD\nFive Jordanian dinars and two hundred fifty fils only\n\nDepositor: Abu Ali\nPurpose: Deposit",
  );
});

test("states no method for an opening balance", async () => {
  const id = await addTrustReceipt(ledger, { amount: "5", isOpeningBalance: true });
  expect(await loadText(ledger, "trustReceipt", id)).not.toContain("Method");
});
