import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, ConfirmDialog } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CapitalAlert, Currency } from "@/lib/ledger";

interface CapitalAlertDialogProps {
  alerts: CapitalAlert[];
  currency: Currency;
  onConfirm: () => Promise<void>;
  onSetCapital: () => void;
  onCancel: () => void;
}

export function CapitalAlertDialog(props: CapitalAlertDialogProps): ReactElement {
  const { alerts, currency, onSetCapital, ...dialog } = props;
  const { t } = useTranslation("sales");
  const { formatMoney } = useFormat();
  const financedAmount = alerts[0]?.financedAmount;
  return (
    <ConfirmDialog
      {...dialog}
      tone="warning"
      title={t("capital.title")}
      message={
        financedAmount && t("capital.message", { amount: formatMoney(financedAmount, currency) })
      }
      confirmLabel={t("capital.confirm")}
      cancelLabel={t("capital.cancel")}
    >
      {alerts.map(({ type, limitAmount, excessAmount }) => (
        <Banner
          key={type}
          tone="warning"
          icon={type === "invoice_limit" ? "speed" : "account-balance"}
          title={t(`capital.${type}.title`)}
          message={t(`capital.${type}.message`, {
            limit: formatMoney(limitAmount, currency),
            excess: formatMoney(excessAmount, currency),
          })}
          action={
            type === "no_capital" ? { label: t("capital.set"), onPress: onSetCapital } : undefined
          }
        />
      ))}
    </ConfirmDialog>
  );
}
