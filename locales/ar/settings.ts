import type { settings as source } from "../en/settings";
import type { Translation } from "../translation";

export const settings: Translation<typeof source> = {
  title: "الإعدادات",
  switchAccount: "تبديل",
  appearance: "العرض",
  language: "اللغة",
  theme: "المظهر",
  systemOption: "حسب الجهاز",
  themes: { light: "فاتح", dark: "داكن" },
  account: "الحساب",
  needsConnection: { title: "يحتاج إلى اتصال", message: "اتصل بالإنترنت لعرض هذا وتغييره." },
  identities: {
    title: "الهاتف والبريد",
    rowHint: "طريقة تسجيل دخولك",
    message: "يمكنك تسجيل الدخول بأيّ منهما. احتفظ بالاثنين كي لا تفقد محلك إذا ضاعت شريحتك.",
    notSet: "غير مضاف",
    add: "إضافة",
    change: "تغيير",
    addLabel: "إضافة: {{name}}",
    changeLabel: "تغيير: {{name}}",
    newPhone: "رقم الهاتف الجديد",
    newEmail: "البريد الإلكتروني الجديد",
    verifyHint: "سنرسل إليه رمزاً للتأكد من أنه لك.",
    saved: "يمكنك الآن تسجيل الدخول بـ {{destination}}",
  },
  devices: {
    title: "الأجهزة المتصلة",
    rowHint: "سجّل خروج هاتف مفقود",
    subtitle: "أجهزتك وأجهزة مندوبيك",
    current: "هذا الجهاز",
    code: "أرقامه تبدأ بـ {{code}}",
    signOutLabel: "تسجيل خروج {{deviceName}}",
    confirmTitle: "تسجيل خروج {{deviceName}}؟",
    confirmMessage: "عند اتصاله التالي يرسل إليك ما لم يُزامَن لتراجعه، ثم يمسح سجلات محلك.",
    signedOut: "تم تسجيل خروج {{deviceName}}",
  },
};
