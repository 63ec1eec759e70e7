import { CURRENCIES, serializeDecimal, type Currency } from "@/lib/ledger";

import {
  getDefaultSaleValues,
  type PlanMode,
  type SaleDraft,
  type SaleValues,
} from "./sale-schema";

/** What a link to a new sale can prefill. */
export interface SaleParams {
  customerId?: string;
  currency?: string;
  price?: string;
  downPayment?: string;
  interestPercent?: string;
  monthCount?: string;
  monthlyAmount?: string;
  cost?: string;
}

export function buildSaleParams({ sale }: SaleDraft): SaleParams {
  const { price, downPayment, interestPercent, monthCount, monthlyAmount, cost } = sale;
  return {
    currency: sale.currency,
    price: serializeDecimal(price),
    ...(downPayment.gt(0) && { downPayment: serializeDecimal(downPayment) }),
    interestPercent: serializeDecimal(interestPercent),
    ...(monthlyAmount
      ? { monthlyAmount: serializeDecimal(monthlyAmount) }
      : { monthCount: String(monthCount) }),
    ...(cost && { cost: serializeDecimal(cost) }),
  };
}

/** `params` can come from a typed URL, so each value is only field text that the form validates. */
export function readSaleParams(
  params: SaleParams,
  defaults: { currency: Currency; mode: PlanMode; today: string },
): SaleValues {
  const currency = CURRENCIES.find((code) => code === params.currency) ?? defaults.currency;
  return {
    ...getDefaultSaleValues(currency, defaults.today),
    customerId: params.customerId ?? "",
    price: params.price ?? "",
    downPayment: params.downPayment ?? "",
    interestPercent: params.interestPercent ?? "",
    mode: params.monthCount ? "months" : params.monthlyAmount ? "monthly" : defaults.mode,
    monthCount: params.monthCount ?? "",
    monthlyAmount: params.monthlyAmount ?? "",
    cost: params.cost ?? "",
  };
}
