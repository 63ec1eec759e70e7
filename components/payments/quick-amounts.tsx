import type Decimal from "decimal.js";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Payable } from "@/lib/db/receipts";
import { fillInstallments } from "@/lib/ledger";
import { useToday } from "@/lib/queries";

interface QuickAmountsProps {
  payable: Payable;
  amount?: Decimal;
  onChange: (amount: Decimal) => void;
}

interface QuickAmount {
  name: "due" | "next" | "withNext" | "nextTwo" | "all";
  amount: Decimal;
}

function listQuickAmounts(payable: Payable, today: string): QuickAmount[] {
  const { dueAmount, dueWithNextAmount, remainingAmount } = payable;
  const isAnythingDue = payable.items
    .flatMap(fillInstallments)
    .some((share) => share.dueDate <= today && share.remainingAmount.gt(0));
  const partialAmounts: QuickAmount[] = [
    { name: isAnythingDue ? "due" : "next", amount: dueAmount },
    { name: isAnythingDue ? "withNext" : "nextTwo", amount: dueWithNextAmount ?? remainingAmount },
  ];
  return [
    ...partialAmounts.filter(({ amount }) => amount.lt(remainingAmount)),
    { name: "all", amount: remainingAmount },
  ];
}

export function QuickAmounts({ payable, amount, onChange }: QuickAmountsProps): ReactElement {
  const { t } = useTranslation("payments");
  const { formatAmount } = useFormat();
  const quickAmounts = listQuickAmounts(payable, useToday());
  return (
    <ChipGroup
      label={t("quick.label")}
      options={quickAmounts.map((option) => ({
        value: option.name,
        label: t(`quick.${option.name}`, { amount: formatAmount(option.amount, payable.currency) }),
      }))}
      value={quickAmounts.find((option) => amount?.eq(option.amount))?.name ?? null}
      onChange={(name) => {
        const option = quickAmounts.find((candidate) => candidate.name === name);
        if (option) onChange(option.amount);
      }}
    />
  );
}
