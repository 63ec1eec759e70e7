import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Money, Text, type ListRowProps } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Mutation } from "@/lib/api/generated";
import type { OutboxItem } from "@/lib/db/outbox/outbox-items";
import type { MutationKey } from "@/locales/en/sync";

import { useFormatRecentTime } from "./use-last-sync-text";

function getTitleKey({
  type,
  payload,
}: Mutation): `mutations.${MutationKey}` | `receiptKinds.${"discount" | "write_off"}` {
  if (type === "receipt.create" && (payload.kind === "discount" || payload.kind === "write_off")) {
    return `receiptKinds.${payload.kind}`;
  }
  return `mutations.${type.replace(".", "_") as MutationKey}`;
}

/** A mutation in the user's words: what it does, to whom, when and for how much. */
export function OutboxRow({
  item,
  ...row
}: { item: OutboxItem } & Pick<ListRowProps, "icon" | "iconTone">): ReactElement {
  const { t } = useTranslation("sync");
  const { joinParts } = useFormat();
  const formatRecentTime = useFormatRecentTime();
  const { customerName, label, number, amount, currency } = item.subject;
  const description = joinParts(customerName, label);
  return (
    <ListRow
      {...row}
      title={t(getTitleKey(item.mutation))}
      subtitle={joinParts(number, formatRecentTime(item.timestamp))}
      value={amount && currency && <Money amount={amount} currency={currency} />}
    >
      {description !== "" && (
        <Text
          weight="medium"
          variant="caption"
          numberOfLines={4}
          className={row.icon ? "-mt-2 ps-12" : "-mt-2"}
        >
          {description}
        </Text>
      )}
    </ListRow>
  );
}
