import type { news as source } from "../en/news";
import type { Translation } from "../translation";

export const news: Translation<typeof source> = {
  title: "الأخبار",
  subtitle: "ما أرسلته إلى العملاء",
  compose: "كتابة خبر",
  waiting: "بانتظار الإرسال",
  audience: {
    label: "إرسال إلى",
    all: "كل العملاء",
    selected: "عملاء محدَّدون",
  },
  recipients: "المستلمون",
  recipientCount_zero: "لا عملاء",
  recipientCount_one: "عميل واحد",
  recipientCount_two: "عميلان",
  recipientCount_few: "{{count}} عملاء",
  recipientCount_many: "{{count}} عميلاً",
  recipientCount_other: "{{count}} عميل",
  nameSeparator: "، ",
  form: {
    title: "العنوان",
    body: "النص",
    chooseRecipients: "اختر العملاء",
    noRecipients: "اختر عميلاً واحداً على الأقل.",
    hint: "لا يمكن تعديل الخبر أو سحبه بعد إرساله.",
    send: "إرسال",
    saved: "تم حفظ الخبر",
    savedMessage: "يصل إلى العملاء فور مزامنة هذا الجهاز.",
  },
  empty: {
    title: "لا أخبار بعد",
    merchantMessage: "أخبر عملاءك بالعروض أو أوقات الدوام أو تغيير العنوان.",
    customerMessage: "تظهر هنا عروض المحل وإعلاناته.",
  },
  missing: "هذا الخبر غير موجود",
};
