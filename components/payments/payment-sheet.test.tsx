import { fireEvent, screen } from "@testing-library/react-native";
import Decimal from "decimal.js";

import { updateCustomer } from "@/lib/db/customers";
import type { Ledger } from "@/lib/db/ledger";
import { listReceipts, type PaymentTarget } from "@/lib/db/receipts";
import { readRecord } from "@/lib/db/records/read-records";
import { createSuccess } from "@/lib/ledger";
import { chooseDate } from "@/testing/date-picker";
import { addDebt, addPayment, addRepresentative, toPlain } from "@/testing/ledger-scenario";
import { renderComponent } from "@/testing/render-screen";
import { copyLedger, createSaleScenario } from "@/testing/sale-scenario";
import { chooseOption, fillFields, pressControl } from "@/testing/user-actions";

import { PaymentSheet } from "./payment-sheet";

function openSheet(ledger: Ledger, target: PaymentTarget, amount?: Decimal) {
  return renderComponent(<PaymentSheet target={target} amount={amount} onClose={() => {}} />, {
    ledger,
  });
}

async function openInvoiceSheet() {
  const { ledger, invoiceId } = await createSaleScenario();
  await openSheet(ledger, { type: "invoice", id: invoiceId });
  return ledger;
}

async function findSavedReceipts(ledger: Ledger) {
  await screen.findByText("Payment recorded", { includeHiddenElements: true });
  return toPlain(await listReceipts(ledger));
}

it("saves what is due once, even on a double tap", async () => {
  const ledger = await openInvoiceSheet();
  const saveButton = await screen.findByRole("button", { name: "Save 220.00 USD" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await findSavedReceipts(ledger)).toMatchObject([
    { amount: "220", method: "cash", date: "2026-03-15" },
  ]);
});

it("fills the amount from a quick choice", async () => {
  await openInvoiceSheet();
  await chooseOption("With next 330.00");

  expect(await screen.findByRole("button", { name: "Save 330.00 USD" })).toBeOnTheScreen();
});

it("previews the allocation, oldest installment first", async () => {
  await openInvoiceSheet();
  await fillFields({ Amount: "150" });

  expect(screen.getByTestId("allocation-preview")).toHaveTextContent(
    /Installment 1 · 10 Feb.*110\.00 · paid.*Installment 2.*40\.00 · in part.*950\.00 USD/,
  );
});

it("groups many paid installments in the preview", async () => {
  await openInvoiceSheet();
  await fillFields({ Amount: "600" });

  expect(screen.getByTestId("allocation-preview")).toHaveTextContent(
    /Installments 1 to 5.*550\.00 · paid.*Installment 6.*50\.00 · in part/,
  );
});

it("rejects an overpayment with the amount that is left", async () => {
  const { ledger, invoiceId } = await createSaleScenario();
  await addPayment(ledger, invoiceId, 1050);
  await openSheet(ledger, { type: "invoice", id: invoiceId });
  await fillFields({ Amount: "60" });
  await pressControl("Save");
  await screen.findByRole("button", { name: "Save", busy: false });

  expect(screen.getByText("Only 50.00 USD is left on this invoice.")).toBeOnTheScreen();
  expect(await listReceipts(ledger)).toHaveLength(1);
});

it("says so when nothing is left to pay", async () => {
  const { ledger, invoiceId } = await createSaleScenario();
  await addPayment(ledger, invoiceId, 1100);
  await openSheet(ledger, { type: "invoice", id: invoiceId });

  expect(await screen.findByText("Nothing is left to pay")).toBeOnTheScreen();
});

it("attaches a chosen file to the saved receipt", async () => {
  const { ledger, invoiceId } = await createSaleScenario();
  const bytes = new TextEncoder().encode("%PDF-1.7 transfer");
  const pickFile = async () =>
    createSuccess({ name: "transfer.pdf", mimeType: "application/pdf", bytes });
  await renderComponent(
    <PaymentSheet target={{ type: "invoice", id: invoiceId }} onClose={() => {}} />,
    { ledger, services: { filePicker: { pickPhoto: pickFile, pickDocument: pickFile } } },
  );
  await pressControl("Attach");
  await pressControl(/Choose a file/);
  await screen.findByText("transfer.pdf");
  await pressControl("Save 220.00 USD");

  expect(
    await screen.findByText(/Waiting to upload/, { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("pays a debt with the prefilled amount", async () => {
  const { ledger, customerId } = await createSaleScenario();
  const debtId = await addDebt(ledger, { customerId });
  await openSheet(ledger, { type: "debt", id: debtId }, new Decimal(20));
  await pressControl("Save 20.00 USD");

  expect(await findSavedReceipts(ledger)).toMatchObject([{ targetId: debtId, amount: "20" }]);
});

it("re-enters a paper receipt with its number, date, method and collector", async () => {
  const { ledger, invoiceId } = await createSaleScenario();
  await addRepresentative(ledger);
  await openSheet(ledger, { type: "invoice", id: invoiceId });
  await pressControl("Paper receipt");
  await fillFields({ "Number on the paper receipt": "b-0077" });
  await chooseOption("Transfer");
  await chooseDate("Date", "2026-03-02");
  await pressControl("Collector: Collected by me");
  await chooseOption(/Collected by Ahmad/);
  await pressControl("Save 220.00 USD");

  expect(await findSavedReceipts(ledger)).toMatchObject([
    { number: "B-0077", date: "2026-03-02", method: "transfer", repName: "Ahmad" },
  ]);
});

it("lets a representative collect up to and including a chosen installment", async () => {
  const { ledger: shopLedger, customerId, invoiceId } = await createSaleScenario();
  const repId = await addRepresentative(shopLedger);
  await updateCustomer(shopLedger, { id: customerId, repId });
  const ledger = await copyLedger(shopLedger, { role: "rep", repId });
  await openSheet(ledger, { type: "invoice", id: invoiceId });
  await pressControl("Collect up to: Installment 2 · 10 Mar 2026");
  await chooseOption(/Installment 4/);
  expect(screen.queryByText("Paper receipt")).not.toBeOnTheScreen();
  await pressControl("Save 440.00 USD");

  await findSavedReceipts(ledger);
  const [receipt] = await listReceipts(ledger);
  expect(await readRecord(ledger.db, "receipt", receipt?.id ?? "")).toMatchObject({
    repId,
    payments: [{ amount: "440", installmentIndex: 3 }],
  });
});
