import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DocumentStatus } from "@/components/payments/document-screen";
import { CardRow, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { usePermission } from "@/hooks/use-permission";
import { useWriteFeedback } from "@/hooks/use-write-feedback";
import type { InvoiceDetail } from "@/lib/db/invoices";
import { useIssueClearance } from "@/lib/queries/invoices";

import { useStatusName } from "./invoice-status";

/** The invoice's latest clearance in words or, when it has none, the reason. */
export function useClearanceStatus({ clearance, status }: InvoiceDetail): DocumentStatus {
  const { t } = useTranslation("invoices");
  const { formatDate } = useFormat();
  const getStatusName = useStatusName();
  const icon = "workspace-premium";
  if (!clearance) {
    const caption = t(
      `clearance.reason.${status === "overdue" ? "active" : getStatusName(status)}`,
    );
    return { icon, tone: "neutral", title: t("clearance.none"), caption };
  }
  const { number, date, isRevoked } = clearance;
  const title = number === undefined ? t("clearance.label") : t("clearance.numbered", { number });
  if (isRevoked) return { icon: "block", tone: "danger", title, caption: t("clearance.revoked") };
  return number === undefined
    ? { icon: "cloud-upload", tone: "warning", title, caption: t("clearance.waiting") }
    : { icon, tone: "success", title, caption: t("clearance.issued", { date: formatDate(date) }) };
}

export interface ClearanceAction {
  canIssue: boolean;
  isEnabled: boolean;
  /** Issues the clearance when `canIssue`, and opens it. */
  openClearance: () => Promise<void>;
}

export function useClearanceAction({ id, status, clearance }: InvoiceDetail): ClearanceAction {
  const navigation = useNavigation();
  const canIssueClearance = usePermission("issueClearance");
  const reportWrite = useWriteFeedback();
  const { t } = useTranslation("invoices");
  const issueClearance = useIssueClearance();
  const isInForce = clearance !== undefined && !clearance.isRevoked;
  const canIssue = canIssueClearance && status === "settled" && !isInForce;

  async function openClearance(): Promise<void> {
    if (canIssue && !(await reportWrite(issueClearance(id), t("clearance.saved")))) return;
    navigation.navigate("Clearance", { invoiceId: id });
  }

  return { canIssue, isEnabled: canIssue || isInForce, openClearance };
}

/** Stands under the invoice's actions: the clearance, or why its action is disabled. */
export function ClearanceNotice({ invoice }: { invoice: InvoiceDetail }): ReactElement | null {
  const navigation = useNavigation();
  const { icon, tone, title, caption } = useClearanceStatus(invoice);
  const { canIssue } = useClearanceAction(invoice);
  if (invoice.clearance) {
    return (
      <CardRow
        chevron
        icon={icon}
        iconTone={tone}
        title={title}
        subtitle={caption}
        onPress={() => navigation.navigate("Clearance", { invoiceId: invoice.id })}
      />
    );
  }
  if (canIssue) return null;
  return (
    <Text variant="small" weight="regular" tone="muted" align="center" className="-mt-1.5">
      {caption}
    </Text>
  );
}
