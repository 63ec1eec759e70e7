import { setUpServer } from "../support/test-shop";
import { simulateShop } from "./simulate-shop";

const fixture = setUpServer();

function simulateSeed(seed, defect) {
  return simulateShop({ serverUrl: fixture.getServer().url, seed, defect, countEvent() {} });
}

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "every device agrees with the model for seed %i",
  async (seed) => {
    await expect(simulateSeed(seed)).resolves.toBeUndefined();
  },
);

test("detects a server that does not recognize a repeated mutation", async () => {
  await expect(simulateSeed(1, "deduplication")).rejects.toThrow("the model has it accepted");
});

test("detects a cursor that skips a record", async () => {
  await expect(simulateSeed(1, "cursor")).rejects.toThrow("deep-equal");
});
