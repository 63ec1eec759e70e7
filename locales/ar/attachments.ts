import type { attachments as source } from "../en/attachments";
import type { Translation } from "../translation";

export const attachments: Translation<typeof source> = {
  title: "المرفقات",
  attach: "إرفاق",
  add: "إرفاق صورة أو ملف PDF",
  idPhoto: "صورة الهوية",
  addIdPhoto: "إضافة صورة الهوية",
  unsent: "ملفات على هذا الجهاز فقط",
  remove: "إزالة {{name}}",
  limits: "صورة أو ملف PDF حتى 10 ميغابايت",
  sources: { camera: "التقاط صورة", gallery: "اختيار صورة", file: "اختيار ملف" },
  kilobytes: "{{size}} كيلوبايت",
  megabytes: "{{size}} ميغابايت",
  openSettings: "فتح الإعدادات",
  saveFailed: "لم يُرفق الملف",
  errors: {
    permission_denied: "وافي لا يملك إذن الكاميرا. اسمح به، أو اختر صورة، أو تابع من دون مرفق.",
    unsupported_file_type: "هذا الملف ليس صورة ولا PDF. اختر غيره أو تابع من دونه.",
    file_too_large:
      "هذا الملف أكبر من 10 ميغابايت. إن كان صورة فاستخدم «اختيار صورة» لتصغيرها، أو تابع من دونه.",
    file_unreadable: "تعذّرت قراءة هذا الملف. اختر غيره أو تابع من دونه.",
    not_found: "السجل الخاص به لم يعد موجوداً.",
    forbidden: "حسابك غير مخوّل بذلك.",
    storage: "أفرغ مساحة على هذا الجهاز ثم أرفقه مرة أخرى.",
  },
  status: { waiting: "بانتظار الرفع", incomplete: "لم يكتمل الرفع" },
  refusals: {
    unsupported_file_type: "لم يُقبل: ليس صورة ولا PDF",
    payload_too_large: "لم يُقبل: حجمه كبير",
    other: "لم يقبله الخادم",
  },
  open: {
    loading: "جارٍ الفتح…",
    offline: "فتح هذا الملف يحتاج إلى اتصال.",
    missing: "الجهاز الذي أضاف هذا الملف لم يرفعه بعد.",
    failed: "تعذّر فتح الملف. حاول مرة أخرى.",
  },
  viewer: { zoomIn: "تكبير", zoomOut: "تصغير", failed: "لا يمكن عرض هذه الصورة هنا" },
  delete: {
    title: "حذف {{name}}؟",
    message: "يُحذف الملف من كل الأجهزة، ولا يمكن التراجع.",
    done: "حُذف الملف",
  },
};
