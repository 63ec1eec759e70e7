import { shareAsync } from "expo-sharing";

import { nativeFileSharing } from "./file-sharing";

jest.mock("expo-file-system", () => ({ File: { downloadFileAsync: async () => {} } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("./pdf-service", () => ({}));
jest.mock("./temporary-files", () => ({
  withTemporaryFile: (name, callback) => callback({ uri: `file:///${name}` }),
}));

const REQUEST = { url: "https://wafi.test/export", headers: {}, name: "a.zip", mimeType: "x" };

beforeEach(() => shareAsync.mockClear());

test("shares a download only after waitUntilShareable resolves", async () => {
  let callCountWhileWaiting;
  async function waitUntilShareable() {
    await new Promise(setImmediate);
    callCountWhileWaiting = shareAsync.mock.calls.length;
  }

  await nativeFileSharing.download({ ...REQUEST, waitUntilShareable });

  expect(callCountWhileWaiting).toBe(0);
  expect(shareAsync).toHaveBeenCalledWith("file:///a.zip", { mimeType: "x" });
});

test("does not share a download that was canceled while it waited", async () => {
  const controller = new AbortController();

  const result = await nativeFileSharing.download({
    ...REQUEST,
    signal: controller.signal,
    waitUntilShareable: async () => controller.abort(),
  });

  expect(result).toEqual({ ok: false, error: { code: "canceled" } });
  expect(shareAsync).not.toHaveBeenCalled();
});
