import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecordOpener } from "@/components/reports/use-record-opener";
import { CardRow, Money, Text, type ListRowProps } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useFormat } from "@/hooks/use-format";
import type { ActivityAction, ActivityItem } from "@/lib/db/reports";

const ACTION_STYLES: Record<ActivityAction, Pick<ListRowProps, "icon" | "iconTone">> = {
  recorded: { icon: "add", iconTone: "success" },
  voided: { icon: "block", iconTone: "danger" },
  deleted: { icon: "delete-outline", iconTone: "danger" },
  cancelled: { icon: "cancel", iconTone: "danger" },
  rescheduled: { icon: "event-repeat", iconTone: "warning" },
};

const NAMED_RECORD_TYPES = ["customer", "debt", "trust_receipt"] as const;

function useSubjectLabel({ recordType, kind }: ActivityItem): string {
  const { t } = useTranslation(["activity", "reports"]);
  if (kind === "opening_balance") return t("subjects.opening_balance");
  // Only a customer's device receives a write-off as `closure`.
  if (kind) return t(`reports:transactionTypes.${kind === "closure" ? "write_off" : kind}`);
  return t(`subjects.${NAMED_RECORD_TYPES.find((type) => type === recordType) ?? "invoice"}`);
}

export function ActivityRow({ item, time }: { item: ActivityItem; time: string }): ReactElement {
  const { t } = useTranslation("activity");
  const { joinParts } = useFormat();
  const { displayName } = useAccountNames();
  const getPressHandler = useRecordOpener();
  const subject = useSubjectLabel(item);
  const { action, amount, currency, deviceCode, reason } = item;
  const details = joinParts(item.number, item.name && item.label);
  return (
    <CardRow
      {...ACTION_STYLES[action]}
      title={t(`actions.${action}`, { subject })}
      subtitle={item.name ?? item.label}
      value={amount && currency && <Money amount={amount} currency={currency} />}
      onPress={getPressHandler(item)}
    >
      <View className="-mt-2 gap-0.5 ps-12">
        {details !== "" && (
          <Text variant="caption" tone="muted">
            {details}
          </Text>
        )}
        {reason !== undefined && <Text variant="caption">{t("reason", { reason })}</Text>}
        <Text variant="small" tone="muted">
          {joinParts(time, item.repName ?? displayName, deviceCode && t("device", { deviceCode }))}
        </Text>
      </View>
    </CardRow>
  );
}
