import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReceiptRow } from "@/components/payments/receipt-row";
import type { ReceiptSummary } from "@/lib/db/receipts";

interface CollectedReceiptRowProps {
  receipt: ReceiptSummary;
  isCard?: boolean;
}

/** A row in one collector's list. A reassigned customer's name has left that collector's device. */
export function CollectedReceiptRow({ receipt, isCard }: CollectedReceiptRowProps): ReactElement {
  const { t } = useTranslation("representatives");
  return (
    <ReceiptRow
      isCard={isCard}
      receipt={{ ...receipt, repName: undefined }}
      title={receipt.payerName || t("reassignedCustomer")}
    />
  );
}
