import type Decimal from "decimal.js";

/** The balance that an entry counts in. `cash` is the drawer; `handover` is a representative's cash. */
export type Book = "capital" | "supplier" | "shareholder" | "cash" | "handover";

interface EntryRule {
  book: Book;
  /** 1 adds to the book's balance and -1 takes from it. */
  sign: 1 | -1;
  /** False when the kind is never a transfer. */
  hasMethod: boolean;
  canBeOpeningBalance?: true;
}

const RULES = {
  capital_deposit: { book: "capital", sign: 1, hasMethod: true, canBeOpeningBalance: true },
  capital_withdrawal: { book: "capital", sign: -1, hasMethod: true },
  supplier_purchase: { book: "supplier", sign: 1, hasMethod: false, canBeOpeningBalance: true },
  supplier_payment: { book: "supplier", sign: -1, hasMethod: true },
  shareholder_contribution: {
    book: "shareholder",
    sign: 1,
    hasMethod: true,
    canBeOpeningBalance: true,
  },
  shareholder_withdrawal: { book: "shareholder", sign: -1, hasMethod: true },
  profit_distribution: { book: "shareholder", sign: 1, hasMethod: false },
  expense: { book: "cash", sign: -1, hasMethod: true },
  income: { book: "cash", sign: 1, hasMethod: true },
  cash_adjustment_in: { book: "cash", sign: 1, hasMethod: false },
  cash_adjustment_out: { book: "cash", sign: -1, hasMethod: false },
  handover: { book: "handover", sign: -1, hasMethod: true },
} satisfies Record<string, EntryRule>;

export type EntryKind = keyof typeof RULES;

export const ENTRY_RULES: Record<EntryKind, EntryRule> = RULES;

export const ENTRY_KINDS = Object.keys(RULES) as EntryKind[];

export function listBookKinds(book: Book): EntryKind[] {
  return ENTRY_KINDS.filter((kind) => ENTRY_RULES[kind].book === book);
}

/** The balance of the entry's book after it. A transfer does not pass through the drawer. */
export function calculateBalanceAfter(
  balance: Decimal,
  entry: { kind: EntryKind; amount: Decimal; method: "cash" | "transfer" },
): Decimal {
  const { book, sign, hasMethod } = ENTRY_RULES[entry.kind];
  if (book === "cash" && hasMethod && entry.method === "transfer") return balance;
  return balance.plus(entry.amount.times(sign));
}

/** The adjustment that makes the drawer equal a count, or undefined when it already does. */
export function calculateCountAdjustment(
  expectedAmount: Decimal,
  countedAmount: Decimal,
): { kind: EntryKind; amount: Decimal } | undefined {
  const difference = countedAmount.minus(expectedAmount);
  if (difference.isZero()) return undefined;
  const kind = difference.gt(0) ? "cash_adjustment_in" : "cash_adjustment_out";
  return { kind, amount: difference.abs() };
}
