import { startPostgresCluster } from "@/testing/postgres-cluster";

import { pushThroughInterruptions } from "./support/interrupted-pushes";
import { getRemainingAmount, listRecords } from "./support/ledger-steps";
import { setUpServer } from "./support/test-shop";

let cluster;
const fixture = setUpServer(async () => {
  cluster = await startPostgresCluster();
  return { databaseUrl: cluster.url };
});
afterAll(() => cluster.remove());

test("restarting PostgreSQL during pushes loses and doubles nothing", async () => {
  const { writer, reader, invoiceId } = await pushThroughInterruptions(fixture, {
    interrupt: cluster.crash,
    recover: cluster.start,
  });

  expect(writer.engine.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 0 });
  expect(await listRecords(reader, "receipt")).toHaveLength(120);
  expect(await getRemainingAmount(reader, invoiceId)).toBe("100");
});
