import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, CardRow, Field, Money, PickerButton, QueryList, Sheet } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import type { CostSource } from "@/lib/db/invoices";
import { buildSearchText, formatPlainAmount, splitSearchQuery, type Currency } from "@/lib/ledger";
import { useCostSources } from "@/lib/queries/invoices";

interface PurchaseFieldProps {
  currency: Currency;
  /** The invoice being edited, whose own cost stays available to it. */
  invoiceId?: string;
  /** Blank for no purchase. */
  purchaseId: string;
  error?: string;
  /** `availableAmount` is field text for the cost; both arguments are blank for no purchase. */
  onChange: (purchaseId: string, availableAmount: string) => void;
}

function filterSources(sources: CostSource[], search: string): CostSource[] {
  const fragments = splitSearchQuery(search);
  if (fragments.length === 0) return sources;
  return sources.filter(({ supplierName, note }) => {
    const text = buildSearchText([supplierName, note]);
    return fragments.every((fragment) => text.includes(fragment));
  });
}

/** Chooses the supplier purchase that a sale takes its cost from. */
export function PurchaseField(props: PurchaseFieldProps): ReactElement {
  const { currency, invoiceId, purchaseId, error, onChange } = props;
  const { t } = useTranslation(["invoices", "common"]);
  const { formatDate, formatMoney, joinParts } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState("");
  const { data: sources, isError, refetch } = useCostSources({ currency, invoiceId });
  const source = sources?.find(({ id }) => id === purchaseId);
  const label = t("purchase.label");
  const emptyText = purchaseId ? t("purchase.unavailable") : t("common:none");

  function choosePurchase(choice?: CostSource): void {
    setIsOpen(false);
    onChange(choice?.id ?? "", choice ? formatPlainAmount(choice.availableAmount, currency) : "");
  }

  return (
    <Field
      optional
      label={label}
      error={error}
      hint={source && t("purchase.hint", { amount: formatMoney(source.availableAmount, currency) })}
    >
      <PickerButton
        label={label}
        text={source ? joinParts(source.supplierName, source.note) : emptyText}
        icon="expand-more"
        invalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          scroll={false}
          onClose={() => setIsOpen(false)}
          footer={
            purchaseId !== "" && (
              <Button
                variant="secondary"
                label={t("purchase.unlink")}
                onPress={() => choosePurchase()}
              />
            )
          }
        >
          <QueryList
            query={{ data: sources && filterSources(sources, search), isError, refetch }}
            search={{ value: search, onChangeText: setSearch, placeholder: t("purchase.search") }}
            getKey={({ id }) => id}
            empty={{
              icon: "local-shipping",
              title: t("purchase.emptyTitle"),
              message: t("purchase.emptyMessage"),
            }}
            renderItem={(item) => (
              <CardRow
                icon={item.id === purchaseId ? "check" : "local-shipping"}
                title={item.supplierName}
                subtitle={joinParts(item.note, formatDate(item.date))}
                selected={item.id === purchaseId}
                value={<Money alwaysVisible amount={item.availableAmount} currency={currency} />}
                onPress={() => choosePurchase(item)}
              />
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}
