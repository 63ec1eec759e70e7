import { normalizeSearchText } from "@/lib/ledger";

/** Each field's English and Arabic template header, followed by other headers that shops use. */
// prettier-ignore
export const FIELD_HEADERS = {
  customerName: ["Customer", "اسم العميل", "customer name", "name", "full name", "client", "client name", "buyer", "العميل", "الاسم", "الزبون", "اسم الزبون", "المشتري", "اسم المشتري"],
  phone: ["Phone", "الهاتف", "phone number", "phone no", "mobile", "mobile number", "tel", "telephone", "customer phone", "رقم الهاتف", "هاتف العميل", "الجوال", "رقم الجوال", "الموبايل", "رقم الموبايل", "التلفون", "رقم التلفون"],
  item: ["Item", "الصنف", "item name", "product", "goods", "description", "اسم الصنف", "السلعة", "المنتج", "البضاعة", "البيان", "المادة"],
  currency: ["Currency", "العملة", "نوع العملة"],
  price: ["Price", "السعر", "cash price", "sale price", "item price", "سعر البيع", "سعر الصنف", "سعر الكاش", "السعر النقدي", "الثمن"],
  downPayment: ["Down payment", "الدفعة الأولى", "deposit", "advance", "المقدم", "الدفعة المقدمة", "العربون"],
  interestPercent: ["Interest %", "نسبة الربح", "interest", "interest rate", "profit %", "markup", "markup %", "الربح %", "الفائدة", "نسبة الفائدة", "النسبة", "نسبة المرابحة"],
  monthCount: ["Months", "عدد الأشهر", "month count", "number of months", "installments", "number of installments", "الأشهر", "عدد الشهور", "عدد الأقساط", "المدة"],
  saleDate: ["Sale date", "تاريخ البيع", "date", "date of sale", "contract date", "purchase date", "التاريخ", "تاريخ العقد", "تاريخ الشراء"],
  firstDueDate: ["First due date", "تاريخ أول قسط", "first due", "first installment date", "first payment date", "تاريخ القسط الأول", "تاريخ أول استحقاق"],
  paidAmount: ["Paid so far", "المدفوع", "paid", "amount paid", "paid amount", "total paid", "المبلغ المدفوع", "المدفوع حتى الآن", "المسدد", "المبلغ المسدد", "الواصل"],
  monthlyAmount: ["Monthly payment", "القسط الشهري", "monthly amount", "monthly installment", "installment", "installment amount", "القسط", "قيمة القسط", "الدفعة الشهرية"],
  cost: ["Cost", "التكلفة", "cost price", "الكلفة", "سعر التكلفة", "سعر الشراء"],
  guarantorName: ["Guarantor", "الكفيل", "guarantor name", "اسم الكفيل", "الضامن"],
  guarantorPhone: ["Guarantor phone", "هاتف الكفيل", "guarantor mobile", "رقم الكفيل", "رقم هاتف الكفيل", "جوال الكفيل"],
  representativeName: ["Representative", "المندوب", "rep", "collector", "اسم المندوب", "المحصل"],
  contractNumber: ["Contract number", "رقم العقد", "contract no", "contract", "paper contract number", "رقم العقد الورقي"],
  notes: ["Notes", "ملاحظات", "note", "comments", "remarks", "ملاحظة"],
  paidInstallmentCount: ["Installments paid", "عدد الأقساط المدفوعة", "paid installments", "months paid", "عدد الأقساط المسددة"],
  remainingAmount: ["Remaining", "المتبقي", "balance", "remaining amount", "remaining balance", "الباقي", "المبلغ المتبقي", "الرصيد"],
  address: ["Address", "العنوان", "مكان السكن"],
  nationalId: ["National ID", "الرقم الوطني", "national number", "رقم الهوية"],
} as const;

export type ImportField = keyof typeof FIELD_HEADERS;

export const IMPORT_FIELDS = Object.keys(FIELD_HEADERS) as ImportField[];

export const AMOUNT_FIELDS: readonly ImportField[] = [
  "price",
  "downPayment",
  "monthlyAmount",
  "paidAmount",
  "remainingAmount",
  "cost",
];

export const DATE_FIELDS: readonly ImportField[] = ["saleDate", "firstDueDate"];

/** A row with none of these holds a customer alone. */
export const CONTRACT_FIELDS: readonly ImportField[] = [
  "item",
  ...AMOUNT_FIELDS,
  ...DATE_FIELDS,
  "monthCount",
  "paidInstallmentCount",
  "contractNumber",
];

/** Drops a parenthesized remark, the Arabic article, spaces and punctuation. */
export function normalizeLabel(text: string): string {
  return normalizeSearchText(text.slice(0, 100))
    .replace(/\(.*?\)|\[.*?\]/g, "")
    .replace(/[%٪]/g, "percent")
    .replace(/(^|[\s_])ال/g, "")
    .replace(/[^a-z0-9\u0621-\u064a]/g, "");
}

const FIELDS_BY_LABEL = new Map(
  IMPORT_FIELDS.flatMap((field) =>
    FIELD_HEADERS[field].map((header) => [normalizeLabel(header), field] as const),
  ),
);

export function findFieldByHeader(header: string): ImportField | undefined {
  const label = normalizeLabel(header);
  // The sign matters only where it tells a percentage (`Profit %`) from an amount (`Profit`).
  const field = FIELDS_BY_LABEL.get(label.replace("percent", ""));
  return FIELDS_BY_LABEL.get(label) ?? (field === "interestPercent" ? field : undefined);
}
