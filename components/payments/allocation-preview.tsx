import type Decimal from "decimal.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, Card, Divider, KeyValue, Money } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { PaymentPreview, PaymentPreviewLine } from "@/lib/db/receipts";
import { sumAmounts, type CoveredInstallment, type Currency } from "@/lib/ledger";

/** Beyond this many, the fully paid installments share one row. */
const MAX_INSTALLMENT_ROW_COUNT = 3;

interface AllocationRowProps {
  label: string;
  amount: Decimal;
  currency: Currency;
  isPaid: boolean;
}

function AllocationRow({ label, amount, currency, isPaid }: AllocationRowProps): ReactElement {
  const { t } = useTranslation("payments");
  const { formatAmount, joinParts } = useFormat();
  return (
    <KeyValue
      label={label}
      value={
        <Badge
          tone={isPaid ? "success" : "warning"}
          icon={isPaid ? "check" : "timelapse"}
          label={joinParts(
            formatAmount(amount, currency),
            t(isPaid ? "allocation.paid" : "allocation.partial"),
          )}
        />
      }
    />
  );
}

function InstallmentRows({
  installments,
  currency,
}: {
  installments: CoveredInstallment[];
  currency: Currency;
}): ReactElement {
  const { t } = useTranslation("payments");
  const { formatDate, joinParts } = useFormat();
  const grouped =
    installments.length > MAX_INSTALLMENT_ROW_COUNT
      ? installments.filter(({ remainingAmount }) => remainingAmount.isZero())
      : [];
  const [firstGrouped] = grouped;
  return (
    <>
      {firstGrouped && (
        <AllocationRow
          isPaid
          label={t("installmentRange", {
            first: firstGrouped.index + 1,
            last: firstGrouped.index + grouped.length,
          })}
          amount={sumAmounts(grouped.map(({ appliedAmount }) => appliedAmount))}
          currency={currency}
        />
      )}
      {installments.slice(grouped.length).map(({ index, dueDate, ...share }) => (
        <AllocationRow
          key={index}
          label={joinParts(
            t("installment", { number: index + 1 }),
            formatDate(dueDate, "dayMonth"),
          )}
          amount={share.appliedAmount}
          currency={currency}
          isPaid={share.remainingAmount.isZero()}
        />
      ))}
    </>
  );
}

function TargetRow({ line }: { line: PaymentPreviewLine }): ReactElement {
  const { t } = useTranslation("payments");
  const { joinParts } = useFormat();
  const { item, amount } = line;
  return (
    <KeyValue
      label={joinParts(item.label ?? t("debt"), item.invoiceNumber)}
      value={<Money alwaysVisible hideCurrency amount={amount} currency={item.currency} />}
    />
  );
}

interface AllocationPreviewProps {
  preview: PaymentPreview;
  currency: Currency;
  /** Lists the invoices and debts that the amount reaches, instead of the installments. */
  isSpread: boolean;
}

export function AllocationPreview({
  preview,
  currency,
  isSpread,
}: AllocationPreviewProps): ReactElement {
  const { t } = useTranslation("payments");
  const installments = preview.lines.flatMap((line) => line.installments);
  return (
    <Card className="bg-background" testID="allocation-preview">
      {isSpread ? (
        preview.lines.map((line) => <TargetRow key={line.item.id} line={line} />)
      ) : (
        <InstallmentRows installments={installments} currency={currency} />
      )}
      {(isSpread || installments.length > 0) && <Divider dashed />}
      <KeyValue
        label={t("allocation.remaining")}
        value={<Money alwaysVisible amount={preview.remainingAmount} currency={currency} />}
      />
    </Card>
  );
}
