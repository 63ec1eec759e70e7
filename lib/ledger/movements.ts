type Sign = 1 | 0 | -1;

export interface MovementEffect {
  /** 1 is money in and -1 is money out. */
  money: Sign;
  profit: Sign;
}

/** Everything that a report counts, in display order. The kinds of ledger entry keep their names. */
export const MOVEMENT_EFFECTS = {
  /** The total plus the down payment. */
  sale: { money: 0, profit: 1 },
  sale_cost: { money: 0, profit: -1 },
  down_payment: { money: 1, profit: 0 },
  payment: { money: 1, profit: 0 },
  /** Money received that the server rejected: under review, or since returned. */
  rejected_payment: { money: 1, profit: 0 },
  rejected_payment_return: { money: -1, profit: 0 },
  discount: { money: 0, profit: -1 },
  write_off: { money: 0, profit: -1 },
  /** The signed change in profit that cancelling an invoice makes, its refund included. */
  cancellation: { money: 0, profit: 1 },
  refund: { money: -1, profit: 0 },
  supplier_purchase: { money: 0, profit: 0 },
  supplier_payment: { money: -1, profit: 0 },
  income: { money: 1, profit: 1 },
  expense: { money: -1, profit: -1 },
  capital_deposit: { money: 1, profit: 0 },
  capital_withdrawal: { money: -1, profit: 0 },
  shareholder_contribution: { money: 1, profit: 0 },
  shareholder_withdrawal: { money: -1, profit: 0 },
  profit_distribution: { money: 0, profit: 0 },
  trust_deposit: { money: 1, profit: 0 },
  trust_return: { money: -1, profit: 0 },
  /** Moves cash from a representative to the shop. */
  handover: { money: 0, profit: 0 },
  /** An adjustment changes only the drawer's balance. */
  cash_adjustment_in: { money: 0, profit: 0 },
  cash_adjustment_out: { money: 0, profit: 0 },
} as const satisfies Record<string, MovementEffect>;

export type MovementType = keyof typeof MOVEMENT_EFFECTS;

export const MOVEMENT_TYPES = Object.keys(MOVEMENT_EFFECTS) as MovementType[];
