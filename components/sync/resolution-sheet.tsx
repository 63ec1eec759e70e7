import type Decimal from "decimal.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import {
  Button,
  Card,
  Field,
  KeyValue,
  ListGroup,
  Money,
  SegmentedControl,
  Sheet,
  SwitchRow,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { PaymentMethod } from "@/lib/api/generated";
import { planResolution, type PaymentReview, type ResolutionInput } from "@/lib/db/review";
import { useResolveRejectedPayment } from "@/lib/queries/sync";

export type ResolutionMode = "record" | "move" | "returned" | "duplicate";

const METHODS: readonly PaymentMethod[] = ["cash", "transfer"];

interface ResolutionSheetProps {
  review: PaymentReview;
  mode: ResolutionMode;
  title: string;
  onClose: () => void;
}

function getInitialTargetIds(
  { ownItems, otherItems }: PaymentReview,
  mode: ResolutionMode,
): string[] {
  const items = {
    record: ownItems,
    move: [...ownItems, ...otherItems.slice(0, 1)],
    returned: [],
    duplicate: [],
  }[mode];
  return items.map((item) => item.id);
}

/** Shows where every part of a rejected payment will go, since a resolution cannot be undone. */
export function ResolutionSheet({
  review,
  mode,
  title,
  onClose,
}: ResolutionSheetProps): ReactElement {
  const { t } = useTranslation(["sync", "common"]);
  const { formatMoney, joinParts } = useFormat();
  const resolve = useResolveRejectedPayment();
  const reportWrite = useWriteFeedback();
  const { payment, collectorName } = review;
  const [targetIds, setTargetIds] = useState(() => getInitialTargetIds(review, mode));
  const [returnMethod, setReturnMethod] = useState(payment.method);
  const [returner, setReturner] = useState<"collector" | "shop">("collector");
  const { lines, recordedAmount, excessAmount } = planResolution(review, targetIds);
  const isReturned = mode !== "duplicate" && excessAmount.gt(0);

  async function saveResolution(): Promise<void> {
    const byRepId = (isReturned && returner === "collector" && payment.repId) || undefined;
    const excess: ResolutionInput["excess"] =
      mode === "duplicate"
        ? { type: "duplicate" }
        : { type: "returned", method: returnMethod, byRepId };
    const write = resolve.mutateAsync({ id: payment.id, targetIds, recordedAmount, excess });
    if (await reportWrite(write, t("payment.resolved"))) onClose();
  }

  const renderPart = (key: string, label: string, amount: Decimal): ReactElement => (
    <KeyValue
      key={key}
      label={label}
      value={<Money amount={amount} currency={payment.currency} alwaysVisible />}
    />
  );

  return (
    <Sheet
      title={title}
      subtitle={joinParts(payment.number, review.payerName)}
      onClose={onClose}
      footer={
        <Button
          size="lg"
          label={t("common:actions.confirm")}
          disabled={mode === "move" && recordedAmount.isZero()}
          onPress={saveResolution}
        />
      }
    >
      {mode === "move" && (
        <Field label={t("payment.targets")}>
          <ListGroup>
            {[...review.ownItems, ...review.otherItems].map(
              ({ id, label, invoiceNumber, remainingAmount }) => (
                <SwitchRow
                  key={id}
                  title={label ?? t("payment.debt")}
                  subtitle={joinParts(
                    invoiceNumber,
                    t("payment.remaining", {
                      amount: formatMoney(remainingAmount, payment.currency),
                    }),
                  )}
                  value={targetIds.includes(id)}
                  onChange={(isChosen) =>
                    setTargetIds(
                      isChosen
                        ? [...targetIds, id]
                        : targetIds.filter((targetId) => targetId !== id),
                    )
                  }
                />
              ),
            )}
          </ListGroup>
        </Field>
      )}
      {mode === "duplicate" && <Text tone="muted">{t("payment.duplicateMessage")}</Text>}
      <Card tone="primary">
        {lines.map(({ target, amount }) =>
          renderPart(
            target.id,
            t("payment.recordedOn", { target: target.label ?? t("payment.debt") }),
            amount,
          ),
        )}
        {excessAmount.gt(0) &&
          renderPart(
            "excess",
            t(isReturned ? "payment.returnedTotal" : "payment.duplicateTotal"),
            excessAmount,
          )}
      </Card>
      {isReturned && (
        <Field label={t("payment.returnMethod")}>
          <SegmentedControl
            label={t("payment.returnMethod")}
            options={METHODS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
            value={returnMethod}
            onChange={setReturnMethod}
          />
        </Field>
      )}
      {isReturned && collectorName !== undefined && (
        <Field label={t("payment.returnedBy")}>
          <SegmentedControl
            label={t("payment.returnedBy")}
            options={[
              { value: "collector", label: collectorName },
              { value: "shop", label: t("payment.returnedByShop") },
            ]}
            value={returner}
            onChange={setReturner}
          />
        </Field>
      )}
    </Sheet>
  );
}
