import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CustomerPicker } from "@/components/customers/customer-picker";
import { useInvoiceCaption } from "@/components/invoices/use-invoice-caption";
import { ErrorState, ListGroup, ListRow, Money, Sheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CustomerDetail } from "@/lib/db/customers";
import type { PaymentTarget } from "@/lib/db/receipts";
import { listTotals } from "@/lib/ledger";
import { useCustomer } from "@/lib/queries/customers";

import { NothingOwedState } from "./payable-loader";
import { PaymentSheet } from "./payment-sheet";

interface CollectPaymentProps {
  /** Without it, the customer is chosen first. */
  customerId?: string;
  onClose: () => void;
}

type OpenBalances = Pick<CustomerDetail, "invoices" | "debts">;

function selectOpenBalances({ invoices, debts }: CustomerDetail): OpenBalances {
  return {
    invoices: invoices.filter(({ remainingAmount }) => remainingAmount.gt(0)),
    debts: debts.filter(({ remainingAmount }) => remainingAmount.gt(0)),
  };
}

function findOnlyTarget({ invoices, debts }: OpenBalances): PaymentTarget | undefined {
  const targets: PaymentTarget[] = [
    ...invoices.map(({ id }) => ({ type: "invoice", id }) as const),
    ...debts.map(({ id }) => ({ type: "debt", id }) as const),
  ];
  return targets.length === 1 ? targets[0] : undefined;
}

/** Asks who pays and for what, unless there is one answer, and then records the payment. */
export function CollectPayment({ onClose, ...props }: CollectPaymentProps): ReactNode {
  const { t } = useTranslation("payments");
  const [customerId, setCustomerId] = useState(props.customerId);
  const [target, setTarget] = useState<PaymentTarget>();
  const query = useCustomer(customerId);
  const customer = query.data;

  // The picker also closes on a choice, so only a close with no customer ends the flow.
  const [isPickerClosed, setIsPickerClosed] = useState(false);
  const isDismissed = isPickerClosed && customerId === undefined;
  useEffect(() => {
    if (isDismissed) onClose();
  }, [isDismissed, onClose]);

  if (target) return <PaymentSheet target={target} onClose={onClose} />;
  if (customerId === undefined) {
    return (
      <CustomerPicker
        filter="owing"
        onSelect={setCustomerId}
        onClose={() => setIsPickerClosed(true)}
      />
    );
  }
  if (customer === undefined && !query.isError) return null;

  const onlyTarget = customer && findOnlyTarget(selectOpenBalances(customer));
  if (onlyTarget) {
    // State keeps the form open when a sync changes the customer's invoices.
    if (!query.isStale) setTarget(onlyTarget);
    if (!query.isError) return null;
  }
  return (
    <Sheet title={t("chooseTarget")} subtitle={customer?.name} onClose={onClose}>
      {query.isError ? (
        <ErrorState onRetry={() => query.refetch()} />
      ) : customer && !customer.isPaidUp ? (
        <TargetList customer={customer} onSelect={setTarget} />
      ) : (
        <NothingOwedState />
      )}
    </Sheet>
  );
}

interface TargetListProps {
  customer: CustomerDetail;
  onSelect: (target: PaymentTarget) => void;
}

function TargetList({ customer, onSelect }: TargetListProps): ReactElement {
  const { t } = useTranslation("payments");
  const { formatDate, joinParts } = useFormat();
  const getInvoiceCaption = useInvoiceCaption();
  const { invoices, debts } = selectOpenBalances(customer);
  const spreadTotals = listTotals(customer.balances).filter(
    (total) =>
      [...invoices, ...debts].filter(({ currency }) => currency === total.currency).length > 1,
  );
  return (
    <>
      {spreadTotals.length > 0 && (
        <ListGroup>
          {spreadTotals.map(({ currency, amount }) => (
            <ListRow
              key={currency}
              icon="call-split"
              iconTone="success"
              title={t("allBalances")}
              subtitle={t("spreadHint")}
              value={<Money amount={amount} currency={currency} />}
              onPress={() => onSelect({ type: "customer", id: customer.id, currency })}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        {invoices.map((invoice) => (
          <ListRow
            key={invoice.id}
            icon="receipt-long"
            title={invoice.item}
            subtitle={getInvoiceCaption(invoice)}
            subtitleTone={invoice.status === "overdue" ? "danger" : "muted"}
            value={<Money amount={invoice.remainingAmount} currency={invoice.currency} />}
            onPress={() => onSelect({ type: "invoice", id: invoice.id })}
          />
        ))}
        {debts.map((debt) => (
          <ListRow
            key={debt.id}
            icon="request-quote"
            iconTone="warning"
            title={debt.note ?? t("debt")}
            subtitle={joinParts(debt.note && t("debt"), formatDate(debt.date))}
            value={<Money amount={debt.remainingAmount} currency={debt.currency} />}
            onPress={() => onSelect({ type: "debt", id: debt.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}
