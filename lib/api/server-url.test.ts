import { requireSecureServerUrl } from "./server-url";

test.each(["https://wafi.example", "http://localhost:8080", "http://127.0.0.1:8080"])(
  "accepts %s",
  (url) => expect(requireSecureServerUrl(url)).toBe(url),
);

test.each(["http://wafi.example", "http://localhost.wafi.example", "ftp://localhost"])(
  "refuses %s",
  (url) => expect(() => requireSecureServerUrl(url)).toThrow("must use https"),
);
