import type { SaleParams } from "@/components/sales/sale-params";
import { PERMISSIONS } from "@/constants/permissions";
import { ClearanceScreen } from "@/screens/invoices/clearance-screen";
import { InvoiceScreen } from "@/screens/invoices/invoice-screen";
import { InvoicesScreen } from "@/screens/invoices/invoices-screen";
import { DownPaymentScreen } from "@/screens/payments/down-payment-screen";
import { ReceiptScreen } from "@/screens/payments/receipt-screen";
import { CalculatorScreen } from "@/screens/sales/calculator-screen";
import { NewSaleScreen } from "@/screens/sales/new-sale-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    NewSale: SaleParams | undefined;
    Calculator: undefined;
    Invoices: { filter?: string; selectedId?: string } | undefined;
    Invoice: { invoiceId: string };
    DownPayment: { invoiceId: string };
    Clearance: { invoiceId: string };
    Receipt: { receiptId: string };
  }
}

const ALL_ROLES = ["merchant", "rep", "customer"] as const;
const options = { animation: "slide_from_bottom" } as const;

export const saleRoutes: AnyRoute[] = [
  {
    name: "NewSale",
    getComponent: () => NewSaleScreen,
    path: "sales/new",
    roles: PERMISSIONS.createSale,
    options,
  },
  {
    name: "Calculator",
    getComponent: () => CalculatorScreen,
    path: "calculator",
    roles: PERMISSIONS.createSale,
  },
  {
    name: "Invoices",
    getComponent: () => InvoicesScreen,
    path: "invoices",
    roles: PERMISSIONS.manageInvoices,
    tab: "invoices",
  },
  {
    name: "Invoice",
    getComponent: () => InvoiceScreen,
    path: "invoices/:invoiceId",
    roles: ALL_ROLES,
  },
  {
    name: "DownPayment",
    getComponent: () => DownPaymentScreen,
    path: "invoices/:invoiceId/down-payment",
    roles: ALL_ROLES,
    options,
  },
  {
    name: "Clearance",
    getComponent: () => ClearanceScreen,
    path: "invoices/:invoiceId/clearance",
    roles: PERMISSIONS.viewClearance,
    options,
  },
  {
    name: "Receipt",
    getComponent: () => ReceiptScreen,
    path: "receipts/:receiptId",
    roles: ALL_ROLES,
    options,
  },
];
