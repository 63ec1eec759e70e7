import { utils, write } from "@e965/xlsx";

import type { FileContent } from "@/lib/services/files";

import { FIELD_HEADERS, IMPORT_FIELDS, type ImportField } from "./fields";

export const XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const TEMPLATE_FIELDS = IMPORT_FIELDS.slice(0, IMPORT_FIELDS.indexOf("notes") + 1);
const COLUMN_CHARACTER_COUNT = 18;

const TEMPLATE_TEXTS = {
  en: {
    sheetName: "Contracts",
    customerName: "Example customer",
    item: "Refrigerator",
    currency: "JOD",
    notes: "Replace this example row. “Paid so far” leaves out the down payment.",
  },
  ar: {
    sheetName: "العقود",
    customerName: "عميل للتوضيح",
    item: "ثلاجة",
    currency: "دينار",
    notes: "استبدل هذا المثال ببياناتك. «المدفوع» لا يشمل الدفعة الأولى.",
  },
};

/** The example has no phone, since an imported phone can sign in to its customer's account. */
export function buildImportTemplate(language: "ar" | "en"): FileContent {
  const { sheetName, ...texts } = TEMPLATE_TEXTS[language];
  const example: Partial<Record<ImportField, string | number>> = {
    ...texts,
    price: 600,
    downPayment: 100,
    interestPercent: 20,
    monthCount: 12,
    saleDate: "2025-01-15",
    firstDueDate: "2025-02-15",
    paidAmount: 150,
  };
  const isArabic = language === "ar";
  const sheet = utils.aoa_to_sheet([
    TEMPLATE_FIELDS.map((field) => FIELD_HEADERS[field][isArabic ? 1 : 0]),
    TEMPLATE_FIELDS.map((field) => example[field]),
  ]);
  sheet["!cols"] = TEMPLATE_FIELDS.map(() => ({ wch: COLUMN_CHARACTER_COUNT }));
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, sheetName);
  workbook.Workbook = { Views: [{ RTL: isArabic }] };
  const buffer: ArrayBuffer = write(workbook, { type: "array", bookType: "xlsx" });
  return {
    name: `wafi-import-${language}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
    bytes: new Uint8Array(buffer),
  };
}
