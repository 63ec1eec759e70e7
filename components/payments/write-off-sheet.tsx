import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ReasonPrompt, showToast } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useRecordPayment } from "@/lib/queries/receipts";

import { PayableLoader, type TargetSheetProps } from "./payable-loader";

export function WriteOffSheet(props: TargetSheetProps): ReactElement {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormat();
  const recordPayment = useRecordPayment();
  return (
    <PayableLoader {...props} title={t("writeOff.title")}>
      {({ target, payable: { remainingAmount, currency }, ...sheet }) => {
        const amount = formatMoney(remainingAmount, currency);
        return (
          <ReasonPrompt
            {...sheet}
            message={t(target.type === "invoice" ? "writeOff.invoice" : "writeOff.debt", {
              amount,
            })}
            confirmLabel={t("writeOff.confirm", { amount })}
            onConfirm={async (note) => {
              const result = await recordPayment({
                target,
                kind: "write_off",
                amount: remainingAmount,
                note,
              });
              if (result.ok) showToast(t("writeOff.done"));
              return result;
            }}
          />
        );
      }}
    </PayableLoader>
  );
}
