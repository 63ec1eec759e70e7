import { act, screen, waitFor } from "@testing-library/react-native";

import { addCustomer } from "@/testing/ledger-scenario";
import { createTestRuntime, renderComponent } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl } from "@/testing/user-actions";

import { AccountSwitcher } from "./account-switcher";

async function openSwitcher() {
  const app = await renderComponent(<AccountSwitcher onClose={() => {}} />);
  const ledger = await createTestLedger({
    account: { id: "second", shopName: "Yasmin" },
    shop: { name: "Yasmin" },
  });
  await addCustomer(ledger);
  const runtime = createTestRuntime(ledger, app.services);
  act(() => app.accountsStore.setState(({ runtimes }) => ({ runtimes: [...runtimes, runtime] })));
  return app;
}

test("makes the pressed account the active one", async () => {
  const { accountsStore } = await openSwitcher();

  await pressControl(/Yasmin/, "radio");

  await waitFor(() => expect(accountsStore.getState().activeAccountId).toBe("second"));
});

test("a third account replaces the chosen one, after a count of that one's unsynced changes", async () => {
  const { accountsStore, account } = await openSwitcher();

  await pressControl(/Add an account/);
  await screen.findByText("Sign out of one first");
  await pressControl(/Yasmin/);
  await screen.findByText(/^1 change has not reached the server/);
  await pressControl("Sign out and lose changes");

  await waitFor(() => expect(accountsStore.getState().signInPurpose).toBe("add"));
  expect(accountsStore.getState().runtimes.map((runtime) => runtime.account.id)).toEqual([
    account.id,
  ]);
});
