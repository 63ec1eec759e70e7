import type { customerApp as source } from "../en/customer-app";
import type { Translation } from "../translation";

export const customerApp: Translation<typeof source> = {
  nextDue: {
    upcoming: "القسط القادم",
    today: "مستحق اليوم",
    overdue: "مستحق الآن",
    installment: "القسط {{number}} من {{total}}",
    debt: "دين",
    dueCount_zero: "لا دفعات",
    dueCount_one: "دفعة واحدة",
    dueCount_two: "دفعتان",
    dueCount_few: "{{count}} دفعات",
    dueCount_many: "{{count}} دفعة",
    dueCount_other: "{{count}} دفعة",
  },
  balance: "الرصيد المتبقي",
  paidUp: {
    title: "لا شيء مستحق عليك",
    message: "ستظهر هنا مشترياتك الجديدة وأقساطها.",
  },
  blocked: {
    title: "الشراء الجديد موقوف",
    message: "أوقف المحل البيع الجديد على حسابك. ما زال بإمكانك سداد ما عليك.",
  },
  callShop: "الاتصال بالمحل",
  invoices: "فواتيري",
  clearance: "براءة الذمة",
  clearanceFor: "تنزيل براءة الذمة عن {{item}}",
  news: "أخبار المحل",
  payments: {
    title: "دفعاتي",
    statement: "كشف حساب",
    downPayment: "الدفعة الأولى",
    cancelled: "البيع ملغى",
    empty: {
      title: "لا دفعات بعد",
      message: "تظهر هنا كل دفعة يسجّلها المحل مع سندها.",
    },
  },
};
