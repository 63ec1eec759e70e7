import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { SegmentedControl, useCurrencyOptions } from "@/components/ui";
import type { Currency } from "@/lib/ledger";

interface CurrencySwitchProps {
  value: Currency;
  onChange: (currency: Currency) => void;
}

/** For a screen that shows one currency at a time. */
export function CurrencySwitch(props: CurrencySwitchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl {...props} label={t("fields.currency")} options={useCurrencyOptions()} />
  );
}
