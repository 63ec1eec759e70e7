import { detectRepeatedTap } from "./double-tap.web";

test("a click count above 1 is a repeat, and a key press is not", () => {
  expect([0, 1, 2].map((detail) => detectRepeatedTap({ detail }))).toEqual([false, false, true]);
});
