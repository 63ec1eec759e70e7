import type { cashBook as source } from "../en/cash-book";
import type { Translation } from "../translation";

export const cashBook: Translation<typeof source> = {
  subtitle: "المصاريف والإيرادات والصندوق",
  drawer: {
    title: "في الصندوق",
    hint: "النقد الذي يجب أن تجده الآن",
    negative: "أقل من صفر؟ اجرد الصندوق لضبط رصيده.",
    opening: "رصيد الصباح",
    cashIn: "المقبوض اليوم",
    cashOut: "المدفوع اليوم",
    adjustments: "تسويات اليوم",
  },
  actions: {
    expense: "مصروف",
    income: "إيراد",
    cash_adjustment_in: "تسوية",
    count: "جرد",
  },
  filters: {
    all: "الكل",
    expense: "المصاريف",
    income: "الإيرادات",
    adjustment: "التسويات",
  },
  previousMonth: "الشهر السابق",
  nextMonth: "الشهر التالي",
  count: {
    title: "جرد الصندوق",
    label: "النقد الذي عددته",
    expected: "المفترض وجوده",
    difference: "الفرق",
    short: "عجز",
    extra: "زيادة",
    save: "تسجيل الفرق",
    matches: "الصندوق مطابق",
    note: "فرق جرد",
  },
  empty: {
    title: "لا حركات في هذا الشهر",
    message: "سجّل الإيجار والفواتير والبيع النقدي ليصحّ ربحك ورصيد صندوقك.",
  },
};
