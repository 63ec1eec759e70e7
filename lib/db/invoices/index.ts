export * from "./changes";
export * from "./clearances";
export * from "./create";
export * from "./detail";
export * from "./installments";
export * from "./list";
export * from "./purchases";
export type { InvoiceSummary } from "./summary";
