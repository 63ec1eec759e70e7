import type { Role } from "@/lib/api/generated";

/** What the shared screens offer each role. The ledger and the server enforce the rules themselves. */
export const PERMISSIONS = {
  /** Create, edit, block and delete. */
  manageCustomers: ["merchant"],
  createSale: ["merchant"],
  recordPayment: ["merchant", "rep"],
  addContactNote: ["merchant", "rep"],
  editReminderTemplate: ["merchant"],
  viewRepresentatives: ["merchant"],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;
