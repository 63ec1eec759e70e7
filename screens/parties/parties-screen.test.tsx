import { screen } from "@testing-library/react-native";

import { addEntry, addShareholder } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { expectText, pressControl, typeText } from "@/testing/user-actions";

async function renderShareholders(distributedPeriod?) {
  const ledger = await createTestLedger();
  const partyId = await addShareholder(ledger, "Nabil", 20);
  await addEntry(ledger, { kind: "income", currency: "JOD", amount: "500", date: "2026-02-10" });
  if (distributedPeriod) {
    const entry = { kind: "profit_distribution", currency: "JOD", amount: "1", partyId };
    await addEntry(ledger, { ...entry, ...distributedPeriod });
  }
  await renderScreen("Shareholders", { ledger });
}

it("adds the first supplier from the empty state and opens their account", async () => {
  await renderScreen("Suppliers");
  await pressControl("Add supplier");
  await typeText("Name", "Petra");
  await pressControl("Save");
  expect(await screen.findByRole("button", { name: "Record purchase" })).toBeOnTheScreen();
});

it("refuses a share above what is left", async () => {
  await renderShareholders();
  await screen.findByText("Nabil");
  await pressControl("Add shareholder");
  await typeText("Name", "Suad");
  await typeText("Share of profit", "81");
  await pressControl("Save");
  expect(await screen.findByText("Shares cannot add up to more than 100%.")).toBeOnTheScreen();
});

it("previews and distributes last month's net profit", async () => {
  await renderShareholders();
  await pressControl("Distribute profit");
  await pressControl("Net profit 500.000 JOD");
  await expectText("distribution-preview", "Nabil · 20%100.000 JODYou · 80%400.000 JOD");
  await pressControl("Distribute");
  expect(await screen.findByRole("button", { name: "100.000 JOD" })).toBeOnTheScreen();
});

it("warns when the period overlaps an earlier distribution", async () => {
  await renderShareholders({ periodStart: "2026-01-01", periodEnd: "2026-02-01" });
  await pressControl("Distribute profit");
  expect(await screen.findByText("1 Jan 2026 to 1 Feb 2026")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Distribute anyway" })).toBeOnTheScreen();
});
