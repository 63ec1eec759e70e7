import { useEffect } from "react";

import { useZodForm, type ZodForm } from "@/components/ui";
import { getDefaultFirstDueDate, isCalendarDate, type LedgerResult } from "@/lib/ledger";
import { useToday } from "@/lib/queries";

import { createSaleSchema, type SaleValues, type ValidSale } from "./sale-schema";

export type SaleForm = ZodForm<SaleValues, ValidSale>;

/** The sale's form, in which the fields that depend on the date and the currency follow them. */
export function useSaleForm(
  defaultValues: SaleValues,
  onSubmit: (validSale: ValidSale) => Promise<LedgerResult<unknown> | undefined>,
): SaleForm {
  const today = useToday();
  const form = useZodForm({
    defaultValues,
    schema: (rules, values) => createSaleSchema(rules, values, today),
    onSubmit,
  });

  const { getValues, setValue, subscribe } = form;
  useEffect(() => {
    let { currency, saleDate } = getValues();
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (values.currency !== currency) {
          currency = values.currency;
          setValue("purchaseId", "");
        }
        if (values.saleDate !== saleDate && isCalendarDate(values.saleDate)) {
          const isDueDateDefault = values.firstDueDate === getDefaultFirstDueDate(saleDate);
          saleDate = values.saleDate;
          if (isDueDateDefault) setValue("firstDueDate", getDefaultFirstDueDate(saleDate));
        }
      },
    });
  }, [getValues, setValue, subscribe]);

  return form;
}
