export * from "./activity";
export * from "./aging";
export * from "./collections";
export * from "./daily";
export type { Figures, ReportLine } from "./figures";
export * from "./forecast";
export { ALL_DATES, listTransactions, type Transaction } from "./movements";
export * from "./period";
export * from "./statement";
