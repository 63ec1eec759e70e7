import type Decimal from "decimal.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Field, OptionSheet, PickerButton } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { PayableItem } from "@/lib/db/receipts";
import { fillInstallments, getAmountDueThrough } from "@/lib/ledger";

interface InstallmentPickerProps {
  invoice: PayableItem;
  installmentIndex?: number;
  /** `amountDue` is what is unpaid up to and including the chosen installment. */
  onChange: (installmentIndex: number, amountDue: Decimal) => void;
}

export function InstallmentPicker(props: InstallmentPickerProps): ReactElement {
  const { invoice, installmentIndex, onChange } = props;
  const { t } = useTranslation(["payments", "common"]);
  const { formatDate, formatMoney, joinParts } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = t("collectThrough");
  const options = fillInstallments(invoice)
    .filter(({ remainingAmount }) => remainingAmount.gt(0))
    .map(({ index, dueDate }) => ({
      value: String(index),
      label: joinParts(t("installment", { number: index + 1 }), formatDate(dueDate)),
      description: formatMoney(getAmountDueThrough(invoice, index), invoice.currency),
    }));
  const value = String(installmentIndex);
  return (
    <Field label={label}>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? t("common:fields.choose")}
        icon="expand-more"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={options}
          value={value}
          onChange={(index) => onChange(Number(index), getAmountDueThrough(invoice, Number(index)))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
