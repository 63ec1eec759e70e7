import Decimal from "decimal.js";

import { createChatMessage, listChatMessages } from "@/lib/db/chat-messages";
import { createParty } from "@/lib/db/parties";
import { createSuccess } from "@/lib/ledger";
import { addCustomer, addEntry, addPayment, addSale } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { requestAnswer, saveQuestion } from "./conversation";

const thread = "assistant";

async function captureRequest(ledger, text = "How much?") {
  const askChat = jest.fn(async () => createSuccess({ answer: "This much." }));
  await saveQuestion(ledger, { thread, text });
  await requestAnswer({ ledger, api: { askChat } }, { thread, language: "en" });
  return askChat.mock.calls[0][1];
}

test("sends the figures of the reports, and no name or phone", async () => {
  const ledger = await createTestLedger();
  const customerId = await addCustomer(ledger, { name: "Sami K.", phone: "0791234567" });
  const invoiceId = await addSale(ledger, customerId, { cost: new Decimal(900) });
  await addPayment(ledger, invoiceId, 110, { date: "2026-02-10" });
  await addPayment(ledger, invoiceId, 40);
  await addEntry(ledger, { kind: "capital_deposit", amount: "5000" });
  await addEntry(ledger, { kind: "expense", amount: "20" });
  const supplier = await createParty(ledger, { kind: "supplier", name: "Petra" });
  await addEntry(ledger, { kind: "supplier_purchase", amount: "300", partyId: supplier.value.id });

  const { summary } = await captureRequest(ledger);

  expect(summary).toMatchObject({ today: "2026-03-15", customerCount: 1 });
  expect(summary.currencies[0]).toMatchObject({
    currency: "JOD",
    capital: "0.000",
    owedToShop: "0.000",
  });
  expect(summary.currencies[1]).toEqual({
    currency: "USD",
    capital: "5000.00",
    investedAmount: "850.00",
    remainingCapital: "4150.00",
    owedToShop: "950.00",
    owedToSuppliers: "300.00",
    dueToday: "0.00",
    collectedToday: "40.00",
    thisMonth: { sales: "0.00", collections: "40.00", expenses: "20.00", netProfit: "-20.00" },
    lastMonth: { sales: "0.00", collections: "110.00", expenses: "0.00", netProfit: "0.00" },
    thisYear: { sales: "1300.00", collections: "150.00", expenses: "20.00", netProfit: "380.00" },
    aging: { days1To30: "70.00", days31To60: "0.00", days61To90: "0.00", daysOver90: "0.00" },
    forecast: ["0.00", ...Array(8).fill("110.00"), "0.00", "0.00", "0.00"],
    activeInvoiceCount: 1,
    overdueInvoiceCount: 1,
    salesWithoutCostCount: 0,
  });
  expect(JSON.stringify(summary)).not.toMatch(/Sami|Petra|1234567/);
});

test("removes phones from the question and from earlier turns", async () => {
  const ledger = await createTestLedger();
  await createChatMessage(ledger, { thread, role: "user", text: "Who has ٠٧٩١٢٣٤٥٦٧?" });
  await createChatMessage(ledger, { thread, role: "ai", text: "Try +962 78 123 4567." });

  expect(await captureRequest(ledger, "0791234567 owes 150.500 since 05/03/2026")).toMatchObject({
    question: "[phone] owes 150.500 since 05/03/2026",
    history: [
      { role: "user", text: "Who has [phone]?" },
      { role: "ai", text: "Try [phone]." },
    ],
  });
});

test("saves the question without its phone, then the answer", async () => {
  const ledger = await createTestLedger();

  await captureRequest(ledger, "Is 0791234567 late?");

  expect(await listChatMessages(ledger, { thread, limit: 10 })).toMatchObject([
    { role: "user", text: "Is [phone] late?" },
    { role: "ai", text: "This much." },
  ]);
});

test("sends the last 20 turns of its own thread", async () => {
  const ledger = await createTestLedger();
  for (let index = 1; index <= 22; index++) {
    const role = index % 2 === 1 ? "user" : "ai";
    await createChatMessage(ledger, { thread, role, text: `Turn ${index}` });
  }
  await createChatMessage(ledger, { thread: "accountant", role: "user", text: "Elsewhere" });

  const { history } = await captureRequest(ledger);

  expect([history.length, history[0].text, history[19].text]).toEqual([20, "Turn 3", "Turn 22"]);
});

test("leaves an unanswered question out of the history", async () => {
  const ledger = await createTestLedger();
  await saveQuestion(ledger, { thread, text: "Timed out" });

  expect((await captureRequest(ledger)).history).toEqual([]);
});
