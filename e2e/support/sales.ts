import type { Page } from "@playwright/test";

import { addMonths } from "@/lib/ledger";
import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";

import { getButton } from "./controls";
import { expect, type Shop } from "./fixtures";

/** Syncs a sale of today to Sami K.: ten installments of 110 USD, none of them due yet. */
export async function seedInvoice(
  shop: Shop,
  { paidAmount = 0 } = {},
): Promise<{ customerId: string; invoiceId: string; path: string }> {
  const saleDate = shop.ledger.getToday();
  const customerId = await addCustomer(shop.ledger);
  const firstDueDate = addMonths(saleDate, 1);
  const invoiceId = await addSale(shop.ledger, customerId, { saleDate, firstDueDate });
  if (paidAmount > 0) await addPayment(shop.ledger, invoiceId, paidAmount);
  await shop.sync();
  return { customerId, invoiceId, path: `/invoices/${invoiceId}` };
}

/** Waits until the server has accepted the receipt on the screen, then closes it. */
export async function closeAcceptedReceipt(page: Page): Promise<void> {
  await expect(page.getByText("Saved to your account")).toBeVisible();
  await getButton(page, "Close").click();
}
