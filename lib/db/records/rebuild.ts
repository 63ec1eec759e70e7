import { runSequentialPass } from "../pragmas";
import type { Database } from "../schema";
import { createIndexes } from "../schema/indexes";
import { rebuildBalances } from "./balances";
import { rebuildMovementTotals } from "./movement-totals";

/** Builds the missing indexes and every cache, after a download or a migration. */
export async function rebuildIndexesAndCaches(db: Database): Promise<void> {
  await createIndexes(db, "beforeRecords");
  await runSequentialPass(db, async () => {
    await rebuildMovementTotals(db);
    await createIndexes(db, "afterRecords");
  });
  await rebuildBalances(db);
  await runSequentialPass(db, () => createIndexes(db, "afterBalances"));
}
