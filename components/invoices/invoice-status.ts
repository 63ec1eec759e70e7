import type { IconName } from "@/components/ui";
import type { Tone } from "@/constants/theme";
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
