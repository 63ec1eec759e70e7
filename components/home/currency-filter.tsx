import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup, useCurrencyOptions } from "@/components/ui";
import { CURRENCIES, type Currency } from "@/lib/ledger";

/** Reads a route parameter or a remembered choice; anything else means every currency. */
export function parseCurrencyFilter(text: string | undefined): Currency | undefined {
  return CURRENCIES.find((currency) => currency === text);
}

interface CurrencyFilterProps {
  value: Currency | undefined;
  onChange: (currency: Currency | undefined) => void;
}

export function CurrencyFilter({ value, onChange }: CurrencyFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipGroup<string>
      label={t("fields.currency")}
      options={[{ value: "all", label: t("all") }, ...useCurrencyOptions()]}
      value={value ?? "all"}
      onChange={(choice) => onChange(parseCurrencyFilter(choice))}
    />
  );
}
