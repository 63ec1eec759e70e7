import type Decimal from "decimal.js";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CustomerPicker } from "@/components/customers/customer-picker";
import {
  Banner,
  Button,
  Card,
  Field,
  KeyValue,
  Money,
  SegmentedControl,
  Sheet,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { PaymentMethod } from "@/lib/api/generated";
import {
  addReviewTargets,
  planResolution,
  type PaymentReview,
  type ResolutionInput,
} from "@/lib/db/review";
import { usePayable } from "@/lib/queries/receipts";
import { useResolveRejectedPayment } from "@/lib/queries/sync";

import { ResolutionTargets } from "./resolution-targets";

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
  const { joinParts } = useFormat();
  const resolve = useResolveRejectedPayment();
  const reportWrite = useWriteFeedback();
  const { payment, collectorName } = review;
  const [targetIds, setTargetIds] = useState(() => getInitialTargetIds(review, mode));
  const [returnMethod, setReturnMethod] = useState(payment.method);
  const [returner, setReturner] = useState<"collector" | "shop">(
    collectorName === undefined ? "shop" : "collector",
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [otherCustomerId, setOtherCustomerId] = useState<string>();
  const otherPayable = usePayable(
    otherCustomerId
      ? { type: "customer", id: otherCustomerId, currency: payment.currency }
      : undefined,
  ).data;
  const { lines, recordedAmount, excessAmount } = planResolution(
    addReviewTargets(review, otherPayable),
    targetIds,
  );
  const isReturned = mode !== "duplicate" && excessAmount.gt(0);

  async function saveResolution(): Promise<void> {
    const byRepId = (isReturned && returner === "collector" && payment.repId) || undefined;
    const excess: ResolutionInput["excess"] =
      mode === "duplicate"
        ? { type: "duplicate" }
        : { type: "returned", method: returnMethod, byRepId };
    const write = resolve({
      id: payment.id,
      targetIds,
      otherCustomerId,
      recordedAmount,
      excess,
    });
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
        <>
          <ResolutionTargets
            label={t("payment.targets")}
            items={[...review.ownItems, ...review.otherItems]}
            targetIds={targetIds}
            onChange={setTargetIds}
          />
          {otherPayable && (
            <ResolutionTargets
              label={otherPayable.payerName}
              items={otherPayable.items}
              targetIds={targetIds}
              onChange={setTargetIds}
            />
          )}
          {otherPayable?.items.length === 0 && (
            <Banner
              tone="warning"
              message={t("payment.noTargets", { name: otherPayable.payerName })}
            />
          )}
          <Button
            variant="soft"
            icon="person-search"
            label={t("payment.otherCustomer")}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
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
      {isPickerOpen && (
        <CustomerPicker
          filter="owing"
          onSelect={(id) => setOtherCustomerId(id === payment.customerId ? undefined : id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
}
