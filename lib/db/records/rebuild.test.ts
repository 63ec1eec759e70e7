import fc from "fast-check";

import { addDays } from "@/lib/ledger";
import { addCustomer, addRepresentative } from "@/testing/ledger-scenario";
import { randomWrites, runRandomWrite } from "@/testing/random-writes";
import { createTestLedger } from "@/testing/test-ledger";

import { createContactNote } from "../contact-notes";
import { storePushResults } from "../outbox/push-results";
import { rebuildIndexesAndCaches } from "./rebuild";

const REJECTED = { status: "rejected", rejection: { code: "not_found" } };

async function readCaches({ db }) {
  return {
    customers: await db.selectFrom("customers").selectAll().orderBy("id").execute(),
    invoices: await db.selectFrom("invoices").selectAll().orderBy("id").execute(),
    debts: await db.selectFrom("debts").selectAll().orderBy("id").execute(),
    dues: await db.selectFrom("dues").selectAll().execute(),
    movementTotals: await db
      .selectFrom("movement_totals")
      .selectAll()
      .where((eb) => eb.or([eb("count", "!=", 0), eb("amount", "!=", 0)]))
      .execute(),
  };
}

async function rejectQueuedEntry(ledger, choice) {
  const query = ledger.db.selectFrom("outbox").select("sequence").where("status", "=", "queued");
  const rows = await query.execute();
  await storePushResults(ledger, new Map([[rows[choice % rows.length].sequence, REJECTED]]));
}

test("the caches equal rebuilt ones after random writes, promises and rejections", async () => {
  let promiseCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(randomWrites, { minLength: 40, maxLength: 60 }), async (writes) => {
      const ledger = await createTestLedger();
      const customerIds = [await addCustomer(ledger), await addCustomer(ledger, { name: "Lina" })];
      const shop = { customerIds, repIds: [await addRepresentative(ledger)] };
      await ledger.db.updateTable("outbox").set({ status: "accepted" }).execute();
      for (const write of writes) {
        await runRandomWrite(ledger, shop, write);
        if (write.cents % 7 === 0) {
          const customerId = customerIds[write.choice % customerIds.length];
          const promiseDate = addDays(ledger.getToday(), 3);
          await createContactNote(ledger, { customerId, text: "Will pay", promiseDate });
          await rejectQueuedEntry(ledger, write.choice);
        }
      }
      const caches = await readCaches(ledger);
      promiseCount += caches.customers.filter((row) => row.promise_date !== null).length;

      await rebuildIndexesAndCaches(ledger.db);

      expect(caches).toEqual(await readCaches(ledger));
      await ledger.close();
    }),
    { seed: 20260315, numRuns: 20, endOnFailure: true },
  );

  expect(promiseCount).toBeGreaterThan(0);
});
