import { screen } from "@testing-library/react-native";

import { addEntry } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { expectText, pressControl, typeText } from "@/testing/user-actions";

async function renderCashBook() {
  const ledger = await createTestLedger();
  const fields = { currency: "JOD", date: "2026-02-10" };
  await addEntry(ledger, { ...fields, kind: "income", amount: "100", note: "Repair" });
  await renderScreen("CashBook", { ledger });
  await expectText("drawer", "100.000 JOD");
}

it("multiplies an expense's unit price by its quantity", async () => {
  await renderCashBook();
  await pressControl("Expense");
  await typeText("What for", "Paper");
  await pressControl("Quantity");
  await typeText("Price of one", "2.5");
  await typeText("Quantity", "3");
  await pressControl("Save 7.500 JOD");
  await expectText("drawer", "92.500 JOD");
  expect(await screen.findByText("Paper (3 × 2.500)")).toBeOnTheScreen();
});

it("records a counting difference as an adjustment", async () => {
  await renderCashBook();
  await pressControl("Count");
  await typeText("Cash you counted", "96");
  await expectText("count-difference", "Short by4.000 JOD");
  await pressControl("Record the difference");
  await expectText("drawer-movements", "This morning100.000 JODAdjustments today-4.000 JOD");
});

it("shows an earlier month's totals", async () => {
  await renderCashBook();
  await pressControl("Previous month");
  await expectText("month-summary", /February 2026.*Expenses0\.000 JODIncome100\.000 JOD/);
});
