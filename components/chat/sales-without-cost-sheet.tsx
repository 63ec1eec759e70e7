import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, QueryState, Sheet, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { Currency } from "@/lib/ledger";
import { useSalesWithoutCost } from "@/lib/queries/findings";

const LIST_LENGTH = 30;

interface SalesWithoutCostSheetProps {
  currency: Currency;
  saleCount: number;
  onClose: () => void;
}

export function SalesWithoutCostSheet({
  currency,
  saleCount,
  onClose,
}: SalesWithoutCostSheetProps): ReactElement {
  const { t } = useTranslation("chat");
  const { formatDate, joinParts } = useFormat();
  const navigation = useNavigation();
  const sales = useSalesWithoutCost(currency, LIST_LENGTH);

  function openInvoice(invoiceId: string): void {
    onClose();
    navigation.navigate("Invoice", { invoiceId });
  }

  return (
    <Sheet
      title={t("findings.noCost", { count: saleCount })}
      subtitle={t("findings.noCostHelp")}
      onClose={onClose}
    >
      <QueryState query={sales}>
        {(items) => (
          <ListGroup>
            {items.map((sale) => (
              <ListRow
                key={sale.id}
                title={sale.item}
                subtitle={joinParts(sale.customerName, sale.number, formatDate(sale.saleDate))}
                chevron
                onPress={() => openInvoice(sale.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
      {saleCount > LIST_LENGTH && (
        <Text variant="caption" tone="muted" align="center">
          {t("findings.newestShown", { length: String(LIST_LENGTH) })}
        </Text>
      )}
    </Sheet>
  );
}
