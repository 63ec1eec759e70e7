import { CashBookScreen } from "@/screens/cash-book/cash-book-screen";
import { DebtScreen } from "@/screens/debts/debt-screen";
import { DebtsScreen } from "@/screens/debts/debts-screen";
import { DelinquentCustomersScreen } from "@/screens/debts/delinquent-customers-screen";
import { ShareholdersScreen, SuppliersScreen } from "@/screens/parties/parties-screen";
import { PartyScreen } from "@/screens/parties/party-screen";
import { TreasuryScreen } from "@/screens/treasury/treasury-screen";
import { TrustReceiptScreen } from "@/screens/trust-receipts/trust-receipt-screen";
import { TrustReceiptsScreen } from "@/screens/trust-receipts/trust-receipts-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    Treasury: { currency?: string } | undefined;
    Debts: undefined;
    Debt: { debtId: string };
    DelinquentCustomers: undefined;
    Suppliers: undefined;
    Shareholders: undefined;
    /** A supplier or a shareholder. */
    Party: { partyId: string };
    TrustReceipts: undefined;
    TrustReceipt: { trustReceiptId: string };
    CashBook: undefined;
  }
}

const roles: AnyRoute["roles"] = ["merchant"];

export const bookRoutes: AnyRoute[] = [
  { name: "Treasury", getComponent: () => TreasuryScreen, path: "treasury", roles },
  { name: "Debts", getComponent: () => DebtsScreen, path: "debts", roles },
  {
    name: "Debt",
    getComponent: () => DebtScreen,
    path: "debts/:debtId",
    roles: ["merchant", "rep", "customer"],
  },
  {
    name: "DelinquentCustomers",
    getComponent: () => DelinquentCustomersScreen,
    path: "delinquent-customers",
    roles,
  },
  { name: "Suppliers", getComponent: () => SuppliersScreen, path: "suppliers", roles },
  { name: "Shareholders", getComponent: () => ShareholdersScreen, path: "shareholders", roles },
  { name: "Party", getComponent: () => PartyScreen, path: "parties/:partyId", roles },
  { name: "TrustReceipts", getComponent: () => TrustReceiptsScreen, path: "trust-receipts", roles },
  {
    name: "TrustReceipt",
    getComponent: () => TrustReceiptScreen,
    path: "trust-receipts/:trustReceiptId",
    roles,
  },
  { name: "CashBook", getComponent: () => CashBookScreen, path: "cash-book", roles },
];
