import type { SyncApi } from "@/lib/api/account-api";
import { queryDatabase } from "@/testing/test-database";
import { waitUntil } from "@/testing/wait-until";

import { addCustomer, addPayment, addSale } from "./ledger-steps";
import type { ServerFixture, ShopDevice } from "./test-shop";

export interface Interruption {
  /** Ends the service abruptly. */
  interrupt(): Promise<void>;
  recover(): Promise<void>;
}

const PAYMENTS_PER_ROUND = 40;

async function hasOpenWrite(databaseUrl: string): Promise<boolean> {
  const rows = await queryDatabase(
    databaseUrl,
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND backend_xid IS NOT NULL",
  );
  return rows.length > 0;
}

/**
 * Pushes three rounds of 40 payments of 1 USD on an invoice of 220. They are interrupted as the
 * request leaves, inside the server's transaction, and right after the acknowledgment.
 */
export async function pushThroughInterruptions(
  fixture: ServerFixture,
  { interrupt, recover }: Interruption,
): Promise<{ writer: ShopDevice; reader: ShopDevice; invoiceId: string }> {
  const { databaseUrl } = fixture.getServer();
  const triggers: ((response: Promise<unknown>) => Promise<unknown>)[] = [
    async () => undefined,
    (response) => {
      let isAnswered = false;
      void response.then(() => (isAnswered = true));
      return waitUntil(
        "the push is being written",
        async () => isAnswered || hasOpenWrite(databaseUrl),
      );
    },
    (response) => response,
  ];
  let waitForTrigger: (typeof triggers)[number] | undefined;
  const wrapApi = (api: SyncApi): SyncApi => ({
    ...api,
    async pushMutations(request) {
      const response = api.pushMutations(request);
      await waitForTrigger?.(response).then(interrupt);
      waitForTrigger = undefined;
      return response;
    },
  });
  const shop = await fixture.openShop();
  const writer = await shop.addDevice({ wrapApi });
  const invoiceId = await addSale(writer, await addCustomer(writer));
  await writer.sync();

  for (const trigger of triggers) {
    for (let index = 0; index < PAYMENTS_PER_ROUND; index++)
      await addPayment(writer, invoiceId, "1");
    waitForTrigger = trigger;
    await writer.engine.syncNow();
    await recover();
    await waitUntil("the outbox has drained", async () => {
      await writer.engine.syncNow();
      return writer.engine.getStatus().errorCode === null;
    });
  }
  return { writer, reader: await shop.addDevice(), invoiceId };
}
