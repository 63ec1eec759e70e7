import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/use-format";
import type { InvoiceSummary } from "@/lib/db/invoices";
import { useToday } from "@/lib/queries";

/** Returns a function that words an invoice's progress: `1 of 10 paid · next 20 Jan`. */
export function useInvoiceCaption(): (invoice: InvoiceSummary) => string {
  const { t } = useTranslation(["invoices", "common"]);
  const { formatDate, joinParts } = useFormat();
  const today = useToday();

  function describeNextDue({ nextDueDate, daysOverdue }: InvoiceSummary): string | undefined {
    if (daysOverdue > 0) return t("common:daysLate", { count: daysOverdue });
    if (nextDueDate === today) return t("card.dueToday");
    return nextDueDate && t("card.next", { date: formatDate(nextDueDate, "dayMonth") });
  }

  return (invoice) =>
    joinParts(
      t("card.paidCount", { paid: invoice.paidInstallmentCount, total: invoice.installmentCount }),
      describeNextDue(invoice),
    );
}
