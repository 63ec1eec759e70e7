import type { customerSelection as source } from "../en/customer-selection";
import type { Translation } from "../translation";

export const customerSelection: Translation<typeof source> = {
  selectedCount_zero: "لم يُحدَّد أحد",
  selectedCount_one: "عميل واحد محدَّد",
  selectedCount_two: "عميلان محدَّدان",
  selectedCount_few: "{{count}} عملاء محدَّدون",
  selectedCount_many: "{{count}} عميلاً محدَّداً",
  selectedCount_other: "{{count}} عميل محدَّد",
  selectAll: "تحديد الكل ({{total}})",
  clearAll: "إلغاء التحديد",
};
