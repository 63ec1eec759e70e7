import { act, render, screen, waitFor } from "@testing-library/react-native";

import { AppContent } from "@/bootstrap/app-content";
import { UiProvider } from "@/components/ui";
import { AccountsStoreContext } from "@/hooks/use-accounts";
import { ServicesContext } from "@/hooks/use-services";
import { updateDeviceState } from "@/lib/db/ledger";
import { i18n } from "@/lib/i18n";
import { createSuccess } from "@/lib/ledger";
import { createAccountsStore } from "@/store/accounts";
import { createTestRuntime } from "@/testing/render-screen";
import { createCustomerScenario, receiveNews, receiveNotification } from "@/testing/role-scenario";
import { createTestLedger, TEST_NOW } from "@/testing/test-ledger";
import { createTestServices } from "@/testing/test-services";

import { NotificationDelivery } from "./notification-delivery";

const pushRegistrar = { register: async () => createSuccess({ platform: "ios", token: "device" }) };

/** A device with an active merchant's account and an inactive customer's. */
async function renderDevice({ serviceOverrides, prepare } = {}) {
  const shownNotifications = [];
  const savedTokens = [];
  const tapListeners = [];
  const services = createTestServices({
    ...serviceOverrides,
    notifications: {
      show: async (notification) => void shownNotifications.push(notification),
      subscribeToTaps: (listener) => (tapListeners.push(listener), () => tapListeners.pop()),
    },
  });
  const ledgers = [await createTestLedger(), (await createCustomerScenario()).ledger];
  for (const ledger of ledgers) await updateDeviceState(ledger, { last_sync_at: TEST_NOW });
  const runtimes = ledgers.map((ledger) =>
    createTestRuntime(ledger, services, {
      savePushToken: async ({ language }) =>
        createSuccess(savedTokens.push(`${ledger.account.role} ${language}`)),
    }),
  );
  await prepare?.(ledgers[1]);
  const store = createAccountsStore(services);
  store.setState({ runtimes, activeAccountId: ledgers[0].account.id });
  await i18n.changeLanguage("en");
  render(
    <ServicesContext value={services}>
      <AccountsStoreContext value={store}>
        <UiProvider colorScheme="light" areAmountsHidden={false}>
          <AppContent startup={{ phase: "ready" }} hasCrashed={false} />
          <NotificationDelivery />
        </UiProvider>
      </AccountsStoreContext>
    </ServicesContext>,
  );
  await screen.findByText("Record your first sale");
  const tapNotification = (data) => act(async () => tapListeners[0](data));
  return { store, customerLedger: ledgers[1], shownNotifications, savedTokens, tapNotification };
}

async function receiveNewsNotification(ledger, title = "Friday hours") {
  const newsId = await receiveNews(ledger, title, "From 2 to 8.");
  return receiveNotification(ledger, { type: "news_published", parameters: { newsId } });
}

it("registers both accounts, and again when the language changes", async () => {
  const { savedTokens } = await renderDevice({ serviceOverrides: { pushRegistrar } });
  await waitFor(() => expect(savedTokens).toEqual(["merchant en", "customer en"]));
  await act(() => i18n.changeLanguage("ar"));
  await waitFor(() => expect(savedTokens.slice(2)).toEqual(["merchant ar", "customer ar"]));
});

it("shows only a newly synced notification when the device has no push token", async () => {
  const { customerLedger, shownNotifications } = await renderDevice({
    prepare: (ledger) => receiveNewsNotification(ledger, "Old news"),
  });
  const notificationId = await act(() => receiveNewsNotification(customerLedger));
  await waitFor(() =>
    expect(shownNotifications).toEqual([
      {
        title: "News from the shop",
        body: "Friday hours",
        data: { accountId: customerLedger.account.id, notificationId },
      },
    ]),
  );
});

it("opens the account and the screen of a tapped notification", async () => {
  const { store, customerLedger, tapNotification } = await renderDevice();
  const notificationId = await act(() => receiveNewsNotification(customerLedger));
  await tapNotification({ accountId: customerLedger.account.id, notificationId });
  expect(await screen.findByRole("heading", { name: "Friday hours" })).toBeOnTheScreen();
  expect(store.getState().activeAccountId).toBe(customerLedger.account.id);
});

it("ignores a tap for an account that has signed out", async () => {
  const { store, customerLedger, tapNotification } = await renderDevice();
  await act(() => store.getState().switchAccount(customerLedger.account.id));
  await tapNotification({ accountId: "unknown", notificationId: "unknown" });
  expect(store.getState().activeAccountId).toBe(customerLedger.account.id);
});
