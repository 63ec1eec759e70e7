import { act, screen, waitFor } from "@testing-library/react-native";

import { countUnreadNotifications } from "@/lib/db/notifications";
import { renderScreen } from "@/testing/render-screen";
import { createCustomerScenario, receiveNews, receiveNotification } from "@/testing/role-scenario";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

const PAYMENT = { receiptId: "receipt", currency: "USD", amount: "150", remainingAmount: "950" };
const DEBT_DUE = {
  targetType: "debt",
  targetId: "debt",
  currency: "USD",
  amount: "40",
  dueDate: "2026-03-20",
  isOverdue: false,
};

function buildReminder(targetId) {
  const item = { targetType: "invoice", targetId, currency: "USD", amount: "110" };
  const items = [
    { ...item, dueDate: "2026-03-10", isOverdue: true },
    { ...item, dueDate: "2026-04-10", isOverdue: false },
  ];
  return { type: "reminder", parameters: { items } };
}

it.each([
  ["payment_recorded", () => PAYMENT, /You paid 150\.00 USD\. Remaining: 950\.00 USD/, "Receipt"],
  ["discount_recorded", () => PAYMENT, /150\.00 USD was taken off/, "Receipt"],
  ["payment_voided", () => PAYMENT, /The shop voided 150\.00 USD/, "Receipt"],
  [
    "clearance_issued",
    (invoiceId) => ({ invoiceId, number: 7 }),
    /Paid in full · Samsung fridge/,
    "Clearance",
  ],
  [
    "reminder",
    (invoiceId) => buildReminder(invoiceId).parameters,
    /110\.00 USD was due on 10 Mar 2026\.\s110\.00 USD is due on 10 Apr 2026/,
    "Invoice",
  ],
  ["reminder", () => ({ items: [DEBT_DUE] }), /40\.00 USD is due on 20 Mar 2026/, "Debt"],
  [
    "reminder",
    (invoiceId) => ({ items: [DEBT_DUE, ...buildReminder(invoiceId).parameters.items] }),
    /40\.00 USD is due on 20 Mar 2026/,
    "CustomerHome",
  ],
])("words %s, and a tap reads and opens it", async (type, buildParameters, text, routeName) => {
  const { ledger, invoiceId } = await createCustomerScenario();
  await receiveNotification(ledger, { type, parameters: buildParameters(invoiceId) });
  const { navigation } = await renderScreen("Inbox", { ledger });
  await pressControl(text);
  expect(navigation.getCurrentRoute().name).toBe(routeName);
  await waitFor(async () => expect(await countUnreadNotifications(ledger)).toBe(0));
});

it("words a notification in the app's language", async () => {
  const { ledger } = await createCustomerScenario();
  await receiveNotification(ledger, { type: "payment_recorded", parameters: PAYMENT });
  await renderScreen("Inbox", { ledger, language: "ar" });
  expect(await screen.findByText(/تم استلام دفعة/)).toBeOnTheScreen();
});

it("marks all as read, and skips a type from a newer server", async () => {
  const { ledger, invoiceId } = await createCustomerScenario();
  await receiveNotification(ledger, buildReminder(invoiceId));
  await receiveNotification(ledger, { type: "payment_recorded", parameters: PAYMENT });
  await receiveNotification(ledger, { type: "unknown_type", parameters: {} });
  await renderScreen("CustomerHome", { ledger });
  await pressControl("Notifications · 2 new");
  expect(await screen.findAllByText("New")).toHaveLength(2);
  await pressControl("Mark all as read");
  await waitFor(() => expect(screen.queryByText("New")).toBeNull());
});

it("takes the merchant from a rejected payment to its review", async () => {
  const ledger = await createTestLedger();
  const parameters = { rejectedPaymentId: "payment", currency: "JOD", amount: "110" };
  await receiveNotification(ledger, { type: "payment_rejected", parameters });
  const { navigation } = await renderScreen("Home", { ledger });
  await pressControl("Notifications · 1 new");
  await pressControl(/A payment of 110\.000 JOD/);
  expect(navigation.getCurrentRoute().name).toBe("Sync");
});

it("opens a tapped push once its record has synced", async () => {
  const { ledger } = await createCustomerScenario();
  const notificationId = ledger.createId();
  await renderScreen("Inbox", { ledger, params: { notificationId } });
  await screen.findByText("No notifications");
  await act(async () => {
    const newsId = await receiveNews(ledger, "Friday hours", "From 2 to 8.");
    const content = { type: "news_published", parameters: { newsId } };
    await receiveNotification(ledger, content, notificationId);
  });
  expect(await screen.findByText("From 2 to 8.")).toBeOnTheScreen();
});
