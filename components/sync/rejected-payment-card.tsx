import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListRow, Money, Text } from "@/components/ui";
import { useAccount } from "@/hooks/use-account";
import { useFormat } from "@/hooks/use-format";
import type { FailedItem } from "@/lib/db/outbox/outbox-items";
import { planResolution, type PaymentReview } from "@/lib/db/review";

import { RetryActions } from "./failed-item-card";
import { ResolutionSheet, type ResolutionMode } from "./resolution-sheet";
import { ReviewCard } from "./review-card";
import { useFormatRecentTime } from "./use-last-sync-text";
import { useRejectionMessage } from "./use-rejection-message";

interface RejectedPaymentCardProps {
  review: PaymentReview;
  failedItem?: FailedItem;
}

/** The likeliest choice comes first. */
function listModes({ payment, ownItems, otherItems }: PaymentReview): ResolutionMode[] {
  const modes: ResolutionMode[] = [
    ...(ownItems.length > 0 ? (["record"] as const) : []),
    ...(otherItems.length > 0 ? (["move", "returned"] as const) : (["returned", "move"] as const)),
  ];
  const isLikelyDuplicate = ["possible_duplicate", "duplicate_number"].includes(
    payment.rejection.code,
  );
  return isLikelyDuplicate ? ["duplicate", ...modes] : [...modes, "duplicate"];
}

export function RejectedPaymentCard({
  review,
  failedItem,
}: RejectedPaymentCardProps): ReactElement {
  const { t } = useTranslation("sync");
  const { formatAmount, formatMoney, joinParts } = useFormat();
  const formatRecentTime = useFormatRecentTime();
  const getRejectionMessage = useRejectionMessage();
  const isMerchant = useAccount().account.role === "merchant";
  const [openMode, setOpenMode] = useState<ResolutionMode>();
  const { payment, amount, collectorName, ownItems } = review;
  const { currency, rejection } = payment;
  const { recordedAmount, excessAmount } = planResolution(
    review,
    ownItems.map((item) => item.id),
  );

  const isTargetMissing = rejection.code === "not_found" && rejection.field === "payments";

  function describeCause(): string {
    if (isTargetMissing) return t("payment.targetMissing");
    if (rejection.code !== "overpayment" || excessAmount.isZero())
      return getRejectionMessage(rejection);
    if (recordedAmount.isZero()) return t("payment.nothingLeft");
    return t("payment.excess", {
      balance: formatMoney(recordedAmount, currency),
      excess: formatMoney(excessAmount, currency),
    });
  }

  function getLabel(mode: ResolutionMode): string {
    if (mode !== "record") return t(`payment.${mode}`);
    return excessAmount.isZero()
      ? t("payment.recordAll")
      : t("payment.recordPart", { amount: formatAmount(recordedAmount, currency) });
  }

  const payer = review.payerName || t("payment.unknownPayer");
  const origin = collectorName
    ? t("payment.collectedBy", { collector: collectorName, payer })
    : t("payment.collected", { payer });
  return (
    <ReviewCard
      header={
        <ListRow
          icon="report"
          iconTone="danger"
          title={t(`payment.${payment.source}`)}
          subtitle={joinParts(payment.number, formatRecentTime(payment.createdAt))}
          value={<Money amount={amount} currency={currency} alwaysVisible />}
        />
      }
      message={`${origin} ${describeCause()}`}
    >
      {(payment.source === "down_payment" || isTargetMissing) && (
        <Text variant="caption" tone="muted">
          {t("payment.saleHint")}
        </Text>
      )}
      {isMerchant ? (
        listModes(review).map((mode, index) => (
          <Button
            key={mode}
            variant={index === 0 ? "primary" : "secondary"}
            label={getLabel(mode)}
            onPress={() => setOpenMode(mode)}
          />
        ))
      ) : (
        <Text variant="caption" tone="muted">
          {t("payment.underReview")}
        </Text>
      )}
      {failedItem && <RetryActions item={failedItem} variant="link" />}
      {openMode && (
        <ResolutionSheet
          review={review}
          mode={openMode}
          title={getLabel(openMode)}
          onClose={() => setOpenMode(undefined)}
        />
      )}
    </ReviewCard>
  );
}
