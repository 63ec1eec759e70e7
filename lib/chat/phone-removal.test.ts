import cases from "@/fixtures/phone-removal.json";

import { removePhoneNumbers } from "./phone-removal";

test.each(cases)("turns %s into %s", (text, expected) => {
  expect(removePhoneNumbers(text)).toBe(expected);
});

test("counts a character outside the basic plane as one", () => {
  expect(removePhoneNumbers("📞 𝟘𝟟𝟡𝟙𝟚𝟛𝟜𝟝𝟞𝟟 🙂 0781234567 150")).toBe("📞 [phone] 🙂 [phone] 150");
});
