export type InvoiceStatus = "active" | "overdue" | "settled" | "written_off" | "cancelled";

export type DebtStatus = "open" | "overdue" | "closed" | "written_off" | "void";

interface BalanceState {
  hasBalance: boolean;
  isWrittenOff: boolean;
  /** The due date of the oldest unpaid part, if it has one. */
  nextDueDate: string | null | undefined;
}

function isOverdue({ nextDueDate }: BalanceState, today: string): boolean {
  return typeof nextDueDate === "string" && nextDueDate < today;
}

/** An `overdue` invoice is an active one with an installment past its due date. */
export function getInvoiceStatus(
  state: BalanceState & { isCancelled: boolean },
  today: string,
): InvoiceStatus {
  if (state.isCancelled) return "cancelled";
  if (!state.hasBalance) return state.isWrittenOff ? "written_off" : "settled";
  return isOverdue(state, today) ? "overdue" : "active";
}

export function getDebtStatus(
  state: BalanceState & { isVoid: boolean },
  today: string,
): DebtStatus {
  if (state.isVoid) return "void";
  if (!state.hasBalance) return state.isWrittenOff ? "written_off" : "closed";
  return isOverdue(state, today) ? "overdue" : "open";
}
