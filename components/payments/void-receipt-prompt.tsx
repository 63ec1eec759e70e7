import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReasonPrompt, showToast } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { ReceiptDetail } from "@/lib/db/receipts";
import { useVoidReceipt } from "@/lib/queries/receipts";

interface VoidReceiptPromptProps {
  receipt: ReceiptDetail;
  onClose: () => void;
}

export function VoidReceiptPrompt({ receipt, onClose }: VoidReceiptPromptProps): ReactElement {
  const { t } = useTranslation("payments");
  const { formatMoney, joinParts } = useFormat();
  const voidReceipt = useVoidReceipt();
  return (
    <ReasonPrompt
      title={t("void.title")}
      subtitle={joinParts(receipt.number, receipt.payerName)}
      message={t(receipt.lineCount > 1 ? "void.spreadMessage" : "void.message", {
        amount: formatMoney(receipt.amount, receipt.currency),
      })}
      confirmLabel={t("void.action")}
      onConfirm={async (reason) => {
        const result = await voidReceipt({ id: receipt.id, reason });
        if (result.ok) showToast(t("void.done"));
        return result;
      }}
      onClose={onClose}
    />
  );
}
