import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ErrorState, Sheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Payable, PaymentTarget } from "@/lib/db/receipts";
import { usePayable } from "@/lib/queries/receipts";

export interface TargetSheetProps {
  target: PaymentTarget;
  onClose: () => void;
}

export interface PayableFormProps extends TargetSheetProps {
  payable: Payable;
  title: string;
  /** Who pays, and for what. */
  subtitle: string;
}

interface PayableLoaderProps extends TargetSheetProps {
  title: string;
  children: (props: PayableFormProps) => ReactNode;
}

/** Renders `children` once the balance of `target` is current, or a sheet that says why it cannot. */
export function PayableLoader({ children, ...props }: PayableLoaderProps): ReactNode {
  const { target, title, onClose } = props;
  const { t } = useTranslation("payments");
  const { joinParts } = useFormat();
  const query = usePayable(target);
  const payable = query.data;
  // A form takes its default amount once, so a cached balance from before a payment must not seed it.
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && !query.isStale && payable?.remainingAmount.gt(0)) setIsFormOpen(true);

  if (isFormOpen && payable) {
    const targetLabel = target.type === "customer" ? t("allBalances") : payable.items[0]?.label;
    return children({ ...props, payable, subtitle: joinParts(payable.payerName, targetLabel) });
  }
  if (query.isStale && !query.isError) return null;
  return (
    <Sheet title={title} onClose={onClose}>
      {query.isError ? <ErrorState onRetry={() => query.refetch()} /> : <NothingOwedState />}
    </Sheet>
  );
}

export function NothingOwedState(): ReactNode {
  const { t } = useTranslation("payments");
  return (
    <EmptyState
      compact
      icon="task-alt"
      tone="success"
      title={t("nothingOwed.title")}
      message={t("nothingOwed.message")}
    />
  );
}
