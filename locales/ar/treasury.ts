import type { treasury as source } from "../en/treasury";
import type { Translation } from "../translation";

export const treasury: Translation<typeof source> = {
  subtitle: "رأس مالك وأين هو",
  capital: "رأس المال",
  invested: "المستثمر {{amount}}",
  remaining: "المتبقي {{amount}}",
  add: "إضافة",
  withdraw: "سحب",
  merchantCapital: "رأس مالك الخاص",
  shareholderCapital: "أرصدة المساهمين",
  overInvested: "مبيعاتك تحجز {{amount}} أكثر من رأس المال المسجّل.",
  use: {
    title: "كيف يُستخدم",
    invested: "مستثمر",
    onTime: "فواتير منتظمة",
    overdue: "فواتير متأخرة",
    available: "متاح لبيع جديد",
  },
  limit: {
    title: "حد الفاتورة",
    none: "بلا حد",
    hint: "البيع الذي يزيد مبلغه المقسّط على هذا الحد يطلب تأكيدك.",
  },
  history: "حركات رأس مالك",
  empty: {
    title: "لا رأس مال بهذه العملة بعد",
    message: "أضف المال الذي وضعته في المحل لينبّهك وافي قبل أن يتجاوزه أي بيع.",
  },
};
