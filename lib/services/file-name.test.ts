import { sanitizeFileName } from "./file-name";

test.each([
  ["سند قبض A-0001.pdf", "سند قبض A-0001.pdf"],
  ['../a/b:"c"\u001b\u202e.pdf', "-a-b--c-.pdf"],
  ["Sami [Irbid]^2.pdf", "Sami -Irbid--2.pdf"],
  ["..", "wafi"],
  [`${"ع".repeat(300)}.pdf`, `${"ع".repeat(100)}.pdf`],
])("turns %j into a single safe path segment", (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
