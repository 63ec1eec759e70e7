import { createFailure, createSuccess, type LedgerResult } from "@/lib/ledger";

import type { Ledger } from "../ledger";
import { readRecords } from "../records/read-records";
import { validateRepId } from "../representatives";
import { writeAsMerchant } from "../write-rules";

export interface AssignmentChanges {
  repId: string;
  addedIds: string[];
  /** A customer who has meanwhile gone to another representative stays with them. */
  removedIds: string[];
}

/** Writes only the customers whose representative changes. */
export function assignCustomers(
  ledger: Ledger,
  { repId, addedIds, removedIds }: AssignmentChanges,
): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const error = await validateRepId(writer, repId);
    if (error) return createFailure(error);
    const added = await readRecords(writer.db, "customer", addedIds);
    const removed = await readRecords(writer.db, "customer", removedIds);
    const payloads = [
      ...added.flatMap((customer) => (customer.repId === repId ? [] : { id: customer.id, repId })),
      ...removed.flatMap((customer) =>
        customer.repId === repId ? { id: customer.id, repId: null } : [],
      ),
    ];
    await writer.enqueue(payloads.map((payload) => ({ type: "customer.update", payload })));
    return createSuccess(undefined);
  });
}
