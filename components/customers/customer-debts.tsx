import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DebtFormSheet } from "@/components/debts/debt-form-sheet";
import { DebtRow } from "@/components/debts/debt-row";
import { Card, Section, Text } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import type { DebtSummary } from "@/lib/db/debts";
import { useDefaultCurrency } from "@/lib/queries/shop";

interface CustomerDebtsProps {
  /** Whom a new debt is recorded for. */
  customerId?: string;
  debts: DebtSummary[];
}

export function CustomerDebts({ customerId, debts }: CustomerDebtsProps): ReactElement | null {
  const { t } = useTranslation("debts");
  const canAdd = usePermission("manageBooks");
  const defaultCurrency = useDefaultCurrency();
  const [isAdding, setIsAdding] = useState(false);
  if (debts.length === 0 && !canAdd) return null;
  return (
    <Section
      title={t("freeDebts")}
      count={debts.length || undefined}
      action={canAdd ? { label: t("add"), onPress: () => setIsAdding(true) } : undefined}
    >
      {debts.map((debt) => (
        <DebtRow hidesName key={debt.id} debt={debt} />
      ))}
      {debts.length === 0 && (
        <Card>
          <Text variant="caption" tone="muted" align="center">
            {t("emptyTitle")}
          </Text>
        </Card>
      )}
      {isAdding && (
        <DebtFormSheet {...{ customerId, defaultCurrency }} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
