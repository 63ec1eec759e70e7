import { scheduleCustomer } from "@/dev/demo/sales";
import { seedDemoShops, seedShop } from "@/dev/demo/seed";
import { TEST_LOGINS, type TestLogin } from "@/dev/demo/test-logins";
import type { Timeline } from "@/dev/demo/timeline";
import { createRepresentative } from "@/lib/db/representatives";
import { getValueOrThrow } from "@/lib/ledger";

const LONG_ENGLISH_NAME = "Abdulrahman Mohammad Abdulkareem Al-Khawaldeh Al-Bani Hassan";
const LONG_SHOP_NAME = "Al-Khawaldeh Brothers Home Appliances and Furniture Showroom";
const LONG_ARABIC_NAME = "عبد الرحمن محمد عبد الكريم عبد اللطيف الخوالدة بني حسن الزعبي";

/** Both a representative and a customer, so that signing in offers a choice of accounts. */
export const SHARED_PHONE = "+962790000412";

export const LOGINS = {
  merchant: TEST_LOGINS.merchant,
  rep: TEST_LOGINS.rep,
  customer: TEST_LOGINS.customer,
  /** The merchant again, on a device that has to download the ledger and has no cached query. */
  faults: TEST_LOGINS.merchant,
  /** A shop with 60-character names and nine-digit amounts. */
  longText: {
    role: "merchant",
    name: LONG_ENGLISH_NAME,
    shopName: LONG_SHOP_NAME,
    phone: "+962790000411",
  },
  emptyShop: {
    role: "merchant",
    name: "Rami Odeh",
    shopName: "Odeh Mobile",
    phone: "+962790000501",
  },
  /** A representative of `longText`, with nothing to collect. */
  idleRep: { role: "rep", name: "Basem Nimer", shopName: LONG_SHOP_NAME, phone: "+962790000413" },
} as const satisfies Record<string, TestLogin>;

/** `none` is signed out. */
export type LoginName = keyof typeof LOGINS | "none";

async function populateLongTextShop(timeline: Timeline): Promise<void> {
  const repIds: string[] = [];
  for (const { name, phone } of [{ name: LONG_ARABIC_NAME, phone: SHARED_PHONE }, LOGINS.idleRep]) {
    repIds.push(getValueOrThrow(await createRepresentative(timeline.ledger, { name, phone })).id);
  }
  const terms = { price: 987_654_321.125, months: 3, paid: 1, lastPaidDaysAgo: 0, hasNoCost: true };
  const item = "Samsung side-by-side refrigerator with ice maker, 845 litres";
  const customers = [
    { name: LONG_ENGLISH_NAME, phone: SHARED_PHONE, sales: [{ ...terms, item, dueIn: -5 }] },
    {
      name: LONG_ARABIC_NAME,
      rep: 0,
      debt: { amount: 123_456_789.125, note: item, dueIn: -3 },
      sales: [{ ...terms, item, price: 876_543_210.25, currency: "USD" as const, dueIn: 0 }],
    },
    {
      name: "Huda Salem",
      rep: 1,
      sales: [{ item: "Oven", price: 300, months: 6, paid: 1, dueIn: 12 }],
    },
  ];
  for (const customer of customers) scheduleCustomer(timeline, customer, repIds);
  await timeline.run();
}

export async function seedScreenshotShops(serverUrl: string): Promise<void> {
  await seedDemoShops(serverUrl);
  await seedShop(serverUrl, LOGINS.longText, populateLongTextShop);
  await seedShop(serverUrl, LOGINS.emptyShop, (timeline) => timeline.run());
}
