export { LedgerProvider, useLedger, useToday } from "./ledger-provider";
export { LIST_QUERY_OPTIONS, useLedgerQuery } from "./use-ledger-query";
export { type LedgerWrite, useLedgerWrite } from "./use-ledger-write";
