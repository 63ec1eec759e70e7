import type { sections as source } from "../en/sections";
import type { Translation } from "../translation";

export const sections: Translation<typeof source> = {
  title: "المزيد",
  subtitle: "الأقسام والإعدادات",
  groups: {
    money: "المال",
    people: "الأشخاص",
    tools: "الأدوات",
    shop: "المحل",
  },
  names: {
    treasury: "الخزينة",
    debts: "الديون",
    suppliers: "الموردون",
    trustReceipts: "سندات الأمانة",
    shareholders: "المساهمون",
    cashBook: "دفتر الصندوق",
    toCollect: "للتحصيل",
    representatives: "المندوبون",
    news: "الأخبار",
    customerApp: "تطبيق العملاء",
    notifications: "الإشعارات",
    calculator: "الحاسبة",
    assistant: "المساعد",
    import: "الاستيراد",
    activity: "سجل النشاط",
    sync: "المزامنة",
    printer: "الطابعة",
    settings: "الإعدادات",
  },
};
