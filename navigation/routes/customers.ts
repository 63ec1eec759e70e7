import { CustomerScreen } from "@/screens/customers/customer-screen";
import { CustomersScreen } from "@/screens/customers/customers-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    /** `selectedId` is the customer shown beside the list in the wide layout. */
    Customers: { selectedId?: string } | undefined;
    Customer: { customerId: string };
  }
}

export const customerRoutes: AnyRoute[] = [
  {
    name: "Customers",
    getComponent: () => CustomersScreen,
    path: "customers",
    roles: ["merchant", "rep"],
    tab: "customers",
  },
  {
    name: "Customer",
    getComponent: () => CustomerScreen,
    path: "customers/:customerId",
    roles: ["merchant", "rep"],
  },
];
