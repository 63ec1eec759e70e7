import Decimal from "decimal.js";

import { createRepresentative } from "@/lib/db/representatives";
import { updateShop } from "@/lib/db/shop";
import { getValueOrThrow } from "@/lib/ledger";

import { recordEntry, scheduleBooks } from "./books";
import { APPLIANCE_CUSTOMERS, FURNITURE_CUSTOMERS } from "./customers";
import { scheduleCustomer, SHOP_AGE_DAYS } from "./sales";
import { TEST_LOGINS } from "./test-logins";
import type { Timeline } from "./timeline";

const REPRESENTATIVES = [TEST_LOGINS.rep, { name: "سامر الخوالدة", phone: "+962780000103" }];

export async function populateApplianceShop(timeline: Timeline): Promise<void> {
  const { ledger } = timeline;
  const repIds: string[] = [];
  timeline.schedule(timeline.getDate(SHOP_AGE_DAYS), async () => {
    const profile = {
      phone: TEST_LOGINS.merchant.phone,
      address: "Wasfi Al-Tal Street, Amman",
      footer: "Thank you for your trust",
      invoiceLimitJod: new Decimal(2_000),
      invoiceLimitUsd: new Decimal(1_500),
    };
    getValueOrThrow(await updateShop(ledger, profile));
    for (const representative of REPRESENTATIVES) {
      repIds.push(getValueOrThrow(await createRepresentative(ledger, representative)).id);
    }
  });
  await timeline.run();

  for (const customer of APPLIANCE_CUSTOMERS) scheduleCustomer(timeline, customer, repIds);
  scheduleBooks(timeline, SHOP_AGE_DAYS);
  await timeline.run();
}

export async function populateFurnitureShop(timeline: Timeline): Promise<void> {
  timeline.schedule(timeline.getDate(SHOP_AGE_DAYS), () =>
    recordEntry(timeline.ledger, "capital_deposit", 8_000, { isOpeningBalance: true }),
  );
  for (const customer of FURNITURE_CUSTOMERS) scheduleCustomer(timeline, customer, []);
  await timeline.run();
}
