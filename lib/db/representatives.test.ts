import { addCustomer, addRepresentative } from "@/testing/ledger-scenario";
import { createTestLedger } from "@/testing/test-ledger";

import { assignCustomers } from "./customers/assignment";
import {
  countAssignedCustomers,
  removeRepresentative,
  updateRepresentative,
} from "./representatives";

async function createScenario() {
  const ledger = await createTestLedger();
  const ahmadId = await addRepresentative(ledger);
  const khaledId = await addRepresentative(ledger, "Khaled", "0790000103");
  const customerId = await addCustomer(ledger, { repId: khaledId });
  return { ledger, ahmadId, khaledId, customerId };
}

it("keeps a customer with another representative when unassigning", async () => {
  const { ledger, ahmadId, khaledId, customerId } = await createScenario();
  await assignCustomers(ledger, { repId: ahmadId, addedIds: [], removedIds: [customerId] });
  expect(await countAssignedCustomers(ledger)).toEqual({ [khaledId]: 1 });
});

it("rejects an assignment to a removed representative", async () => {
  const { ledger, ahmadId, customerId } = await createScenario();
  await removeRepresentative(ledger, ahmadId);
  const changes = { repId: ahmadId, addedIds: [customerId], removedIds: [] };
  expect(await assignCustomers(ledger, changes)).toMatchObject({ error: { code: "not_found" } });
});

it("rejects a change to another representative's phone", async () => {
  const { ledger, ahmadId } = await createScenario();
  expect(await updateRepresentative(ledger, { id: ahmadId, phone: "0790000103" })).toMatchObject({
    error: { code: "duplicate_phone", field: "phone" },
  });
});

it("writes only the changed field of a representative", async () => {
  const { ledger, ahmadId } = await createScenario();
  await updateRepresentative(ledger, { id: ahmadId, name: "Ahmad Zaid", phone: "079 000 0102" });
  const rows = await ledger.db.selectFrom("outbox").select("payload").orderBy("sequence").execute();
  expect(JSON.parse(rows.at(-1).payload)).toEqual({ id: ahmadId, name: "Ahmad Zaid" });
});
