import type { entries as source } from "../en/entries";
import type { Translation } from "../translation";

export const entries: Translation<typeof source> = {
  kinds: {
    capital_deposit: { name: "إيداع", action: "إضافة رأس مال", example: "من المدخرات" },
    capital_withdrawal: {
      name: "سحب",
      action: "سحب من رأس المال",
      example: "مصاريف البيت",
    },
    supplier_purchase: { name: "مشتريات", action: "تسجيل مشتريات", example: "أربع ثلاجات" },
    supplier_payment: { name: "دفعة", action: "دفع للمورد", example: "شيك 1042" },
    shareholder_contribution: { name: "مساهمة", action: "إضافة مساهمة", example: "لبضاعة جديدة" },
    shareholder_withdrawal: { name: "سحب", action: "تسجيل سحب", example: "أرباح السنة الماضية" },
    profit_distribution: { name: "حصة أرباح", action: "توزيع الأرباح", example: "" },
    expense: { name: "مصروف", action: "إضافة مصروف", example: "إيجار، كهرباء، وقود" },
    income: { name: "إيراد", action: "إضافة إيراد", example: "بيع نقدي، صيانة" },
    cash_adjustment_in: { name: "إدخال نقد", action: "تسوية الصندوق", example: "نقد افتتاحي" },
    cash_adjustment_out: { name: "إخراج نقد", action: "تسوية الصندوق", example: "إيداع في البنك" },
    handover: { name: "تسليم نقد", action: "استلام النقد", example: "تحصيلات هذا الأسبوع" },
  },
  kind: "النوع",
  description: "البيان",
  quantity: "الكمية",
  unitPrice: "سعر الوحدة",
  period: "الفترة",
  dateRange: "من {{start}} إلى {{end}}",
  history: "الحركات",
  saveAmount: "حفظ {{amount}}",
  openingBalance: "رصيد افتتاحي",
  openingHint: "من قبل استخدام وافي. لا يتغير الصندوق.",
  openingSupplierHint: "ما كان عليك قبل استخدام وافي. لا يُحسب ضمن المشتريات.",
  balance: {
    capital: "رأس مالك",
    supplier: "المستحق عليك",
    shareholder: "الرصيد",
    cash: "في الصندوق",
    handover: "النقد بحوزته",
  },
  balanceAfter: "بعد الحفظ",
  runningBalance: "الرصيد {{amount}}",
  overdraft: {
    confirm: "حفظ على أي حال",
    capital: { title: "أكثر من رأس مالك", message: "سيصبح رأس مالك سالباً بمقدار {{excess}}." },
    supplier: {
      title: "أكثر من المستحق عليك",
      message: "سيصبح لك رصيد {{excess}} عند هذا المورد.",
    },
    shareholder: {
      title: "أكثر من الرصيد",
      message: "سيصبح رصيد هذا المساهم سالباً بمقدار {{excess}}.",
    },
    handover: {
      title: "أكثر من النقد بحوزته",
      message: "المبلغ يزيد {{excess}} على ما بحوزة المندوب.",
    },
  },
  missing: { title: "هذا السجل غير موجود", message: "ربما حُذف من جهاز آخر." },
  void: {
    action: "حذف الحركة",
    badge: "محذوف",
    message: "يبقى في السجل مشطوباً، ويخرج من كل المجاميع.",
    inUse: "هناك بيع يأخذ تكلفته من هذه المشتريات ({{numbers}})، فلا يمكن حذفها.",
  },
};
