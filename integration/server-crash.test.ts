import { pushThroughInterruptions } from "./support/interrupted-pushes";
import { getRemainingAmount, listRecords } from "./support/ledger-steps";
import { setUpServer } from "./support/test-shop";

const fixture = setUpServer();

test("killing the server during pushes loses and doubles nothing", async () => {
  const server = fixture.getServer();

  const { writer, reader, invoiceId } = await pushThroughInterruptions(fixture, {
    interrupt: server.kill,
    recover: server.start,
  });

  expect(writer.engine.getStatus()).toMatchObject({ waitingCount: 0, failedCount: 0 });
  expect(await listRecords(reader, "receipt")).toHaveLength(120);
  expect(await getRemainingAmount(reader, invoiceId)).toBe("100");
});
