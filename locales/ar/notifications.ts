import type { notifications as source } from "../en/notifications";
import type { Translation } from "../translation";

export const notifications: Translation<typeof source> = {
  title: "الإشعارات",
  channelName: "الدفعات والتذكيرات والأخبار",
  unread: "جديد",
  unreadCount_zero: "لا جديد",
  unreadCount_one: "إشعار جديد",
  unreadCount_two: "إشعاران جديدان",
  unreadCount_few: "{{count}} إشعارات جديدة",
  unreadCount_many: "{{count}} إشعاراً جديداً",
  unreadCount_other: "{{count}} إشعار جديد",
  markAllRead: "تحديد الكل كمقروء",
  empty: {
    title: "لا إشعارات",
    customerMessage: "تظهر هنا الدفعات والتذكيرات وأخبار المحل.",
    merchantMessage: "يصلك إشعار هنا عندما تحتاج دفعة إلى مراجعتك.",
  },
  titles: {
    payment_recorded: "تم استلام دفعة",
    discount_recorded: "حصلت على خصم",
    payment_voided: "أُلغيت دفعة",
    clearance_issued: "مسددة بالكامل",
    reminder: "تذكير بالدفع",
    news_published: "خبر من المحل",
    payment_rejected: "دفعة لم تُقبل",
  },
  bodies: {
    payment_recorded: "دفعت {{amount}}. المتبقي: {{remaining}}.",
    discount_recorded: "خُصم {{amount}}. المتبقي: {{remaining}}.",
    payment_voided: "ألغى المحل دفعة بقيمة {{amount}}. المتبقي: {{remaining}}.",
    clearance_issued: "براءة الذمة رقم {{number}} جاهزة.",
    upcoming: "يستحق {{amount}} في {{date}}.",
    overdue: "استحق {{amount}} في {{date}}.",
    payment_rejected: "أُحيلت دفعة بقيمة {{amount}} إلى مراجعتك.",
  },
};
