import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CardRow, Money } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { DownPayment } from "@/lib/db/customer-app";

interface DownPaymentRowProps {
  downPayment: DownPayment;
  date: string;
}

export function DownPaymentRow({ downPayment, date }: DownPaymentRowProps): ReactElement {
  const { t } = useTranslation("customerApp");
  const { formatDate, joinParts } = useFormat();
  const navigation = useNavigation();
  const { invoiceId, number, isCancelled } = downPayment;
  return (
    <CardRow
      icon="shopping-bag"
      iconTone={isCancelled ? "neutral" : "success"}
      title={downPayment.item}
      subtitle={joinParts(
        number,
        formatDate(date),
        t("payments.downPayment"),
        isCancelled && t("payments.cancelled"),
      )}
      value={
        <Money
          amount={downPayment.amount}
          currency={downPayment.currency}
          tone={isCancelled ? "muted" : "success"}
        />
      }
      onPress={() => navigation.navigate(number ? "DownPayment" : "Invoice", { invoiceId })}
    />
  );
}
