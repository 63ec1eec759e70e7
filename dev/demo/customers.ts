import type { CustomerInput } from "@/lib/db/customers";
import type { Currency } from "@/lib/ledger";

import { TEST_LOGINS } from "./test-logins";

export interface DemoSale {
  item: string;
  currency?: Currency;
  price: number;
  down?: number;
  interest?: number;
  months: number;
  /** The number of installments paid. */
  paid: number;
  /** Days from today to the first unpaid installment; negative when it is overdue. */
  dueIn: number;
  /** Paid with the last paid installment, towards the next. */
  extra?: number;
  /** Days from each due date to its payment. */
  delay?: number;
  /** Replaces the date of the last payment. */
  lastPaidDaysAgo?: number;
  /** Dates a sale with no payment, which is otherwise a month before its first due date. */
  soldDaysAgo?: number;
  isExistingContract?: boolean;
  hasNoCost?: boolean;
  ending?: "clearance" | "discount" | "write_off" | "cancellation" | "postponement" | "void";
}

export interface DemoCustomer extends Omit<CustomerInput, "repId"> {
  /** An index into the shop's representatives. */
  rep?: number;
  isBlocked?: boolean;
  sales: DemoSale[];
  contact?: { daysAgo: number; text: string; promiseInDays?: number };
  debt?: { amount: number; note: string; dueIn: number };
}

export const REVIEW_SALE_ITEM = "Water heater";

// prettier-ignore
export const APPLIANCE_CUSTOMERS: DemoCustomer[] = [
  {
    name: TEST_LOGINS.customer.name, phone: TEST_LOGINS.customer.phone, rep: 0,
    guarantorName: "Nabil K.", guarantorPhone: "0780000164", address: "Jabal Al-Hussein, Amman",
    notes: "Salary arrives on the 25th. Prefers a WhatsApp message to a call.",
    debt: { amount: 25, note: "Wall bracket and fitting", dueIn: 20 },
    sales: [
      { item: "Samsung fridge", currency: "USD", price: 1200, down: 200, interest: 10, months: 10, paid: 1, dueIn: -5, extra: 40 },
      { item: "Washing machine", price: 500, down: 100, interest: 20, months: 12, paid: 6, dueIn: 10 },
      { item: "Television 50\"", price: 360, down: 60, interest: 10, months: 6, paid: 6, dueIn: -95, ending: "clearance" },
    ],
  },
  {
    name: "Lina Mansour", phone: "0790000118", rep: 0, guarantorName: "Fadi Mansour", guarantorPhone: "0770000165",
    contact: { daysAgo: 4, text: "Called. She will pay both installments when her salary arrives.", promiseInDays: 0 },
    sales: [{ item: "Gas cooker", price: 725, down: 100, interest: 20, months: 12, paid: 6, dueIn: -41, delay: 6 }],
  },
  {
    name: "Khaled Nasser", phone: "0790000119", isBlocked: true, guarantorName: "Majed Nasser", guarantorPhone: "0780000166",
    contact: { daysAgo: 9, text: "No answer twice. Spoke to the guarantor.", promiseInDays: 6 },
    sales: [{ item: "Air conditioner 2 ton", price: 750, down: 150, interest: 20, months: 12, paid: 4, dueIn: -96, delay: 12 }],
  },
  { name: "Yousef Awad", phone: "0790000120", rep: 0, sales: [{ item: "Microwave", price: 100, months: 3, paid: 2, dueIn: 0 }] },
  { name: "Hala Saleh", phone: "0790000121", rep: 0, sales: [{ item: "Dishwasher and oven", price: 1075, down: 200, interest: 20, months: 12, paid: 5, dueIn: 0 }] },
  { name: "Rana Qasem", phone: "0790000142", sales: [{ item: "Vacuum cleaner", price: 180, down: 30, interest: 8, months: 4, paid: 4, dueIn: 18, ending: "clearance" }] },
  {
    name: "Tariq Darwish", phone: "0790000123", rep: 0,
    sales: [
      { item: "Kitchen set", price: 1700, down: 200, interest: 10, months: 15, paid: 3, dueIn: 15 },
      { item: REVIEW_SALE_ITEM, price: 330, months: 3, paid: 2, dueIn: 0 },
    ],
  },
  { name: "Dana Khoury", phone: "0790000124", sales: [{ item: "MacBook Air", currency: "USD", price: 1250, down: 250, interest: 10, months: 10, paid: 4, dueIn: 0 }] },
  { name: "Faris Tamimi", phone: "0780000125", sales: [{ item: "iPhone 16", currency: "USD", price: 1100, down: 200, interest: 0, months: 6, paid: 3, dueIn: 28, lastPaidDaysAgo: 0 }] },
  { name: "Maya Barakat", phone: "0770000126", sales: [{ item: "Tumble dryer", price: 420, down: 70, interest: 12, months: 8, paid: 5, dueIn: 14, ending: "discount" }] },
  { name: "Zaid Hamdan", phone: "0790000127", rep: 1, sales: [{ item: "PlayStation 5", currency: "USD", price: 620, down: 120, interest: 8, months: 6, paid: 2, dueIn: -17, delay: 3 }] },
  { name: "Nour Abbadi", phone: "0790000128", sales: [{ item: "LG fridge", price: 890, down: 120, interest: 15, months: 12, paid: 0, dueIn: 30, soldDaysAgo: 0 }] },
  { name: "محمد الزعبي", phone: "0790000129", rep: 1, address: "طبربور، عمّان", guarantorName: "علي الزعبي", guarantorPhone: "0780000167",
    debt: { amount: 45, note: "صيانة غسالة", dueIn: -8 },
    sales: [{ item: "ثلاجة هايسنس 18 قدم", price: 640, down: 90, interest: 15, months: 12, paid: 7, dueIn: 29, lastPaidDaysAgo: 0 }] },
  { name: "أم خالد الحوراني", phone: "0770000130", rep: 1, sales: [{ item: "فرن غاز يونيفرسال", price: 310, down: 40, interest: 10, months: 9, paid: 3, dueIn: 0 }] },
  { name: "إبراهيم المجالي", phone: "0790000131", rep: 0, sales: [{ item: "مكيف جري طن ونصف", price: 560, down: 60, interest: 20, months: 10, paid: 6, dueIn: 27, lastPaidDaysAgo: 0 }] },
  { name: "فاطمة العبادي", phone: "0780000132", sales: [{ item: "غسالة بيكو 8 كغم", price: 390, down: 50, interest: 12, months: 10, paid: 2, dueIn: 30, lastPaidDaysAgo: 0 }] },
  { name: "عبد الرحمن أبو غزالة", phone: "0790000133", rep: 1,
    contact: { daysAgo: 2, text: "طلب مهلة حتى نهاية الأسبوع.", promiseInDays: 3 },
    sales: [{ item: "شاشة سامسونج 65 بوصة", price: 780, down: 80, interest: 18, months: 14, paid: 5, dueIn: -66, delay: 8 }] },
  { name: "آية الشوابكة", phone: "0770000134", sales: [{ item: "لابتوب لينوفو", price: 520, down: 100, interest: 10, months: 6, paid: 1, dueIn: 2 }] },
  { name: "مصطفى الرفاعي", phone: "0790000135", rep: 1, sales: [{ item: "فريزر أفقي", price: 345, down: 45, interest: 10, months: 10, paid: 4, dueIn: -12, ending: "postponement" }] },
  { name: "سلمى النعيمات", phone: "0780000136", rep: 0, sales: [{ item: "جلاية بوش", price: 610, down: 110, interest: 14, months: 12, paid: 8, dueIn: 26, lastPaidDaysAgo: 2 }] },
  { name: "حمزة الخطيب", phone: "0790000137", sales: [{ item: "سخان شمسي", price: 850, down: 80, interest: 15, months: 18, paid: 0, dueIn: 30, soldDaysAgo: 0 }] },
  { name: "ليث العدوان", phone: "0770000138", isBlocked: true, notes: "غادر البلاد ولم يترك عنواناً.",
    sales: [{ item: "هاتف شاومي", price: 210, down: 30, interest: 10, months: 6, paid: 4, dueIn: -170, delay: 15, ending: "write_off" }] },
  { name: "رزان الطراونة", phone: "0790000139", sales: [{ item: "مكنسة دايسون", price: 380, down: 80, interest: 10, months: 6, paid: 1, dueIn: -20, ending: "cancellation" }] },
  { name: "أبو سامر الكردي", phone: "0780000140", rep: 1, notes: "عقد قديم من الدفتر.",
    sales: [{ item: "طقم أجهزة مطبخ", price: 2100, down: 300, interest: 20, months: 24, paid: 17, dueIn: 4, isExistingContract: true }] },
  { name: "يزن البطاينة", phone: "0790000141", rep: 1, sales: [{ item: "مدفأة كهربائية وكولر ماء", price: 240, down: 40, interest: 8, months: 6, paid: 2, dueIn: 25, lastPaidDaysAgo: 3, ending: "void" }] },
  { name: "هبة السعودي", phone: "0770000143", sales: [{ item: "ثلاجة توشيبا", price: 690, down: 90, interest: 15, months: 12, paid: 9, dueIn: 24, lastPaidDaysAgo: 4 }] },
  { name: "عمر الدباس", phone: "0790000144", rep: 0, sales: [{ item: "شاشة TCL 55 بوصة", price: 330, down: 30, interest: 12, months: 8, paid: 3, dueIn: 24, lastPaidDaysAgo: 5, hasNoCost: true }] },
  { name: "نادية الحسن", phone: "0780000145", sales: [{ item: "غسالة ونشافة LG", price: 980, down: 180, interest: 15, months: 16, paid: 1, dueIn: 23, lastPaidDaysAgo: 6 }] },
  { name: "Basel Haddadin", phone: "0790000146", debt: { amount: 120, note: "Spare parts and installation", dueIn: 12 },
    sales: [{ item: "Coffee machine", price: 460, down: 60, interest: 10, months: 8, paid: 0, dueIn: 26, soldDaysAgo: 4 }] },
  { name: "جميلة عودة", sales: [] },
];

// prettier-ignore
export const FURNITURE_CUSTOMERS: DemoCustomer[] = [
  { name: "سهى القضاة", phone: "0790000211", sales: [{ item: "غرفة نوم زان", price: 1900, down: 400, interest: 12, months: 18, paid: 5, dueIn: 0 }] },
  { name: "معتز الشريدة", phone: "0790000212", sales: [{ item: "طقم كنب 7 مقاعد", price: 950, down: 150, interest: 10, months: 10, paid: 3, dueIn: -14 }] },
  { name: "رهف بني هاني", phone: "0790000213", sales: [{ item: "طاولة سفرة", price: 540, down: 90, interest: 10, months: 6, paid: 2, dueIn: 29, lastPaidDaysAgo: 0 }] },
  { name: "وائل عبيدات", phone: "0790000214", sales: [{ item: "مكتب وخزانة", price: 420, down: 60, interest: 5, months: 6, paid: 0, dueIn: 21 }] },
];
