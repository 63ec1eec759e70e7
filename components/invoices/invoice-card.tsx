import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge, CardRow, Money, ProgressBar, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { InvoiceSummary } from "@/lib/db/invoices";

import { INVOICE_STATUS_STYLES, isInvoiceOpen, useStatusName } from "./invoice-status";
import { useInvoiceCaption } from "./use-invoice-caption";

interface InvoiceCardProps {
  invoice: InvoiceSummary;
  /** Adds the customer and the number, for a list that spans customers. */
  showsCustomer?: boolean;
  /** A control at the end, such as a clearance button. */
  action?: ReactNode;
  highlighted?: boolean;
  /** Replaces opening the invoice's screen. */
  onPress?: () => void;
}

/** An invoice in a list. It opens the invoice. */
export function InvoiceCard({
  invoice,
  showsCustomer,
  action,
  highlighted,
  onPress,
}: InvoiceCardProps): ReactElement {
  const { t } = useTranslation("invoices");
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const getCaption = useInvoiceCaption();
  const { status, currency } = invoice;
  const { icon, tone } = INVOICE_STATUS_STYLES[status];
  const getStatusName = useStatusName();
  const statusLabel = t(`status.${getStatusName(status)}`);
  const isOpen = isInvoiceOpen(invoice);
  // `action` takes the place of the status badge.
  const closedCaption = action ? statusLabel : formatDate(invoice.saleDate);
  const caption = isOpen ? getCaption(invoice) : closedCaption;
  const captionTone = status === "overdue" ? "danger" : "muted";
  return (
    <CardRow
      testID={`invoice-${invoice.number}`}
      icon={status === "overdue" ? icon : "receipt-long"}
      iconTone={tone}
      title={invoice.item}
      subtitle={showsCustomer ? invoice.customerName : caption}
      subtitleTone={showsCustomer ? "foreground" : captionTone}
      value={
        isOpen ? (
          <Money amount={invoice.remainingAmount} currency={currency} />
        ) : (
          !action && <Badge icon={icon} tone={tone} label={statusLabel} />
        )
      }
      action={action}
      highlighted={highlighted}
      onPress={onPress ?? (() => navigation.navigate("Invoice", { invoiceId: invoice.id }))}
    >
      {isOpen && <ProgressBar progress={invoice.paidRatio} label={caption} />}
      {showsCustomer && (
        <View className="-mt-1 flex-row justify-between gap-3">
          <Text variant="caption" tone={captionTone} className="min-w-0 flex-1">
            {caption}
          </Text>
          <Text variant="caption" tone="muted" className="shrink-0">
            {invoice.number}
          </Text>
        </View>
      )}
    </CardRow>
  );
}
