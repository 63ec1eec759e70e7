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
  viewCustomers: ["merchant", "rep"],
  /** Edit, reschedule, discount, write off, cancel and delete. */
  manageInvoices: ["merchant"],
  issueClearance: ["merchant"],
  /** The server sends no clearance to a representative. */
  viewClearance: ["merchant", "customer"],
  viewProfit: ["merchant"],
  /** Others read "Closed", since a write-off does not tell the customer that the debt is forgiven. */
  viewWriteOffs: ["merchant", "rep"],
  /** Name another collector, or re-enter a paper receipt under its number. */
  recordForOthers: ["merchant"],
  chooseInstallment: ["rep"],
  voidPayment: ["merchant"],
  /** Print, or send to the customer's chat. Every role can save a PDF. */
  sendDocuments: ["merchant", "rep"],
  /** Capital, debts, suppliers, shareholders, trust receipts and the cash book. */
  manageBooks: ["merchant"],
  addAttachment: ["merchant", "rep"],
  deleteAttachment: ["merchant"],
  viewSync: ["merchant", "rep"],
  publishNews: ["merchant"],
  viewNews: ["merchant", "customer"],
  /** The server addresses no notification to a representative. */
  viewInbox: ["merchant", "customer"],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;
