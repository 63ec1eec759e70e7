import type { Page } from "@playwright/test";

import { updateCustomer } from "@/lib/db/customers";
import { getValueOrThrow } from "@/lib/ledger";
import { addRepresentative } from "@/testing/ledger-scenario";
import { createPhone, signIn } from "@/testing/sign-in";

import { getButton } from "./controls";
import { expect, type Shop } from "./fixtures";
import { seedInvoice } from "./sales";

type RoleSeed = Awaited<ReturnType<typeof seedInvoice>> & {
  repId: string;
  repPhone: string;
  customerPhone: string;
};

/** `seedInvoice`, with a phone for Sami K. and with Ahmad as his representative. */
export async function seedRoles(shop: Shop): Promise<RoleSeed> {
  const invoice = await seedInvoice(shop);
  const [repPhone, customerPhone] = [createPhone(), createPhone()];
  const repId = await addRepresentative(shop.ledger, "Ahmad", repPhone);
  const changes = { id: invoice.customerId, phone: customerPhone, repId };
  getValueOrThrow(await updateCustomer(shop.ledger, changes));
  await shop.sync();
  return { ...invoice, repId, repPhone, customerPhone };
}

export interface CustomerDevice {
  page: Page;
  /** Expects exactly one notification, in the inbox and as a push, for a payment in USD. */
  expectPaymentNotice(amount: string, remainingAmount: string): Promise<void>;
}

/** Opens the customer's Home, and waits until the device has registered for pushes. */
export async function openCustomerDevice(
  openOtherDevice: (phone: string) => Promise<Page>,
  { serverUrl, phone }: { serverUrl: string; phone: string },
): Promise<CustomerDevice> {
  const page = await openOtherDevice(phone);
  // The request may have finished already, so a response listener could miss it.
  await page.waitForFunction(() =>
    performance.getEntriesByType("resource").some(({ name }) => name.endsWith("/push-token")),
  );
  const { account } = await signIn(serverUrl, phone);

  async function listPushBodies(): Promise<string[]> {
    const response = await page.request.get(`${serverUrl}/dev/pushes`);
    const pushes: { accountId: string; body: string }[] = await response.json();
    return pushes.filter(({ accountId }) => accountId === account.id).map(({ body }) => body);
  }

  return {
    page,
    async expectPaymentNotice(amount, remainingAmount) {
      await getButton(page, "Notifications · 1 new").click();
      await expect(getButton(page, /Payment received/)).toContainText(
        `You paid ${amount} USD. Remaining: ${remainingAmount} USD.`,
      );
      await expect
        .poll(listPushBodies)
        .toEqual([`Payment of ${amount} USD received. Remaining: ${remainingAmount} USD.`]);
    },
  };
}
