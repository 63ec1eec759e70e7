import { seedDemoShops } from "@/dev/demo/seed";
import { TEST_LOGINS } from "@/dev/demo/test-logins";
import { listCustomers } from "@/lib/db/customers";
import { startDevServer } from "@/testing/dev-server";
import { signIn } from "@/testing/sign-in";
import { openSyncedDevice } from "@/testing/test-device";

test("seeding twice gives each test login its customers once", async () => {
  const server = await startDevServer();
  try {
    await seedDemoShops(server.url);
    await seedDemoShops(server.url);

    const customerCounts = {};
    for (const [name, { phone }] of Object.entries(TEST_LOGINS)) {
      const device = await openSyncedDevice(server.url, await signIn(server.url, phone));
      customerCounts[name] = (await listCustomers(device.ledger)).length;
      await device.close();
    }
    expect(customerCounts).toEqual({ merchant: 30, secondMerchant: 4, rep: 8, customer: 1 });
  } finally {
    await server.stop();
  }
});
