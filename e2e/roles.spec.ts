import { addCustomer } from "@/testing/ledger-scenario";
import { createPhone } from "@/testing/sign-in";

import { fillFields, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { seedRoles } from "./support/roles";
import { closeAcceptedReceipt } from "./support/sales";

test("acceptance check 8: Representative scope", async ({
  page,
  shop,
  openApp,
  openOtherDevice,
}) => {
  const otherCustomerId = await addCustomer(shop.ledger, { name: "Hala Saleh" });
  const { repId, repPhone, customerPhone } = await seedRoles(shop);
  await openApp(shop.phone, `/representatives/${repId}`);
  const rep = await openOtherDevice(repPhone, `/customers/${otherCustomerId}`);
  await expect(rep.getByText("This customer is not here")).toBeVisible();
  await getButton(rep, "Back").click();
  const search = rep.getByRole("searchbox", { name: "Search my customers" });
  await search.fill("Hala");
  await expect(rep.getByRole("heading", { name: "No results" })).toBeVisible();
  await search.clear();

  await getButton(rep, "New collection").click();
  await getButton(rep.getByRole("dialog"), /Sami K\./).click();
  await expect(getButton(rep, /Installment 1/)).toBeVisible();
  await getButton(rep, "Save 110.00 USD").click();
  await closeAcceptedReceipt(rep);

  for (const device of [rep, page]) {
    await expect(device.getByTestId("collected-tile")).toContainText(/Collected · 1.*110\.00 USD/);
    await expect(device.getByTestId("cash-tile")).toContainText("110.00 USD");
  }
  const customer = await openOtherDevice(customerPhone, "/payments");
  await expect(getButton(customer, /Samsung fridge.*110\.00 USD/)).toBeVisible();

  await getButton(page, "Receive cash").click();
  await getButton(page, "Save 110.00 USD").click();
  await expect(rep.getByTestId("cash-tile")).toContainText("0.000 JOD0.00 USD");
});

test("news reaches the selected customer live, and no other", async ({
  page,
  shop,
  openApp,
  openOtherDevice,
}) => {
  const otherPhone = createPhone();
  await addCustomer(shop.ledger, { name: "Hala Saleh", phone: otherPhone });
  const recipient = await openOtherDevice((await seedRoles(shop)).customerPhone);
  await openApp(shop.phone, "/news");

  await getButton(page, "Write news").click();
  await fillFields(page, { Title: "Friday hours", Message: "From 2 to 8." });
  await page.getByRole("radio", { name: "Selected" }).click();
  await getButton(page, "Recipients: Choose customers").click();
  await page.getByRole("checkbox", { name: "Sami K." }).click();
  await getButton(page, "Done").click();
  await getButton(page, "Send").click();

  await getButton(recipient, "Notifications · 1 new").click();
  await getButton(recipient, /News from the shop/).click();
  await expect(recipient.getByRole("heading", { name: "Friday hours" })).toBeVisible();
  const other = await openOtherDevice(otherPhone, "/news");
  await expect(other.getByRole("heading", { name: "No news yet" })).toBeVisible();
});
