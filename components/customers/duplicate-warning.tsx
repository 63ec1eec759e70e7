import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui";
import { parsePhone } from "@/lib/ledger";
import { useSimilarCustomers } from "@/lib/queries/customers";

interface DuplicateWarningProps {
  name: string;
  /** As typed. */
  phone: string;
  /** The customer being edited. */
  excludedId?: string;
  onUseExisting?: (customerId: string) => void;
}

/** It does not prevent saving: relatives share phones, and strangers share names. */
export function DuplicateWarning({
  name,
  phone,
  excludedId,
  onUseExisting,
}: DuplicateWarningProps): ReactElement | null {
  const { t } = useTranslation("customers");
  const parsedPhone = parsePhone(phone);
  const { data = [] } = useSimilarCustomers({
    name,
    excludedId,
    phone: parsedPhone.ok ? parsedPhone.value : undefined,
  });
  const match = data.find((customer) => customer.hasSamePhone) ?? data[0];
  if (!match) return null;
  return (
    <Banner
      tone="warning"
      message={t(match.hasSamePhone ? "form.samePhone" : "form.sameName", { name: match.name })}
      action={
        onUseExisting && { label: t("form.useExisting"), onPress: () => onUseExisting(match.id) }
      }
    />
  );
}
