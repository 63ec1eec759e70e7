import type { ReactElement } from "react";

import { Card, Divider, KeyValue, Money, Section, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Currency } from "@/lib/ledger";
import type { FigureGroup } from "@/lib/reports/figure-groups";

interface FigureCardProps {
  group: FigureGroup;
  currency: Currency;
  /** Shows the totals as gain or loss. */
  isProfit?: boolean;
  notes?: readonly string[];
}

export function FigureCard({ group, currency, isProfit, notes }: FigureCardProps): ReactElement {
  const { joinParts } = useFormat();
  const { lines, totals } = group;
  return (
    <Card>
      {lines.map(({ label, count, amount }, index) => (
        <KeyValue
          key={index}
          label={joinParts(label, count)}
          value={<Money amount={amount} currency={currency} hideCurrency />}
        />
      ))}
      {lines.length > 0 && totals.length > 0 && <Divider dashed />}
      {totals.map(({ label, amount }) => {
        const tone = amount.lt(0) ? "danger" : isProfit && amount.gt(0) ? "success" : undefined;
        return (
          <KeyValue
            key={label}
            label={label}
            value={<Money amount={amount} currency={currency} tone={tone} />}
          />
        );
      })}
      {notes?.map((note) => (
        <Text key={note} variant="caption" tone="muted">
          {note}
        </Text>
      ))}
    </Card>
  );
}

export function FigureSection(props: FigureCardProps): ReactElement {
  return (
    <Section title={props.group.title}>
      <FigureCard {...props} />
    </Section>
  );
}
