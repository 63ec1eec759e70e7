import type { shell as source } from "../en/shell";
import type { Translation } from "../translation";

export const shell: Translation<typeof source> = {
  tabs: {
    home: "الرئيسية",
    customers: "العملاء",
    invoices: "الفواتير",
    reports: "التقارير",
    more: "المزيد",
    collections: "التحصيلات",
    payments: "دفعاتي",
    news: "الأخبار",
    settings: "الإعدادات",
  },
  sidebar: "الأقسام",
  crash: { title: "حدث خطأ", message: "كل ما حفظته ما زال على هذا الجهاز." },
  startFailure: {
    title: "تعذّر فتح سجلاتك",
    message: "لم يُحذف شيء. تأكد من وجود مساحة فارغة على الجهاز ثم حاول مرة أخرى.",
  },
  openElsewhere: {
    title: "وافي مفتوح في علامة تبويب أخرى",
    message: "حفاظاً على سجلاتك، يعمل وافي في علامة تبويب واحدة فقط.",
    action: "استخدام وافي هنا",
  },
};
