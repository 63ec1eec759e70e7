import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createContactNote } from "@/lib/db/contact-notes";
import { getInvoice } from "@/lib/db/invoices";
import { createFailure, createSuccess } from "@/lib/ledger";
import { waitUntilUncovered } from "@/store/screen-cover";
import { addPayment } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createReviewScenario, REP_ID } from "@/testing/review-scenario";
import { createTestLedger, TEST_NOW } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

const EMPTY_PAGE = {
  records: [],
  tombstones: [],
  cursor: "test",
  hasMore: false,
  isReset: false,
  version: 1,
  latestVersion: 1,
  serverTime: TEST_NOW,
  utcOffsetMinutes: 180,
};

describe("Export", () => {
  const api = { pullChanges: async () => createSuccess(EMPTY_PAGE) };

  test.each([
    [/^CSV/, false, "format=csv&attachments=false", "wafi-2026-03-15.zip"],
    [/^JSON/, false, "format=json&attachments=false", "wafi-2026-03-15.json"],
    [/^JSON/, true, "format=json&attachments=true", "wafi-2026-03-15.zip"],
  ])("downloads %s with attachments %s", async (format, includesAttachments, query, name) => {
    const { services } = await renderScreen("Export", { api });

    await pressControl(format, "radio");
    fireEvent(screen.getByLabelText("Include attachments"), "valueChange", includesAttachments);
    await pressControl("Export");

    expect(await screen.findByText("Your export is ready")).toBeOnTheScreen();
    expect(services.log.downloads).toMatchObject([
      { url: `https://wafi.test/export?${query}`, name, waitUntilShareable: waitUntilUncovered },
    ]);
  });

  test("downloads nothing when the sync fails", async () => {
    const { services } = await renderScreen("Export");

    await pressControl("Export");

    expect(await screen.findByText(/^Wafi could not sync/)).toBeOnTheScreen();
    expect(services.log.downloads).toEqual([]);
  });

  test("shows the progress of a download, and cancels it", async () => {
    const download = jest.fn(
      ({ onProgress }) => new Promise(() => onProgress(3 * 1024 * 1024, null)),
    );
    await renderScreen("Export", { api, services: { fileSharing: { download } } });
    await pressControl("Export");
    await screen.findByText("3.0 MB so far");

    await pressControl("Cancel");

    expect(download.mock.calls[0][0].signal.aborted).toBe(true);
    expect(screen.getByRole("button", { name: "Export" })).toBeEnabled();
  });

  test("reports a failed download", async () => {
    const download = async () => createFailure({ code: "download_failed" });
    await renderScreen("Export", { api, services: { fileSharing: { download } } });

    await pressControl("Export");

    expect(await screen.findByText(/^The file could not be downloaded/)).toBeOnTheScreen();
  });
});

describe("Delete account", () => {
  async function openConfirmation({ ledger, result = createSuccess(undefined) } = {}) {
    const deleteAccount = jest.fn(async () => result);
    const { accountsStore } = await renderScreen("DeleteAccount", {
      ledger,
      api: { deleteAccount },
    });
    const signOut = jest.fn(async () => {});
    act(() => accountsStore.setState({ signOut }));
    await pressControl("Delete my account");
    return { deleteAccount, signOut };
  }

  test("offers the export first", async () => {
    const { navigation } = await renderScreen("DeleteAccount");

    await pressControl("Export my data first");

    expect(navigation.getCurrentRoute().name).toBe("Export");
  });

  test("deletes a shop only after the typed word", async () => {
    const { deleteAccount, signOut } = await openConfirmation();

    await pressControl("Delete for good");
    await screen.findByText("Type the word DELETE.");
    expect(deleteAccount).not.toHaveBeenCalled();
    await typeText("Type DELETE to confirm", "delete ");
    await pressControl("Delete for good");

    await waitFor(() => expect(signOut).toHaveBeenCalledTimes(1));
    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["unreachable", 0],
    ["account_deleted", 1],
  ])("after the error %s erases the device's copy %i times", async (code, callCount) => {
    const ledger = await createTestLedger({ account: { role: "customer" } });
    const { deleteAccount, signOut } = await openConfirmation({
      ledger,
      result: createFailure({ code }),
    });

    await pressControl("Delete for good");

    expect(deleteAccount).toHaveBeenCalledTimes(1);
    expect(signOut).toHaveBeenCalledTimes(callCount);
  });

  test("keeps a representative's account while a payment is unsynced", async () => {
    const { ledger, ovenId } = await createReviewScenario(
      {},
      { account: { role: "rep", repId: REP_ID } },
    );
    await addPayment(ledger, ovenId, 110);
    const { deleteAccount } = await openConfirmation({ ledger });

    await pressControl("Delete for good");

    expect(await screen.findByText(/^1 payment has not reached the shop/)).toBeOnTheScreen();
    expect(deleteAccount).not.toHaveBeenCalled();
  });

  test("warns a representative that an unsynced note would be lost", async () => {
    const { ledger, ovenId } = await createReviewScenario(
      {},
      { account: { role: "rep", repId: REP_ID } },
    );
    const { customerId } = await getInvoice(ledger, ovenId);
    await createContactNote(ledger, { customerId, text: "Back on Sunday" });

    await openConfirmation({ ledger });

    expect(
      await screen.findByText(/^Some notes or attachments have not reached/),
    ).toBeOnTheScreen();
  });

  test("tells a customer that the saved phone can sign in again", async () => {
    const ledger = await createTestLedger({ account: { role: "customer" } });

    await renderScreen("DeleteAccount", { ledger });

    expect(screen.getByText(/you can sign in with it again/)).toBeOnTheScreen();
  });

  test("needs a connection", async () => {
    const { engine } = await renderScreen("DeleteAccount");

    act(() => engine.setOnline(false));

    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });
});

test("About says that Wafi gives no loans, and what it stores", async () => {
  await renderScreen("About");

  expect(screen.getByText(/^It gives no loans/)).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "What it stores" })).toBeOnTheScreen();
});
