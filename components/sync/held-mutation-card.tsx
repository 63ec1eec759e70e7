import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { HeldMutationReview } from "@/lib/db/review";
import { useDecideHeldMutation } from "@/lib/queries/sync";

import { OutboxRow } from "./outbox-row";
import { ReviewCard, useConfirmDiscardChange } from "./review-card";

export function HeldMutationCard({ item }: { item: HeldMutationReview }): ReactElement {
  const { t } = useTranslation("sync");
  const decide = useDecideHeldMutation();
  const confirmDiscard = useConfirmDiscardChange();
  const reportWrite = useWriteFeedback();
  const { id, deviceCode } = item;

  async function discardItem(): Promise<void> {
    if (await confirmDiscard())
      await reportWrite(decide({ id, decision: "discard" }), t("failed.discarded"));
  }

  return (
    <ReviewCard
      header={<OutboxRow item={item} icon="phonelink-erase" iconTone="warning" />}
      message={t("held.message", { deviceCode })}
    >
      <Button
        label={t("held.apply")}
        onPress={() => reportWrite(decide({ id, decision: "apply" }), t("held.applied"))}
      />
      <Button variant="secondary" label={t("failed.discard")} onPress={discardItem} />
    </ReviewCard>
  );
}
