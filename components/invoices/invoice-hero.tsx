import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, HeroCard, Money } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { InvoiceDetail } from "@/lib/db/invoices";

import { INVOICE_STATUS_STYLES, isInvoiceOpen, useStatusName } from "./invoice-status";

export function InvoiceHero({ invoice }: { invoice: InvoiceDetail }): ReactElement {
  const { t } = useTranslation(["invoices", "common"]);
  const { formatDate, formatPrivateAmount, formatPrivateMoney, joinParts } = useFormat();
  const { currency, status, cancellation, scheduleHistory, installmentCount } = invoice;
  const getStatusName = useStatusName();
  const isOpen = isInvoiceOpen(invoice);
  const total = formatPrivateAmount(invoice.totalAmount, currency);
  const plan =
    scheduleHistory.length > 0
      ? t("installmentCount", { count: installmentCount })
      : t("hero.plan", {
          installmentCount,
          amount: formatPrivateAmount(invoice.monthlyAmount, currency),
        });
  return (
    <>
      <HeroCard
        label={
          isOpen
            ? t("hero.remaining")
            : joinParts(t(`status.${getStatusName(status)}`), t("hero.nothingLeft"))
        }
        tone={isOpen ? "primary" : INVOICE_STATUS_STYLES[status].tone}
        progress={isOpen || status === "settled" ? invoice.paidRatio : undefined}
        caption={
          isOpen
            ? t("hero.paidOf", { paid: formatPrivateAmount(invoice.paidTotal, currency), total })
            : t("hero.total", { total })
        }
        endCaption={plan}
      >
        <Money
          testID="invoice-remaining"
          size="hero"
          tone="inverse"
          amount={invoice.remainingAmount}
          currency={currency}
        />
      </HeroCard>
      {cancellation && (
        <Banner
          tone="neutral"
          icon="block"
          title={t("cancel.notice", { date: formatDate(cancellation.date) })}
          message={joinParts(
            cancellation.reason,
            cancellation.refund.isZero()
              ? t("cancel.noRefund")
              : t("cancel.refunded", { amount: formatPrivateMoney(cancellation.refund, currency) }),
            !cancellation.refund.isZero() && t(`common:method.${cancellation.refundMethod}`),
          )}
        />
      )}
    </>
  );
}
