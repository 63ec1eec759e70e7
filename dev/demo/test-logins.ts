export interface TestLogin {
  role: "merchant" | "rep" | "customer";
  name: string;
  shopName: string;
  /** E.164. */
  phone: string;
}

const DEMO_SHOP_NAME = "Al-Nour Appliances";

/** The accounts that the demo seed creates. */
export const TEST_LOGINS = {
  merchant: {
    role: "merchant",
    name: "Omar Haddad",
    shopName: DEMO_SHOP_NAME,
    phone: "+962790000101",
  },
  secondMerchant: {
    role: "merchant",
    name: "هدى العمري",
    shopName: "مفروشات الياسمين",
    phone: "+962790000201",
  },
  rep: { role: "rep", name: "Ahmad Zaid", shopName: DEMO_SHOP_NAME, phone: "+962790000102" },
  customer: { role: "customer", name: "Sami K.", shopName: DEMO_SHOP_NAME, phone: "+962790000117" },
} as const satisfies Record<string, TestLogin>;
