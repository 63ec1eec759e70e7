import { screen, waitFor } from "@testing-library/react-native";

import { listInvoices } from "@/lib/db/invoices";
import { listReceipts } from "@/lib/db/receipts";
import { addSale, toPlain } from "@/testing/ledger-scenario";
import { renderComponent } from "@/testing/render-screen";
import { createSaleScenario } from "@/testing/sale-scenario";
import { fillFields, pressControl } from "@/testing/user-actions";

import { CollectPayment } from "./collect-payment";

it("goes from the customer straight to their only invoice", async () => {
  const { ledger } = await createSaleScenario();
  const onClose = jest.fn();
  await renderComponent(<CollectPayment onClose={onClose} />, { ledger });
  await pressControl(/Sami K\./);

  expect(await screen.findByText("Sami K. · Samsung fridge")).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it("ends when the picker is closed with no choice", async () => {
  const onClose = jest.fn();
  await renderComponent(<CollectPayment onClose={onClose} />);
  await pressControl("Close");

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

it("spreads one amount over the customer's invoices on one receipt", async () => {
  const { ledger, customerId } = await createSaleScenario();
  await addSale(ledger, customerId, { item: "Washer", firstDueDate: "2026-02-20" });
  await renderComponent(<CollectPayment customerId={customerId} onClose={() => {}} />, { ledger });
  await pressControl(/Everything owed/);
  await fillFields({ Amount: "150" });
  expect(screen.getByTestId("allocation-preview")).toHaveTextContent(
    /Samsung fridge · A-0001110\.00Washer · A-000240\.00/,
  );
  await pressControl("Save 150.00 USD");

  await screen.findByText("Payment recorded", { includeHiddenElements: true });
  expect(await listReceipts(ledger)).toMatchObject([{ lineCount: 2 }]);
  expect(toPlain(await listInvoices(ledger))).toMatchObject([
    { item: "Washer", paidTotal: "40" },
    { item: "Samsung fridge", paidTotal: "110" },
  ]);
});
