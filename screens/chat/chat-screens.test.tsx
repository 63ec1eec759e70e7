import { act, screen, waitFor } from "@testing-library/react-native";

import { AccountantSection } from "@/components/chat/accountant-section";
import { createChatMessage, listChatMessages } from "@/lib/db/chat-messages";
import { createFailure, createSuccess } from "@/lib/ledger";
import { setPreferences } from "@/store/preferences";
import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";
import { renderComponent, renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

const ANSWER = createSuccess({ answer: "You are owed 990.00 USD." });

async function sendQuestion(text) {
  await typeText("Your question", text);
  await pressControl("Send");
}

async function createLedgerWithThread() {
  const ledger = await createTestLedger();
  await createChatMessage(ledger, { thread: "assistant", role: "user", text: "What am I owed?" });
  await createChatMessage(ledger, {
    thread: "assistant",
    role: "ai",
    text: "1,250.500 JOD in all.",
  });
  await createChatMessage(ledger, { thread: "accountant", role: "user", text: "And my profit?" });
  return ledger;
}

describe("Assistant", () => {
  test("shows the typing state until the answer arrives", async () => {
    let resolveAnswer;
    const answer = new Promise((resolve) => (resolveAnswer = resolve));
    await renderScreen("Assistant", { api: { askChat: () => answer } });

    await sendQuestion("What does 0791234567 owe?");
    expect(await screen.findByText("What does [phone removed] owe?")).toBeOnTheScreen();
    expect(screen.getByLabelText("Writing an answer")).toBeOnTheScreen();
    await act(async () => resolveAnswer(ANSWER));

    expect(await screen.findByText("You are owed 990.00 USD.")).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByLabelText("Writing an answer")).toBeNull());
    expect(screen.getByLabelText("Your question")).toHaveDisplayValue("");
  });

  test.each([
    [{ code: "timeout" }, "The answer took too long."],
    [{ code: "chat_unavailable" }, "The AI could not answer this time."],
    [
      { code: "rate_limited", retryAfterSeconds: 130 },
      "Too many questions for now. Ask again in 3 minutes.",
    ],
  ])("retries after %j without repeating the question", async (error, message) => {
    const askChat = jest.fn().mockResolvedValueOnce(createFailure(error)).mockResolvedValue(ANSWER);
    await renderScreen("Assistant", { api: { askChat } });
    await sendQuestion("What am I owed?");
    await screen.findByText(message);

    await pressControl("Try again");

    expect(await screen.findByText("You are owed 990.00 USD.")).toBeOnTheScreen();
    expect(askChat.mock.calls[1][1]).toMatchObject({ question: "What am I owed?", history: [] });
  });

  test("says when the server has no chat", async () => {
    await renderScreen("Assistant", {
      api: { askChat: async () => createFailure({ code: "chat_not_configured" }) },
    });

    await pressControl("How much is overdue?");

    expect(await screen.findByText("The chat is not set up")).toBeOnTheScreen();
  });

  test("keeps an overlong question in the field", async () => {
    await renderScreen("Assistant");

    await sendQuestion("a".repeat(4001));

    expect(await screen.findByText(/4,?000/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Your question")).toHaveDisplayValue("a".repeat(4001));
  });

  test("needs a connection to ask, and none to read", async () => {
    const { engine } = await renderScreen("Assistant", { ledger: await createLedgerWithThread() });

    act(() => engine.setOnline(false));
    await typeText("Your question", "And now?");

    expect(await screen.findByText("1,250.500 JOD in all.")).toBeOnTheScreen();
    expect(screen.getByText("Needs connection")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("masks an answer's figures while amounts are hidden", async () => {
    await renderScreen("Assistant", { ledger: await createLedgerWithThread() });

    await act(() => setPreferences({ areAmountsHidden: true }));

    expect(await screen.findByText("•••• JOD in all.")).toBeOnTheScreen();
  });

  test("clears its own thread only", async () => {
    const ledger = await createLedgerWithThread();
    await renderScreen("Assistant", { ledger });

    await pressControl("Clear conversation");
    await pressControl("Clear");

    expect(await screen.findByText("How can I help?")).toBeOnTheScreen();
    expect(await listChatMessages(ledger, { thread: "accountant", limit: 10 })).toHaveLength(1);
  });
});

describe("the accountant", () => {
  test("asks a suggestion from Treasury once", async () => {
    const askChat = jest.fn(async () => ANSWER);
    const { navigation } = await renderComponent(<AccountantSection currency="USD" />, {
      api: { askChat },
    });

    await pressControl("How much can I put into new sales?");

    expect(await screen.findByText("You are owed 990.00 USD.")).toBeOnTheScreen();
    expect(askChat.mock.calls.map(([thread]) => thread)).toEqual(["accountant"]);
    expect(navigation.getCurrentRoute().params.suggestion).toBeUndefined();
  });

  test("offers to resend a question that an earlier visit left unanswered", async () => {
    await renderScreen("Accountant", { ledger: await createLedgerWithThread() });

    expect(await screen.findByText("This question has no answer yet.")).toBeOnTheScreen();
  });

  test("shows the findings offline, and opens a sale with no cost", async () => {
    const ledger = await createTestLedger();
    const invoiceId = await addSale(ledger, await addCustomer(ledger));
    await addPayment(ledger, invoiceId, 110, { date: "2026-02-10" });
    const { engine, navigation } = await renderComponent(<AccountantSection currency="USD" />, {
      ledger,
    });
    act(() => engine.setOnline(false));

    expect(await screen.findByText("Capital coming back")).toBeOnTheScreen();
    expect(screen.getAllByText("110.00 USD")).toHaveLength(2);
    expect(screen.getByText("11% is overdue")).toBeOnTheScreen();
    expect(screen.getByText("Up from 0% in 30 days")).toBeOnTheScreen();
    await pressControl(/1 sale has no cost/);
    await pressControl(/Samsung fridge/);

    expect(navigation.getCurrentRoute()).toMatchObject({ name: "Invoice", params: { invoiceId } });
  });
});
