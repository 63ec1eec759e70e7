import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  ListGroup,
  ListRow,
  MoneyTotals,
  QueryState,
  Section,
  useConfirm,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { ImportBatch } from "@/lib/db/imports";
import { useImports } from "@/lib/queries/imports";

import type { ImportFlow } from "./use-import-flow";

export function PastImports({ onUndo }: { onUndo: ImportFlow["undo"] }): ReactElement {
  const { t } = useTranslation("imports");
  const { formatDateTime, joinParts } = useFormat();
  const confirm = useConfirm();
  const showFeedback = useWriteFeedback();

  async function confirmUndo({ id, invoiceCount, deletableCount }: ImportBatch): Promise<void> {
    const keptCount = invoiceCount - deletableCount;
    const sentences = [
      t("history.confirmMessage", { contracts: t("contractCount", { count: deletableCount }) }),
      ...(keptCount > 0 ? [t("history.keptMessage", { keptCount })] : []),
    ];
    const isConfirmed = await confirm({
      title: t("history.confirmTitle"),
      message: sentences.join(" "),
      confirmLabel: t("history.confirm"),
      tone: "danger",
      icon: "undo",
    });
    if (isConfirmed) await showFeedback(onUndo(id), t("history.undone"));
  }

  function renderBatch(batch: ImportBatch): ReactElement {
    const time = formatDateTime(batch.createdAt);
    const canUndo = batch.deletableCount > 0;
    return (
      <ListRow
        key={batch.id}
        title={t("contractCount", { count: batch.invoiceCount })}
        subtitle={joinParts(time, !canUndo && t("history.allKept"))}
        action={
          canUndo && (
            <Button
              variant="dangerSoft"
              size="sm"
              label={t("history.undo")}
              accessibilityLabel={t("history.undoLabel", { time })}
              onPress={() => void confirmUndo(batch)}
            />
          )
        }
      >
        <MoneyTotals totals={batch.remainingAmounts} size="sm" layout="row" />
      </ListRow>
    );
  }

  return (
    <QueryState query={useImports()}>
      {(batches) =>
        batches.length > 0 && (
          <Section title={t("history.title")}>
            <ListGroup>{batches.map(renderBatch)}</ListGroup>
          </Section>
        )
      }
    </QueryState>
  );
}
