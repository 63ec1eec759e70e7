import { act, screen, waitFor } from "@testing-library/react-native";

import { createFailure, createSuccess } from "@/lib/ledger";
import { usePreferences } from "@/store/preferences";
import { addCustomer, addPayment } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createReviewScenario, REP_ID } from "@/testing/review-scenario";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

jest.mock("@/lib/api/auth-api", () => ({
  createAuthApi: () => ({
    requestCode: async () => ({ ok: true, value: { resendAfterSeconds: 30 } }),
  }),
}));

describe("Settings", () => {
  test("stores the chosen theme", async () => {
    await renderScreen("Settings");

    await pressControl(/Theme/);
    await pressControl("Dark", "radio");

    expect(usePreferences.getState().theme).toBe("dark");
  });

  test("shows a customer neither devices nor sign-in details", async () => {
    await renderScreen("Settings", {
      ledger: await createTestLedger({ account: { role: "customer" } }),
    });

    expect(screen.getByText("Language")).toBeOnTheScreen();
    expect(screen.queryByText("Signed-in devices")).toBeNull();
    expect(screen.queryByText("Phone and e-mail")).toBeNull();
  });

  test("counts the unsynced changes before signing out", async () => {
    const ledger = await createTestLedger();
    await addCustomer(ledger, { name: "Lina" });
    await addCustomer(ledger, { name: "Rana" });
    await renderScreen("Settings", { ledger });

    await pressControl(/Sign out$/);

    expect(
      await screen.findByText(
        "2 changes have not reached the server. Signing out now loses them for good.",
      ),
    ).toBeOnTheScreen();
  });

  test("does not let a representative sign out with an unsynced payment", async () => {
    const { ledger, ovenId } = await createReviewScenario(
      {},
      { account: { role: "rep", repId: REP_ID } },
    );
    await addPayment(ledger, ovenId, 110);
    await renderScreen("Settings", { ledger });

    await pressControl(/Sign out$/);

    expect(await screen.findByText("Sync your collections first")).toBeOnTheScreen();
    expect(screen.queryByText("Sign out and lose changes")).toBeNull();
  });

  test("sends a representative whose token has expired to sign in, so the payment can sync", async () => {
    const { ledger, ovenId } = await createReviewScenario(
      {},
      { account: { role: "rep", repId: REP_ID } },
    );
    await addPayment(ledger, ovenId, 110);
    const refuseToken = async () => createFailure({ code: "token_expired" });
    const api = { pushMutations: refuseToken, pullChanges: refuseToken };
    const { accountsStore } = await renderScreen("Settings", { ledger, api });
    await pressControl(/Sign out$/);

    await pressControl("Sync now");
    await pressControl("Sign in again");

    await waitFor(() => expect(accountsStore.getState().signInPurpose).toBe("renew"));
  });
});

describe("Signed-in devices", () => {
  const sessions = [
    { id: "lost", role: "merchant", deviceName: "Old phone", deviceCode: "B", isCurrent: false },
    { id: "own", role: "merchant", deviceName: "New phone", deviceCode: "A", isCurrent: true },
  ];

  test("signs another device out after a confirmation", async () => {
    const revokeSession = jest.fn(async () => createSuccess(undefined));
    await renderScreen("Devices", {
      api: { listSessions: async () => createSuccess(sessions), revokeSession },
    });

    await pressControl("Sign out Old phone");
    await pressControl("Sign out");

    expect(revokeSession).toHaveBeenCalledWith("lost");
    expect(screen.queryByRole("button", { name: "Sign out New phone" })).toBeNull();
  });

  test("names the cause when the server is unreachable", async () => {
    await renderScreen("Devices");

    expect(
      await screen.findByText("Wafi cannot reach the server. Check your connection."),
    ).toBeOnTheScreen();
  });

  test("needs a connection", async () => {
    const { engine } = await renderScreen("Devices");

    act(() => engine.setOnline(false));

    expect(await screen.findByText("Needs connection")).toBeOnTheScreen();
  });
});

describe("Phone and e-mail", () => {
  test("links an address only with the right code", async () => {
    const identities = { phone: "+962790000101" };
    const linkIdentity = async ({ destination, code }) =>
      code === "123456"
        ? createSuccess(Object.assign(identities, { email: destination }))
        : createFailure({ code: "invalid_code" });
    await renderScreen("Identities", {
      api: { getIdentities: async () => createSuccess({ ...identities }), linkIdentity },
    });
    await pressControl("Add: E-mail address");
    await typeText("New e-mail address", " Omar@Example.com ");
    await pressControl("Send code");

    await typeText("6-digit code", "000000");
    await screen.findByText("Wrong or expired code");
    await typeText("6-digit code", "123456");

    await waitFor(() => expect(screen.getByText("omar@example.com")).toBeOnTheScreen());
  });
});
