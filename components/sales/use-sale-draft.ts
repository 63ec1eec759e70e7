import { useWatch } from "react-hook-form";

import type { ZodForm } from "@/components/ui";
import { createFieldRules } from "@/components/ui/form/field-rules";
import { useErrorMessage } from "@/hooks/use-error-message";

import { createDraftSchema, type SaleDraft, type SaleValues } from "./sale-schema";

/** The schedule of the terms as they are typed; undefined while they are incomplete or invalid. */
export function useSaleDraft<Output>(form: ZodForm<SaleValues, Output>): SaleDraft | undefined {
  const rules = createFieldRules(useErrorMessage());
  const values = { ...form.getValues(), ...useWatch({ control: form.control }) };
  return createDraftSchema(rules, values).safeParse(values).data;
}
