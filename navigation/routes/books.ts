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
  { name: "Treasury", component: TreasuryScreen, path: "treasury", roles },
  { name: "Debts", component: DebtsScreen, path: "debts", roles },
  {
    name: "Debt",
    component: DebtScreen,
    path: "debts/:debtId",
    roles: ["merchant", "rep", "customer"],
  },
  {
    name: "DelinquentCustomers",
    component: DelinquentCustomersScreen,
    path: "delinquent-customers",
    roles,
  },
  { name: "Suppliers", component: SuppliersScreen, path: "suppliers", roles },
  { name: "Shareholders", component: ShareholdersScreen, path: "shareholders", roles },
  { name: "Party", component: PartyScreen, path: "parties/:partyId", roles },
  { name: "TrustReceipts", component: TrustReceiptsScreen, path: "trust-receipts", roles },
  {
    name: "TrustReceipt",
    component: TrustReceiptScreen,
    path: "trust-receipts/:trustReceiptId",
    roles,
  },
  { name: "CashBook", component: CashBookScreen, path: "cash-book", roles },
];
