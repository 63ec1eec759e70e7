import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, ListGroup, ListRow, Money, Section } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePageLimit } from "@/hooks/use-page-limit";
import type { Transaction } from "@/lib/db/reports";
import { getSignedAmount } from "@/lib/reports/figure-groups";

import { useRecordOpener } from "./use-record-opener";

const MONEY_STYLES = {
  [1]: { icon: "arrow-downward", iconTone: "success" },
  [0]: { icon: "receipt-long", iconTone: "primary" },
  [-1]: { icon: "arrow-upward", iconTone: "danger" },
} as const;

function TransactionRow({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation(["reports", "common"]);
  const { joinParts } = useFormat();
  const getPressHandler = useRecordOpener();
  const { name, label, number, repName, method, effect, currency } = transaction;
  const typeLabel = t(`transactionTypes.${transaction.type}`);
  return (
    <ListRow
      {...MONEY_STYLES[effect.money]}
      title={name ?? typeLabel}
      subtitle={joinParts(
        name && typeLabel,
        number,
        label,
        repName,
        method === "transfer" && t("common:method.transfer"),
      )}
      value={
        <Money
          amount={getSignedAmount(transaction)}
          currency={currency}
          signed={effect.money > 0}
          tone={effect.money > 0 ? "success" : "foreground"}
          hideCurrency
        />
      }
      onPress={getPressHandler(transaction)}
    />
  );
}

export function TransactionList({ transactions }: { transactions: Transaction[] }): ReactElement {
  const { t } = useTranslation("reports");
  const { limit, loadMore } = usePageLimit(transactions[0]?.key ?? "");
  return (
    <Section title={t("daily.transactions")} count={transactions.length}>
      <ListGroup>
        {transactions.slice(0, limit).map((transaction) => (
          <TransactionRow key={transaction.key} transaction={transaction} />
        ))}
      </ListGroup>
      {transactions.length > limit && (
        <Button variant="secondary" label={t("daily.showMore")} onPress={() => loadMore(limit)} />
      )}
    </Section>
  );
}
