import { openDatabaseAsync } from "expo-sqlite";
import { nativeDatabaseStore } from "./database-store";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

const KEY = "ab".repeat(32);

function installDatabase(cipherVersionRow) {
  const calls = [];
  openDatabaseAsync.mockResolvedValue({
    execAsync: async (sql) => void calls.push(sql),
    getFirstAsync: async () => cipherVersionRow,
    async prepareAsync(sql) {
      calls.push(`prepare ${sql}`);
      return {
        async executeAsync() {
          if (sql === "invalid") throw new Error("syntax error");
          return { changes: 0, getAllAsync: async () => [] };
        },
        finalizeAsync: async () => void calls.push(`finalize ${sql}`),
      };
    },
    closeAsync: async () => void calls.push("close"),
  });
  return calls;
}

test("sets the key before any statement that reads the file", async () => {
  const calls = installDatabase({ cipher_version: "4.7.0 community" });
  await nativeDatabaseStore.open("shop", KEY);
  expect(calls).toEqual([
    `PRAGMA key = "x'${KEY}'"`,
    "PRAGMA busy_timeout = 5000",
    "PRAGMA journal_mode = WAL",
  ]);
});

test("writes nothing to a SQLite without the cipher", async () => {
  const calls = installDatabase(null);
  await expect(nativeDatabaseStore.open("shop", KEY)).rejects.toThrow("without SQLCipher");
  expect(calls.slice(1)).toEqual(["close"]);
});

test("refuses an empty key, which would turn encryption off", async () => {
  await expect(nativeDatabaseStore.open("shop", "")).rejects.toThrow("64 hexadecimal digits");
});

test("runs concurrent calls one at a time, also after a failure", async () => {
  const calls = installDatabase({ cipher_version: "4.7.0 community" });
  const connection = await nativeDatabaseStore.open("shop", KEY);

  await Promise.allSettled([
    connection.execute("invalid", []),
    connection.execute("valid", []),
    connection.close(),
  ]);

  expect(calls.slice(3)).toEqual([
    "prepare invalid",
    "finalize invalid",
    "prepare valid",
    "finalize valid",
    "close",
  ]);
});
