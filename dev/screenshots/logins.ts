import { scheduleCustomer } from "@/dev/demo/sales";
import { seedDemoShops, seedShop } from "@/dev/demo/seed";
import { TEST_LOGINS, type TestLogin } from "@/dev/demo/test-logins";
import type { Timeline } from "@/dev/demo/timeline";
import { createRepresentative } from "@/lib/db/representatives";
import { getValueOrThrow } from "@/lib/ledger";

const LONG_ENGLISH_NAME = "Abdulrahman Mohammad Abdulkareem Al-Khawaldeh Al-Bani Hassan";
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
    shopName: "Al-Khawaldeh Brothers Home Appliances and Furniture Showroom",
    phone: "+962790000411",
  },
  emptyShop: {
    role: "merchant",
    name: "Rami Odeh",
    shopName: "Odeh Mobile",
    phone: "+962790000501",
  },
} as const satisfies Record<string, TestLogin>;

/** `none` is signed out. */
export type LoginName = keyof typeof LOGINS | "none";

async function populateLongTextShop(timeline: Timeline): Promise<void> {
  const representative = { name: LONG_ARABIC_NAME, phone: SHARED_PHONE };
  const { id: repId } = getValueOrThrow(
    await createRepresentative(timeline.ledger, representative),
  );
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
  ];
  for (const customer of customers) scheduleCustomer(timeline, customer, [repId]);
  await timeline.run();
}

export async function seedScreenshotShops(serverUrl: string): Promise<void> {
  await seedDemoShops(serverUrl);
  await seedShop(serverUrl, LOGINS.longText, populateLongTextShop);
  await seedShop(serverUrl, LOGINS.emptyShop, (timeline) => timeline.run());
}
