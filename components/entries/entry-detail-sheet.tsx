import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Card, KeyValue, Money, Sheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import type { EntrySummary } from "@/lib/db/entries";
import { ENTRY_RULES } from "@/lib/ledger";
import { useCostingInvoiceNumbers, useVoidEntry } from "@/lib/queries/entries";

import { VoidPrompt } from "./void-prompt";

interface EntryDetailSheetProps {
  entry: EntrySummary;
  onClose: () => void;
}

export function EntryDetailSheet({ entry, onClose }: EntryDetailSheetProps): ReactElement {
  const { t } = useTranslation(["entries", "common"]);
  const { formatDate, formatMoney, joinParts } = useFormat();
  const canManage = usePermission("manageBooks");
  const voidEntry = useVoidEntry();
  const invoiceNumbers = useCostingInvoiceNumbers(entry.id).data ?? [];
  const [isVoiding, setIsVoiding] = useState(false);
  const { id, kind, amount, currency, note, period, isOpeningBalance, isVoid } = entry;
  const title = t(`kinds.${kind}.name`);

  if (isVoiding) {
    return (
      <VoidPrompt
        {...{ id, onClose }}
        title={t("void.action")}
        subtitle={joinParts(title, formatMoney(amount, currency))}
        write={voidEntry}
      />
    );
  }
  return (
    <Sheet
      title={title}
      subtitle={isOpeningBalance ? t("openingBalance") : undefined}
      onClose={onClose}
      footer={
        canManage &&
        !isVoid && (
          <Button
            variant="dangerSoft"
            icon="delete-outline"
            label={t("void.action")}
            disabled={invoiceNumbers.length > 0}
            onPress={() => setIsVoiding(true)}
          />
        )
      }
    >
      <Money size="hero" align="center" voided={isVoid} {...{ amount, currency }} />
      <Card className="bg-background">
        <KeyValue label={t("common:fields.date")} value={formatDate(entry.date)} />
        {ENTRY_RULES[kind].hasMethod && !isOpeningBalance && (
          <KeyValue label={t("common:fields.method")} value={t(`common:method.${entry.method}`)} />
        )}
        {period && (
          <KeyValue
            label={t("period")}
            value={t("dateRange", {
              start: formatDate(period.startDate),
              end: formatDate(period.endDate),
            })}
          />
        )}
        {note !== undefined && <KeyValue label={t("common:fields.note")} value={note} />}
        {isVoid && <KeyValue label={t("void.badge")} value={entry.voidReason ?? ""} />}
      </Card>
      {invoiceNumbers.length > 0 && (
        <Banner message={t("void.inUse", { numbers: joinParts(...invoiceNumbers) })} />
      )}
    </Sheet>
  );
}
