import { act, fireEvent, screen } from "@testing-library/react-native";

import { createFailure, createSuccess } from "@/lib/ledger";
import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";
import { buildCustomer } from "@/testing/payloads";
import { renderScreen } from "@/testing/render-screen";
import { createReviewScenario, listQueuedMutations, REP_ID } from "@/testing/review-scenario";
import { createTestLedger, TEST_NOW } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

/** Opens the screen and syncs once, with the server rejecting each mutation as `getRejection` says. */
async function renderAfterRejection(ledger, getRejection) {
  const pushMutations = async ({ mutations }) =>
    createSuccess({
      serverTime: TEST_NOW,
      results: mutations
        .map(getRejection)
        .map((rejection) =>
          rejection ? { status: "rejected", rejection } : { status: "accepted", version: 1 },
        ),
    });
  const { engine } = await renderScreen("Sync", { ledger, api: { pushMutations } });
  await act(() => engine.syncNow());
}

async function createBlockedSale() {
  const ledger = await createTestLedger();
  await addPayment(ledger, await addSale(ledger, await addCustomer(ledger)), 110);
  const rejections = {
    "invoice.create": { code: "customer_blocked" },
    "receipt.create": { code: "not_found" },
  };
  await renderAfterRejection(ledger, ({ type }) => rejections[type]);
  return ledger;
}

test("says that everything is synced", async () => {
  await renderScreen("Sync");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("lists waiting changes in the user's words", async () => {
  const ledger = await createTestLedger();
  await addSale(ledger, await addCustomer(ledger));
  await renderScreen("Sync", { ledger });

  expect(await screen.findByText("New sale")).toBeOnTheScreen();
  expect(screen.getByText("Sami K. · Samsung fridge")).toBeOnTheScreen();
  expect(screen.getByText("2 changes are waiting to sync")).toBeOnTheScreen();
});

test("tells a lost network from chosen offline mode", async () => {
  const { engine } = await renderScreen("Sync");

  act(() => engine.setNetworkReachable(false));
  expect(await screen.findByText("No network")).toBeOnTheScreen();
  act(() => engine.setOnline(false));
  expect(await screen.findByText(/^You chose to work offline/)).toBeOnTheScreen();
});

test("offers to sign in again when the token has expired", async () => {
  const api = { pullChanges: async () => createFailure({ code: "token_expired" }) };
  const { engine, accountsStore } = await renderScreen("Sync", { api });
  await act(() => engine.syncNow());

  await pressControl("Sign in again");

  expect(accountsStore.getState().signInPurpose).toBe("renew");
});

test("retries a rejected sale together with its payment", async () => {
  const ledger = await createBlockedSale();
  await screen.findByText("This customer is blocked and cannot take a new sale.");

  await pressControl("Try again");

  await screen.findByText("2 changes are waiting to sync");
  expect(await listQueuedMutations(ledger)).toMatchObject([
    { type: "invoice.create" },
    { type: "receipt.create" },
  ]);
});

test("discards a rejected sale after a confirmation", async () => {
  await createBlockedSale();

  await pressControl("Discard");
  await pressControl("Discard it");

  expect(await screen.findByText("Everything is synced")).toBeOnTheScreen();
});

test("corrects an overpayment up to the balance", async () => {
  const ledger = await createTestLedger();
  await addPayment(ledger, await addSale(ledger, await addCustomer(ledger)), 1100);
  const rejection = { code: "overpayment", amount: "220", currency: "USD" };
  await renderAfterRejection(ledger, ({ type }) => type === "receipt.create" && rejection);
  await pressControl("Correct");

  await typeText("Amount", "300");
  await pressControl("Send again");
  await screen.findByText("The largest amount is 220.00 USD.");
  await typeText("Amount", "110");
  await pressControl("Send again");

  await screen.findByText("1 change is waiting to sync");
  expect(await listQueuedMutations(ledger)).toMatchObject([
    { payload: { payments: [{ amount: "110" }] } },
  ]);
});

test("records part of a rejected payment and returns the rest", async () => {
  const { ledger } = await createReviewScenario();
  await renderScreen("Sync", { ledger });
  await screen.findByText(
    "Ahmad collected this from Tariq. Only 50.00 USD is left to pay, so 60.00 USD is extra.",
  );

  await pressControl("Record 50.00 and return the rest");
  await pressControl("The shop", "radio");
  await pressControl("Confirm");

  await screen.findByText("1 change is waiting to sync");
  const [{ payload }] = await listQueuedMutations(ledger);
  expect(payload.returnedAmount).toBe("60");
  expect(payload.returnedByRepId).toBeUndefined();
});

describe("a rejected payment whose invoice and customer no longer exist", () => {
  async function openReview(fields = {}) {
    const { ledger } = await createReviewScenario({
      customerId: "deleted-customer",
      payments: [{ targetType: "invoice", targetId: "deleted-invoice", amount: "110" }],
      rejection: { code: "not_found", field: "payments" },
      ...fields,
    });
    await renderScreen("Sync", { ledger });
    await screen.findByText(/The sale or debt that it was for was not in your books/);
    return ledger;
  }

  async function confirmResolution(ledger) {
    await pressControl("Confirm");
    await screen.findByText("1 change is waiting to sync");
    return (await listQueuedMutations(ledger))[0].payload;
  }

  test("moves to another customer's invoice", async () => {
    const ledger = await openReview();

    await pressControl("Move to another invoice");
    await pressControl("Choose another customer");
    await pressControl(/Tariq/);
    fireEvent(await screen.findByLabelText("Oven"), "valueChange", true);

    expect(await confirmResolution(ledger)).toMatchObject({
      returnedAmount: "0",
      receipts: [{ payments: [{ amount: "110", balanceAfter: "220" }] }],
    });
  });

  test("is returned by the shop when its collector does not exist either", async () => {
    const ledger = await openReview({ repId: "unknown-representative" });

    await pressControl("Money was returned");

    const payload = await confirmResolution(ledger);
    expect(payload).toMatchObject({ receipts: [], returnedAmount: "110" });
    expect(payload.returnedByRepId).toBeUndefined();
  });
});

test("shows a representative the payment under review, without the merchant's choices", async () => {
  const { ledger } = await createReviewScenario({}, { account: { role: "rep", repId: REP_ID } });
  await renderScreen("Sync", { ledger });

  expect(await screen.findByText(/^The shop owner will review it/)).toBeOnTheScreen();
  expect(screen.queryByText("Money was returned")).toBeNull();
});

test("adds a signed-out device's change to the books", async () => {
  const mutation = { type: "customer.create", payload: buildCustomer({ name: "Lina" }) };
  const held = { id: "held-1", deviceCode: "B", mutation, createdAt: TEST_NOW };
  const ledger = await createTestLedger({ records: [{ type: "held_mutation", data: held }] });
  await renderScreen("Sync", { ledger });

  await pressControl("Add to my books");

  await screen.findByText("1 change is waiting to sync");
  expect(await listQueuedMutations(ledger)).toEqual([
    { type: "held_mutation.apply", payload: { id: "held-1" } },
  ]);
});
