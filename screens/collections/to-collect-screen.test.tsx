import { screen, waitFor } from "@testing-library/react-native";

import { createContactNote, listContactNotes } from "@/lib/db/contact-notes";
import { updateCustomer } from "@/lib/db/customers";
import { addCollectionScenario } from "@/testing/collection-scenario";
import { addRepresentative } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

async function renderToCollect(prepare) {
  const ledger = await createTestLedger();
  const scenario = await addCollectionScenario(ledger);
  await prepare?.(ledger, scenario);
  const app = await renderScreen("ToCollect", { ledger });
  await screen.findByText("Sami K.");
  return { ...app, ...scenario };
}

const listNames = () =>
  screen.queryAllByText(/^(Sami K\.|Hala Saleh)$/).map(({ props }) => props.children);

it("lists the oldest due first", async () => {
  await renderToCollect();
  expect(listNames()).toEqual(["Sami K.", "Hala Saleh"]);
});

it("puts a customer who promised to pay today on top", async () => {
  await renderToCollect((ledger, { halaId }) =>
    createContactNote(ledger, { customerId: halaId, text: "Called", promiseDate: "2026-03-15" }),
  );
  expect(listNames()).toEqual(["Hala Saleh", "Sami K."]);
  expect(screen.getByText("Promised for today")).toBeOnTheScreen();
});

it("narrows the list to a period", async () => {
  await renderToCollect();
  await pressControl("Today", "radio");
  await waitFor(() => expect(listNames()).toEqual(["Hala Saleh"]));
});

it("narrows the list to a representative", async () => {
  await renderToCollect(async (ledger, { halaId }) =>
    updateCustomer(ledger, { id: halaId, repId: await addRepresentative(ledger) }),
  );
  await pressControl("All collectors");
  await pressControl("Ahmad", "radio");
  await waitFor(() => expect(listNames()).toEqual(["Hala Saleh"]));
});

it("calls the customer", async () => {
  const { services } = await renderToCollect();
  await pressControl("Call: Sami K.");
  expect(services.log.dialedPhones).toEqual(["+962790000117"]);
});

it("sends the reminder from the shop's edited template", async () => {
  const { services } = await renderToCollect();
  await pressControl("Edit reminder message");
  await typeText("Message", "Dear {name}: ");
  await pressControl("Amount");
  await pressControl("Save");
  await screen.findByText("Reminder message saved");
  await waitFor(async () => {
    await pressControl("Remind: Hala Saleh");
    expect(services.log.whatsAppMessages.at(-1)).toEqual({
      phone: null,
      text: "Dear Hala Saleh: 100.000 JOD",
    });
  });
});

it("saves a contact note", async () => {
  const { ledger, samiId } = await renderToCollect();
  await pressControl("Note: Sami K.");
  await pressControl("No answer");
  await pressControl("Save");
  await screen.findByText("Note saved");
  expect(await listContactNotes(ledger, samiId)).toMatchObject([{ text: "No answer" }]);
});

it("says when there is nothing to collect", async () => {
  await renderScreen("ToCollect");
  expect(await screen.findByText("Nothing to collect")).toBeOnTheScreen();
});
