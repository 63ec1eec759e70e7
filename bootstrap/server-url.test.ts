import { parseServerUrl } from "./server-url";

test.each([
  ["https://wafi.example.com/", "https://wafi.example.com"],
  ["http://localhost:8080", "http://localhost:8080"],
  ["http://127.0.0.1:8080", "http://127.0.0.1:8080"],
])("accepts %s", (setting, expectedUrl) => {
  expect(parseServerUrl(setting)).toBe(expectedUrl);
});

test.each(["http://wafi.example.com", "http://localhost.example.com", "ftp://localhost"])(
  "rejects %s, which is not encrypted",
  (setting) => {
    expect(() => parseServerUrl(setting)).toThrow("must use https");
  },
);

test("names the build setting when it is missing", () => {
  expect(() => parseServerUrl(undefined)).toThrow("WAFI_SERVER_URL");
});
