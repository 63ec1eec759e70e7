import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReceiptRow } from "@/components/payments/receipt-row";
import { UnderReviewRow } from "@/components/payments/under-review-row";
import { Card, EmptyState, ListGroup, ListRow, Money } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { InvoiceDetail } from "@/lib/db/invoices";
import type { PaymentUnderReview } from "@/lib/db/receipts/under-review";

interface InvoicePaymentsProps {
  invoice: InvoiceDetail;
  paymentsUnderReview: PaymentUnderReview[];
}

/** Payments under review, then the receipts from the newest, then the down payment. */
export function InvoicePayments(props: InvoicePaymentsProps): ReactElement {
  const { invoice, paymentsUnderReview } = props;
  const { t } = useTranslation(["invoices", "common"]);
  const { formatDate, joinParts } = useFormat();
  const navigation = useNavigation();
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
        <UnderReviewRow key={payment.id} {...{ payment, currency }} />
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
