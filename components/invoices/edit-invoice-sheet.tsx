import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { AmountField, FormSheet, Text, TextField, useZodForm } from "@/components/ui";
import type { InvoiceDetail } from "@/lib/db/invoices";
import { formatPlainAmount } from "@/lib/ledger";
import { useUpdateInvoice } from "@/lib/queries/invoices";

import { PurchaseField } from "./purchase-field";

export interface InvoiceSheetProps {
  invoice: InvoiceDetail;
  onClose: () => void;
}

export function EditInvoiceSheet({ invoice, onClose }: InvoiceSheetProps): ReactElement {
  const { t } = useTranslation("invoices");
  const updateInvoice = useUpdateInvoice();
  const { id, currency } = invoice;
  const finishSave = useFinishSave(onClose, t("edit.done"));
  const form = useZodForm({
    defaultValues: {
      item: invoice.item,
      cost: invoice.cost ? formatPlainAmount(invoice.cost, currency) : "",
      purchaseId: invoice.purchaseId ?? "",
      notes: invoice.notes ?? "",
    },
    schema: (rules) =>
      z.object({
        item: rules.text,
        cost: rules.optional(rules.amountOrZero(currency)),
        purchaseId: rules.optional(z.string()),
        notes: rules.optional(rules.longText),
      }),
    onSubmit: ({ item, cost = null, purchaseId = null, notes = null }) => {
      // An untouched field stays out of the write, where it would undo another device's edit.
      const isChanged = (name: "item" | "cost" | "purchaseId" | "notes"): boolean =>
        form.getFieldState(name).isDirty;
      return finishSave(
        updateInvoice({
          id,
          ...(isChanged("item") && { item }),
          ...(isChanged("notes") && { notes }),
          ...((isChanged("cost") || isChanged("purchaseId")) && { cost, purchaseId }),
        }),
      );
    },
  });
  const purchase = useController({ control: form.control, name: "purchaseId" });

  return (
    <FormSheet form={form} title={t("edit.title")} subtitle={invoice.number} onClose={onClose}>
      <TextField form={form} name="item" label={t("terms.item")} />
      <AmountField optional form={form} name="cost" label={t("terms.cost")} currency={currency} />
      <PurchaseField
        currency={currency}
        invoiceId={id}
        purchaseId={purchase.field.value}
        error={purchase.fieldState.error?.message}
        onChange={(purchaseId, availableAmount) => {
          purchase.field.onChange(purchaseId);
          if (!form.getValues("cost"))
            form.setValue("cost", availableAmount, { shouldDirty: true });
        }}
      />
      <TextField optional multiline form={form} name="notes" label={t("terms.notes")} />
      <Text variant="caption" tone="muted">
        {t("edit.hint")}
      </Text>
    </FormSheet>
  );
}
