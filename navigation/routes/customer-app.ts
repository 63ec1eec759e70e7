import { PERMISSIONS } from "@/constants/permissions";
import { CustomerAccessScreen } from "@/screens/customer-access/customer-access-screen";
import { CustomerHomeScreen } from "@/screens/customer-app/customer-home-screen";
import { CustomerPaymentsScreen } from "@/screens/customer-app/customer-payments-screen";
import { NewsItemScreen } from "@/screens/news/news-item-screen";
import { NewsScreen } from "@/screens/news/news-screen";
import { InboxScreen } from "@/screens/notifications/inbox-screen";

import type { AnyRoute } from "../route";

declare module "../route" {
  interface RouteParams {
    CustomerHome: undefined;
    CustomerPayments: undefined;
    CustomerAccess: undefined;
    News: undefined;
    NewsItem: { newsId: string };
    /** `notificationId` is a tapped push, whose subject the inbox opens. */
    Inbox: { notificationId?: string } | undefined;
  }
}

export const customerAppRoutes: AnyRoute[] = [
  {
    name: "CustomerHome",
    getComponent: () => CustomerHomeScreen,
    path: "",
    roles: ["customer"],
    tab: "home",
  },
  {
    name: "CustomerPayments",
    getComponent: () => CustomerPaymentsScreen,
    path: "payments",
    roles: ["customer"],
    tab: "payments",
  },
  {
    name: "CustomerAccess",
    getComponent: () => CustomerAccessScreen,
    path: "customer-app",
    roles: PERMISSIONS.manageCustomers,
  },
  {
    name: "News",
    getComponent: () => NewsScreen,
    path: "news",
    roles: PERMISSIONS.viewNews,
    tab: "news",
  },
  {
    name: "NewsItem",
    getComponent: () => NewsItemScreen,
    path: "news/:newsId",
    roles: PERMISSIONS.viewNews,
  },
  {
    name: "Inbox",
    getComponent: () => InboxScreen,
    path: "notifications",
    roles: PERMISSIONS.viewInbox,
  },
];
