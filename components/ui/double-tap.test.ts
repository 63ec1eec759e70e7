import { detectRepeatedTap } from "./double-tap";

test("a tap within 400 ms of the previous one is a repeat", () => {
  const results = [1000, 1250, 1500, 1900].map((timestamp) =>
    detectRepeatedTap({ nativeEvent: { timestamp } }),
  );

  expect(results).toEqual([false, true, true, false]);
});
