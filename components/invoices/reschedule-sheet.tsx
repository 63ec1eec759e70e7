import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useFinishSave } from "@/components/entries/use-finish-save";
import { createPlanRules, getRepaymentPlan } from "@/components/sales/sale-schema";
import {
  AmountField,
  Columns,
  CountField,
  DateField,
  FormSheet,
  Section,
  SegmentedField,
  TextField,
  useZodForm,
  type FieldRules,
} from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import {
  buildReschedule,
  getDefaultFirstDueDate,
  type Currency,
  type ReschedulePlan,
} from "@/lib/ledger";
import { useToday } from "@/lib/queries";
import { useRescheduleInvoice } from "@/lib/queries/invoices";

import type { InvoiceSheetProps } from "./edit-invoice-sheet";
import { ScheduleList } from "./schedule-list";

const MODES = ["postpone", "months", "monthly"] as const;

interface RescheduleValues {
  mode: (typeof MODES)[number];
  monthCount: string;
  monthlyAmount: string;
  firstDueDate: string;
  reason: string;
}

function createSchema(
  rules: FieldRules,
  values: RescheduleValues,
  currency: Currency,
): z.ZodType<{ plan: ReschedulePlan; reason: string }, RescheduleValues> {
  return z
    .object({
      ...createPlanRules(rules, { isByAmount: values.mode === "monthly", currency }),
      mode: z.enum(MODES),
      firstDueDate: z.string(),
      reason: rules.text,
    })
    .transform(({ mode, firstDueDate, reason, ...fields }) => ({
      reason,
      plan:
        mode === "postpone"
          ? { mode, monthCount: fields.monthCount ?? 0 }
          : { mode: "replace", firstDueDate, ...getRepaymentPlan(fields) },
    }));
}

export function RescheduleSheet({ invoice, onClose }: InvoiceSheetProps): ReactElement {
  const { t } = useTranslation(["invoices", "sales", "common"]);
  const { formatMoney } = useFormat();
  const today = useToday();
  const rescheduleInvoice = useRescheduleInvoice();
  const { id, currency, nextDueDate = today } = invoice;
  const defaultValues: RescheduleValues = {
    mode: "postpone",
    monthCount: "1",
    monthlyAmount: "",
    firstDueDate: getDefaultFirstDueDate(nextDueDate > today ? nextDueDate : today),
    reason: "",
  };
  const finishSave = useFinishSave(onClose, t("reschedule.done"));
  const form = useZodForm({
    defaultValues,
    schema: (rules, values) => createSchema(rules, values, currency),
    onSubmit: (change) => finishSave(rescheduleInvoice({ ...change, id })),
  });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  // The preview depends on the plan alone, so it does not wait for the reason.
  const plan = form.parseValues({ ...values, reason: "preview" })?.plan;
  const preview = plan && buildReschedule(invoice, plan);

  return (
    <FormSheet
      form={form}
      title={t("reschedule.title")}
      subtitle={t("reschedule.subtitle", {
        amount: formatMoney(invoice.remainingAmount, currency),
      })}
      submitLabel={t("reschedule.confirm")}
      onClose={onClose}
    >
      <SegmentedField
        hideLabel
        form={form}
        name="mode"
        label={t("reschedule.title")}
        options={MODES.map((value) => ({ value, label: t(`reschedule.mode.${value}`) }))}
      />
      <Columns>
        {values.mode === "monthly" ? (
          <AmountField
            form={form}
            name="monthlyAmount"
            label={t("sales:monthlyAmount")}
            currency={currency}
          />
        ) : (
          <CountField
            form={form}
            name="monthCount"
            label={t(values.mode === "postpone" ? "reschedule.postponeBy" : "sales:monthCount")}
          />
        )}
        {values.mode !== "postpone" && (
          <DateField form={form} name="firstDueDate" label={t("sales:firstDueDate")} />
        )}
      </Columns>
      <TextField form={form} name="reason" label={t("common:fields.reason")} />
      {preview?.ok && (
        <Section title={t("reschedule.preview")} count={preview.value.newInstallments.length}>
          <ScheduleList
            isPreview
            installments={preview.value.newInstallments}
            firstNumber={preview.value.paidInstallments.length + 1}
            currency={currency}
          />
        </Section>
      )}
    </FormSheet>
  );
}
