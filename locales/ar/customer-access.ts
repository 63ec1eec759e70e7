import type { customerAccess as source } from "../en/customer-access";
import type { Translation } from "../translation";

export const customerAccess: Translation<typeof source> = {
  title: "تطبيق العملاء",
  subtitle: "من يسجّل الدخول تصله السندات والتذكيرات والأخبار",
  summary: "سجّل الدخول {{signedIn}} من {{total}}",
  status: {
    signed_in: "سجّل الدخول",
    not_signed_in: "لم يسجّل الدخول",
    no_phone: "أضف رقم هاتف ليتمكن من الدخول",
    shared_phone: "رقمه يفتح حساب عميل آخر",
  },
  invite: "دعوة",
  inviteCustomer: "دعوة {{name}}",
  invitationText:
    "مرحباً {{name}}، يمكنك متابعة أقساطك وسنداتك لدى {{shop}} في تطبيق وافي. افتح التطبيق وسجّل الدخول بالرقم {{phone}}.",
  empty: {
    not_signed_in: {
      title: "لا أحد لدعوته",
      message: "يظهر هنا العملاء الذين لم يسجّلوا الدخول.",
    },
    signed_in: {
      title: "لم يسجّل أحد الدخول بعد",
      message: "أرسل دعوة إلى من لم يسجّل الدخول.",
    },
  },
  holder: {
    title: "هذا الرقم يفتح حساب",
    question: "حساب أي عميل يفتحه هذا الرقم؟",
    saved: "أصبح الرقم يفتح حساب {{name}}",
  },
};
