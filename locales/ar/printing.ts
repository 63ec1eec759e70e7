import type { printing as source } from "../en/printing";
import type { Translation } from "../translation";

export const printing: Translation<typeof source> = {
  actions: {
    print: "طباعة",
    printReceipt: "طباعة السند",
    sharePdf: "مشاركة PDF",
    shareAsPdf: "مشاركة كملف PDF",
    whatsApp: "واتساب",
    setUpPrinter: "إعداد طابعة",
    changePrinter: "اختيار طابعة أخرى",
    openSettings: "فتح الإعدادات",
    printAgain: "إعادة الطباعة",
  },
  paper: { title: "اختر الورق", a4: "صفحة A4", roll: "لفة إيصالات {{value}} مم" },
  progress: { title: "جارٍ الطباعة", connecting: "جارٍ الاتصال بالطابعة", sending: "جارٍ الإرسال" },
  printed: "أُرسل إلى الطابعة",
  failures: {
    not_found: "لم يعد هذا السجل موجوداً.",
    clearance_pending: "يمكن طباعة براءة الذمة بعد مزامنتها وحصولها على رقم.",
    unexpected: "تعذّر تجهيز المستند. حاول مرة أخرى.",
  },
  problems: {
    no_printer: {
      title: "لا توجد طابعة مقترنة",
      message: "يمكنك مشاركة المستند كملف PDF الآن، أو إعداد طابعة بلوتوث.",
    },
    bluetooth_off: { title: "البلوتوث مغلق", message: "شغّل البلوتوث ثم حاول مرة أخرى." },
    bluetooth_unsupported: {
      title: "البلوتوث غير متاح",
      message: "لا يستطيع هذا الجهاز الاتصال بطابعة بلوتوث.",
    },
    permission_denied: {
      title: "يحتاج وافي إلى إذن البلوتوث",
      message: "حاول مرة أخرى واختر «سماح» ليتمكن وافي من الوصول إلى الطابعة.",
    },
    permission_blocked: {
      title: "إذن البلوتوث مغلق",
      message: "اسمح لوافي باستخدام البلوتوث أو الأجهزة المجاورة من إعدادات الهاتف.",
    },
    location_off: {
      title: "خدمة الموقع مغلقة",
      message:
        "لا يعثر هذا الهاتف على طابعات البلوتوث إلا وخدمة الموقع مفعّلة. لا يستخدم وافي موقعك.",
    },
    printer_not_found: {
      title: "لم يُعثر على الطابعة",
      message: "تأكد أنها تعمل وقريبة منك وغير متصلة بهاتف آخر.",
    },
    printer_incompatible: {
      title: "لا يستطيع وافي الطباعة على هذا الجهاز",
      message: "اختر طابعة إيصالات تدعم ESC/POS عبر البلوتوث منخفض الطاقة.",
    },
    connection_lost: {
      title: "انقطع الاتصال",
      message: "ربما طُبع جزء من المستند فقط. أطفئ الطابعة وشغّلها قبل إعادة الطباعة.",
    },
    render_failed: { title: "تعذّر تجهيز السند للطباعة", message: "لم يُرسل شيء إلى الطابعة." },
  },
  setup: {
    title: "الطابعة",
    subtitle: "طابعة إيصالات بالبلوتوث",
    defaultPrinter: "الطابعة الافتراضية",
    nearby: "الأجهزة القريبة",
    emptyTitle: "لا توجد طابعة بعد",
    emptyMessage: "شغّل طابعة الإيصالات وقرّبها من الهاتف، ثم ابحث عنها.",
    scan: "البحث عن طابعات",
    scanAgain: "إعادة البحث",
    scanning: "جارٍ البحث…",
    noneFoundTitle: "لم يُعثر على طابعات",
    noneFoundMessage: "تأكد أن الطابعة تعمل وقريبة من الهاتف.",
    classicNote:
      "تظهر هنا طابعات البلوتوث منخفض الطاقة (BLE) فقط. الطابعات الأقدم التي تعمل بالبلوتوث التقليدي وحده لا تظهر.",
    testPage: "طباعة صفحة تجريبية",
    saveDefault: "حفظ كطابعة افتراضية",
    saved: "حُفظت الطابعة",
    forget: "إزالة هذه الطابعة",
    notSetUp: "غير مُعدّة",
    unavailableTitle: "اطبع من المتصفح",
    unavailableMessage: "على الكمبيوتر يفتح زر الطباعة نافذة المتصفح وفيها كل طابعاتك.",
  },
};
