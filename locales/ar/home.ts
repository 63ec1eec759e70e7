import type { home as source } from "../en/home";
import type { Translation } from "../translation";

export const home: Translation<typeof source> = {
  greeting: {
    short: "أهلاً {{name}}",
    morning: "صباح الخير يا {{name}}",
    afternoon: "مساء الخير يا {{name}}",
    evening: "مساء الخير يا {{name}}",
  },
  hideAmounts: "إخفاء المبالغ",
  showAmounts: "إظهار المبالغ",
  switchAccount: "تبديل الحساب",
  dueToday: "مستحق اليوم",
  overdue: "متأخر",
  collectedToday: "تحصيل اليوم",
  capitalUsed: "رأس المال المستخدم",
  newSale: "بيع جديد",
  payment: "دفعة",
  seeAll: "عرض الكل ({{total}})",
  sections: "الأقسام",
  firstSale: {
    title: "سجّل أول عملية بيع",
    message: "ينشئ وافي جدول الأقساط ويعرض لك هنا من عليه الدفع كل يوم.",
    action: "ابدأ البيع",
  },
};
