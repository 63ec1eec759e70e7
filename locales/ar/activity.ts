import type { activity as source } from "../en/activity";
import type { Translation } from "../translation";

export const activity: Translation<typeof source> = {
  title: "سجل النشاط",
  subtitle: "من فعل ماذا ومتى",
  filter: "نوع النشاط",
  filters: {
    recorded: "تسجيل",
    voided: "إبطال",
    deleted: "حذف",
    cancelled: "إلغاء",
    rescheduled: "إعادة جدولة",
  },
  actions: {
    recorded: "تسجيل {{subject}}",
    voided: "إبطال {{subject}}",
    deleted: "حذف {{subject}}",
    cancelled: "إلغاء {{subject}}",
    rescheduled: "إعادة جدولة {{subject}}",
  },
  subjects: {
    invoice: "فاتورة",
    customer: "عميل",
    debt: "دين",
    trust_receipt: "سند أمانة",
    opening_balance: "رصيد افتتاحي",
  },
  device: "الجهاز {{deviceCode}}",
  reason: "السبب: {{reason}}",
  emptyTitle: "لا نشاط بعد",
  emptyFilterTitle: "لا نشاط من هذا النوع",
  emptyMessage: "يظهر هنا كل بيع ودفعة وتصحيح مع اسم من قام به.",
};
