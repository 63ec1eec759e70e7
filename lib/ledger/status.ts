/** An `overdue` invoice is an active one with an installment past its due date. */
export type InvoiceStatus = "active" | "overdue" | "settled" | "written_off" | "cancelled";

/** An `overdue` debt is an open one past its due date. */
export type DebtStatus = "open" | "overdue" | "closed" | "written_off" | "void";
