import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Field, ListGroup, SwitchRow } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { PayableItem } from "@/lib/db/receipts";

interface ResolutionTargetsProps {
  label: string;
  items: PayableItem[];
  targetIds: string[];
  onChange: (targetIds: string[]) => void;
}

/** One customer's invoices and debts, each with a switch that lets it take the rejected payment. */
export function ResolutionTargets(props: ResolutionTargetsProps): ReactElement | null {
  const { items, targetIds, onChange } = props;
  const { t } = useTranslation("sync");
  const { formatMoney, joinParts } = useFormat();
  if (items.length === 0) return null;

  return (
    <Field label={props.label}>
      <ListGroup>
        {items.map(({ id, label, invoiceNumber, remainingAmount, currency }) => (
          <SwitchRow
            key={id}
            title={label ?? t("payment.debt")}
            subtitle={joinParts(
              invoiceNumber,
              t("payment.remaining", { amount: formatMoney(remainingAmount, currency) }),
            )}
            value={targetIds.includes(id)}
            onChange={(isChosen) =>
              onChange(isChosen ? [...targetIds, id] : targetIds.filter((other) => other !== id))
            }
          />
        ))}
      </ListGroup>
    </Field>
  );
}
