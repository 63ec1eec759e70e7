import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
import { usePermission } from "@/hooks/use-permission";
import type { InvoiceStatus } from "@/lib/ledger";

export const INVOICE_STATUS_STYLES: Record<InvoiceStatus, { icon: IconName; tone: Tone }> = {
  active: { icon: "receipt-long", tone: "primary" },
  overdue: { icon: "schedule", tone: "danger" },
  settled: { icon: "check", tone: "success" },
  written_off: { icon: "money-off", tone: "neutral" },
  cancelled: { icon: "block", tone: "neutral" },
};

export function isInvoiceOpen({ status }: { status: InvoiceStatus }): boolean {
  return status === "active" || status === "overdue";
}

/** Returns a function that gives the name under which the account may read a status. */
export function useStatusName(): <Status extends string>(status: Status) => Status | "closed" {
  const canViewWriteOffs = usePermission("viewWriteOffs");
  return (status) => (status === "written_off" && !canViewWriteOffs ? "closed" : status);
}
