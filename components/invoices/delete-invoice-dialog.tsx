import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ConfirmDialog } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import { useDeleteInvoice } from "@/lib/queries/invoices";

import type { InvoiceSheetProps } from "./edit-invoice-sheet";

export function DeleteInvoiceDialog({
  invoice,
  onClose,
  onDeleted,
}: InvoiceSheetProps & { onDeleted: () => void }): ReactElement {
  const { t } = useTranslation("invoices");
  const { formatMoney } = useFormat();
  const reportWrite = useWriteFeedback();
  const deleteInvoice = useDeleteInvoice();
  const { downPayment, currency, number } = invoice;

  async function confirmDeletion(): Promise<void> {
    const write = deleteInvoice(invoice.id);
    const isDeleted = await reportWrite(write, t("delete.done", { number }));
    onClose();
    if (isDeleted) onDeleted();
  }

  return (
    <ConfirmDialog
      tone="danger"
      icon="delete-outline"
      title={t("delete.title", { number })}
      message={t("delete.message")}
      confirmLabel={t("delete.action")}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    >
      {downPayment.gt(0) && !invoice.isExistingContract && (
        <Banner
          tone="warning"
          message={t("delete.downPayment", { amount: formatMoney(downPayment, currency) })}
        />
      )}
    </ConfirmDialog>
  );
}
