import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { VoidPrompt } from "@/components/entries/void-prompt";
import { SettlementSheet } from "@/components/payments/settlement-sheet";
import { WriteOffSheet } from "@/components/payments/write-off-sheet";
import { ActionMenuButton } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { DebtSummary } from "@/lib/db/debts";
import { useVoidDebt } from "@/lib/queries/debts";

import { EditDebtSheet } from "./edit-debt-sheet";

/** The merchant's changes to a debt. */
export function DebtMenu({ debt }: { debt: DebtSummary }): ReactElement {
  const { t } = useTranslation("debts");
  const { formatMoney, joinParts } = useFormat();
  const voidDebt = useVoidDebt();
  const [openSheet, setOpenSheet] = useState<"edit" | "settle" | "writeOff" | "void" | null>(null);
  const onClose = (): void => setOpenSheet(null);
  const target = { type: "debt", id: debt.id } as const;
  const isOpen = debt.remainingAmount.gt(0);
  const hasPayments = debt.paidAmount.gt(0);
  return (
    <>
      <ActionMenuButton
        title={debt.name}
        subtitle={hasPayments ? t("deleteHint") : undefined}
        actions={[
          { label: t("edit"), icon: "edit", onPress: () => setOpenSheet("edit") },
          isOpen && { label: t("settle"), icon: "sell", onPress: () => setOpenSheet("settle") },
          isOpen && {
            label: t("writeOff"),
            icon: "money-off",
            tone: "warning",
            onPress: () => setOpenSheet("writeOff"),
          },
          {
            label: t("delete"),
            icon: "delete-outline",
            tone: "danger",
            disabled: hasPayments,
            onPress: () => setOpenSheet("void"),
          },
        ]}
      />
      {openSheet === "edit" && <EditDebtSheet {...{ debt, onClose }} />}
      {openSheet === "settle" && <SettlementSheet {...{ target, onClose }} />}
      {openSheet === "writeOff" && <WriteOffSheet {...{ target, onClose }} />}
      {openSheet === "void" && (
        <VoidPrompt
          id={debt.id}
          title={t("delete")}
          subtitle={joinParts(debt.name, formatMoney(debt.amount, debt.currency))}
          write={voidDebt}
          onClose={onClose}
        />
      )}
    </>
  );
}
