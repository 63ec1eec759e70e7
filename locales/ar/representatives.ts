import type { representatives as source } from "../en/representatives";
import type { Translation } from "../translation";

export const representatives: Translation<typeof source> = {
  title: "المندوبون",
  subtitle: "يحصّلون من العملاء الذين تسندهم إليهم",
  add: "دعوة مندوب",
  customerCount_zero: "لا عملاء",
  customerCount_one: "عميل واحد",
  customerCount_two: "عميلان",
  customerCount_few: "{{count}} عملاء",
  customerCount_many: "{{count}} عميلاً",
  customerCount_other: "{{count}} عميل",
  totalCash: "النقد لدى المندوبين",
  notSignedIn: "لم يسجّل الدخول",
  removed: "أُزيل",
  empty: {
    title: "لا مندوبين بعد",
    message:
      "يحصّل المندوب من العملاء الذين تسندهم إليه، حتى دون اتصال، ولا يرى التكاليف ولا الأرباح.",
  },
  missing: {
    title: "هذا المندوب غير موجود",
  },
  form: {
    newTitle: "مندوب جديد",
    editTitle: "تعديل المندوب",
    save: "حفظ المندوب",
    saved: "تم حفظ المندوب",
    phoneHint: "يسجّل الدخول بهذا الرقم.",
    phoneChangeHint: "تغيير الرقم يُخرج الرقم القديم من الحساب.",
  },
  invitation: {
    notice: "لم يسجّل {{name}} الدخول بعد.",
    send: "إرسال الدعوة",
    text: "مرحباً {{name}}، تمت إضافتك مندوباً لدى {{shop}} في تطبيق وافي. افتح التطبيق وسجّل الدخول بالرقم {{phone}} لترى عملاءك وتسجّل التحصيلات.",
  },
  assign: {
    action: "العملاء المسندون",
    save: "حفظ الإسناد",
    saved: "تم حفظ الإسناد",
    field: "المندوب",
    none: "دون مندوب",
  },
  remove: {
    action: "إزالة المندوب",
    title: "إزالة {{name}}؟",
    message:
      "سيُسجَّل خروجه ويصبح عملاؤه دون مندوب. تبقى سنداته، وتصلك الدفعات التي لم تُزامَن بعد لتراجعها.",
    cashWarning: "ما زال بحوزته {{amount}}. يمكنك تسجيل استلامها لاحقاً.",
    confirm: "إزالة",
    done: "تمت إزالة المندوب",
    notice: "أُزيل هذا المندوب ولم يعد بإمكانه تسجيل الدخول.",
  },
  collected: "التحصيل",
  cashWithMe: "النقد معي",
  cashHeld: "النقد بحوزته",
  cashUnderReview: "يشمل النقد {{amount}} من دفعات بانتظار المراجعة.",
  receiveCash: "استلام النقد",
  newCollection: "تحصيل جديد",
  reassignedCustomer: "عميل سابق",
  history: {
    label: "السجل",
    collections: {
      label: "التحصيلات",
      emptyTitle: "لا تحصيلات في هذه الفترة",
      emptyMessage: "تظهر هنا كل دفعة محصَّلة مع سندها.",
    },
    handovers: {
      label: "تسليم النقد",
      emptyTitle: "لا تسليم نقد في هذه الفترة",
      emptyMessage: "يظهر التسليم هنا عندما يسجّل المحل استلام النقد.",
    },
  },
  home: {
    search: "ابحث في عملائي",
    myCustomers: "عملائي",
    collectedToday: "تحصيل اليوم",
    nothingCollected: "لا تحصيل اليوم بعد",
  },
};
