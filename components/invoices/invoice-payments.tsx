import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReceiptRow } from "@/components/payments/receipt-row";
import { Badge, Card, EmptyState, ListGroup, ListRow, Money } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import type { InvoiceDetail } from "@/lib/db/invoices";
import type { PaymentUnderReview } from "@/lib/db/receipts/under-review";

interface InvoicePaymentsProps {
  invoice: InvoiceDetail;
  paymentsUnderReview: PaymentUnderReview[];
}

/** Payments under review, then the receipts from the newest, then the down payment. */
export function InvoicePayments(props: InvoicePaymentsProps): ReactElement {
  const { invoice, paymentsUnderReview } = props;
  const { t } = useTranslation(["invoices", "payments", "common"]);
  const { formatDate, joinParts } = useFormat();
  const navigation = useNavigation();
  const canViewSync = usePermission("viewSync");
  const { id, currency, payments, downPayment, downPaymentReceiptNumber } = invoice;

  if (payments.length + paymentsUnderReview.length === 0 && downPayment.isZero()) {
    return (
      <Card>
        <EmptyState
          compact
          icon="payments"
          title={t("payments.emptyTitle")}
          message={t("payments.emptyMessage")}
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {paymentsUnderReview.map((payment) => (
        <ListRow
          key={payment.id}
          icon="report"
          iconTone="warning"
          title={joinParts(formatDate(payment.date), payment.number)}
          subtitle={<Badge tone="warning" icon="schedule" label={t("payments:review.badge")} />}
          value={<Money amount={payment.amount} currency={currency} tone="muted" />}
          onPress={canViewSync ? () => navigation.navigate("Sync") : undefined}
        />
      ))}
      {payments.map((receipt) => (
        <ReceiptRow key={receipt.id} receipt={receipt} />
      ))}
      {!downPayment.isZero() && (
        <ListRow
          icon="shopping-cart"
          title={t("terms.downPayment")}
          subtitle={joinParts(
            downPaymentReceiptNumber,
            formatDate(invoice.saleDate),
            !invoice.isExistingContract && t(`common:method.${invoice.downPaymentMethod}`),
          )}
          value={<Money amount={downPayment} currency={currency} />}
          onPress={
            downPaymentReceiptNumber === undefined
              ? undefined
              : () => navigation.navigate("DownPayment", { invoiceId: id })
          }
        />
      )}
    </ListGroup>
  );
}
