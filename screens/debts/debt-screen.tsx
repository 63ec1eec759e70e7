import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AttachmentSection } from "@/components/attachments/attachment-section";
import { useContactGridActions } from "@/components/collections/use-contact-actions";
import { DebtMenu } from "@/components/debts/debt-menu";
import { DebtBadge } from "@/components/debts/debt-row";
import { MissingRecordScreen } from "@/components/entries/missing-record-screen";
import { PaymentSheet } from "@/components/payments/payment-sheet";
import { ReceiptRow } from "@/components/payments/receipt-row";
import { UnderReviewRow } from "@/components/payments/under-review-row";
import {
  ActionGrid,
  Button,
  Card,
  Divider,
  EmptyState,
  HeroCard,
  KeyValue,
  ListGroup,
  Money,
  QueryState,
  Screen,
  Section,
  Text,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import { useSyncNow } from "@/hooks/use-sync-status";
import { calculateRatio } from "@/lib/ledger";
import { useDebt } from "@/lib/queries/debts";
import { usePaymentsUnderReview } from "@/lib/queries/payments-under-review";
import { useReceipts } from "@/lib/queries/receipts";
import type { ScreenProps } from "@/navigation/route";

const HERO_TONES = {
  open: "primary",
  overdue: "danger",
  closed: "success",
  written_off: "neutral",
  void: "neutral",
} as const;

export function DebtScreen({ route, navigation }: ScreenProps<"Debt">): ReactElement {
  const { debtId: id } = route.params;
  const { t } = useTranslation(["debts", "common"]);
  const { formatDate, formatPhone, formatPrivateAmount, joinParts } = useFormat();
  const buildContactActions = useContactGridActions();
  const canManage = usePermission("manageBooks");
  const canCollect = usePermission("recordPayment");
  const syncNow = useSyncNow();
  const query = useDebt(id);
  const receipts = useReceipts({ targetId: id });
  const paymentsUnderReview = usePaymentsUnderReview(id).data ?? [];
  const [isPaying, setIsPaying] = useState(false);
  const debt = query.data;
  if (!debt) return <MissingRecordScreen query={query} />;

  const { name, phone, customerId, currency, amount, remainingAmount, dueDate, status } = debt;
  const isOpen = remainingAmount.gt(0);
  const reminder = { name, dueDate, amounts: { [currency]: remainingAmount } };
  const isUncollected = status === "written_off" || status === "void";
  return (
    <Screen
      testID="debt-detail"
      title={name}
      subtitle={joinParts(t("freeDebt"), phone && formatPhone(phone))}
      actions={canManage && status !== "void" && <DebtMenu debt={debt} />}
      onRefresh={syncNow}
      footer={
        canCollect &&
        isOpen && (
          <Button
            size="lg"
            icon="payments"
            label={t("recordPayment")}
            onPress={() => setIsPaying(true)}
          />
        )
      }
    >
      <HeroCard
        tone={HERO_TONES[status]}
        label={t("remaining")}
        progress={isUncollected ? undefined : calculateRatio(debt.paidAmount, amount)}
        caption={t(isUncollected ? "total" : "paidOf", {
          paid: formatPrivateAmount(debt.paidAmount, currency),
          total: formatPrivateAmount(amount, currency),
        })}
      >
        <Money
          testID="debt-remaining"
          size="hero"
          tone="inverse"
          amount={remainingAmount}
          currency={currency}
        />
      </HeroCard>
      {canCollect && (
        <ActionGrid
          actions={[
            ...buildContactActions(phone, isOpen ? reminder : undefined),
            customerId !== undefined && {
              label: t("openCustomer"),
              icon: "person",
              tone: "accent",
              onPress: () => navigation.navigate("Customer", { customerId }),
            },
          ]}
        />
      )}
      <Card>
        <KeyValue label={t("statusLabel")} value={<DebtBadge debt={debt} />} />
        <KeyValue label={t("common:fields.date")} value={formatDate(debt.date)} />
        {dueDate !== undefined && status !== "open" && (
          <KeyValue label={t("dueDate")} value={formatDate(dueDate)} />
        )}
        {debt.voidReason !== undefined && (
          <KeyValue label={t("common:fields.reason")} value={debt.voidReason} />
        )}
        {debt.note !== undefined && (
          <>
            <Divider dashed />
            <Text selectable>{debt.note}</Text>
          </>
        )}
      </Card>
      <Section title={t("payments")} count={receipts.data?.length || undefined}>
        <QueryState query={receipts}>
          {(rows) => (
            <ListGroup>
              {paymentsUnderReview.map((payment) => (
                <UnderReviewRow key={payment.id} {...{ payment, currency }} />
              ))}
              {rows.map((receipt) => (
                <ReceiptRow key={receipt.id} receipt={receipt} />
              ))}
              {rows.length + paymentsUnderReview.length === 0 && (
                <EmptyState compact icon="payments" title={t("noPayments")} />
              )}
            </ListGroup>
          )}
        </QueryState>
      </Section>
      <AttachmentSection owner={{ type: "debt", id }} />
      {isPaying && (
        <PaymentSheet target={{ type: "debt", id }} onClose={() => setIsPaying(false)} />
      )}
    </Screen>
  );
}
