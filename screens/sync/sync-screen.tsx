import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentRow } from "@/components/attachments/attachment-row";
import { ConnectionCard } from "@/components/sync/connection-card";
import { FailedItemCard } from "@/components/sync/failed-item-card";
import { HeldMutationCard } from "@/components/sync/held-mutation-card";
import { OutboxRow } from "@/components/sync/outbox-row";
import { RejectedPaymentCard } from "@/components/sync/rejected-payment-card";
import { useLastSyncText } from "@/components/sync/use-last-sync-text";
import { EmptyState, ListGroup, QueryState, Screen, Section, Text } from "@/components/ui";
import { useSyncNow, useSyncValue } from "@/hooks/use-sync-status";
import type { SyncReview } from "@/lib/db/review";
import { useAttachments } from "@/lib/queries/attachments";
import { useSyncReview, useWaitingItems } from "@/lib/queries/sync";

function ReviewSection({
  payments,
  failedItems,
  heldMutations,
  itemCount,
}: SyncReview): ReactElement | null {
  const { t } = useTranslation("sync");
  if (itemCount === 0) return null;
  return (
    <Section title={t("reviewTitle")} count={itemCount}>
      {failedItems.map((item) => (
        <FailedItemCard key={item.id} item={item} />
      ))}
      {heldMutations.map((item) => (
        <HeldMutationCard key={item.id} item={item} />
      ))}
      {payments.map((entry) => (
        <RejectedPaymentCard key={entry.review.payment.id} {...entry} />
      ))}
    </Section>
  );
}

function WaitingSection({ waitingCount }: { waitingCount: number }): ReactElement {
  const { t } = useTranslation("sync");
  const query = useWaitingItems();
  return (
    <Section title={t("waitingTitle")} count={waitingCount}>
      <QueryState query={query}>
        {(items) => (
          <ListGroup>
            {items.map((item) => (
              <OutboxRow key={item.id} item={item} icon="cloud-upload" iconTone="warning" />
            ))}
            {waitingCount > items.length && (
              <Text variant="caption" tone="muted" align="center" className="p-3">
                {t("moreWaiting", { amount: waitingCount - items.length })}
              </Text>
            )}
          </ListGroup>
        )}
      </QueryState>
    </Section>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation(["sync", "attachments"]);
  const unsentFiles = useAttachments().data ?? [];
  const getLastSyncText = useLastSyncText();
  const lastSyncAt = useSyncValue((status) => status.lastSyncAt);
  const waitingCount = useSyncValue((status) => status.waitingCount);
  const syncNow = useSyncNow();
  const reviewQuery = useSyncReview();
  return (
    <Screen title={t("title")} subtitle={getLastSyncText(lastSyncAt)} onRefresh={syncNow}>
      <ConnectionCard />
      <QueryState query={reviewQuery}>{(review) => <ReviewSection {...review} />}</QueryState>
      {waitingCount > 0 && <WaitingSection waitingCount={waitingCount} />}
      {unsentFiles.length > 0 && (
        <Section title={t("attachments:unsent")} count={unsentFiles.length}>
          <ListGroup>
            {unsentFiles.map((file) => (
              <AttachmentRow key={file.id} attachment={file} />
            ))}
          </ListGroup>
        </Section>
      )}
      {waitingCount === 0 && unsentFiles.length === 0 && reviewQuery.data?.itemCount === 0 && (
        <EmptyState
          icon="cloud-done"
          tone="success"
          title={t("allSynced.title")}
          message={t("allSynced.message")}
        />
      )}
    </Screen>
  );
}
