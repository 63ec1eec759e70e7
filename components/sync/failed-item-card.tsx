import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Columns, ListGroup, Text } from "@/components/ui";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { FailedItem } from "@/lib/db/outbox/outbox-items";
import { findCorrection } from "@/lib/db/review";
import { useDiscardFailedItem, useRetryFailedItem } from "@/lib/queries/sync";

import { CorrectionSheet } from "./correction-sheet";
import { OutboxRow } from "./outbox-row";
import { ReviewCard, useConfirmDiscardChange } from "./review-card";
import { useRejectionMessage } from "./use-rejection-message";

/** "Try again", and "Correct" where another value could be accepted. */
export function RetryActions({
  item,
  variant,
}: {
  item: FailedItem;
  variant: "soft" | "link";
}): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const retry = useRetryFailedItem();
  const reportWrite = useWriteFeedback();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const correction = item.canCorrect ? findCorrection(item) : undefined;
  return (
    <>
      <Columns>
        <Button
          variant={variant}
          label={t("common:actions.retry")}
          onPress={() => reportWrite(retry(item.id), t("failed.retried"))}
        />
        {correction && (
          <Button
            variant={variant}
            label={t("failed.correct")}
            onPress={() => setIsCorrecting(true)}
          />
        )}
      </Columns>
      {correction && isCorrecting && (
        <CorrectionSheet
          item={item}
          correction={correction}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </>
  );
}

export function FailedItemCard({ item }: { item: FailedItem }): ReactElement {
  const { t } = useTranslation("sync");
  const getRejectionMessage = useRejectionMessage();
  const discard = useDiscardFailedItem();
  const confirmDiscard = useConfirmDiscardChange();
  const reportWrite = useWriteFeedback();

  async function discardItem(): Promise<void> {
    if (await confirmDiscard()) await reportWrite(discard(item.id), t("failed.discarded"));
  }

  return (
    <ReviewCard
      header={<OutboxRow item={item} icon="error" iconTone="danger" />}
      message={getRejectionMessage(item.rejection)}
    >
      {item.rejection.code === "invoice_changed" && (
        <Text variant="caption" tone="muted">
          {t("failed.invoiceChangedHint")}
        </Text>
      )}
      {item.dependents.length > 0 && (
        <>
          <Text variant="caption" tone="muted">
            {t("failed.dependents")}
          </Text>
          <ListGroup>
            {item.dependents.map((dependent) => (
              <OutboxRow key={dependent.id} item={dependent} />
            ))}
          </ListGroup>
        </>
      )}
      <RetryActions item={item} variant="soft" />
      {item.canDiscard && (
        <Button variant="secondary" label={t("failed.discard")} onPress={discardItem} />
      )}
    </ReviewCard>
  );
}
