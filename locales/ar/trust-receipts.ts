import type { trustReceipts as source } from "../en/trust-receipts";
import type { Translation } from "../translation";

export const trustReceipts: Translation<typeof source> = {
  subtitle: "أموال تحفظها لغيرك",
  add: "إضافة سند أمانة",
  search: "المودِع أو الغرض أو الرقم",
  totalHeld: "الأمانات المحفوظة",
  totalHint: "ليست من رأس مالك ولا أرباحك",
  heldCount: "المحفوظة: {{number}}",
  filter: "عرض",
  filters: {
    held: "محفوظة",
    returned: "مُعادة",
    all: "الكل",
  },
  status: {
    held: "محفوظة منذ {{date}}",
    returned: "أُعيدت في {{date}}",
    void: "محذوف",
  },
  numbered: "سند أمانة {{number}}",
  depositor: "المودِع",
  purpose: "الغرض",
  purposeExample: "عربون ثلاجة",
  return: "إعادة الأمانة",
  returnAmount: "إعادة {{amount}}",
  delete: "حذف سند الأمانة",
  noneInFilter: "لا سندات أمانة هنا",
  emptyTitle: "لا سندات أمانة بعد",
  emptyMessage: "حين يودع أحدهم مالاً عندك، سجّله وأعطه سنداً به.",
};
