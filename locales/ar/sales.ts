import type { sales as source } from "../en/sales";
import type { Translation } from "../translation";

export const sales: Translation<typeof source> = {
  title: "بيع جديد",
  step: { terms: "الخطوة 1 من 2 · الشروط", schedule: "الخطوة 2 من 2 · جدول الأقساط" },
  submit: { terms: "معاينة الأقساط", schedule: "حفظ البيع" },
  saved: "حُفظت الفاتورة {{number}}",
  itemPlaceholder: "ما الذي تبيعه؟",
  interest: "نسبة الربح",
  monthCount: "عدد الأشهر",
  monthlyAmount: "القسط الشهري",
  firstDueDate: "موعد أول قسط",
  downPaymentMethod: "طريقة الدفعة الأولى",
  mode: { label: "طريقة التقسيط", months: "حسب عدد الأشهر", monthly: "حسب القسط الشهري" },
  addCost: "إضافة تكلفة أو مشتريات أو ملاحظات",
  costHint: "ما دفعته ثمناً للسلعة. لا يراه غيرك.",
  summary: {
    empty: "أدخل السعر وعدد الأشهر أو القسط الشهري لترى خطة التقسيط.",
    total: "الإجمالي {{amount}}",
    ends: "ينتهي {{date}}",
    last: "القسط الأخير {{amount}}",
  },
  buyer: {
    choose: "اختر العميل",
    chooseHint: "ابحث أو أضف عميلاً جديداً",
    required: "اختر العميل الذي يشتري.",
    blockedTitle: "العميل {{name}} محظور",
    blockedMessage: "لا يمكن البيع لعميل محظور. يبقى تسجيل دفعاته ممكناً.",
    open: "فتح صفحة العميل",
  },
  record: {
    owes: "عليه {{amount}}",
    noDebt: "لا ديون عليه",
    onTime: "{{onTime}} من {{total}} في موعدها",
    worstDelay: "أطول تأخير: {{days}}",
    writeOff: "لديه دين مشطوب",
  },
  existing: {
    label: "عقد قائم",
    hint: "بِيع قبل استخدام وافي. لا يُحتسب في المبيعات أو النقد أو الربح.",
    paid: "المدفوع سابقاً",
    mode: { count: "بعدد الأقساط", amount: "بالمبلغ" },
    paidCount: "عدد الأقساط المدفوعة",
    paidAmount: "المبلغ المدفوع",
    paidHint: "دون احتساب الدفعة الأولى.",
  },
  capital: {
    title: "هذا البيع يتجاوز الحد",
    message: "المبلغ المقسّط {{amount}}.",
    invoice_limit: {
      title: "حد الفاتورة الواحدة",
      message: "الحد {{limit}}، وهذا البيع يزيد عليه بمقدار {{excess}}.",
    },
    remaining_capital: {
      title: "رأس المال المتبقي",
      message: "المتبقي من رأس المال {{limit}}، وهذا البيع يزيد عليه بمقدار {{excess}}.",
    },
    no_capital: {
      title: "رأس مالك 0",
      message: "حدّد رأس مالك بهذه العملة، ولن يظهر التنبيه إلا عندما لا يكفي.",
    },
    set: "تحديد رأس المال",
    confirm: "حفظ على أي حال",
    cancel: "رجوع",
  },
  calculator: {
    title: "الحاسبة",
    subtitle: "جرّب الشروط دون حفظ أي شيء",
    startSale: "فتح كبيع جديد",
  },
};
