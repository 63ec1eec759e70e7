import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OpeningBalanceSheet } from "@/components/payments/opening-balance-sheet";
import { SettlementSheet } from "@/components/payments/settlement-sheet";
import { WriteOffSheet } from "@/components/payments/write-off-sheet";
import { ActionMenuButton, type Action, type IconName } from "@/components/ui";
import { usePermission } from "@/hooks/use-permission";
import type { InvoiceDetail } from "@/lib/db/invoices";

import { CancelInvoiceSheet } from "./cancel-invoice-sheet";
import { DeleteInvoiceDialog } from "./delete-invoice-dialog";
import { EditInvoiceSheet } from "./edit-invoice-sheet";
import { isInvoiceOpen } from "./invoice-status";
import { RescheduleSheet } from "./reschedule-sheet";

type ChangeName =
  "edit" | "openingBalance" | "reschedule" | "settle" | "writeOff" | "cancel" | "delete";

const CHANGE_STYLES: Record<ChangeName, { icon: IconName; tone?: "danger" }> = {
  edit: { icon: "edit" },
  openingBalance: { icon: "history" },
  reschedule: { icon: "event-repeat" },
  settle: { icon: "sell" },
  writeOff: { icon: "money-off", tone: "danger" },
  cancel: { icon: "block", tone: "danger" },
  delete: { icon: "delete-outline", tone: "danger" },
};

function listChanges(invoice: InvoiceDetail): ChangeName[] {
  if (invoice.status === "cancelled") return [];
  const changes: ChangeName[] = ["edit"];
  if (isInvoiceOpen(invoice) && invoice.isExistingContract) changes.push("openingBalance");
  if (isInvoiceOpen(invoice)) changes.push("reschedule", "settle", "writeOff");
  changes.push("cancel");
  if (invoice.canDelete) changes.push("delete");
  return changes;
}

interface InvoiceMenuProps {
  invoice: InvoiceDetail;
  onDeleted: () => void;
}

/** The header's menu, with the sheet of the change that was chosen in it. */
export function InvoiceMenu({ invoice, onDeleted }: InvoiceMenuProps): ReactElement | null {
  const { t } = useTranslation("invoices");
  const navigation = useNavigation();
  const canViewCustomers = usePermission("viewCustomers");
  const canManageInvoices = usePermission("manageInvoices");
  const [change, setChange] = useState<ChangeName>();
  if (!canViewCustomers) return null;

  const onClose = (): void => setChange(undefined);
  const target = { type: "invoice", id: invoice.id } as const;
  const actions: Action[] = [
    {
      label: t("menu.customer"),
      icon: "person",
      onPress: () =>
        navigation.navigate("Customer", { customerId: invoice.customerId }, { pop: true }),
    },
    ...(canManageInvoices ? listChanges(invoice) : []).map((name) => ({
      ...CHANGE_STYLES[name],
      label: t(`menu.${name}`),
      onPress: () => setChange(name),
    })),
  ];
  return (
    <>
      <ActionMenuButton title={invoice.item} subtitle={invoice.number} actions={actions} />
      {change === "edit" && <EditInvoiceSheet invoice={invoice} onClose={onClose} />}
      {change === "openingBalance" && <OpeningBalanceSheet target={target} onClose={onClose} />}
      {change === "reschedule" && <RescheduleSheet invoice={invoice} onClose={onClose} />}
      {change === "settle" && <SettlementSheet target={target} onClose={onClose} />}
      {change === "writeOff" && <WriteOffSheet target={target} onClose={onClose} />}
      {change === "cancel" && <CancelInvoiceSheet invoice={invoice} onClose={onClose} />}
      {change === "delete" && (
        <DeleteInvoiceDialog invoice={invoice} onDeleted={onDeleted} onClose={onClose} />
      )}
    </>
  );
}
