import { sql } from "kysely";

import { waitUntil } from "@/testing/wait-until";

import { createDatabase } from "./kysely-driver";

/** A connection that answers a statement only when the test says so. */
function setUpDatabase() {
  const statements = [];
  const answers = [];
  const db = createDatabase({
    execute(statement) {
      statements.push(statement);
      return new Promise((resolve, reject) => answers.push({ resolve, reject }));
    },
    close: async () => void statements.push("close"),
  });
  async function answerStatement(index, error = undefined) {
    await waitUntil(`statement ${index} is sent`, () => answers.length > index);
    if (error) answers[index].reject(error);
    else answers[index].resolve({ rows: [], changedRowCount: 0 });
  }
  return { db, statements, answerStatement };
}

test("sends a read without waiting for the previous one's result", async () => {
  const { db, statements } = setUpDatabase();

  void sql`SELECT 1`.execute(db);
  void sql`SELECT 2`.execute(db);
  await waitUntil("two statements are sent", () => statements.length === 2);

  expect(statements).toEqual(["SELECT 1", "SELECT 2"]);
});

test("holds reads, transactions and closing back while a transaction is open", async () => {
  const { db, statements, answerStatement } = setUpDatabase();
  const runTransaction = (statement) =>
    db.transaction().execute((transaction) => sql.raw(statement).execute(transaction));
  const calls = [runTransaction("UPDATE 1")];
  await answerStatement(0);

  calls.push(sql`SELECT 1`.execute(db), runTransaction("UPDATE 2"));
  await answerStatement(1);
  calls.push(db.destroy());
  for (let index = 2; index < 7; index++) await answerStatement(index);
  await Promise.all(calls);

  expect(statements.join("; ")).toBe(
    "BEGIN IMMEDIATE; UPDATE 1; COMMIT; SELECT 1; BEGIN IMMEDIATE; UPDATE 2; COMMIT; close",
  );
});

test("continues after a transaction fails to begin", async () => {
  const { db, statements, answerStatement } = setUpDatabase();
  const transaction = db.transaction().execute(async () => undefined);

  await answerStatement(0, new Error("database is locked"));
  await expect(transaction).rejects.toThrow("database is locked");
  void sql`SELECT 1`.execute(db);
  await waitUntil("two statements are sent", () => statements.length === 2);

  expect(statements).toEqual(["BEGIN IMMEDIATE", "SELECT 1"]);
});
