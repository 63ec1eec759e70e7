import { screen } from "@testing-library/react-native";

import { addCustomer, addSale } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

it("empties once the overdue installment is collected", async () => {
  const ledger = await createTestLedger();
  await addSale(ledger, await addCustomer(ledger));
  const params = { bucket: "days31To60", currency: "USD" } as const;
  await renderScreen("OverdueCustomers", { ledger, params });

  await pressControl(/^Collect/);
  await pressControl("Save 110.00 USD");

  await screen.findByText("Payment recorded");
  await pressControl("Close");

  await screen.findByText("Nobody is in this group");
  expect(screen.queryByText("1 customer")).toBeNull();
});
